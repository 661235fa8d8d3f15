import type { Move } from '@tiedown/domain';
import { sql } from 'kysely';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import { LRUCache } from 'lru-cache';

import { matchAnyId } from '../database/batchQueries';
import type { Database, DatabaseTransaction } from '../database/database';
import { loadMoves } from './loadMoves';
import { MOVE_LISTS } from './moveLists';

// Sizes are in characters of JSON.
const MAX_CACHE_SIZE = 20_000_000;
const SIZE_WITHOUT_LISTS = 5_000;

/**
 * `xmin` is the transaction that last wrote the move's row, which every save does. A restored
 * database can repeat a transaction id, but not a change token. Null once the token has expired.
 */
const MOVE_VERSION = sql<string | null>`moves.xmin::text || (
  SELECT change_token FROM change_tokens
  WHERE org_id = moves.org_id AND change_counter = moves.change_counter
)`;

export type SavedMoveCache = ReturnType<typeof createSavedMoveCache>;

const sizesByRow = new WeakMap<object, number>();

function getRowSize(row: object): number {
  const size = sizesByRow.get(row) ?? JSON.stringify(row).length;
  sizesByRow.set(row, size);

  return size;
}

function getMoveSize(move: Move): number {
  return SIZE_WITHOUT_LISTS + sumBy(MOVE_LISTS, (list) => sumBy<object>(move[list], getRowSize));
}

function selectVersions(database: Database, moveIds: string[]) {
  return database
    .selectFrom('moves')
    .select(['id', MOVE_VERSION.as('version')])
    .where(matchAnyId('id', moveIds));
}

/**
 * Keeps the moves that this process last saved, for the pulls and the push that follow. Each use
 * checks the version in the caller's transaction, so a rollback or another process's write needs
 * no invalidation.
 */
export function createSavedMoveCache() {
  const entries = new LRUCache<string, { move: Move; version: string }>({
    maxSize: MAX_CACHE_SIZE,
    sizeCalculation: ({ move }) => getMoveSize(move),
  });

  async function listCurrentMoves(transaction: Database, moveIds: string[]): Promise<Move[]> {
    const cachedIds = moveIds.filter((id) => entries.has(id));
    if (cachedIds.length === 0) return [];

    const rows = await selectVersions(transaction, cachedIds).execute();

    return rows.flatMap(({ id, version }) => {
      const entry = entries.get(id);
      return entry?.version === version ? entry.move : [];
    });
  }

  return {
    /** Call it after `transaction` has saved `moves`, which therefore share one version. */
    async addMoves(transaction: DatabaseTransaction, moves: Move[]): Promise<void> {
      const [firstMove] = moves;
      if (!firstMove) return;

      const { version } = await selectVersions(transaction, [firstMove.id])
        .$narrowType<{ version: string }>()
        .executeTakeFirstOrThrow();
      for (const move of moves) entries.set(move.id, { move, version });
    },

    /** Returns what `loadMoves` would. */
    async loadMoves(transaction: Database, moveIds: string[]): Promise<Move[]> {
      const cachedMoves = keyBy(await listCurrentMoves(transaction, moveIds), 'id');
      const missingIds = moveIds.filter((id) => !cachedMoves[id]);
      const loadedMoves = keyBy(await loadMoves(transaction, missingIds), 'id');

      return moveIds.flatMap((id) => cachedMoves[id] ?? loadedMoves[id] ?? []);
    },
  };
}
