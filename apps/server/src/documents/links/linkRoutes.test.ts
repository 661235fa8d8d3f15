import { randomUUID } from 'node:crypto';

import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildCancelItem,
  buildExpenseItem,
  buildPing,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
  TAMPA_DROPOFF,
} from '@tiedown/dev/builders';
import { createSplitLoad } from '@tiedown/dev/testing/documents/createSplitLoad';
import { createTestOrganisation, startTestServer } from '@tiedown/dev/testing/server';
import { MAX_STOP_LINK_COUNT } from '@tiedown/domain';
import times from 'lodash/times.js';
import { beforeAll, describe, expect, test } from 'vitest';

import { createLogger } from '../../logger';
import { issueJobPlanner } from '../issueJob';

const logLines = [];
let server;

beforeAll(async () => {
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  server = await startTestServer({ overrides: { logger, jobPlanners: [issueJobPlanner] } });

  return server.close;
});

async function getStatusCode(path) {
  return (await server.app.inject(path)).statusCode;
}

function sendPing(driver, moveId) {
  const pings = [buildPing({ moveId, lat: 32.46372, lon: -93.78841 })];

  return driver.sendRequest('POST', '/locations', { trackingMode: 'background', pings });
}

async function getPage(load, stopId) {
  return (await server.app.inject((await load.createLink(stopId)).path)).body;
}

test('keeps the token out of the database and the log', async () => {
  const { path } = await (await createSplitLoad(server)).createLink(DROPOFF_STOP_ID);
  const token = path.split('/').at(-1);

  for (const suffix of ['', '/photos/invalid', '/unknown']) await server.app.inject(path + suffix);

  const rows = await server.database.selectFrom('customerLinks').selectAll().execute();
  expect(logLines.join()).toContain('/track/:token');
  expect(JSON.stringify([rows, logLines])).not.toContain(token);
});

test('forbids indexing, referrers, caching and scripts', async () => {
  const { path } = await (await createSplitLoad(server)).createLink(DROPOFF_STOP_ID);

  expect((await server.app.inject(path)).headers).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
});

test('counts the validity from a later planned date', async () => {
  const { createLink } = await createSplitLoad(server, { plannedDate: '2999-07-01' });

  expect((await createLink(DROPOFF_STOP_ID)).expiresAt).toBe('2999-07-31T00:00:00.000Z');
});

test('refuses a link past the limit', async () => {
  const { createLink, dispatcher, move } = await createSplitLoad(server);
  await Promise.all(times(MAX_STOP_LINK_COUNT, () => createLink(DROPOFF_STOP_ID)));

  const response = await dispatcher.sendRequest(
    'POST',
    `/moves/${move.id}/stops/${DROPOFF_STOP_ID}/links`,
  );

  expect(response.json().message).toContain(`at most ${MAX_STOP_LINK_COUNT} active links`);
});

test('lets no other organisation revoke a link', async () => {
  const { id, path } = await (await createSplitLoad(server)).createLink(DROPOFF_STOP_ID);
  const { admin } = await createTestOrganisation(server);

  await admin.sendRequest('DELETE', `/links/${id}`);

  expect(await getStatusCode(path)).toBe(200);
});

test('says that a cancelled move is cancelled', async () => {
  const load = await createSplitLoad(server);
  await load.dispatcher.applyItems([buildCancelItem(load.move.id)]);

  expect(await getPage(load, DROPOFF_STOP_ID)).toContain('Delivery cancelled');
});

test("shows no position from the driver's other move", async () => {
  const load = await createSplitLoad(server);
  await load.completeStop(PICKUP_STOP_ID);
  await sendPing(load.driver, null);

  expect(await getPage(load, DROPOFF_STOP_ID)).not.toContain('32.46');
});

describe('between the pick-up and the drop-off', () => {
  let load;

  beforeAll(async () => {
    const stops = [
      DALLAS_PICKUP,
      { ...ATLANTA_DROPOFF, instructions: 'Release code' },
      TAMPA_DROPOFF,
    ];
    load = await createSplitLoad(server, { stops });
    await load.completeStop(PICKUP_STOP_ID);
    await load.driver.applyItems([buildExpenseItem({ moveId: load.move.id, category: 'Tolls' })]);
    await sendPing(load.driver, load.move.id);
  });

  test('rounds the position to about 1 km', async () => {
    const page = await getPage(load, DROPOFF_STOP_ID);

    expect(page).toContain('32.46, -93.79');
    expect(page).not.toMatch(/32\.463|93\.788/);
  });

  test('shows no position to a stop that the driver has left', async () => {
    expect(await getPage(load, PICKUP_STOP_ID)).not.toContain('32.46');
  });

  test('shows no expense, release code, driver contact or other customer', async () => {
    const { phone, email } = load.driver;
    const privateTexts = ['Tolls', 'Release code', phone, email, 'Bayview', ODYSSEY.model];

    const page = await getPage(load, DROPOFF_STOP_ID);

    expect(page).toContain(ACCORD.model);
    expect(privateTexts.filter((text) => page.includes(text))).toEqual([]);
  });
});

describe('after the delivery', () => {
  let load, pickup, delivery, path;

  beforeAll(async () => {
    load = await createSplitLoad(server);
    pickup = await load.completeStop(PICKUP_STOP_ID);
    delivery = await load.completeStop(DROPOFF_STOP_ID);
    ({ path } = await load.createLink(DROPOFF_STOP_ID));
  });

  test("serves only the photos of the stop's vehicles", async () => {
    const [accordPhotoId, odysseyPhotoId] = pickup.fileIds;

    expect(await getStatusCode(`${path}/photos/${accordPhotoId}`)).toBe(200);
    expect(await getStatusCode(`${path}/photos/${odysseyPhotoId}`)).toBe(404);
  });

  test('serves no receipt', async () => {
    const receiptPhotoId = randomUUID();
    await load.uploadFiles([receiptPhotoId]);
    await load.driver.applyItems([buildExpenseItem({ moveId: load.move.id, receiptPhotoId })]);

    expect(await getStatusCode(`${path}/photos/${receiptPhotoId}`)).toBe(404);
  });

  test("serves only the stop's documents", async () => {
    expect(await getStatusCode(`${path}/documents/${delivery.document.id}`)).toBe(200);
    expect(await getStatusCode(`${path}/documents/${pickup.document.id}`)).toBe(404);
  });

  test('serves nothing under a revoked link', async () => {
    const link = await load.createLink(DROPOFF_STOP_ID);

    await load.dispatcher.sendRequest('DELETE', `/links/${link.id}`);

    expect(await getStatusCode(`${link.path}/photos/${delivery.fileIds[0]}`)).toBe(404);
    expect(await getStatusCode(`${link.path}/documents/${delivery.document.id}`)).toBe(404);
  });
});
