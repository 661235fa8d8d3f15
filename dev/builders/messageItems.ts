import { randomUUID } from 'node:crypto';

import type { OutboxPayload } from '@tiedown/domain';

import { buildItem } from './items';

type MessagePayload = OutboxPayload<'message', 'create'>;

export function buildMessageItem(
  payload: Pick<MessagePayload, 'toUserId'> & Partial<MessagePayload>,
) {
  return buildItem('message', 'create', {
    id: randomUUID(),
    channel: 'push',
    body: 'Use gate 4',
    ...payload,
  });
}

export function buildInAppMessageItem(toUserId: string) {
  return buildMessageItem({ toUserId, channel: 'in_app' });
}
