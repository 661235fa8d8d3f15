import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import { join } from 'node:path';

import { type AxiosAdapter, getAdapter } from 'axios';

import { systemClock } from '@/device/clock/systemClock';
import type { DataServices } from '@/session/dataServices';

import { buildNetworkError } from './buildNetworkError';
import { createDirectoryFileStore } from './createDirectoryFileStore';
import { createFakeNetworkStatus } from './createFakeNetworkStatus';
import { createFakePushChannel } from './createFakePushChannel';
import { createFakeTokenStore } from './createFakeTokenStore';
import { createNodeFileUploader } from './createNodeFileUploader';
import { openNodeDatabase } from './openNodeDatabase';

interface NodeDataServicesOptions {
  apiUrl: string;
  /** An existing directory for the phone's databases and files. */
  directory: string;
}

/**
 * Builds one phone's storage and network under Node. A new session on the same services is a
 * restart of the app. While `networkStatus` is disconnected, requests and uploads fail.
 */
export function createNodeDataServices({ apiUrl, directory }: NodeDataServicesOptions) {
  const networkStatus = createFakeNetworkStatus();
  const httpAgent = new Agent({ keepAlive: false });

  const httpAdapter: AxiosAdapter = (request) =>
    networkStatus.isConnected()
      ? getAdapter('http')({ ...request, httpAgent, proxy: false })
      : Promise.reject(buildNetworkError(request));

  return {
    apiUrl,
    httpAdapter,
    networkStatus,
    reportError: (error: unknown) => console.error(error),
    clock: systemClock,
    createId: (): string => randomUUID(),
    openDatabase: (fileName: string) => openNodeDatabase(join(directory, fileName)),
    fileStore: createDirectoryFileStore(directory),
    fileUploader: createNodeFileUploader(httpAdapter),
    tokenStore: createFakeTokenStore(),
    pushChannel: createFakePushChannel(),
  } satisfies DataServices;
}
