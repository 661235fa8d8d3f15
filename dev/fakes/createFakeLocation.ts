import type { Coordinates } from '@tiedown/domain';

import type { BackgroundUpdateOptions, FixesHandler, LocationFix } from '@/device/location/types';

import { createFakePermission } from './createFakePermission';

const ACCURACY_M = 8;

/** Dallas, at the pick-up of the test builders' move. */
export const INITIAL_POSITION = { lat: 32.7767, lon: -96.797 };

export function createFakeLocation() {
  const foregroundPermission = createFakePermission();
  let position: Coordinates | null = INITIAL_POSITION;
  let backgroundTask: FixesHandler | null = null;
  let backgroundUpdates: BackgroundUpdateOptions | null = null;
  let foregroundUpdates: { intervalSec: number; onFix: (fix: LocationFix) => void } | null = null;

  function buildFix(): LocationFix | null {
    if (!position || !foregroundPermission.isGranted()) return null;

    const { lat, lon } = position;

    return { lat, lon, accuracyM: ACCURACY_M, recordedAt: new Date().toISOString() };
  }

  /** Delivers `fixes` to whichever updates are running. */
  async function emitFixes(fixes: LocationFix[]) {
    for (const fix of fixes) foregroundUpdates?.onFix(fix);
    if (backgroundUpdates) await backgroundTask?.(fixes);
  }

  return {
    foregroundPermission,
    backgroundPermission: createFakePermission(),
    getCurrentFix: () => Promise.resolve(buildFix()),

    defineBackgroundTask(handleFixes: FixesHandler) {
      backgroundTask = handleFixes;
    },

    startBackgroundUpdates(options: BackgroundUpdateOptions) {
      backgroundUpdates = options;

      return Promise.resolve();
    },

    stopBackgroundUpdates() {
      backgroundUpdates = null;

      return Promise.resolve();
    },

    startForegroundUpdates(intervalSec: number, onFix: (fix: LocationFix) => void) {
      foregroundUpdates = { intervalSec, onFix };

      return Promise.resolve(() => {
        foregroundUpdates = null;
      });
    },

    emitFixes,

    /** Moves the device and emits one fix. Null means no GPS signal. */
    async setPosition(nextPosition: Coordinates | null) {
      position = nextPosition;

      const fix = buildFix();
      if (fix) await emitFixes([fix]);
    },

    /** Returns null while no updates are running. */
    getRunningUpdates() {
      const updates = backgroundUpdates ?? foregroundUpdates;
      const mode = backgroundUpdates ? 'background' : 'foreground';

      return updates && { mode, intervalSec: updates.intervalSec };
    },
  };
}
