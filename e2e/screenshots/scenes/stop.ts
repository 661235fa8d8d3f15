import {
  ACCORD,
  buildEditItem,
  buildReportItem,
  buildScanItem,
  buildSignatureItem,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { createDrivenMove } from '@tiedown/dev/testing/backend/createDrivenMove';
import { pressButton } from '@tiedown/dev/testing/browser/interactions';

import { defineScene } from '../scene';
import { waitForStorageFullToast } from '../support/captureSteps';
import { CIVIC, F150, JACKSON_DROPOFF, LONG_PLAN } from '../support/driverMoves';
import { CHECKED_IN, defineStopScene, READY_TO_DEPART } from '../support/stopScene';

export default [
  defineStopScene('stop-pending', {}),
  defineStopScene('stop-off-site', {}, async ({ page, setPosition }) => {
    await setPosition({ lat: DALLAS_PICKUP.lat + 0.02, lon: DALLAS_PICKUP.lon });
    await pressButton(page, 'Check in');
    await page.getByText('off-site').waitFor();
  }),
  defineStopScene('stop', {}, async ({ page, setPosition, getUser, syncNow }, { id: moveId }) => {
    await setPosition(DALLAS_PICKUP);
    await pressButton(page, 'Check in');
    await getUser().applyItems([
      buildScanItem({ moveId, vehicleId: F150.id }),
      buildReportItem({ moveId, vehicleId: F150.id }),
      buildScanItem({ moveId, vehicleId: CIVIC.id }),
    ]);
    await syncNow();
    await page.getByText('Needs condition').waitFor();
  }),
  defineStopScene('stop-validation-not-picked-up', {}, ({ navigate }, move) =>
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
      const move = await createDrivenMove(carrier, { stopId: PICKUP_STOP_ID, ...READY_TO_DEPART });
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
  defineStopScene('stop-ready', { ...READY_TO_DEPART, stopId: JACKSON_DROPOFF.id }),
  defineStopScene('stop-long', { ...CHECKED_IN, plan: LONG_PLAN }),
  defineStopScene('stop-offline', {}, async ({ page, setNetworkState, setPosition }) => {
    await setPosition(DALLAS_PICKUP);
    await setNetworkState('offline');
    await pressButton(page, 'Check in');
    await page.getByRole('button', { name: /^Offline · 1 change/ }).waitFor();
  }),
  defineStopScene('stop-denied', {}, async ({ page, setPermission, foregroundApp }) => {
    await setPermission('location', 'denied');
    await foregroundApp();
    await page.getByText('Location is off').waitFor();
  }),
  defineStopScene('stop-saving', {}, async ({ page, setStorageState }) => {
    await setStorageState('stalled');
    await pressButton(page, 'Check in');
  }),
  defineStopScene('stop-error', {}, async ({ page, setStorageState }) => {
    await setStorageState('full');
    await pressButton(page, 'Check in');
    await waitForStorageFullToast(page);
  }),
];
