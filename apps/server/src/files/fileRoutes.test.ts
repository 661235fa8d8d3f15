import { randomUUID } from 'node:crypto';

import {
  buildEditItem,
  buildExpenseItem,
  buildReportItem,
  buildSignatureItem,
} from '@tiedown/dev/builders';
import {
  createTestImage,
  createTestMove,
  createTestOrganisation,
} from '@tiedown/dev/testing/server';
import { SERVER_IMPLEMENTATIONS } from '@tiedown/dev/testing/server/memoryTestServer';
import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXEL_COUNT } from '@tiedown/domain';
import sharp from 'sharp';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { THUMBNAIL_EDGE_PX } from './decodeImage';

const JPEG = await createTestImage({ width: 1200, height: 600 });
const PNG = await createTestImage({ format: 'png', width: 1200, height: 600 });
const WEBP = await createTestImage({ format: 'webp' });

/** Returns `JPEG` with other dimensions in its frame header. */
function setJpegEdges(edgePx) {
  const content = Buffer.from(JPEG);
  const frameOffset = content.indexOf('ffc0', 0, 'hex');
  content.writeUInt16BE(edgePx, frameOffset + 5);
  content.writeUInt16BE(edgePx, frameOffset + 7);

  return content;
}

describe.each(SERVER_IMPLEMENTATIONS)('/files on $name', ({ startServer }) => {
  let server, dispatcher, driver, otherDriver, move, id, otherOrganisation;

  beforeAll(async () => {
    server = await startServer();
    otherOrganisation = await createTestOrganisation(server);
    return server.close;
  });

  beforeEach(async () => {
    ({ dispatcher, driver, otherDriver } = await createTestOrganisation(server));
    move = await createTestMove(dispatcher, { driverId: driver.id });
    id = randomUUID();
  });

  const uploadFile = (user, content = JPEG) => user.uploadFile({ id, moveId: move.id, content });
  const downloadFile = (user, query = '') => user.sendRequest('GET', `/files/${id}${query}`);
  const reassignMove = () =>
    dispatcher.applyItems([buildEditItem(move, { driverId: otherDriver.id })]);

  test.each([
    ['image/jpeg', JPEG],
    ['image/png', PNG],
  ])('returns the bytes of an %s that arrived before its record', async (contentType, content) => {
    expect((await uploadFile(driver, content)).json()).toEqual({ id });
    await driver.applyItems([buildReportItem({ moveId: move.id, photoIds: [id] })]);

    const response = await downloadFile(dispatcher);

    expect(response.headers['content-type']).toBe(contentType);
    expect(response.rawPayload.equals(content)).toBe(true);
  });

  test('takes the file before the other multipart fields', async () => {
    const form = new FormData();
    form.append('file', new Blob([JPEG]));
    form.append('moveId', move.id);
    form.append('id', id);

    expect((await driver.sendRequest('POST', '/files', form)).json()).toEqual({ id });
  });

  test('answers 404 between the arrival of a record and that of its file', async () => {
    await driver.applyItems([buildReportItem({ moveId: move.id, photoIds: [id] })]);
    expect((await downloadFile(dispatcher)).statusCode).toBe(404);

    await uploadFile(driver);

    expect((await downloadFile(dispatcher)).statusCode).toBe(200);
  });

  test('returns a thumbnail with the aspect ratio of the image', async () => {
    await uploadFile(driver, PNG);

    const { rawPayload } = await downloadFile(driver, '?size=thumbnail');

    expect(await sharp(rawPayload).metadata()).toMatchObject({
      format: 'jpeg',
      width: THUMBNAIL_EDGE_PX,
      height: THUMBNAIL_EDGE_PX / 2,
    });
  });

  test('accepts the same bytes again', async () => {
    await uploadFile(driver);

    expect((await uploadFile(driver)).statusCode).toBe(200);
  });

  test('keeps the first bytes and answers 409 to others', async () => {
    await uploadFile(driver);

    expect((await uploadFile(driver, PNG)).statusCode).toBe(409);
    expect((await downloadFile(driver)).rawPayload.equals(JPEG)).toBe(true);
  });

  test('keeps the acknowledged one of two concurrent uploads', async () => {
    const contents = [JPEG, PNG];

    const responses = await Promise.all(contents.map((content) => uploadFile(driver, content)));

    const statusCodes = responses.map((response) => response.statusCode);
    const { rawPayload } = await downloadFile(driver);
    expect(rawPayload.equals(contents[statusCodes.indexOf(200)])).toBe(true);
    expect(statusCodes).toContain(409);
  });

  test("refuses bytes for the file of another driver's record", async () => {
    await driver.applyItems([buildReportItem({ moveId: move.id, photoIds: [id] })]);
    await reassignMove();

    expect((await uploadFile(otherDriver)).statusCode).toBe(409);
  });

  test("accepts a past assignee's upload", async () => {
    await reassignMove();

    expect((await uploadFile(driver)).statusCode).toBe(200);
  });

  test('gives a retryable answer while the move is unknown', async () => {
    const response = await driver.uploadFile({ id, moveId: randomUUID(), content: JPEG });

    expect([response.statusCode, response.json().code]).toEqual([408, 'move_not_synced']);
  });

  test.each([
    ['a dispatcher', () => dispatcher, 403],
    ['another driver', () => otherDriver, 408],
    ['another organisation', () => otherOrganisation.admin, 408],
  ])('refuses an upload by %s', async (_, getUser, expectedStatus) => {
    expect((await uploadFile(getUser())).statusCode).toBe(expectedStatus);
  });

  test.each([
    ['another driver', () => otherDriver],
    ['another organisation', () => otherOrganisation.admin],
  ])('hides a file from %s', async (_, getUser) => {
    await uploadFile(driver);

    expect((await downloadFile(getUser())).statusCode).toBe(404);
  });

  test('hides a file from a past assignee', async () => {
    await uploadFile(driver);
    await reassignMove();

    expect((await downloadFile(driver)).statusCode).toBe(404);
  });

  test.each([
    ['inspection photo', 200, () => buildReportItem({ moveId: move.id, photoIds: [id] })],
    ['signature', 200, () => buildSignatureItem({ moveId: move.id, imageFileId: id })],
    ['receipt', 404, () => buildExpenseItem({ moveId: move.id, receiptPhotoId: id })],
  ])(
    "answers the next driver's request for an earlier %s with %i",
    async (_, expectedStatus, buildRecordItem) => {
      await driver.applyItems([buildRecordItem()]);
      await uploadFile(driver);
      await reassignMove();

      expect((await downloadFile(otherDriver)).statusCode).toBe(expectedStatus);
    },
  );

  test.each([
    ['an empty file', Buffer.alloc(0), 415, 'JPEG or PNG'],
    ['a WebP image', WEBP, 415, 'JPEG or PNG'],
    ['a truncated JPEG', JPEG.subarray(0, JPEG.length / 2), 422, 'complete'],
    ['a truncated PNG', PNG.subarray(0, PNG.length / 2), 422, 'complete'],
    ['too many pixels', setJpegEdges(7_072), 422, `${MAX_IMAGE_PIXEL_COUNT} pixels`],
    ['one byte too many', Buffer.alloc(MAX_IMAGE_BYTES + 1), 413, `${MAX_IMAGE_BYTES} bytes`],
  ])('refuses %s and names the cause', async (_, content, expectedStatus, expectedText) => {
    const response = await uploadFile(driver, content);

    expect(response.statusCode).toBe(expectedStatus);
    expect(response.json().message).toContain(expectedText);
  });

  test.each([
    ['no boundary', 'multipart/form-data', 'text'],
    ['no parts', 'multipart/form-data; boundary=b', 'text'],
    [
      'a cut-off file',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
    ],
    ['JSON', 'application/json', '{}'],
  ])('answers 400 to a body with %s', async (_, contentType, body) => {
    const headers = { authorization: `Bearer ${driver.token}`, 'content-type': contentType };

    const response = await fetch(`${server.url}/files`, { method: 'POST', headers, body });

    expect(await response.json()).toMatchObject({ code: 'invalid_request' });
  });
});
