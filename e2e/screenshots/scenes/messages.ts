import { buildEditItem, buildMessageItem } from '@tiedown/dev/builders';
import type { Carrier } from '@tiedown/dev/testing/browser';
import type { MessageChannel } from '@tiedown/domain';

import { defineScene } from '../scene';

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

async function createMessages(carrier: Carrier): Promise<Carrier> {
  for (const [ageMinutes, from, to, channel, body] of MESSAGES) {
    const sentAt = new Date(Date.now() - ageMinutes * 60_000).toISOString();
    const payload = { toUserId: carrier[to].id, channel, body, sentAt };
    await carrier[from].applyItems([buildMessageItem(payload)]);
  }

  return carrier;
}

export default [
  ...(['driver', 'admin'] as const).flatMap((role) => [
    defineScene({
      name: `messages-${role}`,
      role,
      createData: createMessages,
      runSteps: ({ navigate }) => navigate('Tabs', { screen: 'Messages' }),
    }),
    defineScene({
      name: `messages-${role}-empty`,
      role,
      createData: () => null,
      runSteps: ({ navigate }) => navigate('Tabs', { screen: 'Messages' }),
    }),
  ]),
  defineScene({
    name: 'messages-loading',
    role: 'driver',
    networkState: 'stalled',
    createData: () => null,
    runSteps: ({ navigate }) => navigate('Tabs', { screen: 'Messages' }),
  }),
  defineScene({
    name: 'messages-offline',
    role: 'driver',
    createData: createMessages,
    async runSteps({ page, navigate, setNetworkState }) {
      await setNetworkState('offline');
      await navigate('Tabs', { screen: 'Messages' });
      await page.getByRole('button', { name: 'Got it' }).click();
      await page
        .getByRole('textbox', { name: 'Message' })
        .fill('What is her number? The one on the stop is wrong.');
    },
  }),
  defineScene({
    name: 'messages-thread',
    role: 'dispatcher',
    createData: createMessages,
    runSteps: ({ navigate }, { driver }) => navigate('Thread', { userId: driver.id }),
  }),
  ...[false, true].map((isSheetOpen) =>
    defineScene({
      name: isSheetOpen ? 'messages-thread-channels' : 'messages-thread-failed',
      role: 'dispatcher',
      createData: createMessages,
      async runSteps({ page, navigate }, { otherDriver }) {
        await navigate('Thread', { userId: otherDriver.id });
        await page.getByRole('button', { name: 'Retry' }).waitFor();
        if (isSheetOpen) await page.getByRole('button', { name: 'Send by Push' }).click();
      },
    }),
  ),
  defineScene({
    name: 'messages-compose',
    role: 'dispatcher',
    createData: ({ driver }) => driver,
    async runSteps({ page, navigate }, driver) {
      await navigate('Compose', { userId: driver.id });
      await page.getByRole('textbox', { name: 'Message' }).fill('Use gate 4 at the auction.');
      await page.getByRole('radio', { name: 'SMS' }).click();
    },
  }),
  defineScene({
    name: 'messages-compose-errors',
    role: 'dispatcher',
    createData: () => null,
    async runSteps({ page, navigate }) {
      await navigate('Compose');
      await page.getByRole('button', { name: 'Send message' }).click();
    },
  }),
  defineScene({
    name: 'notifications-driver',
    role: 'driver',
    createData: createMessages,
    async runSteps({ navigate, syncNow, setPermission }, { createMove, dispatcher }) {
      const move = await createMove();
      await syncNow();
      await dispatcher.applyItems([buildEditItem(move, { notes: 'Keys are in the office.' })]);
      await syncNow();
      await setPermission('notifications', 'denied');
      await navigate('Notifications');
    },
  }),
  defineScene({
    name: 'notifications-dispatcher',
    role: 'dispatcher',
    runSteps: ({ navigate }) => navigate('Notifications'),
  }),
  ...(['stalled', 'failing'] as const).map((networkState) =>
    defineScene({
      name: networkState === 'stalled' ? 'notifications-loading' : 'notifications-error',
      role: 'driver',
      networkState,
      createData: () => null,
      runSteps: ({ navigate }) => navigate('Notifications'),
    }),
  ),
  defineScene({
    name: 'notifications-empty',
    role: 'driver',
    createData: () => null,
    runSteps: ({ navigate }) => navigate('Notifications'),
  }),
];
