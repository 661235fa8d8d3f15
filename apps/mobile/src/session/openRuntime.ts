import type { User } from '@tiedown/domain';
import type { AxiosInstance } from 'axios';

import { createApiClient } from '@/api/createApiClient';
import { USER_DATABASE_MIGRATIONS } from '@/database/migrations';
import { openMigratedDatabase } from '@/database/openMigratedDatabase';
import type { SqlDatabase } from '@/device/database/types';
import { createDrafts, type Drafts } from '@/stores/createDrafts';
import { type DataStore, openDataStore } from '@/stores/openDataStore';
import { createOutbox, type Outbox } from '@/sync/createOutbox';
import { type ImageFiles, openImageFiles } from '@/sync/openImageFiles';
import { listUnneededMoveIds } from '@/sync/retention';
import { startSyncEngine, type SyncEngine } from '@/sync/startSyncEngine';
import { createPositionStore, type PositionStore } from '@/tracking/createPositionStore';
import { type PingRecorder, startPingRecorder } from '@/tracking/startPingRecorder';
import { readTrackingState } from '@/tracking/trackingTables';

import { createCredentials, type Credentials } from './createCredentials';
import type { DataServices } from './dataServices';

/** One signed-in user's data, and the engine that syncs it. */
export interface Runtime {
  database: SqlDatabase;
  store: DataStore;
  outbox: Outbox;
  drafts: Drafts;
  images: ImageFiles;
  sync: SyncEngine;
  pings: PingRecorder;
  positions: PositionStore;
  api: AxiosInstance;
  credentials: Credentials;
  /** Stops syncing and closes the database. It deletes nothing. */
  close: () => Promise<void>;
}

interface RuntimeOptions {
  user: User;
  /** Null to read it from the token store. */
  token: string | null;
  /** Called when the server no longer accepts the token, or the token is gone. */
  onSessionEnded: () => void;
}

async function startRuntime(
  services: DataServices,
  database: SqlDatabase,
  { user, token, onSessionEnded }: RuntimeOptions,
): Promise<Runtime> {
  const store = await openDataStore(database, user);
  const images = await openImageFiles(services, user.id, store.getState().replica);
  const trackingState = await readTrackingState(database);

  // A full disk must not keep the app from starting.
  await store
    .commitPatch(({ replica }) => ({
      moves: { deletedIds: listUnneededMoveIds(replica, 'fetched') },
    }))
    .catch(services.reportError);

  const credentials = createCredentials(services.tokenStore, token);
  const { getToken } = credentials;
  const api = createApiClient(services, getToken);
  const sync = startSyncEngine({ ...services, store, images, api, getToken }, onSessionEnded);
  const outbox = createOutbox({
    ...services,
    store,
    hasLocalFile: (fileId) => images.findImage(fileId) !== undefined,
    onQueued: () => void sync.syncNow(),
  });

  const pings = startPingRecorder(
    { ...services, database, dataStore: store, api, sync },
    trackingState,
  );
  const positions = createPositionStore();
  const unsubscribePositions = services.pushChannel.onPositions(positions.mergePositions);

  async function closeRuntime(): Promise<void> {
    credentials.detachTokenStore();
    unsubscribePositions();
    pings.stop();
    await sync.stop();
    await store.waitForCommits();
    await database.close();
  }

  return {
    database,
    store,
    outbox,
    drafts: createDrafts(store),
    images,
    sync,
    pings,
    positions,
    api,
    credentials,
    close: closeRuntime,
  };
}

/** Opens the user's own database and starts syncing. It waits for no request. */
export async function openRuntime(
  services: DataServices,
  options: RuntimeOptions,
): Promise<Runtime> {
  const database = await openMigratedDatabase(
    services.openDatabase,
    `user-${options.user.id}.db`,
    USER_DATABASE_MIGRATIONS,
  );

  try {
    return await startRuntime(services, database, options);
  } catch (error) {
    await database.close();
    throw error;
  }
}
