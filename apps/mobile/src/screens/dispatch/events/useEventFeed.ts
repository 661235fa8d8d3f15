import { useInfiniteQuery } from '@tanstack/react-query';
import { type FeedFilter, mergeFeed } from '@tiedown/domain';
import { useMemo } from 'react';

import { fetchFeedPage } from '@/api/trackingRequests';
import { useApi } from '@/hooks/useApi';
import { useMoves } from '@/hooks/useMoves';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export type EventFeed = ReturnType<typeof useEventFeed>;

/** New events arrive with their moves through sync, so the server's pages are not polled. */
export function useEventFeed(filter: FeedFilter) {
  const api = useApi();
  const moves = useMoves();
  const { isOnline, syncNow } = useSyncStatus();

  const { data, isPending, isError, isFetching, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: ['events', filter],
      queryFn: ({ pageParam }) => fetchFeedPage(api, filter, pageParam),
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.nextCursor,
    });
  const canLoadPages = isOnline && !isError;

  const events = useMemo(() => {
    const pages = data?.pages ?? [];

    // Without further pages, the feed continues with the older events of the phone's own moves.
    return mergeFeed(
      moves,
      canLoadPages ? pages : [...pages, { events: [], nextCursor: null }],
      filter,
    );
  }, [moves, data, canLoadPages, filter]);

  const hasMore = canLoadPages && hasNextPage;

  return {
    events,
    savedPositions: data?.pages.flatMap((page) => page.savedPositions) ?? [],
    isLoading: canLoadPages && isPending,
    isError,
    hasMore,
    refetch,
    refreshFeed: () => Promise.all([syncNow(), refetch()]),
    loadNextPage: () => {
      if (hasMore && !isFetching) void fetchNextPage();
    },
  };
}
