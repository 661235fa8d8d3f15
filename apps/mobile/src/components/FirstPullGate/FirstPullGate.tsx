import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { SkeletonList } from '@/components/Skeleton';
import { useSyncStatus } from '@/hooks/useSyncStatus';

interface FirstPullGateProps {
  children?: ReactNode;
  /** The default is a list's. */
  skeleton?: ReactNode;
}

/** Withholds an empty state until a pull has shown that there really is nothing. */
export function FirstPullGate({ children, skeleton = <SkeletonList /> }: FirstPullGateProps) {
  const { hasPulled, isSyncing, isOnline, syncNow } = useSyncStatus();
  if (hasPulled) return children;
  if (isSyncing) return skeleton;

  return <ErrorState variant={isOnline ? 'unavailable' : 'offline'} onRetry={syncNow} />;
}
