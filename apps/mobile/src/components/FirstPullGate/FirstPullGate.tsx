import type { PropsWithChildren } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { SkeletonList } from '@/components/Skeleton';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Withholds an empty state until a pull has shown that there really is nothing. */
export function FirstPullGate({ children }: PropsWithChildren) {
  const { hasPulled, isSyncing, isOnline, syncNow } = useSyncStatus();
  if (hasPulled) return children;
  if (isSyncing) return <SkeletonList />;

  return <ErrorState variant={isOnline ? 'unavailable' : 'offline'} onRetry={syncNow} />;
}
