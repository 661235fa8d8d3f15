import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildId,
  DALLAS_PICKUP,
  TAMPA_DROPOFF,
} from '@tiedown/dev/builders';
import type { BrowserPhone } from '@tiedown/dev/testing/browser';
import { renumberStops } from '@tiedown/domain';

import { defineScene } from '../scene';

const JACKSON_DROPOFF = {
  ...ATLANTA_DROPOFF,
  id: buildId(204),
  name: 'Lakeside Jackson',
  address: '900 Frontage Rd, Jackson, MS 39211',
  lat: 32.2988,
  lon: -90.1848,
  timeZone: 'America/Chicago',
};
const UNORDERED_DROPOFFS = [ATLANTA_DROPOFF, JACKSON_DROPOFF, TAMPA_DROPOFF];

/** Opens the search of a new move's pick-up, in an organisation that has one earlier move. */
function defineSearchScene(name: string, runSteps: (phone: BrowserPhone) => Promise<void>) {
  return defineScene({
    name,
    role: 'dispatcher',
    createData: ({ createMove }) => createMove(),
    async runSteps(phone) {
      await phone.navigate('MoveForm');
      await phone.page.getByRole('button', { name: 'Pick-up address' }).click();
      await runSteps(phone);
    },
  });
}

function typeQuery({ page }: BrowserPhone, text: string): Promise<void> {
  return page.getByLabel('Address, town or coordinates').fill(text);
}

export default [
  defineScene({
    name: 'address-search',
    role: 'dispatcher',
    createData: () => null,
    async runSteps({ page, navigate }) {
      await navigate('MoveForm');
      await page.getByRole('button', { name: 'Add drop-off' }).click();
      await page.getByText('Where is this stop?').waitFor();
    },
  }),
  defineSearchScene('address-recent', ({ page }) =>
    page.getByText('Used before').first().waitFor(),
  ),
  defineSearchScene('address-offline-match', async (phone) => {
    await phone.setNetworkState('offline');
    await typeQuery(phone, 'Dallas');
    await phone.page.getByText(/Showing the stops on this phone/).waitFor();
  }),
  defineSearchScene('address-error-match', async (phone) => {
    await phone.setNetworkState('failing');
    await typeQuery(phone, 'Dallas');
    await phone.page.getByText(/The server has a problem. Showing the stops/).waitFor();
  }),
  defineSearchScene('address-results', async (phone) => {
    await typeQuery(phone, 'Dallas');
    await phone.page.getByText('Used before').waitFor();
  }),
  defineSearchScene('address-loading', async (phone) => {
    await phone.setNetworkState('stalled');
    await typeQuery(phone, 'Dallas');
  }),
  defineSearchScene('address-empty', async (phone) => {
    await typeQuery(phone, 'Qzxwv');
    await phone.page.getByText('No match').waitFor();
  }),
  defineSearchScene('address-offline', async (phone) => {
    await phone.setNetworkState('offline');
    await typeQuery(phone, '77 Quarry Rd, Tulsa, OK');
    await phone.page.getByText('Search isn’t available').waitFor();
  }),
  defineSearchScene('address-error', async (phone) => {
    await phone.setNetworkState('failing');
    await typeQuery(phone, '77 Quarry Rd, Tulsa, OK');
    await phone.page.getByText('Search isn’t available').waitFor();
  }),
  defineSearchScene('address-pin', async (phone) => {
    await typeQuery(phone, '77 Quarry Rd, Tulsa, OK');
    await phone.page
      .getByText(/Approximate pin in Tulsa/)
      .first()
      .click();
    await phone.page.getByRole('button', { name: 'Move pin' }).click();
    await phone.page.getByRole('button', { name: 'Use this position' }).waitFor();
  }),
  defineSearchScene('address-validation', async ({ page }) => {
    await page.getByRole('button', { name: 'Enter coordinates or use the map' }).click();
    await page.getByRole('button', { name: 'Use this position' }).click();
    await page.getByText(/Enter the latitude/).waitFor();
  }),
  defineScene({
    name: 'move-form-optimized',
    dependsOnWidth: true,
    role: 'dispatcher',
    createData: ({ createMove }) =>
      createMove({
        stops: renumberStops([DALLAS_PICKUP, ...UNORDERED_DROPOFFS]),
        vehicles: UNORDERED_DROPOFFS.map((stop, index) => ({
          ...ACCORD,
          id: buildId(310 + index),
          identifier: `LOT-${4_410 + index}`,
          idKind: 'other',
          dropoffStopId: stop.id,
        })),
      }),
    async runSteps({ page, navigate }, move) {
      await navigate('MoveForm', { moveId: move.id });
      await page.getByRole('button', { name: 'Optimize' }).click();
      await page.getByRole('button', { name: 'Undo' }).scrollIntoViewIfNeeded();
    },
  }),
];
