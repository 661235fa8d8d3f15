import type { LocationPing } from '@tiedown/domain';

import type { Permission } from '../permission/types';

export type LocationFix = Pick<LocationPing, 'lat' | 'lon' | 'accuracyM' | 'recordedAt'>;

export type FixesHandler = (fixes: LocationFix[]) => Promise<void>;

export interface BackgroundUpdateOptions {
  intervalSec: number;
  /** The text of Android's foreground service notification. */
  notification: { title: string; body: string };
}

/** iOS ignores `intervalSec` and delivers about one fix a second, so the receiver throttles. */
export interface LocationService {
  foregroundPermission: Permission;
  /** Can be granted only after `foregroundPermission`. */
  backgroundPermission: Permission;
  /** Resolves to null without permission, or with no recent fix after `timeoutMs`. Never prompts. */
  getCurrentFix: (timeoutMs: number) => Promise<LocationFix | null>;
  /** Call at module scope of the entry point: the system may run the task with no React tree. */
  defineBackgroundTask: (handleFixes: FixesHandler) => void;
  /**
   * Call while the app is in the foreground. A second call replaces the options. Rejects while
   * location services are disabled.
   */
  startBackgroundUpdates: (options: BackgroundUpdateOptions) => Promise<void>;
  /** Does nothing if the updates are not running. */
  stopBackgroundUpdates: () => Promise<void>;
  /** Resolves to the function that stops the updates. */
  startForegroundUpdates: (
    intervalSec: number,
    onFix: (fix: LocationFix) => void,
  ) => Promise<() => void>;
}
