import { useInfiniteQuery } from '@tanstack/react-query';
import { CLOSED_MOVE_RETENTION_DAYS, MAX_NAME_LENGTH } from '@tiedown/domain';
import { subDays } from 'date-fns/subDays';
import differenceBy from 'lodash/differenceBy';
import uniqBy from 'lodash/uniqBy';
import { useDebounce } from 'use-debounce';

import { searchMoves } from '@/api/historyRequests';
import { useApi } from '@/hooks/useApi';
import { useMoves } from '@/hooks/useMoves';

import type { BoardFilters } from '../board/boardRows';

const DEBOUNCE_MS = 250;

/** The server's results overlap the phone's moves by this much, in case their clocks differ. */
const OVERLAP_DAYS = 2;

export type HistorySearch = ReturnType<typeof useHistorySearch>;

/** Searches the server for the matching moves that are too old to be on the phone. */
export function useHistorySearch({
  searchText,
  status,
  driverId,
  isAttentionOnly,
}: Omit<BoardFilters, 'sortOrder'>) {
  const api = useApi();
  const localMoves = useMoves();
  const text = isAttentionOnly ? '' : searchText.trim().slice(0, MAX_NAME_LENGTH);
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);

  const query = useInfiniteQuery({
    queryKey: ['moves', 'search', text],
    queryFn({ pageParam, signal }) {
      const closedBefore = subDays(
        new Date(),
        CLOSED_MOVE_RETENTION_DAYS - OVERLAP_DAYS,
      ).toISOString();
      return searchMoves(api, { q: text, closedBefore, offset: pageParam }, signal);
    },
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    enabled: text !== '' && text === debouncedText,
  });

  const matches = uniqBy(
    query.data?.pages.flatMap((page) => page.moves),
    'id',
  )
    .filter((move) => status === null || move.status === status)
    .filter((move) => driverId === null || move.driverId === driverId);
  const moves = differenceBy(matches, localMoves, 'id');
  const isSearching = text !== '' && query.isPending;

  return {
    query,
    moves,
    isSearching,
    isEmpty: !isSearching && moves.length === 0 && !query.hasNextPage,
  };
}
