import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { useSyncSummary } from '@/components/SyncBanner';
import { formatRelativeTime } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useCaptureDrafts } from '@/screens/driver/drafts/useCaptureDrafts';

import { SummaryCard } from '../SummaryCard';

const APPEARANCES = {
  loading: { tone: 'primary', icon: 'cloud-sync-outline' },
  unavailable: { tone: 'warning', icon: 'cloud-alert-outline' },
  drafts: { tone: 'warning', icon: 'history' },
} as const;

/** An empty outbox means that everything is synced only after a pull, and with no drafts. */
function useCardSummary() {
  const { t } = useTranslation(['sync', 'capture']);
  const summary = useSyncSummary();
  const { hasPulled, isSyncing } = useSyncStatus();
  const draftCount = useCaptureDrafts().length;

  if (!summary.isSynced) return summary;

  if (!hasPulled) {
    const state = isSyncing ? 'loading' : 'unavailable';
    return { ...APPEARANCES[state], message: t(`summary.${state}`) };
  }

  return draftCount > 0
    ? { ...APPEARANCES.drafts, message: t('capture:draft.count', { count: draftCount }) }
    : summary;
}

export function SyncSummaryCard({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation('sync');
  const { message, tone, icon } = useCardSummary();
  const { lastSyncedAt } = useSyncStatus();
  const now = useNow();
  const subtitle = lastSyncedAt
    ? t('lastSync', { time: formatRelativeTime(lastSyncedAt, now.getTime()) })
    : t('neverSynced');

  return (
    <SummaryCard
      leading={<IconTile icon={icon} tone={tone} />}
      title={message}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}
