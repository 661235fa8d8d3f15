import {
  buildCheckInItem,
  buildDepartureItem,
  buildEditItem,
  buildExceptionItem,
  buildPing,
} from '@tiedown/dev/builders';
import {
  createTestMove,
  createTestOrganisation,
  openTestSocket,
  startTestServer,
} from '@tiedown/dev/testing/server';
import { feedPageSchema, isFixStale, mergeFeed } from '@tiedown/domain';
import times from 'lodash/times.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { deleteExpiredPings } from './pingRetention';

const DAY_MINUTES = 24 * 60;
const DAY_MS = DAY_MINUTES * 60_000;

let server, dispatcher, driver, otherDriver, moveId;

beforeAll(async () => {
  server = await startTestServer({ overrides: { jobPlanners: [] } });
  return server.close;
});

beforeEach(async () => {
  server.clock.resetTime();
  ({ dispatcher, driver, otherDriver } = await createTestOrganisation(server));
  moveId = (await createTestMove(dispatcher, { driverId: driver.id })).id;
  await driver.applyItems([buildCheckInItem({ moveId })]);
});

function sendPings(pings, { user = driver, trackingMode = 'background', sentAt } = {}) {
  return user.sendRequest('POST', '/locations', { trackingMode, pings, sentAt });
}

async function getJson(url, user = dispatcher) {
  return (await user.sendRequest('GET', url)).json();
}

async function getFix() {
  return (await getJson('/positions'))[0].fix;
}

function listStoredPings(user = driver) {
  return server.database
    .selectFrom('locationPings')
    .selectAll()
    .where('driverId', '=', user.id)
    .execute();
}

describe('POST /locations', () => {
  test('stores a repeated ping once, with or without a move', async () => {
    const pings = [buildPing({ moveId }), buildPing()];

    await Promise.all(times(3, () => sendPings(pings)));
    await sendPings(pings);

    expect(await listStoredPings()).toHaveLength(2);
  });

  test('stores every ping of concurrent requests under its own driver', async () => {
    const users = times(40, (index) => (index % 4 === 0 ? otherDriver : driver));

    await Promise.all(users.map((user) => sendPings([buildPing()], { user })));

    expect(await listStoredPings(driver)).toHaveLength(30);
    expect(await listStoredPings(otherDriver)).toHaveLength(10);
  });

  test('rejects a ping with impossible coordinates and stores the rest of its batch', async () => {
    const response = await sendPings([buildPing(), buildPing({ lat: 91 }), null, buildPing()]);

    expect(response.json().rejectedPings).toEqual([
      { index: 1, message: expect.stringContaining('ping.lat') },
      { index: 2, message: expect.stringContaining('expected object') },
    ]);
    expect(await listStoredPings()).toHaveLength(2);
  });

  test('stores the extreme values that the schema allows', async () => {
    await sendPings([
      buildPing({ lat: 5e-324, accuracyM: 5e-324, recordedAt: '2999-12-31T23:59:59Z' }),
      buildPing({ lat: -90, lon: 180, recordedAt: '1900-01-01T00:00:00Z' }),
    ]);

    expect(await listStoredPings()).toHaveLength(2);
  });

  test('refuses more than 500 pings', async () => {
    const response = await sendPings(times(501, () => buildPing()));

    expect(response.statusCode).toBe(400);
  });

  test('does not attach a ping to a move that its driver was never assigned', async () => {
    await sendPings([buildPing({ moveId })], { user: otherDriver });

    expect(await listStoredPings(otherDriver)).toMatchObject([{ moveId: null }]);
  });

  test("attaches a past assignee's buffered ping", async () => {
    const move = await dispatcher.pullMove(moveId);
    await dispatcher.applyItems([buildEditItem(move, { driverId: otherDriver.id })]);

    await sendPings([buildPing({ moveId })]);

    expect(await listStoredPings()).toMatchObject([{ moveId }]);
  });

  test('does not wait for the organisation lock', async () => {
    const response = await server.database.transaction().execute(async (transaction) => {
      await transaction
        .selectFrom('organisations')
        .select('id')
        .where('id', '=', driver.orgId)
        .forUpdate()
        .execute();

      return sendPings([buildPing({ moveId })]);
    });

    expect(response.statusCode).toBe(200);
  });

  test("sends the position to a dispatcher's socket", async () => {
    const socket = await openTestSocket(server, dispatcher.token);

    await sendPings([buildPing({ moveId })]);

    const positions = await getJson('/positions');
    await expect.poll(() => socket.frames).toContainEqual({ topic: 'positions', positions });
  });
});

