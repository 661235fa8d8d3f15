import {
  ADMIN,
  buildId,
  buildMessageItem,
  DISPATCHER,
  DRIVER,
  NOW,
  OTHER_DRIVER,
} from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

import { applyMessageItem } from '../sync/applyMessageItem';
import { findReplyRecipient, listThreads } from './threads';

const OTHER_ADMIN = { ...ADMIN, id: buildId(602) };
const MEMBERS = [ADMIN, OTHER_ADMIN, DISPATCHER, DRIVER, OTHER_DRIVER].map((actor) => ({
  ...actor,
  active: true,
}));

function buildMessage(actor, recipient, channel, sentAt = NOW) {
  const item = buildMessageItem({ id: buildId(600), toUserId: recipient.id, channel });

  return applyMessageItem(undefined, item, { actor, now: sentAt });
}

const summarizeThreads = (messages, viewer) =>
  listThreads(messages, viewer, MEMBERS).map((thread) => [
    thread.driverId,
    thread.unreadMessages.length,
  ]);

test('a driver has one thread with all dispatchers', () => {
  const messages = [buildMessage(DISPATCHER, DRIVER, 'sms'), buildMessage(ADMIN, DRIVER, 'push')];

  expect(summarizeThreads(messages, DRIVER)).toEqual([[DRIVER.id, 2]]);
});

test('a reply to one dispatcher is unread for another', () => {
  expect(summarizeThreads([buildMessage(DRIVER, ADMIN, 'in_app')], DISPATCHER)).toEqual([
    [DRIVER.id, 1],
  ]);
});

test.each(['push', 'in_app'])("a colleague's %s message to a driver is not unread", (channel) => {
  expect(summarizeThreads([buildMessage(ADMIN, DRIVER, channel)], DISPATCHER)).toEqual([
    [DRIVER.id, 0],
  ]);
});

test('an administrator who drives has one thread with another administrator', () => {
  const messages = [
    buildMessage(OTHER_ADMIN, ADMIN, 'push'),
    buildMessage(ADMIN, OTHER_ADMIN, 'in_app'),
  ];

  expect(summarizeThreads(messages, ADMIN)).toEqual([[ADMIN.id, 1]]);
});

test('the most recently active thread is first', () => {
  const messages = [
    buildMessage(DISPATCHER, DRIVER, 'push', '2027-01-01T00:00:00.000Z'),
    buildMessage(DISPATCHER, OTHER_DRIVER, 'push'),
  ];

  expect(listThreads(messages, DISPATCHER, MEMBERS)[0].driverId).toBe(OTHER_DRIVER.id);
});

test('a reply goes to the dispatcher who wrote last', () => {
  const messages = [buildMessage(DISPATCHER, DRIVER, 'sms'), buildMessage(ADMIN, DRIVER, 'push')];

  expect(findReplyRecipient({ driverId: DRIVER.id, messages }, MEMBERS).id).toBe(ADMIN.id);
});

test('a reply skips a deactivated sender', () => {
  const thread = { driverId: DRIVER.id, messages: [buildMessage(ADMIN, DRIVER, 'push')] };
  const members = MEMBERS.map((member) => ({ ...member, active: member.id !== ADMIN.id }));

  expect(findReplyRecipient(thread, members).id).toBe(DISPATCHER.id);
});

test('an SMS of 601 characters is refused', () => {
  const payload = { id: buildId(600), toUserId: DRIVER.id, channel: 'sms', body: 'a'.repeat(601) };

  expect(() => buildMessageItem(payload)).toThrow(/body.*600/);
});
