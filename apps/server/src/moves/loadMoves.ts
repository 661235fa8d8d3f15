import { type Move, moveSchema } from '@tiedown/domain';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';

import { matchAnyId } from '../database/batchQueries';
import { type Database, runInSnapshot } from '../database/database';
import { buildSelectList, quoteName } from '../database/sqlNames';
import { executeText } from '../database/textStatements';
import { MOVE_COLUMNS, type MoveList } from './moveLists';

/** Loads one list of all the moves, grouped by move id. */
export async function loadList<List extends MoveList>(
  database: Database,
  list: List,
  moveIds: string[],
) {
  const fields = Object.keys(moveSchema.shape[list].element.shape);
  const statement = `
    SELECT ${buildSelectList(list, fields)} FROM ${quoteName(list)}
    WHERE move_id = ANY ($1::uuid[])
    ORDER BY list_index`;

  const rows = await executeText<Move[List][number]>(database, statement, [moveIds]);

  return groupBy(rows, (row) => row.moveId);
}

async function assembleMoves(snapshot: Database, moveIds: string[]): Promise<Move[]> {
  const moves = await snapshot
    .selectFrom('moves')
    .select(MOVE_COLUMNS)
    .where(matchAnyId('id', moveIds))
    .execute();
  if (moves.length === 0) return [];

  const stops = await loadList(snapshot, 'stops', moveIds);
  const vehicles = await loadList(snapshot, 'vehicles', moveIds);
  const stopEvents = await loadList(snapshot, 'stopEvents', moveIds);
  const scans = await loadList(snapshot, 'scans', moveIds);
  const conditionReports = await loadList(snapshot, 'conditionReports', moveIds);
  const serviceRecords = await loadList(snapshot, 'serviceRecords', moveIds);
  const exceptions = await loadList(snapshot, 'exceptions', moveIds);
  const signatures = await loadList(snapshot, 'signatures', moveIds);
  const expenses = await loadList(snapshot, 'expenses', moveIds);
  const photos = await loadList(snapshot, 'photos', moveIds);

  return moves.map((move) => ({
    ...move,
    stops: stops[move.id] ?? [],
    vehicles: vehicles[move.id] ?? [],
    stopEvents: stopEvents[move.id] ?? [],
    scans: scans[move.id] ?? [],
    conditionReports: conditionReports[move.id] ?? [],
    serviceRecords: serviceRecords[move.id] ?? [],
    exceptions: exceptions[move.id] ?? [],
    signatures: signatures[move.id] ?? [],
    expenses: expenses[move.id] ?? [],
    photos: photos[move.id] ?? [],
  }));
}

/**
 * Loads whole moves from one snapshot, in the order of `moveIds`, with one query per table.
 * It checks no access: the caller applies `canViewMove` and `redactMove`.
 */
export async function loadMoves(database: Database, moveIds: string[]): Promise<Move[]> {
  if (moveIds.length === 0) return [];

  const moves = await runInSnapshot(database, (snapshot) => assembleMoves(snapshot, moveIds));
  const movesById = keyBy(moves, (move) => move.id);

  return moveIds.flatMap((moveId) => movesById[moveId] ?? []);
}
