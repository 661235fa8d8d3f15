import { buildMessageItem } from '@tiedown/dev/builders';
import type { Carrier } from '@tiedown/dev/testing/browser';
import type { MessageChannel } from '@tiedown/domain';

import { LONG_MESSAGE, LONG_PERSON_NAME } from './longTexts';

type UserKey = 'admin' | 'dispatcher' | 'driver' | 'otherDriver';
type SceneMessage = [
  ageMinutes: number,
  from: UserKey,
  to: UserKey,
  channel: MessageChannel,
  body: string,
];

const MESSAGES: SceneMessage[] = [
  [1_500, 'admin', 'driver', 'email', 'The release form for tomorrow is in your inbox.'],
  [40, 'dispatcher', 'admin', 'push', 'Can you take the Tulsa load yourself?'],
  [30, 'dispatcher', 'driver', 'sms', 'Use gate 4 at the auction. The release code is 7731.'],
  [25, 'otherDriver', 'dispatcher', 'in_app', 'The yard is closed. Who has the key?'],
  [20, 'dispatcher', 'otherDriver', 'sms', 'Ring the bell at the side door and ask for Dana.'],
  [12, 'driver', 'dispatcher', 'in_app', 'All three are loaded. Heading to Jackson.'],
  [1, 'dispatcher', 'driver', 'push', 'Dana asks for a call 30 minutes before you arrive.'],
];

export async function createMessages(carrier: Carrier): Promise<Carrier> {
  for (const [ageMinutes, from, to, channel, body] of MESSAGES) {
    const sentAt = new Date(Date.now() - ageMinutes * 60_000).toISOString();
    const payload = { toUserId: carrier[to].id, channel, body, sentAt };
    await carrier[from].applyItems([buildMessageItem(payload)]);
  }

  return carrier;
}

/** Adds a long message in each direction, between people with long names. */
export async function createLongMessages(carrier: Carrier): Promise<Carrier> {
  const { admin, dispatcher, driver } = await createMessages(carrier);
  const body = LONG_MESSAGE;

  await admin.api.patch(`/users/${driver.id}`, { displayName: LONG_PERSON_NAME });
  await admin.api.patch(`/users/${dispatcher.id}`, {
    displayName: 'Bartholomew Featherstonehaugh-Montgomery',
  });
  await dispatcher.applyItems([buildMessageItem({ toUserId: driver.id, body })]);
  await driver.applyItems([buildMessageItem({ toUserId: dispatcher.id, channel: 'in_app', body })]);

  return carrier;
}
