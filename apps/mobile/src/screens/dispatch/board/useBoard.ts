import countBy from 'lodash/countBy';
import { useDeferredValue, useMemo, useState } from 'react';

import { useMemberName } from '@/hooks/useMemberName';
import { useMembers } from '@/hooks/useMembers';
import { useMoves } from '@/hooks/useMoves';
import { useFailedEmails } from '@/screens/documents/useFailedEmails';

import { useMoveEtas } from '../shared/useMoveEtas';
import {
  type BoardFilters,
  type BoardRow,
  buildRows,
  CLEARED_FILTERS,
  searchRows,
  sortRows,
} from './boardRows';

export function useBoardRows(): BoardRow[] {
  const moves = useMoves();
  const getMemberName = useMemberName();
  const listEtas = useMoveEtas();
  const failedEmails = useFailedEmails();
  const members = useMembers();

  return useMemo(
    () => buildRows(moves, getMemberName, listEtas, failedEmails, members),
    [moves, getMemberName, listEtas, failedEmails, members],
  );
}

export type Board = ReturnType<typeof useBoard>;

/** Holds the Board's filters, and gives the rows and counts that result from them. */
export function useBoard() {
  const allRows = useBoardRows();
  const [filters, setFilters] = useState<BoardFilters>({ ...CLEARED_FILTERS, sortOrder: 'status' });
  const { searchText, status, driverId, isAttentionOnly, sortOrder } = useDeferredValue(filters);

  const sortedRows = useMemo(() => sortRows(allRows, sortOrder), [allRows, sortOrder]);
  const results = useMemo(() => {
    // The status filter comes last, so that each status can show its own count.
    const matchingRows = searchRows(sortedRows, searchText)
      .filter(({ move }) => driverId === null || move.driverId === driverId)
      .filter(({ attentionItems }) => !isAttentionOnly || attentionItems.length > 0);

    return {
      rows: matchingRows.filter(({ move }) => status === null || move.status === status),
      matchCount: matchingRows.length,
      countsByStatus: countBy(matchingRows, ({ move }) => move.status),
    };
  }, [sortedRows, searchText, status, driverId, isAttentionOnly]);

  return {
    ...results,
    hasMoves: allRows.length > 0,
    filters,
    updateFilters: (changes: Partial<BoardFilters>) =>
      setFilters((current) => ({ ...current, ...changes })),
  };
}
