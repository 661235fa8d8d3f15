import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildEditItem,
  buildLoad,
  DROPOFF_STOP_ID,
  PICKUP_STOP_ID,
  TAMPA_DROPOFF,
} from '@tiedown/dev/builders';
import type { BrowserPhone, Carrier } from '@tiedown/dev/testing/browser';

import { defineScene } from '../scene';
import { getHourFromNow, JETTA } from '../support/driverMoves';
import { defineFirstPullScenes } from '../support/firstPullScenes';
import { createLongMoves, createWorkingDay, SUPPORT_SETTINGS } from '../support/workingDay';

const DRIVER = { role: 'driver', settings: SUPPORT_SETTINGS } as const;

async function assignNewMove({ page }: BrowserPhone, { createMove }: Carrier) {
  await createMove({
    customerName: 'Bayview Motors',
    stops: [
      { ...ATLANTA_DROPOFF, id: PICKUP_STOP_ID, kind: 'pickup', windowStart: getHourFromNow(20) },
      { ...TAMPA_DROPOFF, id: DROPOFF_STOP_ID },
    ],
    vehicles: buildLoad(5),
  });
  await page.getByText('New', { exact: true }).waitFor();
}

export default [
  defineScene({ ...DRIVER, name: 'today', createData: createWorkingDay, runSteps: assignNewMove }),
  defineScene({ ...DRIVER, name: 'today-empty', createData: () => null }),
  ...defineFirstPullScenes('today', 'driver'),
  defineScene({
    ...DRIVER,
    name: 'today-offline-never-synced',
    createData: () => null,
    networkState: 'offline',
  }),
  defineScene({
    ...DRIVER,
    name: 'today-offline',
    createData: createWorkingDay,
    async runSteps({ page, setNetworkState, goBack }) {
      await setNetworkState('offline');
      await page.getByRole('button', { name: 'Continue to Jackson' }).click();
      await page.getByRole('button', { name: 'Check in' }).click();
      await page.getByText('Scan next vehicle').waitFor();
      await goBack();
    },
  }),
  defineScene({
    ...DRIVER,
    name: 'today-changed',
    createData: async ({ createMove, dispatcher }) => ({
      dispatcher,
      edited: await createMove(),
      withdrawn: await createMove(),
    }),
    async runSteps({ page, syncNow }, { dispatcher, edited, withdrawn }) {
      await dispatcher.applyItems([
        buildEditItem(edited, { vehicles: [ACCORD, JETTA], notes: 'Call ahead' }),
        buildEditItem(withdrawn, { driverId: null }),
      ]);
      await syncNow();
      await page.getByText('is no longer yours').waitFor();
    },
  }),
  defineScene({ ...DRIVER, name: 'today-long', createData: createLongMoves }),
];
