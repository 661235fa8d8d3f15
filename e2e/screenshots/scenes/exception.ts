import type { BrowserPhone } from '@tiedown/dev/testing/browser';
import { drawStroke, openAnnotationEditor } from '@tiedown/dev/testing/browser/capture';
import { chooseOption, pressExactButton } from '@tiedown/dev/testing/browser/interactions';

import { definePhotoFormScenes } from '../support/captureFormScenes';
import { saveInvalidForm, takePhotosUpToLimit } from '../support/captureSteps';
import { LONG_TEXT } from '../support/driverMoves';
import { defineDropoffScene } from '../support/dropoffScene';

async function fillForm({ page }: BrowserPhone) {
  await chooseOption(page, 'Damage');
  await page
    .getByLabel('Description')
    .fill('A strap hook caught the left rear door while unloading.');
}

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
  defineDropoffScene('exception', 'Exception', async (phone) => {
    await fillForm(phone);
    await annotatePhoto(phone);
    await pressExactButton(phone.page, 'Done');
    await phone.page.getByRole('button', { name: 'Save exception' }).waitFor();
  }),
  defineDropoffScene('exception-validation', 'Exception', async (phone) => {
    await phone.page.getByRole('button', { name: 'Add photo' }).scrollIntoViewIfNeeded();
    await saveInvalidForm(phone);
  }),
  ...definePhotoFormScenes('Exception', fillForm),
  defineDropoffScene('exception-long', 'Exception', async (phone) => {
    await chooseOption(phone.page, 'Access issue');
    await phone.page.getByLabel('Description').fill(LONG_TEXT);
    await takePhotosUpToLimit(phone);
  }),
  defineDropoffScene('exception-annotation', 'Exception', annotatePhoto),
  defineDropoffScene('exception-customer-unavailable', 'Exception', async ({ page }) => {
    await chooseOption(page, 'Customer unavailable');
    await chooseOption(page, 'After hours');
  }),
  defineDropoffScene('exception-delivery-refused', 'Exception', async ({ page }) => {
    await page.getByRole('switch', { name: 'Delivery refused' }).click();
    await pressExactButton(page, 'Save exception');
    await page.getByRole('button', { name: 'Report delivery refused' }).hover();
  }),
];
