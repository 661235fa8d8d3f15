import type { BrowserPhone, Carrier } from '@tiedown/dev/testing/browser';

import { defineScene } from '../scene';
import { defineFirstPullScenes } from '../support/firstPullScenes';
import { defineOfflineScene } from '../support/requestScenes';
import { createLongMoves, createWorkingDay } from '../support/workingDay';

const openMyMoves = ({ navigate }: BrowserPhone) => navigate('MyMoves');

/** `createMoves` receives the administrator as the carrier's driver. */
function defineOwnerScene(
  name: string,
  createMoves: (carrier: Carrier) => unknown,
  runSteps: (phone: BrowserPhone) => Promise<unknown> = openMyMoves,
) {
  return defineScene({
    name,
    role: 'admin',
    createData: (carrier) => createMoves({ ...carrier, driver: carrier.admin }),
    runSteps,
  });
}

const myMoves = defineOwnerScene('my-moves', createWorkingDay);

export default [
  myMoves,
  defineOwnerScene('my-moves-empty', () => null),
  ...defineFirstPullScenes('my-moves', 'admin', openMyMoves),
  defineOfflineScene(myMoves),
  defineOwnerScene('my-moves-long', createLongMoves),
  defineOwnerScene('my-moves-banner', createWorkingDay, ({ page }) =>
    page.getByText('You’re driving').waitFor(),
  ),
];
