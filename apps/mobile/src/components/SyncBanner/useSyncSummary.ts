import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/formatting';
import { useSyncStatus } from '@/hooks/useSyncStatus';

const APPEARANCES = {
  failed: { tone: 'danger', icon: 'cloud-alert-outline' },
  offline: { tone: 'warning', icon: 'cloud-off-outline' },
  pending: { tone: 'primary', icon: 'cloud-sync-outline' },
  synced: { tone: 'primary', icon: 'cloud-check-outline' },
} as const;

function getSummaryState(status: ReturnType<typeof useSyncStatus>): keyof typeof APPEARANCES {
  if (status.failedCount > 0 || status.isStorageFull) return 'failed';
  if (!status.isOnline) return 'offline';

  return status.pendingCount > 0 ? 'pending' : 'synced';
}

/** Returns the sync state as one line, with the tone and icon of its most serious part. */
export function useSyncSummary() {
  const { t } = useTranslation('sync');
  const status = useSyncStatus();
  const state = getSummaryState(status);
  const isSynced = state === 'synced';

  const message = joinDetails([
    isSynced && t('summary.synced'),
    status.isStorageFull && t('summary.storageFull'),
    !status.isOnline && t('summary.offline'),
    status.failedCount > 0 && t('summary.failed', { count: status.failedCount }),
    status.pendingCount > 0 && t('summary.pending', { count: status.pendingCount }),
  ]);

  return { ...APPEARANCES[state], isSynced, message };
}
