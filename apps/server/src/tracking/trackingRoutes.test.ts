import { buildEditItem, buildPing } from '@tiedown/dev/builders';
import { createTestOrganisation, openTestSocket } from '@tiedown/dev/testing/server';
import { createTrackedMove } from '@tiedown/dev/testing/server/createTrackedMove';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { millisecondsInDay, minutesInDay } from 'date-fns/constants';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { deleteExpiredPings } from './pingRetention';

const server = setUpServerWithoutJobs();
let dispatcher, driver, otherDriver, moveId, sendPings, getJson;

beforeEach(async () => {
  server.clock.resetTime();
  ({ dispatcher, driver, otherDriver, moveId, sendPings, getJson } =
    await createTrackedMove(server));
});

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

  const sendMixedBatch = () => sendPings([buildPing(), buildPing({ lat: 91 }), null, buildPing()]);

  test('reports each invalid ping by its index', async () => {
    const response = await sendMixedBatch();

    expect(response.json().rejectedPings).toEqual([
      { index: 1, message: expect.stringContaining('ping.lat') },
      { index: 2, message: expect.stringContaining('expected object') },
    ]);
  });

  test('stores the valid pings of a batch that has invalid ones', async () => {
    await sendMixedBatch();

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

describe.each([
  ['/positions', []],
  ['/events?moveId=:id', { events: [] }],
  ['/moves/:id', { code: 'not_found' }],
  ['/moves/:id/trail', { code: 'not_found' }],
])('GET %s', (route, expectedBody) => {
  const getBody = (user) => getJson(route.replace(':id', moveId), user);

  beforeEach(async () => {
    await sendPings([buildPing({ moveId })]);
  });

  test('shows nothing to another organisation', async () => {
    const otherOrganisation = await createTestOrganisation(server);

    expect(await getBody(otherOrganisation.dispatcher)).toMatchObject(expectedBody);
  });

  test('is forbidden to a driver', async () => {
    expect(await getBody(driver)).toMatchObject({ code: 'forbidden' });
  });
});

describe('retention', () => {
  test('deletes the pings that arrived over 90 days ago, and no others', async () => {
    await sendPings([buildPing({ lat: 1 })]);
    server.clock.advanceTime(2 * millisecondsInDay);
    await sendPings([buildPing({ lat: 2 })]);
    server.clock.advanceTime(89 * millisecondsInDay);

    await deleteExpiredPings(server);

    expect(await listStoredPings()).toMatchObject([{ lat: 2 }]);
  });

  test('clears a latest position that is over 90 days old', async () => {
    await sendPings([buildPing({ ageMinutes: 91 * minutesInDay })]);

    await deleteExpiredPings(server);

    expect(await getJson('/positions')).toMatchObject([{ fix: null }]);
  });
});
