import type { MessageChannel } from '@tiedown/domain';
import { subMinutes } from 'date-fns';

import { buildMessageItem } from '../builders';
import type { DemoStaff } from './organisations';
import { pushAtTime, type SeedTarget } from './seedTarget';

type DemoMessage = [
  ageMinutes: number,
  from: keyof DemoStaff,
  to: keyof DemoStaff,
  channel: MessageChannel,
  body: string,
];

const MESSAGES: DemoMessage[] = [
  [250, 'dispatcher', 'luis', 'sms', 'Use gate 4 at the auction. The release code is 7731.'],
  [185, 'luis', 'dispatcher', 'in_app', 'All three are loaded. Heading to Jackson.'],
  [
    140,
    'tanya',
    'dispatcher',
    'in_app',
    'The boat was at their overflow yard, so I checked in there.',
  ],
  [55, 'marek', 'dispatcher', 'in_app', 'Roadworks on I-70. I will be about an hour late.'],
  [
    20,
    'dispatcher',
    'luis',
    'push',
    'Dana in Jackson asks for a call 30 minutes before you arrive.',
  ],
];

export async function seedMessages(target: SeedTarget, staff: DemoStaff): Promise<void> {
  for (const [ageMinutes, from, to, channel, body] of MESSAGES) {
    const item = buildMessageItem({ toUserId: staff[to].id, channel, body });
    await pushAtTime(target, subMinutes(new Date(), ageMinutes), staff[from], [item]);
  }
}
