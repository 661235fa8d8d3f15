// Writes that the server makes on its own, such as a computed route or a delivery status. Each
// runs `update` on the latest row under the organisation's lock, saves the result and tells the
// phones concerned to pull. `update` returns its argument to leave the row as it is.
import type { Message, Move } from '@tiedown/domain';

import { listInvalidationEvents } from './changeEvents';
import type { Change, ChangeSet } from './changeSet';
import type { SyncDependencies } from './syncDependencies';
import type { SyncReader } from './syncRepository';

type UpdateDependencies = Pick<SyncDependencies, 'syncRepository'>;

/** Saves the changes that `buildChanges` derives from the latest rows. */
export function commitChanges(
  dependencies: UpdateDependencies,
  orgId: string,
  buildChanges: (reader: SyncReader) => Promise<ChangeSet>,
): Promise<void> {
  return dependencies.syncRepository.runInTransaction(orgId, async (transaction) => {
    const changes = await buildChanges(transaction);

    await transaction.saveChanges(changes);
    await transaction.publishEvents(listInvalidationEvents(orgId, changes));
  });
}

function applyUpdate<Row extends { orgId: string }>(
  rows: Row[],
  orgId: string,
  update: (row: Row) => Row,
): Change<Row>[] {
  return rows
    .filter((row) => row.orgId === orgId)
    .map((previous) => ({ previous, current: update(previous) }))
    .filter(({ previous, current }) => current !== previous);
}

/** Does nothing if the organisation has no such move. */
export function updateMove(
  dependencies: UpdateDependencies,
  { orgId, moveId }: { orgId: string; moveId: string },
  update: (move: Move) => Move,
): Promise<void> {
  return commitChanges(dependencies, orgId, async (reader) => ({
    moves: applyUpdate(await reader.loadMoves([moveId]), orgId, update),
    messages: [],
  }));
}

/** Does nothing if the organisation has no such message. */
export function updateMessage(
  dependencies: UpdateDependencies,
  { orgId, messageId }: { orgId: string; messageId: string },
  update: (message: Message) => Message,
): Promise<void> {
  return commitChanges(dependencies, orgId, async (reader) => ({
    moves: [],
    messages: applyUpdate(await reader.loadMessages([messageId]), orgId, update),
  }));
}
