import { randomUUID } from 'node:crypto';

import { buildUploadForm } from '@tiedown/dev/api/buildUploadForm';
import {
  ACCORD,
  buildCapturedPhoto,
  buildExceptionItem,
  buildMoveItem,
  buildPing,
  buildReportItem,
  DALLAS_PICKUP,
} from '@tiedown/dev/builders';
import { createTestImage } from '@tiedown/dev/testing/server';
import { buildWrongCode, takeCode } from '@tiedown/dev/testing/server/oneTimeCodes';
import { createTestDeployment } from '@tiedown/dev/testing/server/testDeployment';
import { zipSync } from 'fflate';
import times from 'lodash/times.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

const MEGABYTE = 1024 * 1024;
const HEAP_LIMIT_MB = 128;

let deployment, server, dispatcher, driver, moveId;

beforeAll(async () => {
  deployment = await createTestDeployment();
  server = await deployment.startServer({ NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MB}` });

  return deployment.close;
});

beforeEach(async () => {
  ({ dispatcher, driver, moveId } = await deployment.createAssignedMove(server));
});

const repeatValue = (count, value) => Array(count).fill(value);

/** Returns the status, and the message of the error or of the first rejected item. */
async function sendPost(user, route, body) {
  const response = await fetch(server.url + route, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}` },
    body:
      body instanceof FormData || body instanceof Blob ? body : toJsonBlob(JSON.stringify(body)),
  });
  const { message, results } = response.status === 204 ? {} : await response.json();

  return {
    status: results?.[0].status ?? response.status,
    message: results?.[0].error?.message ?? message,
  };
}

const toJsonBlob = (json) => new Blob([json], { type: 'application/json' });

function pushPayload(user, item, fields) {
  return sendPost(user, '/sync/push', {
    items: [{ ...item, payload: { ...item.payload, ...fields } }],
  });
}

const pushJson = (json) => sendPost(driver, '/sync/push', toJsonBlob(json));
const pushMove = (fields) => pushPayload(dispatcher, buildMoveItem(), fields);
const pushReport = (fields) => pushPayload(driver, buildReportItem({ moveId }), fields);

function pushAnnotation(shapeCount, points) {
  const shapes = repeatValue(shapeCount, { type: 'freehand', colour: '#FF2D20', points });
  const photo = { ...buildCapturedPhoto(), annotationJson: { aspectRatio: 1, shapes } };

  return pushReport({ photoIds: [photo.id], photos: [photo] });
}

function uploadImage(content) {
  return sendPost(driver, '/files', buildUploadForm({ id: randomUUID(), moveId, content }));
}

function previewSpreadsheet(content) {
  const source = { type: 'file', base64: Buffer.from(content).toString('base64') };

  return sendPost(dispatcher, '/imports/preview', { source });
}

const buildRefusal = (status, text) => ({ status, message: expect.stringContaining(text) });

