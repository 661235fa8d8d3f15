import { Asset } from 'expo-asset';
import memoize from 'lodash/memoize.js';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import type { WebViewProps } from '@/device/webView/types';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message) };
</script>`;

/** Inserts the bridge first, where the page's content security policy does not apply yet. */
async function buildPageUrl(htmlAsset: number): Promise<string> {
  const response = await fetch(Asset.fromModule(htmlAsset).uri);
  const html = (await response.text()).replace('<head>', `<head>${BRIDGE_SCRIPT}`);

  return URL.createObjectURL(new Blob([html], { type: 'text/html' }));
}

const getPageUrl = memoize(buildPageUrl);

export function FrameWebView({ ref, htmlAsset, onMessage, onError, style }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [pageUrl, setPageUrl] = useState<string>();

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message),
  }));

  const notifyError = useEffectEvent(() => onError?.());
  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (source === frameRef.current?.contentWindow) onMessage(data);
  });

  useEffect(() => {
    getPageUrl(htmlAsset).then(setPageUrl, notifyError);
    window.addEventListener('message', handleMessage);

    return () => window.removeEventListener('message', handleMessage);
  }, [htmlAsset]);

  return (
    <View style={style}>
      {pageUrl ? (
        <iframe ref={frameRef} title="Web view" src={pageUrl} style={FRAME_STYLE} />
      ) : null}
    </View>
  );
}

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;
