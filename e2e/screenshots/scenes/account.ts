import { fillField, pressExactButton } from '@tiedown/dev/testing/browser/interactions';

import { defineScene, extendScene } from '../scene';
import { LONG_PERSON_NAME } from '../support/longTexts';
import { defineQueryScenes, defineRequestScenes } from '../support/requestScenes';

const profile = defineScene({
  name: 'profile',
  role: 'driver',
  runSteps: ({ navigate }) => navigate('Profile'),
});
const changePassword = defineScene({
  name: 'change-password',
  role: 'driver',
  runSteps: ({ navigate }) => navigate('ChangePassword'),
});

export default [
  profile,
  ...defineRequestScenes(profile, ({ page }) => pressExactButton(page, 'Save')),
  extendScene(profile, 'validation', async ({ page }) => {
    await fillField(page, 'Name', '');
    await fillField(page, 'Mobile phone (optional)', '555-0142');
    await pressExactButton(page, 'Save');
    await page.getByText('This is required.').waitFor();
  }),
  extendScene(profile, 'discard', async ({ page, goBack }) => {
    await fillField(page, 'Name', 'Luis');
    await goBack();
    await page.getByText('Discard changes?').click({ trial: true });
  }),
  defineScene({
    ...profile,
    name: 'profile-long',
    createData: ({ admin, driver }) =>
      admin.api.patch(`/users/${driver.id}`, { displayName: LONG_PERSON_NAME }),
  }),

  changePassword,
  ...defineQueryScenes(changePassword),
  extendScene(changePassword, 'saving', async ({ page, setNetworkState }) => {
    await fillField(page, 'Current password', 'blue flatbed');
    await fillField(page, 'New password', 'green gooseneck');
    await setNetworkState('stalled');
    await pressExactButton(page, 'Save password');
    await page.getByRole('progressbar').waitFor();
  }),
  extendScene(changePassword, 'validation', async ({ page }) => {
    await fillField(page, 'New password', 'Password123');
    await pressExactButton(page, 'Save password');
    await page.getByText('Meet every requirement').waitFor();
  }),
];
