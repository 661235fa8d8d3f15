import { randomBytes } from 'node:crypto';

import { RejectionError, type User } from '@tiedown/domain';

import { listRows } from '@/database/documentTable';

import { DISPATCHER_ACTIONS } from './dispatcherActions';
import { DRIVER_ACTIONS } from './driverActions';
import type { Phone } from './phone';
import { createSelector } from './schedule';

interface ActionOptions {
  users: User[];
  sampleImage: Buffer;
  choice: number;
}

/** Saves one user action as a screen would, and notes it on `phone` once the app confirms it. */
export async function performAction(phone: Phone, { users, sampleImage, choice }: ActionOptions) {
  const { store, outbox, images } = phone.getRuntime();
  const selectOption = createSelector(choice);
  const buildItems = selectOption(
    phone.user.role === 'driver' ? DRIVER_ACTIONS : DISPATCHER_ACTIONS,
  );
  const move = selectOption(store.getState().moves);
  if (!buildItems || !move) return;

  // A JPEG decoder ignores trailing bytes, which make each file unique.
  async function captureImage(): Promise<string> {
    const content = Buffer.concat([sampleImage, randomBytes(8)]);
    const fileId = await images.importImage(content.toString('base64'));
    phone.capturedImages.set(fileId, content);

    return fileId;
  }

  const items = await buildItems({ users, move, selectOption, captureImage });
  if (items.length === 0) return;

  try {
    await outbox.submitAll(items);
  } catch (error) {
    if (error instanceof RejectionError) return;
    throw error;
  }

  const newEntries = listRows(store.getState().replica.outbox).slice(-items.length);
  phone.savedItems.push(...newEntries.map((entry) => entry.item));
}
