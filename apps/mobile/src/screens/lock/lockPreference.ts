import type { Preferences } from '@/device/preferences/types';

/** A shorter absence, such as a phone call or a look at the maps app, does not lock the app. */
export const LOCK_TIMEOUT_MINUTES = 5;

/** Drivers can share a phone, so each user has their own preference. */
function buildPreferenceKey(userId: string): string {
  return `biometricLock.${userId}`;
}

export async function readLockPreference(preferences: Preferences, userId: string) {
  return (await preferences.getItem(buildPreferenceKey(userId))) === 'true';
}

export function writeLockPreference(preferences: Preferences, userId: string, isEnabled: boolean) {
  return preferences.setItem(buildPreferenceKey(userId), String(isEnabled));
}
