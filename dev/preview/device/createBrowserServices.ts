import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { captureRef } from 'react-native-view-shot';

import { systemClock } from '@/device/clock/systemClock';
import type { OpenDatabase } from '@/device/database/types';
import { createSocketPushChannel } from '@/device/pushChannel/createSocketPushChannel';
import type { TokenStore } from '@/device/tokenStore/types';
import type { ViewCapture } from '@/device/viewCapture/types';

import { createFakeDevice } from '../../fakes/createFakeDevice';
import { createFakeNetwork } from '../../fakes/createFakeNetwork';
import { createFakeStorage } from '../../fakes/createFakeStorage';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDocumentPicker } from './browserDocumentPicker';
import { createBrowserFileUploader } from './createBrowserFileUploader';
import { drawnCamera } from './drawnCamera';
import { FrameWebView } from './FrameWebView';
import { openBrowserFileStore } from './openBrowserFileStore';

const TOKEN_KEY = 'sessionToken';

const tokenStore: TokenStore = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};

const viewCapture: ViewCapture = {
  captureView: (viewRef, { format }) => captureRef(viewRef, { format, result: 'data-uri' }),
};

export type BrowserServices = Awaited<ReturnType<typeof createBrowserServices>>;

export async function createBrowserServices(apiUrl: string, openDatabase: OpenDatabase) {
  const socketChannel = createSocketPushChannel({
    apiUrl,
    clock: systemClock,
    createSocket: (url) => new WebSocket(url),
  });
  const network = createFakeNetwork(getAdapter('xhr'), socketChannel);

  return {
    ...network,
    ...createFakeStorage(openDatabase),
    ...createFakeDevice(drawnCamera),
    apiUrl,
    createId: () => crypto.randomUUID(),
    reportError: console.error,
    clock: systemClock,
    documentPicker: browserDocumentPicker,
    fileStore: await openBrowserFileStore(),
    fileUploader: createBrowserFileUploader(network.httpAdapter),
    preferences: AsyncStorage,
    tokenStore,
    viewCapture,
    DatePicker: BrowserDatePicker,
    WebView: FrameWebView,
  };
}
