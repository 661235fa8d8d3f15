import {
  fillField,
  pressButton,
  pressExactButton,
} from '@tiedown/dev/testing/browser/interactions';

import { defineScene, extendScene, type Scene } from '../scene';
import { createLongMessages, createMessages } from '../support/conversations';
import { LONG_MESSAGE } from '../support/longTexts';
import { defineOfflineScene } from '../support/requestScenes';

/** A driver's Messages tab and a dispatcher's Thread screen are one view, with the same states. */
function defineConversationScenes(scene: Scene): Scene[] {
  const { name } = scene;

  return [
    scene,
    defineScene({ ...scene, name: `${name}-loading`, networkState: 'stalled' }),
    defineScene({ ...scene, name: `${name}-error`, networkState: 'failing' }),
    defineScene({ ...scene, name: `${name}-empty`, createData: (carrier) => carrier }),
    defineScene({ ...scene, name: `${name}-long`, createData: createLongMessages }),
    extendScene(scene, 'saving', async ({ page, setNetworkState }) => {
      await fillField(page, 'Message', 'The gate closes at 5.');
      await setNetworkState('stalled');
      await pressExactButton(page, 'Send');
      await page.getByText('Waiting to send').waitFor();
    }),
    defineOfflineScene(scene),
    extendScene(scene, 'validation', async ({ page }) => {
      await fillField(page, 'Message', LONG_MESSAGE.repeat(30));
      await pressExactButton(page, 'Send');
      await page.getByText(/characters/).waitFor();
    }),
  ];
}

const messages = defineScene({
  name: 'messages',
  role: 'driver',
  createData: createMessages,
  runSteps: ({ navigate }) => navigate('Tabs', { screen: 'Messages' }),
});
const threadList = defineScene({ ...messages, name: 'messages-list', role: 'admin' });
const thread = defineScene({
  name: 'thread',
  role: 'dispatcher',
  createData: createMessages,
  runSteps: ({ navigate }, { driver }) => navigate('Thread', { userId: driver.id }),
});
const failedThread = defineScene({
  name: 'thread-error-delivery',
  role: 'dispatcher',
  createData: createMessages,
  async runSteps({ page, navigate }, { otherDriver }) {
    await navigate('Thread', { userId: otherDriver.id });
    await page.getByRole('button', { name: 'Retry' }).waitFor();
  },
});

export default [
  ...defineConversationScenes(messages),
  threadList,
  extendScene({ ...threadList, dependsOnWidth: true }, 'detail', async ({ page }) => {
    await pressButton(page, 'Luis Ortega');
    await page.getByRole('heading', { name: 'Luis Ortega' }).waitFor();
  }),
  defineScene({ ...threadList, name: 'messages-empty-list', createData: () => null }),
  defineScene({ ...threadList, name: 'messages-long-list', createData: createLongMessages }),

  ...defineConversationScenes(thread),
  failedThread,
  extendScene({ ...failedThread, dependsOnWidth: true }, 'channels', async ({ page }) => {
    await pressButton(page, 'Send by Push');
    await page.getByRole('radio', { name: 'Push' }).click({ trial: true });
  }),
];
