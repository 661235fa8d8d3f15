import {
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildExceptionItem,
  buildItem,
  buildPing,
  DALLAS_PICKUP,
} from '@tiedown/dev/builders';
import { type BrowserPhone, type Carrier, getBackendUrls } from '@tiedown/dev/testing/browser';
import axios from 'axios';

import { defineScene } from '../scene';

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

async function openFeed({ page, navigate }: BrowserPhone, expectedText: string | RegExp) {
  await navigate('Tabs', { screen: 'Events' });
  await page.getByText(expectedText).first().waitFor();
}

async function createUntrackedDrivers({ createMove, driver, otherDriver }: Carrier) {
  for (const user of [driver, otherDriver]) {
    const move = await createMove({ driverId: user.id });
    await user.applyItems([buildCheckInItem({ moveId: move.id })]);
  }

  await driver.sendPings([buildPing({ ageMinutes: 95 })], 'disabled');
  await otherDriver.sendPings([], 'permission_denied');
}

async function createFlaggedEvents({ createMove, driver }: Carrier) {
  const name = 'Greater Dallas–Fort Worth Auto Auction East';
  const { id: moveId } = await createMove({
    stops: [{ ...DALLAS_PICKUP, name, coordinatePrecision: 'postal_code' }, ATLANTA_DROPOFF],
  });
  const undoneItem = buildCheckInItem({ moveId, lat: null, lon: null });

  await driver.applyItems([
    undoneItem,
    buildItem('stop_event', 'delete', undoneItem.payload),
    buildExceptionItem({ moveId, type: 'access_issue', description: 'The gate is locked.' }),
    buildCheckInItem({ moveId, lat: 32.8, lon: -96.83, at: new Date().toISOString() }),
  ]);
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
      await phone.page.getByText(/Positions aren’t being updated/).waitFor();
    },
  }),
  defineScene({
    ...DISPATCHER,
    name: 'live-map-untracked',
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

  defineScene({ ...DISPATCHER, name: 'events', runSteps: (phone) => openFeed(phone, /^Departed/) }),
  defineScene({
    ...DISPATCHER,
    name: 'events-flagged',
    createData: createFlaggedEvents,
    runSteps: (phone) => openFeed(phone, 'Undone'),
  }),
  defineScene({
    ...DISPATCHER,
    name: 'events-move-filter',
    async runSteps(phone) {
      await openFeed(phone, /^Departed/);
      await phone.page.getByRole('button', { name: 'Filter by move' }).click();
      await phone.page.getByPlaceholder('Reference, town or customer').waitFor();
    },
  }),
  defineScene({
    ...DISPATCHER,
    name: 'events-offline',
    async runSteps(phone) {
      await phone.setNetworkState('offline');
      await openFeed(phone, /Showing the moves on this phone/);
      await phone.page.getByRole('button', { name: 'Filter by move' }).click();
      await phone.page
        .getByRole('dialog')
        .getByRole('button', { name: /TD-1004/ })
        .click();
      await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  }),
  defineScene({
    ...EMPTY_CARRIER,
    name: 'events-empty',
    runSteps: (phone) => openFeed(phone, 'No events yet'),
  }),
  defineScene({
    ...EMPTY_CARRIER,
    name: 'events-loading',
    networkState: 'stalled',
    runSteps: (phone) => openFeed(phone, 'Event feed'),
  }),
  defineScene({
    ...EMPTY_CARRIER,
    name: 'events-error',
    networkState: 'failing',
    runSteps: (phone) => openFeed(phone, 'Not available right now'),
  }),
];
