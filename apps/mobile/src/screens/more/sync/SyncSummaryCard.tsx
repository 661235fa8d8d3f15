import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useSyncSummary } from '@/components/SyncBanner';
import { useHasLargeText } from '@/constants/theme';
import { formatRelativeTime } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Before the first pull an empty outbox does not mean that everything is synced. */
function useCardSummary() {
  const { t } = useTranslation('sync');
  const summary = useSyncSummary();
  const { hasPulled, isSyncing } = useSyncStatus();

  if (hasPulled || !summary.isSynced) return summary;

  return isSyncing
    ? ({ message: t('summary.loading'), tone: 'primary', icon: 'cloud-sync-outline' } as const)
    : ({
        message: t('summary.unavailable'),
        tone: 'warning',
        icon: 'cloud-alert-outline',
      } as const);
}

export function SyncSummaryCard({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation('sync');
  const { message, tone, icon } = useCardSummary();
  const { lastSyncedAt } = useSyncStatus();
  const hasLargeText = useHasLargeText();
  const now = useNow();
  const subtitle = lastSyncedAt
    ? t('lastSync', { time: formatRelativeTime(lastSyncedAt, now.getTime()) })
    : t('neverSynced');

  return (
    <Card isPadded={false}>
      <ListRow
        leading={!hasLargeText && <IconTile icon={icon} tone={tone} size={48} />}
        title={message}
        subtitle={subtitle}
        hasChevron={onPress !== undefined}
        onPress={onPress}
      />
    </Card>
  );
}
