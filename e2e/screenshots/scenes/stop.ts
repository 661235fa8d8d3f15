import {
  ACCORD,
  buildEditItem,
  buildExceptionItem,
  buildReportItem,
  buildScanItem,
  buildSignatureItem,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import {
  createDrivenMove,
  type DrivenMoveOptions,
} from '@tiedown/dev/testing/backend/createDrivenMove';
import { pressButton } from '@tiedown/dev/testing/browser/interactions';
import { swipeToDepart } from '@tiedown/dev/testing/browser/swipeToDepart';
import type { Move } from '@tiedown/domain';
import type { Page } from 'playwright-core';

import {
  CIVIC,
  DEALER_SWAP_PLAN,
  F150,
  JACKSON_DROPOFF,
  JETTA,
  LONG_PLAN,
  THREE_STOP_PLAN,
} from '../driverMoves';
import { defineScene, type Scene } from '../scene';

type Steps = Scene<Move>['runSteps'];
type StopOptions = Partial<DrivenMoveOptions> & { stopId?: string };

function defineStopScene(
  name: string,
  { stopId = PICKUP_STOP_ID, ...options }: StopOptions,
  runSteps?: Steps,
) {
  return defineScene({
    name,
    role: 'driver',
    createData: (carrier) =>
      createDrivenMove(carrier, { plan: THREE_STOP_PLAN, stopId, ...options }),
    async runSteps(context, move) {
      await context.navigate('Stop', { moveId: move.id, stopId });
      await context.page.getByRole('heading', { name: 'Vehicles' }).waitFor();
      await runSteps?.(context, move);
    },
  });
}

async function openCamera(page: Page) {
  await pressButton(page, 'Scan next vehicle');
  await page.getByText('Point at the door label').waitFor();
}

function showBarcodeTwice(payload: string): Steps {
  return async ({ page, showBarcode }) => {
    await openCamera(page);
    await Promise.all([showBarcode(payload), showBarcode(payload)]);
    await page.getByText('Scan again').waitFor();
  };
}

const CHECKED_IN = { nextEntity: 'scan' } as const;
const READY = { nextEntity: 'departure' } as const;

export default [
  defineStopScene('stop-pending', {}),
  defineStopScene('stop-off-site', {}, async ({ page, setPosition }) => {
    await setPosition({ lat: DALLAS_PICKUP.lat + 0.02, lon: DALLAS_PICKUP.lon });
    await pressButton(page, 'Check in');
    await page.getByText('off-site').waitFor();
  }),
  defineStopScene(
    'stop-blocked',
    {},
    async ({ page, setPosition, getUser, syncNow }, { id: moveId }) => {
      await setPosition(DALLAS_PICKUP);
      await pressButton(page, 'Check in');
      await getUser().applyItems([
        buildScanItem({ moveId, vehicleId: F150.id }),
        buildReportItem({ moveId, vehicleId: F150.id }),
        buildScanItem({ moveId, vehicleId: CIVIC.id }),
      ]);
      await syncNow();
      await page.getByText('Needs condition').waitFor();
    },
  ),
  defineStopScene('stop-not-picked-up', {}, ({ navigate }, move) =>
    navigate('Stop', { moveId: move.id, stopId: JACKSON_DROPOFF.id }),
  ),
  defineStopScene(
    'stop-out-of-order',
    { stopId: JACKSON_DROPOFF.id },
    async ({ page, navigate }, move) => {
      await navigate('Stop', { moveId: move.id, stopId: DROPOFF_STOP_ID });
      await page.getByText('Stop 3 of 3').waitFor();
      await pressButton(page, 'Check in');
      await page.getByText('Check in here').waitFor();
    },
  ),
  defineStopScene('stop-vehicle-options', CHECKED_IN, async ({ page }) => {
    await pressButton(page, 'Options for 2022 Ford');
    await page.getByText('Vehicle unavailable').waitFor();
  }),
  defineScene({
    name: 'stop-added-after-signature',
    role: 'driver',
    async createData(carrier) {
      const move = await createDrivenMove(carrier, { stopId: PICKUP_STOP_ID, ...READY });
      await carrier.dispatcher.applyItems([buildEditItem(move, { vehicles: [ACCORD, ODYSSEY] })]);
      await carrier.driver.applyItems([
        buildSignatureItem({ moveId: move.id, stopId: PICKUP_STOP_ID }),
      ]);
      return move;
    },
    runSteps: ({ navigate }, move) => navigate('Stop', { moveId: move.id, stopId: PICKUP_STOP_ID }),
  }),
  defineStopScene('stop-signature-missing', {
    stopId: JACKSON_DROPOFF.id,
    nextEntity: 'signature',
  }),
  defineStopScene('stop-ready', { ...READY, stopId: JACKSON_DROPOFF.id }),
  defineStopScene('stop-long', { ...CHECKED_IN, plan: LONG_PLAN }),
  defineStopScene('stop-departed', READY, ({ page }) => swipeToDepart(page)),
  defineStopScene(
    'stop-departed-same-address',
    { ...READY, plan: DEALER_SWAP_PLAN, stopId: DROPOFF_STOP_ID },
    ({ page }) => swipeToDepart(page),
  ),
  defineStopScene('stop-completed', { ...READY, stopId: DROPOFF_STOP_ID }, ({ page }) =>
    swipeToDepart(page),
  ),
  defineStopScene(
    'stop-dry-run',
    { ...CHECKED_IN, plan: {} },
    async ({ page, getUser, syncNow }, move) => {
      await getUser().applyItems([
        buildExceptionItem({
          moveId: move.id,
          stopId: PICKUP_STOP_ID,
          vehicleId: ACCORD.id,
          reasonCode: 'vehicle_unavailable',
        }),
      ]);
      await syncNow();
      await swipeToDepart(page);
    },
  ),
  defineStopScene('scan', CHECKED_IN, ({ page }) => openCamera(page)),
  defineStopScene('scan-long', { ...CHECKED_IN, plan: LONG_PLAN }, ({ page }) => openCamera(page)),
  defineStopScene('scan-mismatch', CHECKED_IN, showBarcodeTwice(ODYSSEY.identifier)),
  defineStopScene(
    'scan-wrong-stop',
    { ...CHECKED_IN, stopId: JACKSON_DROPOFF.id },
    showBarcodeTwice(JETTA.identifier),
  ),
  defineStopScene('scan-scanner', CHECKED_IN, async ({ page }) => {
    await openCamera(page);
    await pressButton(page, 'Use scanner');
  }),
  defineStopScene('scan-permission', CHECKED_IN, async ({ page, setPermission }) => {
    await setPermission('camera', 'undetermined');
    await pressButton(page, 'Scan next vehicle');
    await page.getByText('Scan with the camera').waitFor();
  }),
  defineStopScene('scan-camera-denied', CHECKED_IN, async ({ page, setPermission }) => {
    await setPermission('camera', 'denied');
    await pressButton(page, 'Scan next vehicle');
    await page.getByLabel('VIN or identifier').fill('381173');
  }),
];
