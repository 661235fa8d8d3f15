import { SyncBanner } from '@/components/SyncBanner';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Leaves out routine uploads, whose banner would shift the screen under the finger after each save. */
export function SyncProblemBanner() {
  const { isOnline, isStorageFull, failedCount } = useSyncStatus();

  return !isOnline || isStorageFull || failedCount > 0 ? <SyncBanner /> : null;
}
