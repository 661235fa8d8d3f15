import { buildCheckInItem, buildPing } from '@tiedown/dev/builders';
import { type BrowserPhone, type Carrier, getBackendUrls } from '@tiedown/dev/testing/browser';
import axios from 'axios';

import { defineScene } from '../scene';
import { createLongTrip } from '../support/longTrip';

async function openLiveMap({ page, navigate }: BrowserPhone, expectedText: string | RegExp) {
  await navigate('Tabs', { screen: 'LiveMap' });
  await page.getByText(expectedText).first().waitFor();
  await page.getByTestId('map-skeleton').waitFor({ state: 'detached' });
}

/** Seeding again renews the positions, which turn grey during a long run. */
async function openDemoMap(phone: BrowserPhone) {
  await axios.post(`${getBackendUrls().controlUrl}/demo-carrier`, {});
  await openLiveMap(phone, /seen just now/);
}

async function createUntrackedDrivers({ createMove, driver, otherDriver }: Carrier) {
  for (const user of [driver, otherDriver]) {
    const move = await createMove({ driverId: user.id });
    await user.applyItems([buildCheckInItem({ moveId: move.id })]);
  }

  await driver.sendPings([buildPing({ ageMinutes: 95 })], 'disabled');
  await otherDriver.sendPings([], 'permission_denied');
}

const DISPATCHER = { role: 'dispatcher' } as const;
const EMPTY_CARRIER = { ...DISPATCHER, createData: () => null };

export default [
  defineScene({ ...DISPATCHER, name: 'live-map', runSteps: openDemoMap }),
  defineScene({
    ...DISPATCHER,
    name: 'live-map-driver',
    async runSteps(phone) {
      await openDemoMap(phone);
      await phone.page.getByRole('button', { name: /Luis Ortega.*seen/ }).click();
      await phone.page.frameLocator('iframe').locator('.trail:not([d="M0 0"])').waitFor();
    },
  }),
  defineScene({
    ...DISPATCHER,
    name: 'live-map-limited',
    dependsOnWidth: true,
    async runSteps(phone) {
      await openDemoMap(phone);
      // A real click on a half-hidden row would scroll the sheet's clipped container.
      await phone.page.getByRole('button', { name: /Tanya Brooks.*seen/ }).dispatchEvent('click');
      if (phone.width !== 'tablet') {
        await phone.page.getByRole('button', { name: 'Resize the driver list' }).click();
      }
      // A trial click waits until the sheet has stopped moving.
      await phone.page.getByRole('button', { name: 'Close' }).click({ trial: true });
    },
  }),
  defineScene({
    ...DISPATCHER,
    name: 'live-map-offline',
    async runSteps(phone) {
      await openDemoMap(phone);
      await phone.setNetworkState('offline');
      await phone.page.getByText(/Positions aren’t updating/).waitFor();
    },
  }),
  defineScene({
    ...DISPATCHER,
    name: 'live-map-denied',
    createData: createUntrackedDrivers,
    runSteps: (phone) => openLiveMap(phone, 'location denied'),
  }),
  defineScene({
    ...EMPTY_CARRIER,
    name: 'live-map-empty',
    runSteps: (phone) => openLiveMap(phone, 'No drivers on the road'),
  }),
  defineScene({
    ...EMPTY_CARRIER,
    name: 'live-map-loading',
    networkState: 'stalled',
    runSteps: (phone) => openLiveMap(phone, 'Live map'),
  }),
  defineScene({
    ...EMPTY_CARRIER,
    name: 'live-map-error',
    networkState: 'failing',
    async runSteps({ page, navigate }) {
      await navigate('Tabs', { screen: 'LiveMap' });
      await page.getByRole('heading', { name: 'Not available right now' }).last().waitFor();
    },
  }),
  defineScene({
    ...DISPATCHER,
    name: 'live-map-long',
    createData: createLongTrip,
    async runSteps(phone) {
      await openLiveMap(phone, /seen just now/);
      await phone.page.getByRole('button', { name: /seen just now/ }).click();
    },
  }),
];
