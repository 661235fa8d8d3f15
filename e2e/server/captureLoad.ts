import { randomBytes } from 'node:crypto';

import type { ApiUser } from '@tiedown/dev/api/apiUser';
import { buildCapturedPhoto, buildExceptionItem } from '@tiedown/dev/builders';
import { createTestImage } from '@tiedown/dev/testing/server';
import { isAxiosError } from 'axios';
import times from 'lodash/times.js';
import { expect } from 'vitest';

const PHONE_COUNT = 4;

type Capture = ReturnType<typeof buildCapture>;

/** Builds an exception with one photo. The trailing bytes make each photo's content unique. */
function buildCapture(moveId: string, image: Buffer) {
  const photo = buildCapturedPhoto();

  return {
    item: buildExceptionItem({ moveId, photoIds: [photo.id], photos: [photo] }),
    upload: { id: photo.id, moveId, content: Buffer.concat([image, randomBytes(100_000)]) },
    isPushed: false,
    isUploaded: false,
  };
}

/** Sends only what the server has not acknowledged, as a phone does. */
async function sendCapture(driver: ApiUser, capture: Capture): Promise<void> {
  if (!capture.isPushed) await driver.applyItems([capture.item]);
  capture.isPushed = true;

  if (!capture.isUploaded) await driver.uploadFile(capture.upload);
  capture.isUploaded = true;
}

/** A phone retries after no response or a 5xx. A rejection or a 4xx would fail its item. */
function isRetryable(error: unknown): boolean {
  return isAxiosError(error) && (!error.response || error.response.status >= 500);
}

/** Creates a stream of concurrent pushes and uploads on one move. */
export async function createCaptureLoad(moveId: string) {
  const image = await createTestImage();
  const captures: Capture[] = [];

  async function sendUntilFailure(driver: ApiUser): Promise<void> {
    try {
      for (;;) {
        const capture = buildCapture(moveId, image);
        captures.push(capture);
        await sendCapture(driver, capture);
      }
    } catch (error) {
      if (!isRetryable(error)) throw error;
    }
  }

  return {
    /** Calls `injectFault` while requests are in flight, and waits until each phone has failed. */
    async runUntilFault(driver: ApiUser, injectFault: () => Promise<unknown>): Promise<void> {
      const minCaptureCount = captures.length + 2 * PHONE_COUNT;
      const phones = Promise.all(times(PHONE_COUNT, () => sendUntilFailure(driver)));

      await expect.poll(() => captures.length).toBeGreaterThan(minCaptureCount);
      await injectFault();
      await phones;
    },

    async resendUnacknowledged(driver: ApiUser): Promise<void> {
      for (const capture of captures) await sendCapture(driver, capture);
    },

    async expectEachStoredOnce(driver: ApiUser): Promise<void> {
      const storedIds = (await driver.getMove(moveId)).exceptions.map(({ id }) => id);
      expect(storedIds.sort()).toEqual(captures.map(({ item }) => item.payload.id).sort());

      for (const { upload } of captures) {
        expect((await driver.downloadFile(upload.id)).equals(upload.content)).toBe(true);
      }
    },
  };
}
