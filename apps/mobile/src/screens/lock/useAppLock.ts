import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';

import { LOCK_TIMEOUT_MINUTES } from './lockPreference';
import { useLockPreference } from './useLockPreference';

/** `checking` lasts while the user's preference is read. */
type LockStatus = 'checking' | 'locked' | 'unlocked';

/**
 * Locks a session that exists at mount, and any session after an absence. A user who signs in
 * later has just authenticated, and starts unlocked.
 */
export function useAppLock(userId: string | undefined) {
  const { appSwitcher, clock, reportError } = useServices();
  const { data: isEnabled } = useLockPreference(userId);
  const [isUnlocked, setIsUnlocked] = useState(false);

  // Set during rendering, so that an app without the lock is never covered, which closes its modals.
  if (!isUnlocked && (!userId || isEnabled === false)) setIsUnlocked(true);

  useEffect(() => {
    if (!isEnabled) return;

    appSwitcher.setPreviewHidden(true).catch(reportError);

    return () => void appSwitcher.setPreviewHidden(false).catch(reportError);
  }, [appSwitcher, isEnabled, reportError]);

  useEffect(() => {
    let hiddenAt: Date | null = null;

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') hiddenAt ??= clock.now();
      if (appState !== 'active' || !hiddenAt) return;

      if (differenceInMinutes(clock.now(), hiddenAt) >= LOCK_TIMEOUT_MINUTES) setIsUnlocked(false);
      hiddenAt = null;
    });

    return () => subscription.remove();
  }, [clock]);

  function getStatus(): LockStatus {
    if (isUnlocked) return 'unlocked';

    return isEnabled ? 'locked' : 'checking';
  }

  return { status: getStatus(), unlockApp: () => setIsUnlocked(true) };
}
