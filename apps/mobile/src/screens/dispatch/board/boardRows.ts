import {
  type AttentionItem,
  type FailedEmail,
  findNextStop,
  listAttentionItems,
  type Member,
  type Move,
  type MoveStatus,
} from '@tiedown/domain';
import countBy from 'lodash/countBy';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';

import { createTextMatcher } from '@/formatting/createTextMatcher';
import { normalizeText } from '@/formatting/normalizeText';

import type { ListEtas } from '../shared/createEtaLister';

export interface BoardRow {
  move: Move;
  driverName: string | null;
  /** The ETA of the next stop. There is none while the driver is checked in. */
  eta: string | null;
  attentionItems: AttentionItem[];
}

export const SORT_ORDERS = ['status', 'plannedDate', 'newest', 'customer'] as const;
type SortOrder = (typeof SORT_ORDERS)[number];

export interface BoardFilters {
  searchText: string;
  /** Null matches every status. */
  status: MoveStatus | null;
  /** Null matches every driver. */
  driverId: string | null;
  isAttentionOnly: boolean;
  sortOrder: SortOrder;
}

export const CLEARED_FILTERS = {
  searchText: '',
  status: null,
  driverId: null,
  isAttentionOnly: false,
};

const STATUS_RANKS: Record<MoveStatus, number> = {
  in_progress: 0,
  assigned: 1,
  draft: 2,
  completed: 3,
  cancelled: 3,
};

export function buildRows(
  moves: Move[],
  getMemberName: (userId: string) => string,
  listEtas: ListEtas,
  failedEmails: FailedEmail[] = [],
  members: Member[] = [],
): BoardRow[] {
  const failedEmailCounts = countBy(failedEmails, 'moveId');
  const membersById = keyBy(members, 'id');

  return moves.map((move) => {
    const etas = listEtas(move);
    const nextStopId = findNextStop(move)?.id;
    const isPastWindow = etas.some((eta) => eta.isPastWindow);
    const failedEmailCount = failedEmailCounts[move.id];
    const driver = move.driverId ? membersById[move.driverId] : undefined;

    return {
      move,
      driverName: move.driverId && getMemberName(move.driverId),
      eta: etas.find(({ stopId }) => stopId === nextStopId)?.eta ?? null,
      attentionItems: listAttentionItems(move, { moves, driver, isPastWindow, failedEmailCount }),
    };
  });
}

function buildSearchText({ move, driverName }: BoardRow): string {
  const stopTexts = move.stops.flatMap(({ name, address }) => [name, address]);
  const vehicleTexts = move.vehicles.flatMap(({ identifier, stockNumber, make, model }) => [
    identifier,
    stockNumber,
    make,
    model,
  ]);
  const moveTexts = [move.reference, move.externalReference, move.customerName, driverName];

  return [...moveTexts, ...stopTexts, ...vehicleTexts].join(' ');
}

/** Keeps the rows that contain every word of `searchText`. */
export function searchRows(rows: BoardRow[], searchText: string): BoardRow[] {
  if (searchText.trim() === '') return rows;

  const matchesSearch = createTextMatcher(searchText);

  return rows.filter((row) => matchesSearch(buildSearchText(row)));
}

/** Rows that are equal in `sortOrder` have the newest first, and a missing date sorts last. */
export function sortRows(rows: BoardRow[], sortOrder: SortOrder): BoardRow[] {
  const newestRows = orderBy(rows, ({ move }) => move.createdAt, 'desc');
  const getUpcomingDate = ({ move }: BoardRow) => (move.closedAt ? null : move.plannedDate);

  switch (sortOrder) {
    case 'status':
      return orderBy(
        newestRows,
        [({ move }) => STATUS_RANKS[move.status], getUpcomingDate, ({ move }) => move.closedAt],
        ['asc', 'asc', 'desc'],
      );
    case 'plannedDate':
      return orderBy(newestRows, [({ move }) => move.closedAt !== null, getUpcomingDate]);
    case 'newest':
      return newestRows;
    case 'customer':
      return orderBy(newestRows, ({ move }) => normalizeText(move.customerName));
  }
}
