import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { act, screen } from '@testing-library/react-native';
import { buildCapturedPhoto, buildReportItem, PICKUP_STOP_ID } from '@tiedown/dev/builders';
import { createDirectoryFileStore } from '@tiedown/dev/fakes/createDirectoryFileStore';
import { pressButton } from '@tiedown/dev/testing/app';
import {
  drawArrow,
  finishImageLoads,
  listImageUris,
  takePhotos,
} from '@tiedown/dev/testing/app/capture';
import { startAtStop } from '@tiedown/dev/testing/app/startAtStop';
import { addTeardown } from '@tiedown/dev/testing/jest/teardown';
import { createManualClock } from '@tiedown/dev/testing/phone/manualClock';

const THUMBNAIL = /^Photo taken at/;

test('displays and uploads a pending photo after the document directory changes', async () => {
  const container = await fs.mkdtemp(path.join(os.tmpdir(), 'tiedown-container-'));
  addTeardown(() => fs.rm(container, { recursive: true }));
  const [oldDirectory, newDirectory] = [path.join(container, 'old'), path.join(container, 'new')];
  const { phone, openScreen, getSavedMove, dispatcher } = await startAtStop(PICKUP_STOP_ID, {
    services: { fileStore: createDirectoryFileStore(oldDirectory) },
  });
  await phone.setNetworkState('offline');
  await openScreen('Condition');
  await takePhotos();
  await pressButton('Save condition');
  await screen.findByText(/1 change waiting to sync/);

  await fs.rename(oldDirectory, newDirectory);
  phone.services.fileStore = createDirectoryFileStore(newDirectory);
  await phone.restartApp();
  await openScreen('Condition');
  const displayedContent = await fs.readFile(fileURLToPath(listImageUris()[0]));
  await phone.goBack();
  await phone.setNetworkState('online');

  const [photo] = (await getSavedMove()).photos;
  const { data } = await dispatcher.api.get(`/files/${photo.id}`, {
    responseType: 'arraybuffer',
  });
  expect(data).toEqual(displayedContent);
});

test.each([
  { cause: 'flattening fails', isImageLoaded: true },
  { cause: 'the image has not loaded', isImageLoaded: false },
])('shows the original under its annotations when $cause', async ({ isImageLoaded }) => {
  const captureView = jest.fn().mockRejectedValue(new Error('Failed to snapshot view'));
  const { openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID, {
    services: { viewCapture: { captureView }, reportError: jest.fn() },
  });
  await openScreen('Exception', { type: 'damage' });
  await takePhotos();
  await pressButton(THUMBNAIL);
  if (isImageLoaded) await finishImageLoads();

  await drawArrow();
  await pressButton('Save exception');
  const [photo] = (await getSavedMove()).photos;
  await openScreen('PhotoViewer', { photoIds: [photo.id], index: 0 });

  expect(captureView).toHaveBeenCalledTimes(isImageLoaded ? 1 : 0);
  expect(listImageUris()).toEqual([expect.stringContaining(photo.id)]);
  expect(screen.getByTestId('arrow-annotation')).toBeOnTheScreen();
});

test('says "Not loaded" when the server answers with an error other than 404', async () => {
  const photo = buildCapturedPhoto();
  const { phone, openScreen } = await startAtStop(PICKUP_STOP_ID, {
    buildItems: (ids) => [buildReportItem({ ...ids, photos: [photo], photoIds: [photo.id] })],
  });
  await openScreen('Condition');

  await phone.setNetworkState('failing');
  await finishImageLoads('failed');

  expect(await screen.findByText('Not loaded')).toBeOnTheScreen();
});

test('says "Uploading" until a retry finds the file', async () => {
  const clock = createManualClock();
  const photo = buildCapturedPhoto();
  const { openScreen } = await startAtStop(PICKUP_STOP_ID, {
    services: { clock },
    buildItems: (ids) => [buildReportItem({ ...ids, photos: [photo], photoIds: [photo.id] })],
  });
  await openScreen('Condition');
  await finishImageLoads('failed');
  const failedImage = screen.getByTestId('stored-image');
  expect(await screen.findByText('Uploading')).toBeOnTheScreen();

  await act(async () => clock.advanceTime(2_000));
  await finishImageLoads();

  expect(failedImage).not.toBeOnTheScreen();
  expect(screen.queryByText('Uploading')).not.toBeOnTheScreen();
});
