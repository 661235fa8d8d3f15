import type { Move } from '@tiedown/domain';
import sumBy from 'lodash/sumBy.js';
import { LRUCache } from 'lru-cache';

import type { Database } from '../database/database';
import { executeText } from '../database/textStatements';
import { loadMoves } from './loadMoves';
import { MOVE_LISTS } from './moveLists';

// Sizes are in characters of JSON.
const MAX_CACHE_SIZE = 5_000_000;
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

interface CacheEntry {
  move: Move;
  writeId: string | null;
}

export type MoveCache = ReturnType<typeof createMoveCache>;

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
 * Keeps the moves that this process last saved or sent to their driver, for the pulls and the push
 * that follow. Each use checks the last write in the caller's transaction, so a rollback or another
 * process's write needs no invalidation.
 */
export function createMoveCache() {
  const entries = new LRUCache<string, CacheEntry>({
    maxSize: MAX_CACHE_SIZE,
    sizeCalculation: ({ move }) => getMoveSize(move),
  });

  /** Defers measuring the moves until the caller waits for its next statement. */
  function addEntries(newEntries: CacheEntry[]): void {
    setImmediate(() => {
      for (const entry of newEntries) entries.set(entry.move.id, entry);
    });
  }

  /** Returns the moves that `loadMoves` would. */
  async function loadEntries(transaction: Database, moveIds: string[]): Promise<CacheEntry[]> {
    if (moveIds.length === 0) return [];

    const rows = await executeText<WriteIdRow>(transaction, LIST_WRITE_IDS, [moveIds]);
    const currentEntries = new Map<string, CacheEntry>();
    const missingWriteIds = new Map<string, string | null>();

    for (const { id, writeId } of rows) {
      const entry = entries.get(id);
      if (writeId !== null && entry?.writeId === writeId) currentEntries.set(id, entry);
      else missingWriteIds.set(id, writeId);
    }

    for (const move of await loadMoves(transaction, [...missingWriteIds.keys()])) {
      currentEntries.set(move.id, { move, writeId: missingWriteIds.get(move.id) ?? null });
    }

    return moveIds.flatMap((id) => currentEntries.get(id) ?? []);
  }

  return { addEntries, loadEntries };
}
