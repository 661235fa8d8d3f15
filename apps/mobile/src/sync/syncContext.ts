import type { AxiosInstance } from 'axios';

import type { DataServices } from '@/session/dataServices';
import type { DataStore } from '@/stores/openDataStore';

import type { ImageFiles } from './openImageFiles';

/** What push, pull and upload work with. */
export interface SyncContext extends DataServices {
  store: DataStore;
  images: ImageFiles;
  api: AxiosInstance;
  getToken: () => Promise<string>;
  /** Aborts the requests in flight when the engine stops. */
  stopSignal: AbortSignal;
}
