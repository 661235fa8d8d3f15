import sortBy from 'lodash/sortBy.js';

import type { LocationPing } from '../model/locationPing';
import type { Move } from '../model/move';

const STALE_FIX_AGE_MS = 10 * 60_000;

type DatedFix = Pick<LocationPing, 'recordedAt'>;

export function isFixStale({ recordedAt }: DatedFix, now: string): boolean {
  return Date.parse(now) - Date.parse(recordedAt) > STALE_FIX_AGE_MS;
}

/** Returns null for a stale fix before a move starts, because that ETA is counted from `now`. */
export function selectEtaFix<Fix extends DatedFix>(
  move: Pick<Move, 'status'>,
  fix: Fix | null | undefined,
  now: string,
): Fix | null {
  return fix && (move.status === 'in_progress' || !isFixStale(fix, now)) ? fix : null;
}

/** Returns each driver's move in progress, by driver id. Of several, the last one worked counts. */
export function indexTrackedMoves(moves: Move[]): Map<string, Move> {
  const startedMoves = sortBy(
    moves.filter((move) => move.status === 'in_progress'),
    (move) => move.stopEvents.at(-1)?.at,
  );

  return new Map(startedMoves.flatMap((move) => (move.driverId ? [[move.driverId, move]] : [])));
}
