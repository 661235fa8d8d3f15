import { pressButton } from '@tiedown/dev/testing/browser/interactions';

import { defineScene, extendScene } from '../scene';
import { LONG_ORGANISATION_NAME, LONG_PERSON_NAME } from '../support/longTexts';
import { defineUnsyncedScene } from '../support/unsyncedWork';

const more = defineScene({
  name: 'more',
  role: 'driver',
  settings: { supportPhone: '+12145550142' },
  createData: () => null,
  runSteps: ({ navigate }) => navigate('Tabs', { screen: 'More' }),
});
const offlineMore = defineUnsyncedScene('more-offline', ({ navigate }) =>
  navigate('Tabs', { screen: 'More' }),
);

export default [
  more,
  defineScene({ ...more, name: 'more-dispatcher', role: 'dispatcher' }),
  defineScene({ ...more, name: 'more-admin', role: 'admin' }),
  defineScene({ ...more, name: 'more-loading', networkState: 'stalled' }),
  defineScene({ ...more, name: 'more-error', networkState: 'failing' }),
  defineScene({
    ...more,
    name: 'more-long',
    settings: { name: LONG_ORGANISATION_NAME },
    createData: ({ admin, driver }) =>
      admin.api.patch(`/users/${driver.id}`, { displayName: LONG_PERSON_NAME }),
  }),
  offlineMore,
  extendScene(offlineMore, 'sign-out', async ({ page }) => {
    await pressButton(page, 'Sign out');
    await page.getByText('are not synced').click({ trial: true });
  }),
];
