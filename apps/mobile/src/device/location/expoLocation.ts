import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createExpoPermission } from '../permission/expoPermission';
import type { LocationFix, LocationService } from './types';

const TASK_NAME = 'tiedown-location';

/** Strict enough that a truck arriving at a stop is not flagged as off-site. The accuracy is in metres. */
const RECENT_LOCATION_LIMITS = { maxAge: 15_000, requiredAccuracy: 100 };

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // The accuracy is null only in a browser.
    accuracyM: coords.accuracy ?? 0,
    recordedAt: new Date(timestamp).toISOString(),
  };
}

function buildUpdateOptions(intervalSec: number): Location.LocationOptions {
  // With a distanceInterval above 0, a parked truck would get no fixes.
  return {
    accuracy: Location.Accuracy.High,
    timeInterval: intervalSec * 1000,
    distanceInterval: 0,
    // Tracking starts without a user's action, so it must not open a system dialog.
    mayShowUserSettingsDialog: false,
  };
}

/** Resolves to null on an error, or after `timeoutMs`. */
function requestLocation(timeoutMs: number): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);

    void Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const expoLocation: LocationService = {
  foregroundPermission: createExpoPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  backgroundPermission: createExpoPermission(
    Location.getBackgroundPermissionsAsync,
    Location.requestBackgroundPermissionsAsync,
  ),

  async getCurrentFix(timeoutMs) {
    // iOS withholds a position for several seconds while it tries to reach the requested accuracy.
    const location =
      (await requestLocation(timeoutMs)) ??
      (await Location.getLastKnownPositionAsync(RECENT_LOCATION_LIMITS).catch(() => null));

    return location && toFix(location);
  },

  defineBackgroundTask(handleFixes) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      TASK_NAME,
      async ({ data, error }) => {
        // An error means no fix for now, as in a tunnel. The updates continue.
        if (!error) await handleFixes(data.locations.map(toFix));
      },
    );
  },

  async startBackgroundUpdates({ intervalSec, notification }) {
    // Android would report success and request no updates, not even once the services are enabled.
    if (!(await Location.hasServicesEnabledAsync())) {
      throw new Error('startBackgroundUpdates requires enabled location services');
    }

    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...buildUpdateOptions(intervalSec),
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notification.title,
        notificationBody: notification.body,
      },
    });
  },

  async stopBackgroundUpdates() {
    // Stopping a task that is not registered rejects.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  async startForegroundUpdates(intervalSec, onFix) {
    const subscription = await Location.watchPositionAsync(
      buildUpdateOptions(intervalSec),
      (location) => onFix(toFix(location)),
    );

    return () => subscription.remove();
  },
};
