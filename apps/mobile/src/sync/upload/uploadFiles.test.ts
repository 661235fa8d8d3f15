import { readFile, rm } from 'node:fs/promises';

import { buildExceptionItem, buildExpenseItem } from '@tiedown/dev/builders';
import {
  dropRequest,
  failWithServerError,
  respondWith,
  stallRequest,
  startAssignedDriver,
} from '@tiedown/dev/testing/phone';
import { createTestImage } from '@tiedown/dev/testing/server';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { expect, test } from 'vitest';

const server = setUpServerWithoutJobs();

/** Saves an exception with photos, without waiting for the sync. */
async function savePhotoException({ phone, moveId }, photoCount = 1) {
  const attachment = await phone.capturePhotos(photoCount);
  await phone.getRuntime().outbox.submitAll([buildExceptionItem({ moveId, ...attachment })]);

  return attachment.photoIds;
}

async function getDownloadStatus({ dispatcher }, fileId) {
  return (await dispatcher.sendRequest('GET', `/files/${fileId}`)).statusCode;
}

test('counts an exception with three photos as one change until they are uploaded', async () => {
  const context = await startAssignedDriver(server);
  const { phone } = context;
  phone.interceptRequests('/files', dropRequest);

  await savePhotoException(context, 3);
  await phone.waitUntilIdle();
  expect(phone.getState().pendingCount).toBe(1);
  expect(phone.listChanges('pending')).toMatchObject([{ pendingFileCount: 3 }]);

  phone.clearInterceptors();
  await phone.advanceTime(5_000);
  expect(phone.getState().pendingCount).toBe(0);
});

test('syncs a record while an upload is stalled', async () => {
  const context = await startAssignedDriver(server);
  const { phone, moveId, pullServerMove } = context;
  phone.interceptRequests('/files', stallRequest);
  await savePhotoException(context);
  await expect.poll(() => phone.countRequests('/files')).toBe(1);

  await phone.getRuntime().outbox.submitAll([buildExpenseItem({ moveId })]);
  await phone.getRuntime().sync.syncNow();

  expect((await pullServerMove()).expenses).toHaveLength(1);
});

test('tries an upload again after 10 s without progress', async () => {
  const context = await startAssignedDriver(server);
  const { phone } = context;
  phone.interceptRequests('/files', stallRequest);
  const [fileId] = await savePhotoException(context);
  await expect.poll(() => phone.countRequests('/files')).toBe(1);

  phone.clearInterceptors();
  await phone.advanceTime(10_000);
  await phone.advanceTime(5_000);

  expect(await getDownloadStatus(context, fileId)).toBe(200);
});

test.each([0, 500_000])(
  'finishes a 500 kB photo at 20 kB/s behind a socket buffer of %i bytes',
  async (bufferByteCount) => {
    const context = await startAssignedDriver(server, ({ fileUploader, clock }) => ({
      fileUploader: {
        uploadFile(request) {
          for (let receivedCount = 0; receivedCount < 500_000; receivedCount += 20_000) {
            const sentByteCount = receivedCount + bufferByteCount;
            if (sentByteCount <= 500_000) request.onProgress(sentByteCount);
            clock.advanceTime(1_000);
          }

          return fileUploader.uploadFile(request);
        },
      },
    }));

    const [fileId] = await savePhotoException(context);
    await context.phone.waitUntilIdle();

    expect(await getDownloadStatus(context, fileId)).toBe(200);
  },
);

test('uploads the other files when the server fails on the first', async () => {
  const context = await startAssignedDriver(server);
  const { phone } = context;
  await phone.setConnected(false);
  const [firstId, secondId] = await savePhotoException(context, 2);
  phone.interceptRequests('/files', (request, forward) =>
    request.data.includes(firstId) ? failWithServerError(request) : forward(),
  );

  await phone.setConnected(true);

  expect(await getDownloadStatus(context, secondId)).toBe(200);
  expect(phone.listChanges('pending')).toMatchObject([{ pendingFileCount: 1 }]);
});

test("does not take a captive portal's 200 for an upload", async () => {
  const context = await startAssignedDriver(server);
  context.phone.interceptRequests('/files', respondWith(200, '<html>Sign in to Wi-Fi</html>'));

  await savePhotoException(context);
  await context.phone.waitUntilIdle();

  expect(context.phone.getState().pendingCount).toBe(1);
});

test('shows a refused file as a failed change that Retry sends again', async () => {
  const context = await startAssignedDriver(server);
  const { phone } = context;
  phone.interceptRequests('/files', respondWith(422, { code: 'invalid_image', message: 'bad' }));
  const [fileId] = await savePhotoException(context);
  await phone.waitUntilIdle();
  const [change] = phone.listChanges('failed');
  expect(change.error.code).toBe('invalid_image');

  phone.clearInterceptors();
  await phone.getRuntime().outbox.retryChange(change);
  await phone.waitUntilIdle();

  expect(await getDownloadStatus(context, fileId)).toBe(200);
});

test('shows a file that vanished from the phone as a failed change', async () => {
  const context = await startAssignedDriver(server);
  const { phone } = context;
  await phone.setConnected(false);
  const [fileId] = await savePhotoException(context);
  await rm(new URL(phone.getRuntime().images.findImage(fileId).uri));

  await phone.killAndRelaunch();
  await phone.setConnected(true);

  expect(phone.listChanges('failed')).toMatchObject([{ error: { code: 'file_missing' } }]);
});

test('displays and uploads a pending photo after the document directory changes', async () => {
  const context = await startAssignedDriver(server);
  const { phone } = context;
  await phone.setConnected(false);
  const [fileId] = await savePhotoException(context);
  const getUri = () => phone.getRuntime().images.findImage(fileId).uri;
  const previousUri = getUri();

  await phone.killAndRelaunch();
  await phone.setConnected(true);

  expect(getUri()).not.toBe(previousUri);
  expect(await readFile(new URL(getUri()))).toEqual(await createTestImage());
  expect(await getDownloadStatus(context, fileId)).toBe(200);
});
