import noop from 'lodash/noop.js';
import NodeWebSocket from 'ws';

import { createSocketPushChannel } from '@/device/pushChannel/createSocketPushChannel';
import type { CaptureOptions } from '@/device/viewCapture/types';

import { createFakeDevice } from '../../fakes/createFakeDevice';
import { createFakeDocumentPicker } from '../../fakes/createFakeDocumentPicker';
import { createFakeNetwork } from '../../fakes/createFakeNetwork';
import { createFakePreferences } from '../../fakes/createFakePreferences';
import { createNodeDataServices } from '../../fakes/createNodeDataServices';
import { createNodeFileUploader } from '../../fakes/createNodeFileUploader';
import { createFakeWebView } from './createFakeWebView';
import { FakeDatePicker } from './FakeDatePicker';
import { IMAGE_URIS } from './images';

function createSocket(url: string): WebSocket {
  // ws throws an error event that has no listener, whereas React Native's WebSocket only closes.
  return new NodeWebSocket(url).on('error', noop) as unknown as WebSocket;
}

/** Builds a phone with real SQLite, files, HTTP and WebSocket, and fakes for its hardware. */
export function createTestServices(apiUrl: string, directory: string) {
  const dataServices = createNodeDataServices({ apiUrl, directory });
  const socketChannel = createSocketPushChannel({ ...dataServices, createSocket });
  const network = createFakeNetwork(dataServices.httpAdapter, socketChannel);
  const picture = { uri: IMAGE_URIS.jpg, width: 8, height: 6 };

  return {
    ...dataServices,
    ...network,
    ...createFakeDevice({ takePicture: () => Promise.resolve(picture) }),
    ...createFakeWebView(),
    documentPicker: createFakeDocumentPicker(),
    fileUploader: createNodeFileUploader(network.httpAdapter),
    preferences: createFakePreferences(),
    viewCapture: {
      captureView: (_viewRef: unknown, { format }: CaptureOptions) =>
        Promise.resolve(IMAGE_URIS[format]),
    },
    DatePicker: FakeDatePicker,
  };
}
