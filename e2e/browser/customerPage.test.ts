import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildPing,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { launchChromium } from '@tiedown/dev/testing/browser';
import { createSplitLoad } from '@tiedown/dev/testing/documents/createSplitLoad';
import { startTestServer } from '@tiedown/dev/testing/server';
import { CUSTOMER_LINK_VALIDITY_DAYS } from '@tiedown/domain';
import { issueJobPlanner } from '@tiedown/server/src/documents/issueJob';
import { milliseconds } from 'date-fns/milliseconds';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

let browser, server;

beforeAll(async () => {
  [browser, server] = await Promise.all([
    launchChromium(),
    startTestServer({ overrides: { jobPlanners: [issueJobPlanner] } }),
  ]);

  return async () => {
    await browser.close();
    await server.close();
  };
});

/** Opens the page on a small phone without JavaScript. */
async function openPage(path, options = {}) {
  const viewport = { width: 320, height: 640 };
  const page = await browser.newPage({ viewport, javaScriptEnabled: false, ...options });
  const requestedUrls = [];
  onTestFinished(() => page.close());

  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.goto(server.url + path);

  return { page, requestedUrls, text: await page.getByRole('main').innerText() };
}

async function createDeliveredLink() {
  const { completeStop, createLink } = await createSplitLoad(server);
  await completeStop(PICKUP_STOP_ID);
  await completeStop(DROPOFF_STOP_ID);

  return createLink(DROPOFF_STOP_ID);
}

test('shows the planned date before the move starts', async () => {
  const { createLink } = await createSplitLoad(server, { plannedDate: '2999-07-01' });

  const { text } = await openPage((await createLink(DROPOFF_STOP_ID)).path);

  expect(text).toMatch(/Delivery scheduled\s+Transport planned for\s+Monday, July 1, 2999/);
});

test('shows the ETA and the position while the move is in progress', async () => {
  const { completeStop, createLink, driver, move } = await createSplitLoad(server);
  const pings = [buildPing({ moveId: move.id })];
  await completeStop(PICKUP_STOP_ID);
  await driver.sendRequest('POST', '/locations', { trackingMode: 'background', pings });

  const { text } = await openPage((await createLink(DROPOFF_STOP_ID)).path);

  expect(text).toMatch(/On the way\s+Estimated arrival\s+.+ E[SD]T/);
  expect(text).toContain('Near Shreveport, LA');
});

test('opens a photo after the delivery', async () => {
  const { page } = await openPage((await createDeliveredLink()).path);
  const response = page.waitForResponse(/photos\/[\w-]+$/);

  await page.getByRole('link', { name: 'Delivery', exact: true }).click();

  expect((await response).headers()['content-type']).toBe('image/jpeg');
});

test('opens the proof of delivery', async () => {
  const { page } = await openPage((await createDeliveredLink()).path);
  const response = page.waitForResponse(/documents/);

  await page.getByRole('link', { name: /Proof of delivery/ }).click();

  expect((await response).headers()['content-type']).toBe('application/pdf');
});

test('requests nothing from another origin', async () => {
  const { requestedUrls } = await openPage((await createDeliveredLink()).path);

  expect(new Set(requestedUrls.map((url) => new URL(url).origin))).toEqual(new Set([server.url]));
});

async function openPageWithModel(model) {
  const { createLink } = await createSplitLoad(server, {
    stops: [DALLAS_PICKUP, ATLANTA_DROPOFF],
    vehicles: [{ ...ACCORD, model }],
  });

  return openPage((await createLink(DROPOFF_STOP_ID)).path);
}

test('shows markup in a name as text', async () => {
  const { text } = await openPageWithModel('<b>Sport</b> & "Touring"');

  expect(text).toContain('<b>Sport</b> & "Touring"');
});

test('fits a long name on a small phone', async () => {
  const { page } = await openPageWithModel('W'.repeat(200));

  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
});

test("follows the phone's dark theme", async () => {
  const { page } = await openPage('/track/unknown', { colorScheme: 'dark' });

  expect(await page.evaluate('getComputedStyle(document.body).backgroundColor')).toBe(
    'rgb(14, 21, 20)',
  );
});

test('shows only a notice under an expired link', async () => {
  const { path } = await (await createSplitLoad(server)).createLink(DROPOFF_STOP_ID);
  server.clock.advanceTime(milliseconds({ days: CUSTOMER_LINK_VALIDITY_DAYS + 1 }));
  onTestFinished(server.clock.resetTime);

  const { text } = await openPage(path);

  expect(text).toMatch(/^This link has expired\s+Ask your carrier for a new one\.$/);
});

test('shows only a notice under a revoked link', async () => {
  const { createLink, dispatcher } = await createSplitLoad(server);
  const { id, path } = await createLink(DROPOFF_STOP_ID);
  await dispatcher.sendRequest('DELETE', `/links/${id}`);

  const { text } = await openPage(path);

  expect(text).toMatch(/^This link was turned off\s+Ask your carrier for a new one\.$/);
});

test('says that an unknown link cannot be found', async () => {
  const { text } = await openPage('/track/unknown');

  expect(text).toContain('We can’t find this link');
});
