import type { BrowserPhone, Carrier } from '@tiedown/dev/testing/browser';

import { defineScene } from '../scene';
import { defineFirstPullScenes } from '../support/firstPullScenes';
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

export default [
  defineOwnerScene('my-moves', createWorkingDay),
  defineOwnerScene('my-moves-empty', () => null),
  ...defineFirstPullScenes('my-moves', 'admin', openMyMoves),
  defineOwnerScene('my-moves-offline', createWorkingDay, async (phone) => {
    await phone.setNetworkState('offline');
    await phone.syncNow();
    await openMyMoves(phone);
  }),
  defineOwnerScene('my-moves-long', createLongMoves),
  defineOwnerScene('my-moves-banner', createWorkingDay, ({ page }) =>
    page.getByText('You’re driving').waitFor(),
  ),
];
