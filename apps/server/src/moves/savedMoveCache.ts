import type { Move } from '@tiedown/domain';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import { LRUCache } from 'lru-cache';

import { type Database, executeText } from '../database/database';
import { loadMoves } from './loadMoves';
import { MOVE_LISTS } from './moveLists';

// Sizes are in characters of JSON.
const MAX_CACHE_SIZE = 20_000_000;
const SIZE_WITHOUT_LISTS = 5_000;

/**
 * `xmin` is the transaction that last wrote the move's row, which every save does. `write_id` is null
 * once the change token has expired.
 */
const LIST_WRITE_IDS = `
  SELECT id, moves.xmin::text || (
    SELECT change_token FROM change_tokens
    WHERE org_id = moves.org_id AND change_counter = moves.change_counter
  ) AS write_id
  FROM moves WHERE id = ANY ($1::uuid[])`;

interface WriteIdRow {
  id: string;
  writeId: string | null;
}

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

/**
 * Keeps the moves that this process last saved, for the pulls and the push that follow. Each use
 * checks the last write in the caller's transaction, so a rollback or another process's write needs
 * no invalidation.
 */
export function createSavedMoveCache() {
  const entries = new LRUCache<string, { move: Move; writeId: string }>({
    maxSize: MAX_CACHE_SIZE,
    sizeCalculation: ({ move }) => getMoveSize(move),
  });

  async function listCurrentMoves(transaction: Database, moveIds: string[]): Promise<Move[]> {
    const cachedIds = moveIds.filter((id) => entries.has(id));
    if (cachedIds.length === 0) return [];

    const rows = await executeText<WriteIdRow>(transaction, LIST_WRITE_IDS, [cachedIds]);

    return rows.flatMap(({ id, writeId }) => {
      const entry = entries.get(id);
      return entry?.writeId === writeId ? entry.move : [];
    });
  }

  return {
    addMoves(moves: Move[], writeId: string): void {
      for (const move of moves) entries.set(move.id, { move, writeId });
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