describe(`with a heap of ${HEAP_LIMIT_MB} MB, the server names the limit for`, () => {
  test.each([
    ['61 stops', '<=60', () => pushMove({ stops: repeatValue(61, DALLAS_PICKUP) })],
    ['101 vehicles', '<=100', () => pushMove({ vehicles: repeatValue(101, ACCORD) })],
    ['a name of 201 characters', '<=200', () => pushMove({ customerName: 'x'.repeat(201) })],
    ['a text of 5,001 characters', '<=5000', () => pushReport({ notes: 'x'.repeat(5_001) })],
    [
      '5,000 marks',
      '<=200',
      () => pushReport({ marks: repeatValue(5_000, { zone: 'hood', type: 'dent' }) }),
    ],
    ['a stroke of 1,001 points', '1000 pairs', () => pushAnnotation(1, repeatValue(1_001, [0, 0]))],
    ['60,000 invalid points', 'from 0 to 1', () => pushAnnotation(60, repeatValue(1_000, [2, 2]))],
  ])('an item with %s', async (_, expectedText, sendRequest) => {
    expect(await sendRequest()).toEqual(buildRefusal('rejected', expectedText));
  });

  test.each([
    ['501 items', '/sync/push', { items: repeatValue(501, buildExceptionItem()) }],
    [
      '501 pings',
      '/locations',
      { trackingMode: 'background', pings: repeatValue(501, buildPing()) },
    ],
  ])('a request with %s', async (_, route, body) => {
    expect(await sendPost(driver, route, body)).toEqual(buildRefusal(400, '<=500'));
  });

  test.each([
    ['over 2 MB', `${2 * MEGABYTE} bytes`, () => pushJson(' '.repeat(2 * MEGABYTE + 1))],
    ['a million levels of nesting', '32 levels', () => pushJson('['.repeat(1e6) + ']'.repeat(1e6))],
    [
      '600,000 items',
      '5000 values',
      () => sendPost(driver, '/sync/push', { items: repeatValue(600_000, {}) }),
    ],
    ['600,000 stops', '5000 values', () => pushMove({ stops: repeatValue(600_000, {}) })],
    ['600,000 marks', '5000 values', () => pushReport({ marks: repeatValue(600_000, {}) })],
    [
      '600,000 objects in short arrays',
      '25000 objects',
      () => pushAnnotation(600, repeatValue(1_000, {})),
    ],
    [
      '300,000 points in short arrays',
      '200000 values',
      () => pushAnnotation(300, repeatValue(1_000, [2, 2])),
    ],
  ])('a body with %s', async (_, expectedText, sendRequest) => {
    expect(await sendRequest()).toEqual(buildRefusal(413, expectedText));
  });

  test.each([
    ['over 15 MB', 413, `${15 * MEGABYTE} bytes`, () => Buffer.alloc(15 * MEGABYTE + 1)],
    [
      'over 50 megapixels',
      422,
      '50000000 pixels',
      () => createTestImage({ width: 10_000, height: 5_001 }),
    ],
    ['in another format', 415, 'JPEG or PNG', () => createTestImage({ format: 'webp' })],
    [
      'that is truncated',
      422,
      'complete image',
      async () => (await createTestImage({ width: 2_000 })).subarray(0, -200),
    ],
  ])('an image %s', async (_, expectedStatus, expectedText, buildContent) => {
    expect(await uploadImage(await buildContent())).toEqual(
      buildRefusal(expectedStatus, expectedText),
    );
  });

  test.each([
    ['over 5 MB', `${5 * MEGABYTE} bytes`, () => 'x'.repeat(5 * MEGABYTE + 1)],
    [
      'that unpacks to over 50 MB',
      `${50 * MEGABYTE} bytes`,
      () =>
        zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(50 * MEGABYTE + 1) }, { level: 1 }),
    ],
    [
      'with 5,001 rows',
      '5000 rows',
      () => `VIN,Customer\n${`${ACCORD.identifier},Acme\n`.repeat(5_001)}`,
    ],
  ])('a spreadsheet %s', async (_, expectedText, buildContent) => {
    expect(await previewSpreadsheet(buildContent())).toEqual(buildRefusal(413, expectedText));
  });
});

test('accepts one item of nearly 2 MB of drawn points', async () => {
  const points = repeatValue(1_000, [1 / 3, 2 / 3]);

  expect(await pushAnnotation(52, points)).toEqual({ status: 'applied' });
});

describe('sign-in names the limit for', () => {
  const sendCodeRequest = () => sendPost(driver, '/auth/code/request', { email: driver.email });
  const sendCode = (code, email = driver.email) =>
    sendPost(driver, '/auth/code/verify', { email, code });

  async function requestCode() {
    await sendCodeRequest();

    return takeCode(deployment.smtp, driver.email);
  }

  // Every test has the same client address.
  beforeEach(async () => {
    await deployment.database.deleteFrom('rateLimitCounters').execute();
  });

  test('a sixth attempt at a code', async () => {
    const code = await requestCode();
    await Promise.all(times(5, () => sendCode(buildWrongCode(code))));

    expect(await sendCode(code)).toEqual(buildRefusal(401, '5 attempts per code'));
  });

  test('a second use of a code', async () => {
    const code = await requestCode();
    await sendCode(code);

    expect(await sendCode(code)).toEqual(buildRefusal(401, 'already used'));
  });

  test('a sixth code request in an hour', async () => {
    await Promise.all(times(5, sendCodeRequest));

    expect(await sendCodeRequest()).toEqual(buildRefusal(429, '5 code requests per address'));
  });

  test('a 16th wrong code in a day', async () => {
    await Promise.all(times(15, () => sendCode('000000')));

    expect(await sendCode('000000')).toEqual(buildRefusal(429, '15 wrong codes per address'));
  });

  test('a 51st failure of one client', async () => {
    await Promise.all(times(50, (index) => sendCode('000000', `user${index}@example.com`)));

    expect(await sendCode('000000')).toEqual(buildRefusal(429, '50 failed sign-ins per client'));
  });

  test('an 11th wrong password', async () => {
    const sendPassword = () =>
      sendPost(driver, '/auth/login', { email: driver.email, password: 'wrong password' });
    await Promise.all(times(10, sendPassword));

    expect(await sendPassword()).toEqual(buildRefusal(429, '10 wrong passwords per address'));
  });
});
