import type { BrowserPhone } from '@tiedown/dev/testing/browser';

import { defineScene, extendScene } from '../scene';

async function openSettings({ page, navigate }: BrowserPhone) {
  await navigate('Settings');
  await page.getByRole('radio', { name: 'Same as the phone', checked: true }).waitFor();
}

async function testScan({ page, navigate }: BrowserPhone, payload: string) {
  await navigate('ScannerHelp');
  await page.getByRole('textbox', { name: 'Tap here, then scan' }).fill(payload);
  await page.keyboard.press('Enter');
  await page.getByText(/^Your scanner/).scrollIntoViewIfNeeded();
}

const settings = defineScene({
  name: 'settings',
  role: 'driver',
  createData: () => null,
  runSteps: openSettings,
});

export default [
  settings,
  extendScene(settings, 'end', ({ page }) =>
    page.getByText('Tiedown preview').scrollIntoViewIfNeeded(),
  ),
  extendScene(settings, 'error', async ({ page, setStorageState }) => {
    await setStorageState('full');
    await page.getByRole('switch', { name: 'Share my location' }).click();
    await page.getByText('out of space').waitFor();
  }),
  defineScene({ name: 'settings-dispatcher', role: 'dispatcher', runSteps: openSettings }),
  defineScene({
    name: 'settings-denied',
    role: 'driver',
    createData: () => null,
    async runSteps(phone) {
      await phone.setPermission('backgroundLocation', 'denied');
      await phone.setPermission('notifications', 'undetermined');
      await phone.syncNow();
      await openSettings(phone);
    },
  }),
  defineScene({
    name: 'scanner-help',
    role: 'driver',
    runSteps: (phone) => testScan(phone, ']A0I5FNRL38488B411196'),
  }),
  defineScene({
    name: 'scanner-help-long',
    role: 'driver',
    runSteps: (phone) => testScan(phone, 'https://auctions.example.com/lots/dallas/overflow/C-18'),
  }),
  defineScene({
    name: 'scanner-help-validation',
    role: 'driver',
    runSteps: (phone) => testScan(phone, '036000291452'),
  }),
];
