import { useNavigation } from '@react-navigation/native';
import type { FeedFilter } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

export function EmptyFeed({ filter, onClear }: { filter: FeedFilter; onClear: () => void }) {
  const { t } = useTranslation('tracking');
  const navigation = useNavigation();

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
