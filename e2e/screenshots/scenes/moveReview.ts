import {
  buildCapturedPhoto,
  buildCheckInItem,
  buildId,
  buildReportItem,
  buildScanItem,
} from '@tiedown/dev/builders';
import { drawPhoto } from '@tiedown/dev/photos/drawPhoto';
import { renderJpeg } from '@tiedown/dev/seed/images';
import type { Carrier } from '@tiedown/dev/testing/browser';
import { pressButton } from '@tiedown/dev/testing/browser/interactions';
import { GUIDED_PHOTO_ANGLES, MAX_PHOTO_COUNT } from '@tiedown/domain';
import times from 'lodash/times.js';

import { defineScene } from '../scene';
import { defineReviewScene, scrollToText } from '../support/dispatchScene';
import { LONG_PLAN } from '../support/driverMoves';

async function createPhotographedMove({ createMove, driver }: Carrier) {
  const move = await createMove();
  const moveId = move.id;
  const photos = [];

  for (const angle of GUIDED_PHOTO_ANGLES) {
    const content = await renderJpeg(drawPhoto(angle));
    const anglePhotos = times(MAX_PHOTO_COUNT / GUIDED_PHOTO_ANGLES.length, () =>
      buildCapturedPhoto(),
    );

    await Promise.all(anglePhotos.map(({ id }) => driver.uploadFile({ id, moveId, content })));
    photos.push(...anglePhotos);
  }

  await driver.applyItems([
    buildCheckInItem({ moveId }),
    buildScanItem({ moveId }),
    buildReportItem({ moveId, photos, photoIds: photos.map(({ id }) => id) }),
  ]);

  return move;
}

export default [
  defineReviewScene('move-review', 'TD-1004'),
  defineReviewScene('move-review-completed', 'TD-1002'),
  defineReviewScene('move-review-boat', 'TD-1005'),
  defineScene({
    name: 'move-review-loading',
    role: 'dispatcher',
    networkState: 'stalled',
    runSteps: ({ navigate }) => navigate('MoveReview', { moveId: buildId(999) }),
  }),
  defineScene({
    name: 'move-review-empty',
    role: 'dispatcher',
    runSteps: ({ navigate }) => navigate('MoveReview', { moveId: buildId(999) }),
  }),
  defineReviewScene('move-review-offline', 'TD-1004', async ({ page, setNetworkState }) => {
    await setNetworkState('offline');
    await page.getByText('Offline', { exact: true }).last().waitFor();
  }),
  defineReviewScene('move-review-long', ({ createMove }) => createMove(LONG_PLAN)),
  defineReviewScene(
    'move-review-long-stops',
    ({ createMove }) => createMove(LONG_PLAN),
    ({ page }) => scrollToText(page, 'Stops'),
  ),
  defineReviewScene('move-review-long-photos', createPhotographedMove, ({ page }) =>
    scrollToText(page, 'Vehicles'),
  ),
  defineReviewScene('move-review-stops', 'TD-1002', ({ page }) => scrollToText(page, 'Stops')),
  defineReviewScene('move-review-vehicles', 'TD-1002', ({ page }) =>
    scrollToText(page, 'Vehicles'),
  ),
  defineReviewScene('move-review-after-hours', 'TD-1001', ({ page }) =>
    scrollToText(page, '2. Cumberland Imports'),
  ),
  defineReviewScene('move-review-actions', 'TD-1007', async ({ page }) => {
    await pressButton(page, 'More options');
    await page.getByText('Edit move').waitFor();
  }),
  defineReviewScene('move-review-assign', 'TD-1011', ({ page }) =>
    pressButton(page, 'Assign driver'),
  ),
];
