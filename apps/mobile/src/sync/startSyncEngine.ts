import { HttpStatusCode } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, hasStatus, isConnectionError } from '@/api/ApiError';
import { StorageFullError } from '@/database/StorageFullError';
import { TokenUnavailableError } from '@/session/createCredentials';

import { createRetryLoop } from './createRetryLoop';
import { pullChanges } from './pull/pullChanges';
import { pushOutbox } from './push/pushOutbox';
import { sendAcknowledgements } from './sendAcknowledgements';
import type { SyncContext } from './syncContext';
import { uploadFiles } from './upload/uploadFiles';

/** Polling covers a lost WebSocket connection. */
const POLL_INTERVAL_MS = 30_000;

type SyncStep = () => Promise<void>;

interface SyncState {
  /** Whether the last cycle reached the server. True until one has failed to. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Whether the last cycle failed because the phone has no space. */
  isStorageFull: boolean;
}

export interface SyncEngine {
  store: StoreApi<SyncState>;
  /** Starts a cycle and the uploads at once. Resolves after the cycle, and never rejects. */
  syncNow: () => Promise<void>;
  /** Adds a step to each cycle, between push and pull. Returns a function that removes it. */
  addStep: (step: SyncStep) => () => void;
  /** Resolves once neither a cycle nor an upload is running. */
  waitUntilIdle: () => Promise<void>;
  /** Aborts the requests in flight, and resolves once nothing more will be written. */
  stop: () => Promise<void>;
}

function isSessionEnded(error: unknown): boolean {
  if (error instanceof TokenUnavailableError) return error.reason === 'missing';

  return hasStatus(error, HttpStatusCode.Unauthorized);
}

/** A step that the server answers with an error still lets the later steps run. */
async function runSteps(steps: SyncStep[]): Promise<void> {
  const errors: unknown[] = [];

  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      if (isConnectionError(error) || isSessionEnded(error)) throw error;

      errors.push(error);
    }
  }

  if (errors.length > 0) throw errors[0];
}

/** Starts two independent loops, so that a slow upload never delays a record. */
export function startSyncEngine(
  dependencies: Omit<SyncContext, 'stopSignal'>,
  onSessionEnded: () => void,
): SyncEngine {
  const stopController = new AbortController();
  const context = { ...dependencies, stopSignal: stopController.signal };
  const { clock, stopSignal, networkStatus, pushChannel, getToken, reportError } = context;

  const store = createStore<SyncState>(() => ({
    isOnline: true,
    isSyncing: false,
    isStorageFull: false,
  }));
  const addedSteps = new Set<SyncStep>();
  let isRegistered = false;

  const loopOptions = { clock, stopSignal, onError: handleError };
  const uploadLoop = createRetryLoop({ ...loopOptions, runTask: () => uploadFiles(context) });
  const cycleLoop = createRetryLoop({
    ...loopOptions,
    runTask: runCycle,
    pollIntervalMs: POLL_INTERVAL_MS,
  });

  function handleError(error: unknown): void {
    if (stopSignal.aborted) return;
    if (isSessionEnded(error)) onSessionEnded();

    const expectedTypes = [ApiError, StorageFullError, TokenUnavailableError];
    if (!expectedTypes.some((type) => error instanceof type)) reportError(error);
  }

  // On a locked phone the token may become readable only after several cycles.
  async function registerPushChannel(): Promise<void> {
    const token = await getToken();
    if (isRegistered || stopSignal.aborted) return;

    isRegistered = true;
    pushChannel.register(token).catch(reportError);
  }

  function runPush(): Promise<void> {
    return pushOutbox(context, (batch) => {
      if (batch.some((entry) => entry.fileIds.length > 0)) void uploadLoop.runNow();
    });
  }

  async function runPull(): Promise<void> {
    const { isResendNeeded } = await pullChanges(context);

    if (isResendNeeded) void syncNow();
    if (!store.getState().isOnline) void uploadLoop.runNow();
  }

  async function runCycle(): Promise<void> {
    store.setState({ isSyncing: true });

    try {
      await registerPushChannel();
      await runSteps([runPush, ...addedSteps, runPull, () => sendAcknowledgements(context)]);
      store.setState({ isSyncing: false, isOnline: true, isStorageFull: false });
    } catch (error) {
      store.setState({
        isSyncing: false,
        isOnline: !isConnectionError(error),
        isStorageFull: error instanceof StorageFullError,
      });
      throw error;
    }
  }

  function syncNow(): Promise<void> {
    void uploadLoop.runNow();

    return cycleLoop.runNow();
  }

  async function waitUntilIdle(): Promise<void> {
    await cycleLoop.waitUntilIdle();
    await uploadLoop.waitUntilIdle();
  }

  const unsubscribeNetwork = networkStatus.onChange(() => {
    // A socket on the previous network can stay open without ever delivering again.
    isRegistered = false;
    void syncNow();
  });
  const unsubscribeInvalidations = pushChannel.onInvalidate(() => void cycleLoop.runNow());
  void syncNow();

  return {
    store,
    syncNow,
    waitUntilIdle,

    addStep(step) {
      addedSteps.add(step);

      return () => addedSteps.delete(step);
    },

    stop() {
      unsubscribeNetwork();
      unsubscribeInvalidations();
      pushChannel.unregister();
      stopController.abort();

      return waitUntilIdle();
    },
  };
}
