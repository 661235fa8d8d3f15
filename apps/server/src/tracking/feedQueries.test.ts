import { buildDepartureItem, buildExceptionItem } from '@tiedown/dev/builders';
import { createTestMove } from '@tiedown/dev/testing/server';
import { createTrackedMove } from '@tiedown/dev/testing/server/createTrackedMove';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { feedPageSchema, mergeFeed } from '@tiedown/domain';
import { millisecondsInDay } from 'date-fns/constants';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, test } from 'vitest';

const server = setUpServerWithoutJobs();
let dispatcher, driver, moveId, getJson;

beforeEach(async () => {
  server.clock.resetTime();
  ({ dispatcher, driver, moveId, getJson } = await createTrackedMove(server));
});

describe('GET /events', () => {
  test('returns the events that a phone derives from the same move', async () => {
    await driver.applyItems([buildExceptionItem({ moveId }), buildDepartureItem({ moveId })]);
    const events = mergeFeed([await getJson(`/moves/${moveId}`)], [], {});

    expect(events).toHaveLength(3);
    expect(await getJson('/events')).toEqual(feedPageSchema.parse({ events, nextCursor: null }));
  });

  test('pages through events with equal times without a gap or a repeat', async () => {
    await driver.applyItems(times(59, () => buildExceptionItem({ moveId })));

    const firstPage = await getJson('/events');
    const lastPage = await getJson(`/events?cursor=${firstPage.nextCursor}`);

    const ids = [...firstPage.events, ...lastPage.events].map((event) => event.id);
    expect(ids).toHaveLength(60);
    expect(new Set(ids).size).toBe(60);
    expect(lastPage.nextCursor).toBeNull();
  });

  describe('with events from a phone clock a day ahead', () => {
    beforeEach(async () => {
      const at = new Date(Date.now() + millisecondsInDay).toISOString();
      await driver.applyItems([
        buildExceptionItem({ moveId, createdAt: at }),
        buildDepartureItem({ moveId, at }),
      ]);
    });

    test('lists a later event above them', async () => {
      server.clock.advanceTime(60_000);
      const createdAt = server.clock.getCurrentTime().toISOString();
      const laterItem = buildExceptionItem({ moveId, createdAt });

      await driver.applyItems([laterItem]);

      expect((await getJson('/events')).events[0].id).toBe(laterItem.payload.id);
    });

    test('dates them as a phone does', async () => {
      const events = mergeFeed([await getJson(`/moves/${moveId}`)], [], {});

      expect(await getJson('/events')).toEqual(feedPageSchema.parse({ events, nextCursor: null }));
    });
  });

  test('filters by move and type', async () => {
    const otherMove = await createTestMove(dispatcher, { driverId: driver.id });
    await driver.applyItems([moveId, otherMove.id].map((id) => buildExceptionItem({ moveId: id })));

    const { events } = await getJson(`/events?moveId=${moveId}&type=exception`);

    expect(events).toMatchObject([{ moveId, type: 'exception' }]);
  });

  test('refuses a malformed cursor', async () => {
    expect((await getJson('/events?cursor=yesterday')).code).toBe('invalid_request');
  });
});
