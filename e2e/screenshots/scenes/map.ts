import { ACCORD, ATLANTA_DROPOFF, DALLAS_PICKUP } from '@tiedown/dev/builders';
import type { Page } from 'playwright-core';

import { defineScene } from '../scene';

const SEATTLE_PICKUP = {
  ...DALLAS_PICKUP,
  name: 'Boeing Field',
  address: '7277 Perimeter Rd S, Seattle, WA 98108',
  lat: 47.53,
  lon: -122.302,
  timeZone: 'America/Los_Angeles',
};

async function expandMap(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Open the map full screen' }).click();
  await page.getByRole('button', { name: 'Show the whole route' }).waitFor();
}

export default [
  defineScene({
    name: 'route-map',
    dependsOnWidth: true,
    role: 'driver',
    async runSteps({ page, navigate, getUser }) {
      const { moves } = await getUser().pullChanges();
      const move = moves.find(({ status }) => status === 'in_progress');
      if (!move) throw new Error('The demo driver has no move with status in_progress');

      await navigate('MoveDetail', { moveId: move.id });
      await expandMap(page);
    },
  }),
  defineScene({
    name: 'route-map-aircraft',
    role: 'driver',
    createData: ({ createMove }) =>
      createMove({
        stops: [SEATTLE_PICKUP, ATLANTA_DROPOFF],
        vehicles: [
          {
            ...ACCORD,
            identifier: 'N172SP',
            idKind: 'tail',
            class: 'aircraft',
            make: 'Cessna',
            model: '172',
          },
        ],
      }),
    async runSteps({ page, navigate }, move) {
      await navigate('MoveDetail', { moveId: move.id });
      await page.getByRole('button', { name: 'Open the map full screen' }).waitFor();
    },
  }),
];
