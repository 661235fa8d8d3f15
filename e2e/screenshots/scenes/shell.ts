import { fillField, pressExactButton } from '@tiedown/dev/testing/browser/interactions';

import { defineScene, extendScene } from '../scene';
import { defineRequestScenes } from '../support/requestScenes';

const lock = defineScene({
  name: 'lock',
  role: 'driver',
  createData: () => null,
  async runSteps({ page, navigate, restartApp, setUserRecognised }) {
    await navigate('Profile');
    await page.getByRole('switch').click();
    await page.getByRole('switch', { checked: true }).waitFor();
    await setUserRecognised(false);
    await restartApp();
    await page.getByText('Tiedown is locked').waitFor();
  },
});
const passwordLock = extendScene(lock, 'password', ({ page }) =>
  pressExactButton(page, 'Use password'),
);

export default [
  lock,
  passwordLock,
  ...defineRequestScenes(passwordLock, async ({ page }) => {
    await fillField(page, 'Password', 'blue flatbed');
    await pressExactButton(page, 'Unlock');
  }),
  defineScene({
    name: 'startup-error',
    role: null,
    async runSteps({ page }) {
      await page.evaluate(() => window.phone?.session.store.setState({ status: 'failed' }));
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  }),
];
