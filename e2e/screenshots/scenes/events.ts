import {
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildExceptionItem,
  buildItem,
  DALLAS_PICKUP,
} from '@tiedown/dev/builders';
import type { BrowserPhone, Carrier } from '@tiedown/dev/testing/browser';
import { pressButton, pressExactButton } from '@tiedown/dev/testing/browser/interactions';

import { defineScene } from '../scene';
import { createLongTrip } from '../support/longTrip';

async function openFeed({ page, navigate }: BrowserPhone, expectedText: string | RegExp) {
  await navigate('Tabs', { screen: 'Events' });
  await page.getByText(expectedText).first().waitFor();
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
  defineScene({
    ...DISPATCHER,
    name: 'events-detail',
    dependsOnWidth: true,
    async runSteps(phone) {
      await openFeed(phone, /^Departed/);
      await pressButton(phone.page, 'Hood was already scratched');
    },
  }),
  defineScene({
    ...DISPATCHER,
    name: 'events-long',
    createData: createLongTrip,
    runSteps: (phone) => openFeed(phone, /^Departed/),
  }),
  defineScene({
    ...DISPATCHER,
    name: 'events-saving',
    createData: createFlaggedEvents,
    async runSteps(phone) {
      await openFeed(phone, 'Undone');
      await pressButton(phone.page, 'Save check-in position');
      await phone.setNetworkState('stalled');
      await pressExactButton(phone.page, 'Save');
      await phone.page
        .getByRole('button', { name: 'Save', exact: true })
        .waitFor({ state: 'detached' });
    },
  }),
];
