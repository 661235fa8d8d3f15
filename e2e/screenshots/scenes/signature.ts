import { buildReportItem, buildSignatureItem, PICKUP_STOP_ID } from '@tiedown/dev/builders';
import { renderJpeg, SIGNATURE_SVG } from '@tiedown/dev/seed/images';
import type { BrowserPhone } from '@tiedown/dev/testing/browser';
import { drawSignature } from '@tiedown/dev/testing/browser/capture';
import { pressButton } from '@tiedown/dev/testing/browser/interactions';

import { extendScene } from '../scene';
import { defineSaveScenes } from '../support/captureFormScenes';
import { saveInvalidForm } from '../support/captureSteps';
import { LONG_PLAN, LONG_TEXT } from '../support/driverMoves';
import { defineDropoffScene } from '../support/dropoffScene';
import { CHECKED_IN, defineStopScene, READY_TO_DEPART } from '../support/stopScene';

const MARKS = [
  { zone: 'hood', type: 'scratch', severity: 'minor' },
  { zone: 'windshield', type: 'crack', severity: 'severe', note: 'From the mirror to the edge' },
  { zone: 'left_rear_door', type: 'dent' },
] as const;

/** On the smallest phone one damaged vehicle takes a step of its own. */
async function showPad({ page }: BrowserPhone) {
  if (page.viewportSize()?.width === 320) await pressButton(page, 'Continue to sign');
}

async function fillForm(phone: BrowserPhone) {
  await showPad(phone);
  await phone.page.getByLabel('Signer name').fill('Dana Whitfield');
  await drawSignature(phone.page);
}

const longReview = defineStopScene(
  'signature-long',
  { ...READY_TO_DEPART, plan: LONG_PLAN },
  async ({ page, getUser, syncNow }, { id: moveId, vehicles }) => {
    await getUser().applyItems(
      vehicles
        .slice(0, 3)
        .map(({ id }) =>
          buildReportItem({ moveId, vehicleId: id, marks: [...MARKS], notes: LONG_TEXT }),
        ),
    );
    await syncNow();
    await pressButton(page, 'Customer signature');
    await page.getByText('3 marks').first().waitFor();
  },
);

export default [
  defineDropoffScene('signature', 'Signature', fillForm),
  defineDropoffScene('signature-empty', 'Signature'),
  defineStopScene('signature-no-damage', READY_TO_DEPART, ({ page }) =>
    pressButton(page, 'Customer signature'),
  ),
  defineDropoffScene('signature-validation', 'Signature', async (phone) => {
    await showPad(phone);
    await drawSignature(phone.page);
    await saveInvalidForm(phone);
  }),
  ...defineSaveScenes('Signature', fillForm),
  defineDropoffScene('signature-signed', 'Signature', async ({ page }, { key, driver }) => {
    const item = buildSignatureItem(key);
    await driver.uploadFile({
      ...key,
      id: item.payload.imageFileId,
      content: await renderJpeg(SIGNATURE_SVG),
    });
    await driver.applyItems([item]);
    await page
      .getByRole('img', { name: /^Signature of/ })
      .locator('img')
      .waitFor();
  }),
  defineStopScene('signature-uninspected', CHECKED_IN, ({ navigate }, move) =>
    navigate('Signature', { moveId: move.id, stopId: PICKUP_STOP_ID }),
  ),
  longReview,
  extendScene(longReview, 'pad', async ({ page, width }) => {
    if (width !== 'tablet') await pressButton(page, 'Continue to sign');
  }),
];
