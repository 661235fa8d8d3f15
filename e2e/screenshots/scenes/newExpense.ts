import type { BrowserPhone } from '@tiedown/dev/testing/browser';
import { chooseOption, pressButton } from '@tiedown/dev/testing/browser/interactions';

import { defineScene } from '../scene';
import { definePhotoFormScenes } from '../support/captureFormScenes';
import { saveInvalidForm } from '../support/captureSteps';
import { defineDropoffScene } from '../support/dropoffScene';

async function fillForm({ page, setPhotoSubject }: BrowserPhone) {
  await page.getByLabel('Amount').fill('203.96');
  await chooseOption(page, 'Fuel');
  await setPhotoSubject('receipt');
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take photo');
  await page.getByRole('button', { name: /^Photo taken at/ }).waitFor();
}

export default [
  defineDropoffScene('expense', 'Expense', fillForm),
  defineScene({
    name: 'expense-empty-no-move',
    role: 'driver',
    createData: () => null,
    runSteps: ({ navigate }) => navigate('Expense'),
  }),
  defineDropoffScene('expense-validation', 'Expense', saveInvalidForm),
  ...definePhotoFormScenes('Expense', fillForm),
];
