import {
  type Acknowledgements,
  canAcknowledgeAssignment,
  canAcknowledgeMessage,
  MAX_ACKNOWLEDGEMENT_COUNT,
} from '@tiedown/domain';
import chunk from 'lodash/chunk';
import zip from 'lodash/zip';

import { listIds, listRows } from '@/database/documentTable';

import type { Replica } from './replica';
import type { SyncContext } from './syncContext';

/** Reads the stored snapshots: a replayed assignment has this phone's time as its `assignedAt`. */
function listUnacknowledged({ messages, moves }: Replica, userId: string): Acknowledgements {
  return {
    messageIds: listIds(
      listRows(messages).filter((message) => canAcknowledgeMessage(userId, message)),
    ),
    assignments: listRows(moves)
      .filter(({ move, scope }) => scope === 'synced' && canAcknowledgeAssignment(userId, move))
      .flatMap(({ move: { id, assignedAt } }) => (assignedAt ? { moveId: id, assignedAt } : [])),
  };
}

/**
 * Tells the server which push messages and assignments this phone has stored, which stops their
 * fallback. It keeps no state: each cycle repeats it until a pull shows them as acknowledged.
 */
export async function sendAcknowledgements({ store, api, stopSignal }: SyncContext): Promise<void> {
  const { replica, user } = store.getState();
  const unacknowledged = listUnacknowledged(replica, user.id);
  const batches = zip(
    chunk(unacknowledged.messageIds, MAX_ACKNOWLEDGEMENT_COUNT),
    chunk(unacknowledged.assignments, MAX_ACKNOWLEDGEMENT_COUNT),
  );

  for (const [messageIds = [], assignments = []] of batches) {
    await api.post('/acknowledgements', { messageIds, assignments }, { signal: stopSignal });
  }
}
