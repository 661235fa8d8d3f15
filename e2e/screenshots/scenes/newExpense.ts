import type { BrowserPhone } from '@tiedown/dev/testing/browser';
import { chooseOption, pressButton } from '@tiedown/dev/testing/browser/interactions';

import { defineScene } from '../scene';
import {
  openDeniedCamera,
  saveInvalidForm,
  saveWithFullStorage,
  saveWithStalledStorage,
} from '../support/captureSteps';
import { defineDropoffScene } from '../support/dropoffScene';

async function fillForm({ page, setPhotoSubject }: BrowserPhone) {
  await page.getByLabel('Amount').fill('412.60');
  await chooseOption(page, 'Fuel');
  await setPhotoSubject('receipt');
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take photo');
  await page.getByRole('button', { name: /^Photo taken at/ }).waitFor();
}

export default [
  defineDropoffScene('expense', 'Expense', fillForm),
  defineDropoffScene('expense-empty', 'Expense'),
  defineScene({
    name: 'expense-empty-no-move',
    role: 'driver',
    createData: () => null,
    runSteps: ({ navigate }) => navigate('Expense'),
  }),
  defineDropoffScene('expense-denied', 'Expense', openDeniedCamera),
  defineDropoffScene('expense-validation', 'Expense', saveInvalidForm),
  defineDropoffScene('expense-saving', 'Expense', async (phone) => {
    await fillForm(phone);
    await saveWithStalledStorage(phone);
  }),
  defineDropoffScene('expense-error', 'Expense', async (phone) => {
    await fillForm(phone);
    await saveWithFullStorage(phone);
  }),
];
