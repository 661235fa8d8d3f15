import {
  buildId,
  buildItem,
  buildMessageItem,
  DISPATCHER,
  DRIVER,
  NOW,
  OTHER_DRIVER,
} from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

import { applyMessageItem } from './applyMessageItem';

const MESSAGE_ID = buildId(500);

function createMessage(actor, overrides) {
  const item = buildMessageItem({
    id: MESSAGE_ID,
    toUserId: DRIVER.id,
    channel: 'sms',
    ...overrides,
  });

  return applyMessageItem(undefined, item, { actor, now: NOW });
}

function updateMessage(message, actor, changes) {
  const item = buildItem('message', 'update', { id: MESSAGE_ID, ...changes });

  return applyMessageItem(message, item, { actor, now: NOW });
}

test("a dispatcher's SMS starts queued", () => {
  expect(createMessage(DISPATCHER).deliveryStatus).toBe('queued');
});

test('a driver cannot send an SMS', () => {
  expect(() => createMessage(DRIVER)).toThrow('may not send a message by sms');
});

test('a sentAt in the future is replaced by the current time', () => {
  expect(createMessage(DISPATCHER, { sentAt: '2028-01-01T00:00:00Z' }).sentAt).toBe(NOW);
});

test('the recipient can mark a message as read', () => {
  expect(updateMessage(createMessage(DISPATCHER), DRIVER, { readAt: NOW }).readAt).toBe(NOW);
});

test('another driver cannot tell that the message exists', () => {
  const message = createMessage(DISPATCHER);

  expect(() => updateMessage(message, OTHER_DRIVER, { readAt: NOW })).toThrow('does not exist');
});

test.each([
  ['failed', 'queued'],
  ['sent', 'sent'],
])('retrying a %s message leaves it %s', (deliveryStatus, expectedStatus) => {
  const message = { ...createMessage(DISPATCHER), deliveryStatus };

  const retriedMessage = updateMessage(message, DISPATCHER, { deliveryStatus: 'queued' });

  expect(retriedMessage.deliveryStatus).toBe(expectedStatus);
});
