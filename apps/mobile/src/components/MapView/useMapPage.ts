import type { Coordinates, StreetTileAddress } from '@tiedown/domain';
import { useEffect, useRef, useState } from 'react';

import type { WebViewHandle } from '@/device/webView/types';
import { listMapCommands, type MapScene } from '@/map/listMapCommands';
import type { MapCommand, MapEvent } from '@/map/protocol';

export interface MapPressHandlers {
  /** Called for a tap on the map, and when the user drops the pin after dragging it. */
  onMapPress?: (coordinates: Coordinates) => void;
  onDriverPress?: (driverId: string) => void;
}

interface MapPageOptions extends MapPressHandlers {
  loadStreetTile: (address: StreetTileAddress) => Promise<string | null>;
}

/** Keeps the page in step with `scene`, also after the system has killed and reloaded it. */
export function useMapPage(scene: MapScene, options: MapPageOptions) {
  const webViewRef = useRef<WebViewHandle>(null);
  const sentSceneRef = useRef<MapScene | null>(null);
  const [loadCount, setLoadCount] = useState(0);
  const [status, setStatus] = useState<'loading' | 'rendered' | 'failed'>('loading');

  function sendCommand(command: MapCommand): void {
    webViewRef.current?.postMessage(JSON.stringify(command));
  }

  useEffect(() => {
    if (loadCount === 0) return;

    listMapCommands(sentSceneRef.current, scene).forEach(sendCommand);
    sentSceneRef.current = scene;
  }, [scene, loadCount]);

  function handleMessage(message: string): void {
    const event = JSON.parse(message) as MapEvent;

    switch (event.type) {
      case 'ready':
        sentSceneRef.current = null;
        setLoadCount((count) => count + 1);
        break;
      case 'rendered':
        setStatus('rendered');
        break;
      case 'map_press':
        options.onMapPress?.(event.coordinates);
        break;
      case 'driver_press':
        options.onDriverPress?.(event.driverId);
        break;
      case 'street_tile_request':
        void options.loadStreetTile(event.address).then((base64) => {
          sendCommand({ type: 'street_tile', requestId: event.requestId, base64 });
        });
        break;
    }
  }

  return {
    webViewRef,
    status,
    sendCommand,
    handleMessage,
    handleError: () => setStatus('failed'),
    retryLoad: () => setStatus('loading'),
  };
}
