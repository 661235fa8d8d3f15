import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';

import { readLockPreference } from './lockPreference';

/** Queries whether the user has enabled the lock. An unreadable preference counts as enabled. */
export function useLockPreference(userId: string | undefined) {
  const { preferences, reportError } = useServices();

  function handleReadError(error: unknown): boolean {
    reportError(error);
    return true;
  }

  return useQuery({
    queryKey: ['lockPreference', userId],
    queryFn: userId
      ? () => readLockPreference(preferences, userId).catch(handleReadError)
      : skipToken,
  });
}
