import {
  IDENTIFIER_SUFFIX_LENGTH,
  type MoveSearchPage,
  type MoveSearchQuery,
} from '@tiedown/domain';
import { sql } from 'kysely';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { matchAnyId } from '../database/batchQueries';
import type { Database } from '../database/database';
import { loadList } from '../moves/loadMoves';
import { reverseTerm, toTerm } from './searchTerms';

const PAGE_SIZE = 20;
const LAST_CODE_POINT = '\u{10FFFF}';

/** Lists a move's id per matching term: identifiers first, then by term, then the newest first. */
async function listMatches(
  database: Database,
  orgId: string,
  query: MoveSearchQuery,
  limit: number,
) {
  const term = toTerm(query.q);
  if (term === '') return [];

  function selectRange(isIdentifier: boolean, firstTerm: string, isPrefix: boolean) {
    // Unlike a join, the subquery leaves the planner no alternative to reading the index in order.
    const closedAt = sql`(SELECT closed_at FROM moves WHERE id = move_id)`;

    return database
      .selectFrom('searchTerms')
      .select('moveId')
      .where('orgId', '=', orgId)
      .where('isIdentifier', '=', isIdentifier)
      .where('term', '>=', firstTerm)
      .where('term', '<=', isPrefix ? firstTerm + LAST_CODE_POINT : firstTerm)
      .$if(query.closedBefore !== undefined, (range) =>
        range.where(closedAt, '<', query.closedBefore),
      )
      .orderBy('term')
      .orderBy('createdAt', 'desc')
      .orderBy('moveId')
      .limit(limit)
      .execute();
  }

  const ranges = await Promise.all([
    selectRange(true, reverseTerm(term), term.length >= IDENTIFIER_SUFFIX_LENGTH),
    selectRange(false, term, true),
  ]);

  return ranges.flat().map(({ moveId }) => moveId);
}

async function loadSummaries(database: Database, moveIds: string[]) {
  if (moveIds.length === 0) return [];

  const [moves, stops, vehicles] = await Promise.all([
    database
      .selectFrom('moves')
      .select([
        'id',
        'reference',
        'externalReference',
        'customerName',
        'status',
        'driverId',
        'closedAt',
      ])
      .where(matchAnyId('id', moveIds))
      .execute(),
    loadList(database, 'stops', moveIds),
    loadList(database, 'vehicles', moveIds),
  ]);

  return sortBy(moves, ({ id }) => moveIds.indexOf(id)).map((move) => ({
    ...move,
    stops: stops[move.id] ?? [],
    vehicles: vehicles[move.id] ?? [],
  }));
}

export async function searchMoves(
  database: Database,
  orgId: string,
  query: MoveSearchQuery,
): Promise<MoveSearchPage> {
  const endOffset = query.offset + PAGE_SIZE;
  const moveIds = await listMatches(database, orgId, query, endOffset + 1);

  return {
    moves: await loadSummaries(database, uniq(moveIds.slice(query.offset, endOffset))),
    nextOffset: moveIds.length > endOffset ? endOffset : null,
  };
}
