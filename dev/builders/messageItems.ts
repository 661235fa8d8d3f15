import type { OutboxPayload } from '@tiedown/domain';

import { buildItem } from './items';

type MessagePayload = OutboxPayload<'message', 'create'>;

export function buildMessageItem(
  payload: Pick<MessagePayload, 'id' | 'toUserId'> & Partial<MessagePayload>,
) {
  return buildItem('message', 'create', { channel: 'push', body: 'Use gate 4', ...payload });
}
