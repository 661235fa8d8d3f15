import { buildExceptionItem } from '@tiedown/dev/builders';
import { dropRequest, startAssignedDriver } from '@tiedown/dev/testing/phone';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { expect, test } from 'vitest';

import { RETENTION_MS } from './retention';

const server = setUpServerWithoutJobs();

async function submitPhotoException(phone, moveId) {
  const attachment = await phone.capturePhotos(1);
  await phone.submitItems([buildExceptionItem({ moveId, ...attachment })]);

  return attachment.photoIds[0];
}

async function hasFileAfter(phone, fileId, durationMs) {
  await phone.advanceTime(durationMs);
  await phone.killAndRelaunch();

  return phone.getRuntime().images.findImage(fileId) !== undefined;
}

test('keeps a synced item and its file for exactly 7 days', async () => {
  const { phone, moveId } = await startAssignedDriver(server);
  const fileId = await submitPhotoException(phone, moveId);

  expect(await hasFileAfter(phone, fileId, 7 * 24 * 3_600_000)).toBe(true);
  expect(await hasFileAfter(phone, fileId, 60_000)).toBe(false);
  expect(phone.getState().replica.outbox.size).toBe(0);
});

test('never expires a file that is not uploaded', async () => {
  const { phone, moveId } = await startAssignedDriver(server);
  phone.interceptRequests('/files', dropRequest);
  const fileId = await submitPhotoException(phone, moveId);

  expect(await hasFileAfter(phone, fileId, 2 * RETENTION_MS)).toBe(true);
});

test('expires nothing while the phone cannot pull', async () => {
  const { phone, moveId } = await startAssignedDriver(server);
  const fileId = await submitPhotoException(phone, moveId);
  await phone.setConnected(false);

  expect(await hasFileAfter(phone, fileId, 2 * RETENTION_MS)).toBe(true);
});
