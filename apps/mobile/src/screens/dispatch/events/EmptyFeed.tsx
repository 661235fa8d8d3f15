import { useNavigation } from '@react-navigation/native';
import type { FeedFilter } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonList } from '@/components/Skeleton';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import type { EventFeed } from './useEventFeed';

interface EmptyFeedProps {
  feed: EventFeed;
  filter: FeedFilter;
  onClear: () => void;
}

export function EmptyFeed({ feed, filter, onClear }: EmptyFeedProps) {
  const { t } = useTranslation('tracking');
  const navigation = useNavigation();
  const { hasPulled, isOnline } = useSyncStatus();

  if (feed.isLoading) return <SkeletonList />;
  if (!hasPulled && (feed.isError || !isOnline)) {
    return <ErrorState variant={isOnline ? 'unavailable' : 'offline'} onRetry={feed.refreshFeed} />;
  }

  if (filter.type ?? filter.moveId) {
    return (
      <EmptyState
        illustration="search"
        title={t('feed.noMatches.title')}
        message={t('feed.noMatches.message')}
        action={{ label: t('feed.noMatches.action'), onPress: onClear }}
      />
    );
  }

  return (
    <EmptyState
      illustration="truck"
      title={t('feed.empty.title')}
      message={t('feed.empty.message')}
      action={{
        label: t('openBoard'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Board' }),
      }}
    />
  );
}
