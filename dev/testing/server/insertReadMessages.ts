import { randomUUID } from 'node:crypto';

import type { Actor } from '@tiedown/domain';
import { insertRows } from '@tiedown/server/src/database/batchQueries';
import { incrementChangeCounter } from '@tiedown/server/src/database/changeCounter';
import type { Database } from '@tiedown/server/src/database/database';

const SENT_AT = '2020-01-01T00:00:00.000Z';

/** Inserts a history of `count` messages as one change, much faster than pushing them. */
export function insertReadMessages(
  database: Database,
  sender: Actor,
  recipient: Actor,
  count: number,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const changeCounter = await incrementChangeCounter(transaction, sender.orgId);
    const rows = Array.from({ length: count }, () => ({
      id: randomUUID(),
      orgId: sender.orgId,
      fromUserId: sender.id,
      toUserId: recipient.id,
      channel: 'push' as const,
      body: 'Old message',
      sentAt: SENT_AT,
      deliveryStatus: 'sent' as const,
      failureReason: null,
      fallbackChannel: null,
      readAt: SENT_AT,
      changeCounter,
    }));

    await insertRows(transaction, 'messages', rows);
  });
}
