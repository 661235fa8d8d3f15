import { setTimeout } from 'node:timers/promises';

import axios from 'axios';

import { CODE_LINE_PATTERN } from '../testing/server/oneTimeCodes';
import type { InboxMessage } from './types';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 30_000;

export function createInboxClient(inboxUrl: string) {
  const takenIds = new Set<number>();

  /** `to` is an email address or a phone number. */
  async function listMessages(to: string): Promise<InboxMessage[]> {
    const { data } = await axios.get<InboxMessage[]>(`${inboxUrl}/messages`, { params: { to } });

    return data;
  }

  /** Waits for a message whose text matches `pattern`, and which no earlier call returned. */
  async function takeMessage(to: string, pattern = /./): Promise<InboxMessage> {
    const deadline = Date.now() + TIMEOUT_MS;

    while (Date.now() < deadline) {
      const messages = await listMessages(to);
      const message = messages.find(({ id, text }) => !takenIds.has(id) && pattern.test(text));
      if (message) {
        takenIds.add(message.id);

        return message;
      }

      await setTimeout(POLL_INTERVAL_MS);
    }

    throw new Error(`No message to ${to} matched ${pattern} within ${TIMEOUT_MS} ms`);
  }

  /** Waits for the next one-time code to `email`. */
  async function takeCode(email: string): Promise<string> {
    const { text } = await takeMessage(email, CODE_LINE_PATTERN);

    return String(CODE_LINE_PATTERN.exec(text)?.[0]);
  }

  return { listMessages, takeMessage, takeCode };
}
