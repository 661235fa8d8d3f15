import { listCapturedRecords, type Message, type Move, type OutboxItem } from '@tiedown/domain';
import omit from 'lodash/omit';

import { listChanges } from '@/sync/changes';

import type { Phone } from './phone';

/** Lists the moves, all records on them, and the messages. */
export function listRecords(moves: Move[], messages: Message[]): { id: string }[] {
  const records = moves.flatMap((move) => [...listCapturedRecords(move), ...move.expenses]);

  return [...moves, ...records, ...messages];
}

/** Lists the items that the user saved and that the phone does not show as failed. */
export function listUnfailedItems(phone: Phone): OutboxItem[] {
  const failedItems = listChanges(phone.getState().replica, 'failed').flatMap(({ items }) => items);

  return phone.savedItems.filter((item) => !failedItems.some(({ id }) => id === item.id));
}

/** The oracle. It uses no reducer: a record has the fields of its author's last save. */
export function buildExpectedRecords(items: OutboxItem[]): Map<string, object> {
  const fieldsById = new Map<string, object>();

  for (const { entity, op, payload } of items) {
    if (entity === 'conflict' || entity === 'follow_up' || entity === 'organisation') continue;
    if ('status' in payload) continue;

    if (entity === 'move') fieldsById.set(payload.id, {});
    else if (op === 'delete') fieldsById.delete(payload.id);
    else fieldsById.set(payload.id, omit(payload, 'photos', 'sentAt'));
  }

  return fieldsById;
}
