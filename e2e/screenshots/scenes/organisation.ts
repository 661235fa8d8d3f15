import {
  fillField,
  pressButton,
  pressExactButton,
} from '@tiedown/dev/testing/browser/interactions';
import { createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';

import { defineScene, extendScene } from '../scene';
import { defineFirstPullScenes } from '../support/firstPullScenes';
import { LONG_ORGANISATION_NAME } from '../support/longTexts';
import { defineOfflineScene } from '../support/requestScenes';

/** Creates an organisation in the app, whose only user is then its administrator. */
const setup = defineScene({
  name: 'setup',
  role: null,
  createData: ({ inbox }) => inbox,
  async runSteps({ page }, inbox) {
    const email = createUniqueEmail('Nia');

    await pressExactButton(page, 'Create an organisation');
    await fillField(page, 'Organisation name', 'Brooks Auto Transport');
    await fillField(page, 'Your name', 'Nia Brooks');
    await fillField(page, 'Email', email);
    await fillField(page, 'Password', 'blue flatbed');
    await pressExactButton(page, 'Continue');
    await fillField(page, 'One-time code', await inbox.takeCode(email));
    await page.getByText('Finish setting up').waitFor();
  },
});

const settings = defineScene({
  name: 'organisation-settings',
  role: 'admin',
  settings: {
    supportPhone: '+12145550100',
    address: '410 Commerce St, Dallas, TX',
    usdotNumber: '3141592',
  },
  createData: () => null,
  runSteps: ({ navigate }) => navigate('OrganisationSettings'),
});

export default [
  setup,
  extendScene(setup, 'progress', async ({ page }) => {
    await pressButton(page, 'Add a support phone');
    await fillField(page, 'Support phone', '(214) 555-0100');
    await pressExactButton(page, 'Save');
    await page.getByText('1 of 4 done').waitFor();
    await page.getByText('Enter your truck’s size').scrollIntoViewIfNeeded();
  }),
  { ...extendScene(setup, 'users', ({ navigate }) => navigate('Users')), name: 'users-empty' },

  settings,
  ...defineFirstPullScenes(settings.name, 'admin', ({ navigate }) =>
    navigate('OrganisationSettings'),
  ),
  defineOfflineScene(settings),
  extendScene(settings, 'saving', async ({ page, setStorageState }) => {
    await fillField(page, 'Height', '13.5');
    await setStorageState('stalled');
    await pressExactButton(page, 'Save');
  }),
  extendScene(settings, 'validation', async ({ page }) => {
    await fillField(page, 'Weight', '800000');
    await pressExactButton(page, 'Save');
    await page.getByText('Enter more than 0').scrollIntoViewIfNeeded();
  }),
  extendScene(settings, 'long', async ({ page }) => {
    await fillField(page, 'Organisation name', LONG_ORGANISATION_NAME);
    await fillField(page, 'New category', 'Oversize permits and pilot car services');
    await pressButton(page, 'Add category');
  }),
];
