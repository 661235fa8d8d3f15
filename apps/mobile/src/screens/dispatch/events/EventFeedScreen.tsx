import { FEED_EVENT_TYPES, type FeedFilter } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChips } from '@/components/FilterChips';
import { FullScreenModal } from '@/components/FullScreenModal';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SPACING } from '@/constants/theme';
import { formatMoveLabel } from '@/formatting';
import { useMove } from '@/hooks/useMove';

import { ConnectionBanner } from '../shared/ConnectionBanner';
import { EmptyFeed } from './EmptyFeed';
import { EventList } from './EventList';
import { MovePicker } from './MovePicker';
import { useEventFeed } from './useEventFeed';

export function EventFeedScreen() {
  const { t } = useTranslation('tracking');
  const [filter, setFilter] = useState<FeedFilter>({});
  const [isPickingMove, setIsPickingMove] = useState(false);
  const feed = useEventFeed(filter);
  const filteredMove = useMove(filter.moveId ?? null);

  const typeOptions = [undefined, ...FEED_EVENT_TYPES].map((type) => ({
    value: type,
    label: t(`feed.types.${type ?? 'all'}`),
  }));

  function filterByMove(moveId: string | undefined) {
    setFilter({ ...filter, moveId });
    setIsPickingMove(false);
  }

  return (
    <Screen
      header={
        <Header
          title={t('feed.title')}
          actions={[
            {
              icon: 'filter-variant',
              label: t('feed.moveFilter'),
              onPress: () => setIsPickingMove(true),
            },
          ]}
        />
      }
      banner={
        <ConnectionBanner
          query={feed}
          offlineMessage={t('feed.offline')}
          errorMessage={t('feed.unavailable')}
        />
      }
      isScrollable={false}
    >
      <View style={styles.filters}>
        <FilterChips
          label={t('feed.typeFilter')}
          options={typeOptions}
          value={filter.type}
          onChange={(type) => setFilter({ ...filter, type })}
        />
        {filteredMove && (
          <View style={styles.moveFilter}>
            <SectionHeader
              title={formatMoveLabel(filteredMove)}
              action={{ label: t('feed.allMoves'), onPress: () => filterByMove(undefined) }}
            />
          </View>
        )}
      </View>
      {/* The key returns the list to its top when the filter changes. */}
      <EventList
        key={JSON.stringify(filter)}
        feed={feed}
        emptyState={<EmptyFeed feed={feed} filter={filter} onClear={() => setFilter({})} />}
      />
      <FullScreenModal isOpen={isPickingMove} onClose={() => setIsPickingMove(false)}>
        <MovePicker onSelect={filterByMove} onClose={() => setIsPickingMove(false)} />
      </FullScreenModal>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingVertical: SPACING.xs },
  moveFilter: { paddingHorizontal: SPACING.lg },
});
