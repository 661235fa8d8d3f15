import { buildSignatureItem, PICKUP_STOP_ID } from '@tiedown/dev/builders';
import { renderJpeg, SIGNATURE_SVG } from '@tiedown/dev/seed/images';
import type { BrowserPhone } from '@tiedown/dev/testing/browser';
import {
  drawSignature,
  drawStroke,
  openAnnotationEditor,
} from '@tiedown/dev/testing/browser/capture';
import { chooseOption, pressExactButton } from '@tiedown/dev/testing/browser/interactions';

import { defineDropoffScene } from '../dropoffScene';
import { defineScene } from '../scene';

async function annotatePhoto({ page, setPhotoSubject }: BrowserPhone) {
  await setPhotoSubject('left');
  await openAnnotationEditor(page);
  await drawStroke(page, 'Photo to draw on', [
    [30, 88],
    [40, 78],
    [50, 68],
  ]);
  await chooseOption(page, 'Yellow');
  await chooseOption(page, 'Circle');
  await drawStroke(page, 'Photo to draw on', [
    [50, 50],
    [58, 60],
    [66, 68],
  ]);
  await chooseOption(page, 'Text');
  await drawStroke(page, 'Photo to draw on', [[55, 85]]);
  await page.getByLabel('Text on the photo').fill('New dent');
  await pressExactButton(page, 'Finish text');
}

export default [
  defineDropoffScene('signature-empty', 'Signature'),
  defineDropoffScene('signature', 'Signature', async ({ page }) => {
    await page.getByLabel('Signer name').fill('Dana Whitfield');
    await drawSignature(page);
  }),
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
    await pressExactButton(page, /no new damage/);
  }),
  defineScene({
    name: 'signature-uninspected',
    role: 'driver',
    createData: ({ createMove }) => createMove(),
    runSteps: ({ navigate }, move) =>
      navigate('Signature', { moveId: move.id, stopId: PICKUP_STOP_ID }),
  }),

  defineDropoffScene('exception', 'Exception', async (phone) => {
    await chooseOption(phone.page, 'Damage');
    await phone.page
      .getByLabel('Description')
      .fill('A strap hook caught the left rear door while unloading.');
    await annotatePhoto(phone);
    await pressExactButton(phone.page, 'Done');
    await phone.page.getByRole('button', { name: 'Save exception' }).waitFor();
  }),
  defineDropoffScene('exception-annotation', 'Exception', annotatePhoto),
  defineDropoffScene('exception-customer-unavailable', 'Exception', async ({ page }) => {
    await chooseOption(page, 'Customer unavailable');
    await pressExactButton(page, 'Save exception');
  }),
  defineDropoffScene('exception-delivery-refused', 'Exception', async ({ page }) => {
    await page.getByRole('switch', { name: 'Delivery refused' }).click();
    await pressExactButton(page, 'Save exception');
    await page.getByRole('button', { name: 'Report delivery refused' }).hover();
  }),

  defineDropoffScene('service-record-invalid', 'ServiceRecord', ({ page }) =>
    pressExactButton(page, 'Save service record'),
  ),
  defineDropoffScene('service-record', 'ServiceRecord', async ({ page }) => {
    await page.getByLabel('Description').fill('Charged the battery and topped up the tyres.');
    await page.getByRole('switch', { name: 'Confirmed completed' }).click();
  }),
];
