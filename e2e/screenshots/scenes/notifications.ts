import { buildEditItem } from '@tiedown/dev/builders';

import { defineScene, extendScene } from '../scene';
import { createLongMessages, createMessages } from '../support/conversations';
import { defineFirstPullScenes } from '../support/firstPullScenes';
import { defineOfflineScene } from '../support/requestScenes';

const notifications = defineScene({
  name: 'notifications',
  role: 'driver',
  createData: createMessages,
  async runSteps({ navigate, syncNow }, { createMove, dispatcher }) {
    const move = await createMove();
    await syncNow();
    await dispatcher.applyItems([buildEditItem(move, { notes: 'Keys are in the office.' })]);
    await syncNow();
    await navigate('Notifications');
  },
});
const dispatcherNotifications = defineScene({
  name: 'notifications-dispatcher',
  role: 'dispatcher',
  runSteps: ({ navigate }) => navigate('Notifications'),
});

export default [
  notifications,
  dispatcherNotifications,
  ...defineFirstPullScenes('notifications', 'driver', ({ navigate }) => navigate('Notifications')),
  defineScene({ ...dispatcherNotifications, name: 'notifications-empty', createData: () => null }),
  defineScene({ ...notifications, name: 'notifications-long', createData: createLongMessages }),
  defineOfflineScene(notifications),
  extendScene(notifications, 'denied', async ({ page, setPermission, foregroundApp }) => {
    await setPermission('notifications', 'denied');
    await foregroundApp();
    await page.getByText('Alerts are off').waitFor();
  }),
];
