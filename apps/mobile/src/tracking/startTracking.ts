import { canDrive, type TrackingMode } from '@tiedown/domain';
import pLimit from 'p-limit';
import { AppState } from 'react-native';

import { StorageFullError } from '@/database/StorageFullError';
import type { LocationFix, LocationService } from '@/device/location/types';
import type { Services } from '@/device/services';
import type { Session } from '@/session/createSession';

import { createLocationUpdates } from './createLocationUpdates';
import type { PingRecorder } from './startPingRecorder';

async function readPermittedMode(location: LocationService): Promise<TrackingMode> {
  if ((await location.foregroundPermission.getStatus()) !== 'granted') return 'permission_denied';

  const backgroundStatus = await location.backgroundPermission.getStatus();

  return backgroundStatus === 'granted' ? 'background' : 'foreground';
}

/**
 * Defines the background task, and runs location updates while the signed-in user has a move in
 * progress and tracking on. Returns a function that detaches it, as the end of the process would.
 */
export function startTracking({ location, reportError }: Services, session: Session) {
  const enqueue = pLimit(1);
  const applyUpdatePlan = createLocationUpdates(location, (fix) => void recordFixes([fix]));
  let runtimeSubscriptions: (() => void)[] = [];
  let reconciliation = Promise.resolve();

  async function recordFixes(fixes: LocationFix[]): Promise<void> {
    try {
      await session.store.getState().runtime?.pings.recordFixes(fixes);
    } catch (error) {
      if (!(error instanceof StorageFullError)) reportError(error);
    }
  }

  async function reconcileDriver(recorder: PingRecorder): Promise<void> {
    const { isEnabled, mode: previousMode } = recorder.store.getState();
    const mode = isEnabled ? await readPermittedMode(location) : 'disabled';
    const canTrack = mode === 'background' || mode === 'foreground';
    const intervalSec = recorder.getIntervalSec();

    try {
      await applyUpdatePlan(
        canTrack && recorder.findTrackedMoveId() ? { mode, intervalSec } : null,
      );
      recorder.setMode(mode);
    } catch (error) {
      // No updates start while location is off for the whole phone. The next cycle retries.
      recorder.setMode('permission_denied');
      if (previousMode !== 'permission_denied') throw error;
    }
  }

  async function reconcileUpdates(): Promise<void> {
    const { status, runtime } = session.store.getState();

    if (runtime && canDrive(runtime.store.getState().user.role)) {
      await reconcileDriver(runtime.pings);
    } else if (status === 'signed_in' || status === 'signed_out') {
      await applyUpdatePlan(null);
    }
  }

  function queueReconciliation(): void {
    if (enqueue.pendingCount === 0) reconciliation = enqueue(reconcileUpdates).catch(reportError);
  }

  // A permission has no change event, so it is read again on each sync cycle and foregrounding.
  const appStateSubscription = AppState.addEventListener('change', queueReconciliation);
  const unsubscribeSession = session.store.subscribe(({ runtime }) => {
    for (const unsubscribe of runtimeSubscriptions) unsubscribe();

    const stores = runtime ? [runtime.store, runtime.sync.store, runtime.pings.store] : [];
    runtimeSubscriptions = stores.map((store) => store.subscribe(queueReconciliation));
    queueReconciliation();
  });

  location.defineBackgroundTask(async (fixes) => {
    await session.restore();
    await reconciliation;
    await recordFixes(fixes);

    // The cycle may have pulled a reassignment, and the system can suspend the app after the task.
    await reconciliation;
  });

  return async (): Promise<void> => {
    appStateSubscription.remove();
    for (const unsubscribe of [unsubscribeSession, ...runtimeSubscriptions]) unsubscribe();
    await reconciliation;
  };
}
