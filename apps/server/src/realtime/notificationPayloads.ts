// A NOTIFY payload must be shorter than 8,000 bytes, so a batch of events travels as fragments.
// PostgreSQL delivers the notifications of one transaction together and in order.
import { randomUUID } from 'node:crypto';

import type { ServerEvent } from './serverEvents';

const MAX_FRAGMENT_LENGTH = 7_900;

/** Encodes `events` as payloads of the form `batchId:remainingCount:fragment`. */
export function encodePayloads(events: ServerEvent[]): string[] {
  const text = Buffer.from(JSON.stringify(events)).toString('base64');
  const fragmentCount = Math.ceil(text.length / MAX_FRAGMENT_LENGTH);

  // PostgreSQL drops a payload that equals an earlier one of its transaction.
  const batchId = randomUUID();

  return Array.from({ length: fragmentCount }, (_, index) => {
    const fragment = text.slice(index * MAX_FRAGMENT_LENGTH, (index + 1) * MAX_FRAGMENT_LENGTH);
    return `${batchId}:${fragmentCount - index - 1}:${fragment}`;
  });
}

/** Creates a function that takes each payload in turn, and returns a batch's events on its last. */
export function createPayloadDecoder(): (payload: string) => ServerEvent[] {
  const fragments: string[] = [];

  return (payload) => {
    const [, remainingCount, fragment = ''] = payload.split(':');
    fragments.push(fragment);
    if (remainingCount !== '0') return [];

    const text = fragments.splice(0).join('');
    return JSON.parse(Buffer.from(text, 'base64').toString()) as ServerEvent[];
  };
}
