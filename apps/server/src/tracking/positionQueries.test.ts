import { buildPing } from '@tiedown/dev/builders';
import { createTrackedMove } from '@tiedown/dev/testing/server/createTrackedMove';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { isFixStale } from '@tiedown/domain';
import { millisecondsInDay, minutesInDay } from 'date-fns/constants';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, test } from 'vitest';

const server = setUpServerWithoutJobs();
let driver, otherDriver, moveId, sendPings, getJson;

beforeEach(async () => {
  server.clock.resetTime();
  ({ driver, otherDriver, moveId, sendPings, getJson } = await createTrackedMove(server));
});

async function getFix() {
  return (await getJson('/positions'))[0].fix;
}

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
      const sentAt = new Date(Date.now() - millisecondsInDay).toISOString();

      return sendPings([buildPing({ lat, ageMinutes: minutesInDay + ageMinutes })], { sentAt });
    }

    test.each([
      [1, false],
      [11, true],
    ])('a fix that is %i minutes old has isFixStale %s', async (ageMinutes, expected) => {
      await sendLaggingPing({ ageMinutes });

      expect(isFixStale(await getFix(), new Date().toISOString())).toBe(expected);
    });

    test('replaces a fix that was sent before the clock was set back', async () => {
      await sendPings([buildPing({ lat: 1, ageMinutes: 1 })]);

      await sendLaggingPing({ lat: 2 });

      expect((await getFix()).lat).toBe(2);
    });
  });

  describe('with a phone clock a day ahead', () => {
    beforeEach(async () => {
      await sendPings([buildPing({ lat: 1, ageMinutes: -minutesInDay })]);
    });

    test('dates the position by its arrival', async () => {
      expect(Date.parse((await getFix()).recordedAt)).toBeLessThanOrEqual(Date.now());
    });

    test('replaces the fix with the next ping', async () => {
      await sendPings([buildPing({ lat: 2, ageMinutes: -minutesInDay - 1 })]);

      expect((await getFix()).lat).toBe(2);
    });

    test('keeps the fix when an older ping arrives', async () => {
      await sendPings([buildPing({ lat: 2, ageMinutes: -minutesInDay + 60 })]);

      expect((await getFix()).lat).toBe(1);
    });

    test('replaces the fix once the clock is corrected', async () => {
      await sendPings([buildPing({ lat: 2 })]);

      expect((await getFix()).lat).toBe(2);
    });

    test('replaces the fix 5 minutes after the clock is set back but is still ahead', async () => {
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
