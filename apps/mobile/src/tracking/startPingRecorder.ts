import {
  DEFAULT_TRACKING_INTERVAL_SEC,
  indexTrackedMoves,
  type LocationPing,
  locationPingSchema,
  type TrackingMode,
} from '@tiedown/domain';
import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/device/clock/types';
import type { SqlDatabase } from '@/device/database/types';
import type { LocationFix } from '@/device/location/types';
import type { DataStore } from '@/stores/openDataStore';
import type { SyncEngine } from '@/sync/startSyncEngine';

import { createPingUploader } from './createPingUploader';
import { createFixThrottle } from './fixThrottle';
import { appendPings, writeIsEnabled } from './trackingTables';

interface RecorderState {
  /** The driver's switch in Settings. */
  isEnabled: boolean;
  latestPing: LocationPing | null;
  /** Null until the permissions have been read. Nothing is uploaded before that. */
  mode: TrackingMode | null;
}

interface RecorderDependencies {
  database: SqlDatabase;
  dataStore: DataStore;
  api: AxiosInstance;
  sync: SyncEngine;
  clock: Clock;
  createId: () => string;
}

export type PingRecorder = ReturnType<typeof startPingRecorder>;

/** Buffers one user's fixes as pings, and uploads a batch of them in each sync cycle. */
export function startPingRecorder(
  { database, dataStore, api, sync, clock, createId }: RecorderDependencies,
  storedState: Omit<RecorderState, 'mode'>,
) {
  const store = createStore<RecorderState>(() => ({ ...storedState, mode: null }));
  const stopController = new AbortController();
  const uploadBatch = createPingUploader({ database, api, clock, signal: stopController.signal });
  const isFixDue = createFixThrottle(storedState.latestPing);

  function findTrackedMoveId(): string | undefined {
    const { moves, user } = dataStore.getState();

    return indexTrackedMoves(moves.filter((move) => move.driverId === user.id)).get(user.id)?.id;
  }

  function getIntervalSec(): number {
    return dataStore.getState().organisation?.trackingIntervalSec ?? DEFAULT_TRACKING_INTERVAL_SEC;
  }

  /** Resolves after the sync cycle that a new ping starts, so a background task can wait for it. */
  async function recordFixes(fixes: LocationFix[]): Promise<void> {
    const moveId = findTrackedMoveId();
    if (!moveId || !store.getState().isEnabled || stopController.signal.aborted) return;

    // iOS marks an invalid fix with a negative accuracy, which the schema refuses.
    const pings = fixes
      .flatMap((fix) => locationPingSchema.safeParse({ ...fix, id: createId(), moveId }).data ?? [])
      .filter((ping) => isFixDue(ping, getIntervalSec()));
    const latestPing = pings.at(-1);
    if (!latestPing) return;

    await appendPings(database, pings);
    store.setState({ latestPing });
    await sync.syncNow();
  }

  async function setEnabled(isEnabled: boolean): Promise<void> {
    await writeIsEnabled(database, isEnabled);
    store.setState({ isEnabled });
  }

  function setMode(mode: TrackingMode): void {
    if (mode === store.getState().mode) return;

    store.setState({ mode });
    if (findTrackedMoveId()) void sync.syncNow();
  }

  // One batch per cycle, so that a backlog delays neither a check-in nor a pull.
  sync.addStep(async () => {
    const { mode } = store.getState();
    if (!mode) return;

    const { hasMore } = await uploadBatch(mode, findTrackedMoveId());
    if (hasMore) void sync.syncNow();
  });

  const stop = () => stopController.abort();

  return { store, findTrackedMoveId, getIntervalSec, recordFixes, setEnabled, setMode, stop };
}