describe('GET /positions', () => {
  test('keeps the latest position when older pings arrive', async () => {
    await sendPings([buildPing({ lat: 3 }), buildPing({ lat: 2, ageMinutes: 1 })]);
    await sendPings([buildPing({ lat: 1, ageMinutes: 2 })]);

    expect((await getFix()).lat).toBe(3);
  });

  test('reports a mode that came without pings, and keeps the position', async () => {
    await sendPings([buildPing({ lat: 3 })]);
    await sendPings([], { trackingMode: 'disabled' });

    expect(await getJson('/positions')).toMatchObject([
      { driverId: driver.id, trackingMode: 'disabled', fix: { lat: 3 } },
    ]);
  });

  test('has no fix before the first ping', async () => {
    await sendPings([], { trackingMode: 'permission_denied' });

    expect(await getFix()).toBeNull();
  });

  test('omits a driver who has no move in progress', async () => {
    await sendPings([buildPing()], { user: otherDriver });

    expect(await getJson('/positions')).toEqual([]);
  });

  describe('with a phone clock a day behind', () => {
    function sendLaggingPing({ ageMinutes = 0, lat = 1 }) {
      const sentAt = new Date(Date.now() - DAY_MS).toISOString();

      return sendPings([buildPing({ lat, ageMinutes: DAY_MINUTES + ageMinutes })], { sentAt });
    }

    test.each([
      [1, false],
      [11, true],
    ])('a fix that is %i minutes old has isFixStale %s', async (ageMinutes, expected) => {
      await sendLaggingPing({ ageMinutes });

      expect(isFixStale(await getFix(), new Date().toISOString())).toBe(expected);
    });

    test('moves on from a fix that was sent before the clock was set back', async () => {
      await sendPings([buildPing({ lat: 1, ageMinutes: 1 })]);

      await sendLaggingPing({ lat: 2 });

      expect((await getFix()).lat).toBe(2);
    });
  });

  describe('with a phone clock a day ahead', () => {
    beforeEach(async () => {
      await sendPings([buildPing({ lat: 1, ageMinutes: -DAY_MINUTES })]);
    });

    test('dates the position by its arrival', async () => {
      expect(Date.parse((await getFix()).recordedAt)).toBeLessThanOrEqual(Date.now());
    });

    test('moves on with the next ping', async () => {
      await sendPings([buildPing({ lat: 2, ageMinutes: -DAY_MINUTES - 1 })]);

      expect((await getFix()).lat).toBe(2);
    });

    test('does not move back with an older ping', async () => {
      await sendPings([buildPing({ lat: 2, ageMinutes: -DAY_MINUTES + 60 })]);

      expect((await getFix()).lat).toBe(1);
    });

    test('moves on once the clock is corrected', async () => {
      await sendPings([buildPing({ lat: 2 })]);

      expect((await getFix()).lat).toBe(2);
    });

    test('moves on 5 minutes after the clock is set back but is still ahead', async () => {
      server.clock.advanceTime(5 * 60_000 + 1);

      await sendPings([buildPing({ lat: 2, ageMinutes: -60 })]);

      expect((await getFix()).lat).toBe(2);
    });
  });
});

describe('GET /moves/:id/trail', () => {
  test('lists the points by time, whatever their order of arrival', async () => {
    await sendPings([buildPing({ moveId, lat: 2 })]);
    await sendPings([buildPing({ moveId, lat: 1, ageMinutes: 1 })]);

    expect(await getJson(`/moves/${moveId}/trail`)).toMatchObject([{ lat: 1 }, { lat: 2 }]);
  });

  test('samples a long trail and keeps its newest point', async () => {
    const pings = times(600, (index) => buildPing({ moveId, lat: index / 10, ageMinutes: index }));
    await sendPings(pings.slice(0, 300));
    await sendPings(pings.slice(300));

    const trail = await getJson(`/moves/${moveId}/trail`);

    expect(trail).toHaveLength(300);
    expect(trail.at(-1).lat).toBe(0);
  });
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
      const at = new Date(Date.now() + DAY_MS).toISOString();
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

test.each([
  ['/positions', []],
  ['/events?moveId=:id', { events: [] }],
  ['/moves/:id', { code: 'not_found' }],
  ['/moves/:id/trail', { code: 'not_found' }],
])('GET %s shows nothing to a driver or another organisation', async (route, expectedBody) => {
  const url = route.replace(':id', moveId);
  const otherOrganisation = await createTestOrganisation(server);
  await sendPings([buildPing({ moveId })]);

  expect(await getJson(url, otherOrganisation.dispatcher)).toMatchObject(expectedBody);
  expect(await getJson(url, driver)).toMatchObject({ code: 'forbidden' });
});

describe('retention', () => {
  test('deletes the pings that arrived over 90 days ago, and no others', async () => {
    await sendPings([buildPing({ lat: 1 })]);
    server.clock.advanceTime(2 * DAY_MS);
    await sendPings([buildPing({ lat: 2 })]);
    server.clock.advanceTime(89 * DAY_MS);

    await deleteExpiredPings(server);

    expect(await listStoredPings()).toMatchObject([{ lat: 2 }]);
  });

  test('clears a latest position that is over 90 days old', async () => {
    await sendPings([buildPing({ ageMinutes: 91 * DAY_MINUTES })]);

    await deleteExpiredPings(server);

    expect(await getFix()).toBeNull();
  });
});
