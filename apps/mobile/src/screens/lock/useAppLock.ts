import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';

import { LOCK_TIMEOUT_MINUTES, readLockPreference } from './lockPreference';

/** `checking` lasts while the user's preference is read. */
type LockStatus = 'checking' | 'locked' | 'unlocked';

/**
 * Locks a session that exists at mount, and any session after an absence. A user who signs in
 * later has just authenticated, and starts unlocked.
 */
export function useAppLock(userId: string | undefined) {
  const { clock, preferences, reportError } = useServices();
  const [status, setStatus] = useState<LockStatus>('checking');
  if (!userId && status !== 'unlocked') setStatus('unlocked');

  useEffect(() => {
    if (!userId || status !== 'checking') return;

    readLockPreference(preferences, userId).then(
      (isEnabled) => setStatus(isEnabled ? 'locked' : 'unlocked'),
      (error: unknown) => {
        reportError(error);
        setStatus('locked');
      },
    );
  }, [preferences, reportError, status, userId]);

  useEffect(() => {
    let hiddenAt: Date | null = null;

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') hiddenAt ??= clock.now();
      if (appState !== 'active' || !hiddenAt) return;

      if (differenceInMinutes(clock.now(), hiddenAt) >= LOCK_TIMEOUT_MINUTES) setStatus('checking');
      hiddenAt = null;
    });

    return () => subscription.remove();
  }, [clock]);

  return { status, unlockApp: () => setStatus('unlocked') };
}
