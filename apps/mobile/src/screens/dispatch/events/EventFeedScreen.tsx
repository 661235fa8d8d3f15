import type { FeedFilter } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenModal } from '@/components/FullScreenModal';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';

import { ConnectionBanner } from '../shared/ConnectionBanner';
import { MovePaneLayout } from '../shared/MovePaneLayout';
import { useMovePane } from '../shared/useMovePane';
import { EmptyFeed } from './EmptyFeed';
import { EventList } from './EventList';
import { FeedFilters } from './FeedFilters';
import { MovePicker } from './MovePicker';
import { useEventFeed } from './useEventFeed';

export function EventFeedScreen() {
  const { t } = useTranslation('tracking');
  const [filter, setFilter] = useState<FeedFilter>({});
  const [isPickingMove, setIsPickingMove] = useState(false);
  const feed = useEventFeed(filter);
  const pane = useMovePane();

  function filterByMove(moveId: string) {
    setFilter({ ...filter, moveId });
    setIsPickingMove(false);
  }

  return (
    <MovePaneLayout pane={pane}>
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
        isFullWidth
      >
        <FeedFilters filter={filter} onChange={setFilter} />
        {/* The key returns the list to its top when the filter changes. */}
        <EventList
          key={JSON.stringify(filter)}
          feed={feed}
          selectedMoveId={pane.move?.id}
          emptyState={<EmptyFeed feed={feed} filter={filter} onClear={() => setFilter({})} />}
        />
        <FullScreenModal isOpen={isPickingMove} onClose={() => setIsPickingMove(false)}>
          <MovePicker onSelect={filterByMove} onClose={() => setIsPickingMove(false)} />
        </FullScreenModal>
      </Screen>
    </MovePaneLayout>
  );
}
