import type { BrowserPhone } from '@tiedown/dev/testing/browser';

import { defineScene } from '../scene';
import { defineFirstPullScenes } from '../support/firstPullScenes';
import { defineOfflineScene } from '../support/requestScenes';
import { createLongMoves, createWorkingDay, SUPPORT_SETTINGS } from '../support/workingDay';

const openActiveMove = ({ navigate }: BrowserPhone) => navigate('Tabs', { screen: 'ActiveMove' });

const DRIVER = { role: 'driver', settings: SUPPORT_SETTINGS, runSteps: openActiveMove } as const;

const activeMove = defineScene({ ...DRIVER, name: 'active-move', createData: createWorkingDay });

export default [
  activeMove,
  defineScene({ ...DRIVER, name: 'active-move-empty', createData: () => null }),
  ...defineFirstPullScenes('active-move', 'driver', openActiveMove),
  defineOfflineScene(activeMove),
  defineScene({ ...DRIVER, name: 'active-move-long', createData: createLongMoves }),
];
