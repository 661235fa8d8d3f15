import { chooseOption, fillField, pressButton } from '@tiedown/dev/testing/browser/interactions';

import { defineScene, extendScene } from '../scene';
import { createLongMessages } from '../support/conversations';
import { defineFirstPullScenes } from '../support/firstPullScenes';
import { LONG_MESSAGE } from '../support/longTexts';
import { defineOfflineScene } from '../support/requestScenes';

const compose = defineScene({
  name: 'compose',
  role: 'dispatcher',
  createData: (carrier) => carrier,
  async runSteps({ page, navigate }, { driver }) {
    await navigate('Compose', { userId: driver.id });
    await chooseOption(page, 'SMS');
    await fillField(page, 'Message', 'Use gate 4 at the auction.');
  },
});

export default [
  compose,
  ...defineFirstPullScenes('compose', 'dispatcher', ({ navigate }) => navigate('Compose')),
  defineOfflineScene(compose),
  extendScene(compose, 'saving', async ({ page, setStorageState }) => {
    await setStorageState('stalled');
    await pressButton(page, 'Send message');
  }),
  extendScene({ ...compose, createData: createLongMessages }, 'long', ({ page }) =>
    fillField(page, 'Message', LONG_MESSAGE),
  ),
  defineScene({
    ...compose,
    name: 'compose-validation',
    async runSteps({ page, navigate }) {
      await navigate('Compose');
      await pressButton(page, 'Send message');
    },
  }),
  defineScene({
    name: 'compose-empty',
    role: 'admin',
    async createData({ admin, driver, otherDriver }) {
      await admin.api.patch(`/users/${driver.id}`, { active: false });
      await admin.api.patch(`/users/${otherDriver.id}`, { active: false });
    },
    runSteps: ({ navigate }) => navigate('Compose'),
  }),
];
