import 'react-native-get-random-values';

import { v4 as createUuid } from 'uuid';

import type { DataServices } from '@/session/dataServices';

import { systemClock } from './clock/systemClock';
import { openExpoDatabase } from './database/openExpoDatabase';
import { createExpoFileStore } from './fileStore/createExpoFileStore';
import { expoFileUploader } from './fileUploader/expoFileUploader';
import { createNetInfoStatus } from './networkStatus/createNetInfoStatus';
import { createSocketPushChannel } from './pushChannel/createSocketPushChannel';
import { expoTokenStore } from './tokenStore/expoTokenStore';

export function createExpoDataServices(apiUrl: string): Omit<DataServices, 'reportError'> {
  return {
    apiUrl,
    clock: systemClock,
    createId: () => createUuid(),
    openDatabase: openExpoDatabase,
    fileStore: createExpoFileStore(openExpoDatabase, systemClock),
    fileUploader: expoFileUploader,
    tokenStore: expoTokenStore,
    networkStatus: createNetInfoStatus(apiUrl),
    pushChannel: createSocketPushChannel({
      apiUrl,
      clock: systemClock,
      createSocket: (url) => new WebSocket(url),
    }),
  };
}
