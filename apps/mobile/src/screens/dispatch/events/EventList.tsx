import { FlashList } from '@shopify/flash-list';
import { type FeedEvent, getFeedEventKey } from '@tiedown/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePullToRefresh } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { type Palette, SPACING, useStyles } from '@/constants/theme';
import { formatRelativeDate } from '@/formatting';

import { EventRow } from './EventRow';
import type { EventFeed } from './useEventFeed';

interface EventListProps {
  feed: EventFeed;
  selectedMoveId: string | undefined;
  emptyState: ReactElement;
}

/** The events under a heading for each day. */
export function EventList({ feed, selectedMoveId, emptyState }: EventListProps) {
  const styles = useStyles(createStyles);
  const refreshProps = usePullToRefresh(feed.refreshFeed);

  function renderEvent({ item, index }: { item: FeedEvent; index: number }) {
    const day = formatRelativeDate(item.at);
    const previousEvent = feed.events[index - 1];
    const isFirstOfDay = !previousEvent || formatRelativeDate(previousEvent.at) !== day;

    return (
      <>
        {isFirstOfDay && (
          <Text role="heading" variant="label" color="textSecondary" style={styles.day}>
            {day}
          </Text>
        )}
        <EventRow
          event={item}
          savedPositions={feed.savedPositions}
          isSelected={item.moveId === selectedMoveId}
        />
      </>
    );
  }

  return (
    <FlashList
      {...refreshProps}
      testID="event-list"
      data={feed.events}
      keyExtractor={getFeedEventKey}
      renderItem={renderEvent}
      onEndReached={feed.loadNextPage}
      onEndReachedThreshold={1}
      ListEmptyComponent={emptyState}
      ListFooterComponent={feed.hasMore ? <SkeletonList rowCount={1} /> : null}
      // By default the list keeps its position even at the top, which hides each new event.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    content: { flexGrow: 1 },
    day: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      backgroundColor: palette.surface,
    },
  });
