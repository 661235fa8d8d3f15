import { buildCheckInItem, buildDepartureItem } from '@tiedown/dev/builders';
import { loseResponse, respondWith, startAssignedDriver } from '@tiedown/dev/testing/phone';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { isFixStale } from '@tiedown/domain';
import times from 'lodash/times';
import { beforeEach, expect, test } from 'vitest';

const server = setUpServerWithoutJobs();
let phone, driver, dispatcher, moveId;

beforeEach(async () => {
  ({ phone, driver, dispatcher, moveId } = await startAssignedDriver(server));
  await phone.submitItems([buildCheckInItem({ moveId })]);
  await setMode('background');
});

async function setMode(mode) {
  phone.getRuntime().pings.setMode(mode);
  await phone.waitUntilIdle();
}

/** Builds fixes at one position, oldest first. The last is at `endMs`. */
function buildFixes(count, gapSec = 60, endMs = Date.now()) {
  return times(count, (index) => ({
    lat: 32.46,
    lon: -93.79,
    accuracyM: 8,
    recordedAt: new Date(endMs - (count - 1 - index) * gapSec * 1000).toISOString(),
  }));
}

async function recordFixes(fixes) {
  await phone.getRuntime().pings.recordFixes(fixes);
  await phone.waitUntilIdle();
}

async function listServerPingTimes() {
  const pings = await server.database
    .selectFrom('locationPings')
    .select('recordedAt')
    .where('driverId', '=', driver.id)
    .orderBy('recordedAt')
    .execute();

  return pings.map((ping) => ping.recordedAt);
}

async function getServerPosition() {
  return (await dispatcher.sendRequest('GET', '/positions')).json()[0];
}

test('turns 600 fixes at 1 Hz into 10 pings at a 60 s interval', async () => {
  for (const fix of buildFixes(600, 1)) await recordFixes([fix]);

  expect(await listServerPingTimes()).toHaveLength(10);
});

test('keeps every fix that arrives slightly before the end of its interval', async () => {
  await recordFixes(buildFixes(5, 57));

  expect(await listServerPingTimes()).toHaveLength(5);
});

test("keeps recording after the phone's clock is set back", async () => {
  await recordFixes(buildFixes(1, 60, Date.now() + 24 * 3_600_000));
  await recordFixes(buildFixes(1));

  expect(await listServerPingTimes()).toHaveLength(2);
});

test('records the fix that follows an invalid one', async () => {
  const [invalidFix, fix] = buildFixes(2, 1);

  await recordFixes([{ ...invalidFix, accuracyM: -1 }, fix]);

  expect(await listServerPingTimes()).toEqual([fix.recordedAt]);
});

test('keeps the position of a truck that is parked for 11 minutes fresh', async () => {
  for (const fix of buildFixes(12)) await recordFixes([fix]);

  expect(isFixStale((await getServerPosition()).fix, new Date().toISOString())).toBe(false);
});

test('sends the newest of 5,000 buffered pings and the stop events in the first cycle', async () => {
  const fixes = buildFixes(5_000);
  const statesAtPull = [];
  await phone.setConnected(false);
  await recordFixes(fixes);
  await phone.submitItems([buildDepartureItem({ moveId })]);
  phone.interceptRequests('/sync/pull', async (_request, forward) => {
    phone.clearInterceptors();
    statesAtPull.push(await getServerPosition(), await dispatcher.pullMove(moveId));

    return forward();
  });

  await phone.setConnected(true);

  expect(statesAtPull).toMatchObject([
    { fix: { recordedAt: fixes.at(-1).recordedAt } },
    { stopEvents: [{ type: 'check_in' }, { type: 'departure' }] },
  ]);
});

test('drops the oldest pings beyond 5,000 and sends all the others', async () => {
  const fixes = buildFixes(5_002);
  await phone.setConnected(false);
  await recordFixes(fixes);

  await phone.setConnected(true);

  expect(await listServerPingTimes()).toEqual(fixes.slice(2).map((fix) => fix.recordedAt));
});

test('buffers a ping and stays signed in while the token read throws', async () => {
  phone.tokenStore.setLocked(true);
  await phone.killAndRelaunch();
  await setMode('background');
  await recordFixes(buildFixes(1));
  expect(await listServerPingTimes()).toHaveLength(0);

  phone.tokenStore.setLocked(false);
  await phone.syncNow();

  expect(await listServerPingTimes()).toHaveLength(1);
});

test('sends the pings that were buffered when the process was killed', async () => {
  await phone.setConnected(false);
  await recordFixes(buildFixes(3));

  await phone.killAndRelaunch();
  await setMode('background');
  await phone.setConnected(true);

  expect(await listServerPingTimes()).toHaveLength(3);
});

test('keeps to the interval across a restart', async () => {
  const [fix, nextFix] = buildFixes(2, 5);
  await recordFixes([fix]);

  await phone.killAndRelaunch();
  await setMode('background');
  await recordFixes([nextFix]);

  expect(await listServerPingTimes()).toEqual([fix.recordedAt]);
});

test.each([
  ['a lost response', loseResponse],
  ["a captive portal's 200", respondWith(200, '<html>Sign in to Wi-Fi</html>')],
])('stores a ping exactly once after %s', async (_name, interceptor) => {
  phone.interceptRequests('/locations', interceptor);
  await recordFixes(buildFixes(1));

  phone.clearInterceptors();
  await phone.syncNow();

  expect(await listServerPingTimes()).toHaveLength(1);
});

test('reports a new mode without pings', async () => {
  await setMode('permission_denied');

  expect(await getServerPosition()).toMatchObject({ trackingMode: 'permission_denied', fix: null });
});

test('sends no request while there is no ping and the mode is unchanged', async () => {
  await phone.syncNow();

  expect(phone.countRequests('/locations')).toBe(1);
});

test('discards a fix that arrives after tracking is switched off', async () => {
  await phone.getRuntime().pings.setEnabled(false);

  await recordFixes(buildFixes(1));

  expect(await listServerPingTimes()).toEqual([]);
});
