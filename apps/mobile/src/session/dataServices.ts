import type { AxiosAdapter } from 'axios';

import type { Clock } from '@/device/clock/types';
import type { OpenDatabase } from '@/device/database/types';
import type { FileStore } from '@/device/fileStore/types';
import type { FileUploader } from '@/device/fileUploader/types';
import type { NetworkStatus } from '@/device/networkStatus/types';
import type { PushChannel } from '@/device/pushChannel/types';
import type { TokenStore } from '@/device/tokenStore/types';

/** What storage and sync need from the device. None of it depends on React or React Native. */
export interface DataServices {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  /** Sends HTTP requests. Defaults to axios's adapter for the platform. */
  httpAdapter?: AxiosAdapter;
  /** Records an unexpected error in the crash reports. */
  reportError: (error: unknown) => void;
  clock: Clock;
  /** Returns a new UUID. */
  createId: () => string;
  openDatabase: OpenDatabase;
  fileStore: FileStore;
  fileUploader: FileUploader;
  tokenStore: TokenStore;
  networkStatus: NetworkStatus;
  pushChannel: PushChannel;
}
