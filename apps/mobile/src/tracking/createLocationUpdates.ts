import isEqual from 'lodash/isEqual';
import { AppState } from 'react-native';

import type { LocationFix, LocationService } from '@/device/location/types';
import { i18n } from '@/locales';

/** Null stands for no updates. */
type UpdatePlan = { mode: 'background' | 'foreground'; intervalSec: number } | null;

/** Creates a function that makes the device's location updates match a plan. Calls must not overlap. */
export function createLocationUpdates(
  location: LocationService,
  onFix: (fix: LocationFix) => void,
) {
  // Undefined at first, because background updates outlive the process that started them.
  let runningPlan: UpdatePlan | undefined;
  let stopForegroundUpdates: (() => void) | undefined;

  return async (plan: UpdatePlan): Promise<void> => {
    if (isEqual(plan, runningPlan)) return;

    // Android starts a foreground service only while the app is in the foreground.
    if (plan && AppState.currentState !== 'active') return;

    runningPlan = undefined;
    stopForegroundUpdates?.();
    stopForegroundUpdates = undefined;

    if (plan?.mode === 'background') {
      const notification = i18n.t('serviceNotification', { ns: 'settings', returnObjects: true });
      await location.startBackgroundUpdates({ intervalSec: plan.intervalSec, notification });
    } else {
      await location.stopBackgroundUpdates();
    }

    if (plan?.mode === 'foreground') {
      stopForegroundUpdates = await location.startForegroundUpdates(plan.intervalSec, onFix);
    }

    runningPlan = plan;
  };
}
