import type { Move } from '@tiedown/domain';

import type { DataStore } from './openDataStore';

/** Makes a move from a search result available by id. A move that the phone syncs is left alone. */
export function holdMove(store: DataStore, move: Move): Promise<void> {
  return store.commitPatch(({ replica }) =>
    replica.moves.get(move.id)?.scope === 'synced'
      ? {}
      : { moves: { upserts: [{ id: move.id, move, scope: 'fetched' }] } },
  );
}
