import type { BrowserPhone } from '@tiedown/dev/testing/browser';

import { defineScene } from '../scene';
import { defineFirstPullScenes } from '../support/firstPullScenes';
import { createLongMoves, createWorkingDay, SUPPORT_SETTINGS } from '../support/workingDay';

const openActiveMove = ({ navigate }: BrowserPhone) => navigate('Tabs', { screen: 'ActiveMove' });

const DRIVER = { role: 'driver', settings: SUPPORT_SETTINGS, runSteps: openActiveMove } as const;

export default [
  defineScene({ ...DRIVER, name: 'active-move', createData: createWorkingDay }),
  defineScene({ ...DRIVER, name: 'active-move-empty', createData: () => null }),
  ...defineFirstPullScenes('active-move', 'driver', openActiveMove),
  defineScene({
    ...DRIVER,
    name: 'active-move-offline',
    createData: createWorkingDay,
    async runSteps(phone) {
      await phone.setNetworkState('offline');
      await phone.syncNow();
      await openActiveMove(phone);
    },
  }),
  defineScene({ ...DRIVER, name: 'active-move-long', createData: createLongMoves }),
];
