import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildEditItem,
  buildLoad,
  DROPOFF_STOP_ID,
  PICKUP_STOP_ID,
  TAMPA_DROPOFF,
} from '@tiedown/dev/builders';
import {
  createDrivenMove,
  type DrivenMoveOptions,
} from '@tiedown/dev/testing/backend/createDrivenMove';
import type { BrowserPhone, Carrier } from '@tiedown/dev/testing/browser';

import { getHourFromNow, JACKSON_DROPOFF, JETTA, LONG_PLAN, THREE_STOP_PLAN } from '../driverMoves';
import { defineScene } from '../scene';

const DRIVER = { role: 'driver', settings: { supportPhone: '+12145550142' } } as const;
const BOAT = {
  ...ACCORD,
  class: 'boat',
  idKind: 'hull',
  identifier: 'BWCE1234A121',
  make: 'Boston Whaler',
  model: '210 Montauk',
} as const;

const createNoData = () => null;

async function createWorkingDay(carrier: Carrier) {
  await createDrivenMove(carrier, { plan: { vehicles: [BOAT] }, stopId: null });
  await createDrivenMove(carrier, { plan: THREE_STOP_PLAN, stopId: JACKSON_DROPOFF.id });

  return carrier;
}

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

function defineMoveScene(
  name: string,
  options: DrivenMoveOptions,
  control?: { role: 'tab' | 'button'; name: string },
) {
  return defineScene({
    ...DRIVER,
    name,
    createData: (carrier) => createDrivenMove(carrier, options),
    async runSteps({ page, navigate, setPermission }, move) {
      for (const permission of ['location', 'backgroundLocation', 'camera'] as const) {
        await setPermission(permission, 'undetermined');
      }

      await navigate('MoveDetail', { moveId: move.id });
      await page.getByText('Distance').waitFor();
      if (control) await page.getByRole(control.role, { name: control.name }).click();
    },
  });
}

const ASSIGNED = { plan: THREE_STOP_PLAN, stopId: PICKUP_STOP_ID };

export default [
  defineScene({ ...DRIVER, name: 'today', createData: createWorkingDay, runSteps: assignNewMove }),
  defineScene({ ...DRIVER, name: 'today-empty', createData: createNoData }),
  defineScene({
    ...DRIVER,
    name: 'today-loading',
    createData: createNoData,
    networkState: 'stalled',
  }),
  defineScene({
    ...DRIVER,
    name: 'today-error',
    createData: createNoData,
    networkState: 'failing',
  }),
  defineScene({
    ...DRIVER,
    name: 'today-never-synced',
    createData: createNoData,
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
  defineScene({
    ...DRIVER,
    name: 'today-long',
    createData: (carrier) =>
      Promise.all([
        createDrivenMove(carrier, { plan: LONG_PLAN, stopId: PICKUP_STOP_ID, nextEntity: 'scan' }),
        carrier.createMove(LONG_PLAN),
      ]),
  }),
  defineScene({
    ...DRIVER,
    name: 'active-move',
    createData: createWorkingDay,
    runSteps: ({ navigate }) => navigate('Tabs', { screen: 'ActiveMove' }),
  }),
  defineScene({
    ...DRIVER,
    name: 'active-move-empty',
    createData: createNoData,
    runSteps: ({ navigate }) => navigate('Tabs', { screen: 'ActiveMove' }),
  }),
  defineScene({
    ...DRIVER,
    name: 'active-move-loading',
    createData: createNoData,
    networkState: 'stalled',
    runSteps: ({ navigate }) => navigate('Tabs', { screen: 'ActiveMove' }),
  }),
  defineScene({
    name: 'my-moves-banner',
    role: 'admin',
    createData: ({ createMove, admin }) => createMove({ driverId: admin.id }),
  }),
  defineScene({
    name: 'my-moves-empty',
    role: 'admin',
    createData: createNoData,
    runSteps: ({ navigate }) => navigate('MyMoves'),
  }),
  defineMoveScene('move-detail', ASSIGNED),
  defineMoveScene(
    'move-detail-vehicles',
    { plan: THREE_STOP_PLAN, stopId: DROPOFF_STOP_ID },
    { role: 'tab', name: 'Vehicles' },
  ),
  defineMoveScene('move-detail-expenses', ASSIGNED, { role: 'tab', name: 'Expenses' }),
  defineMoveScene('move-detail-permissions', ASSIGNED, { role: 'button', name: 'Start move' }),
  defineMoveScene('move-detail-menu', ASSIGNED, { role: 'button', name: 'More options' }),
  defineMoveScene('move-detail-completed', { plan: { vehicles: [BOAT] }, stopId: null }),
  defineMoveScene('move-detail-long', { plan: LONG_PLAN, stopId: PICKUP_STOP_ID }),
  defineScene({
    ...DRIVER,
    name: 'move-detail-missing',
    createData: ({ createMove }) => createMove({ driverId: null }),
    runSteps: ({ navigate }, move) => navigate('MoveDetail', { moveId: move.id }),
  }),
];
