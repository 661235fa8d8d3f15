import { DROPOFF_STOP_ID, PICKUP_STOP_ID } from '@tiedown/dev/builders';
import {
  createDrivenMove,
  type DrivenMoveOptions,
} from '@tiedown/dev/testing/backend/createDrivenMove';
import type { BrowserPhone } from '@tiedown/dev/testing/browser';
import { pressButton } from '@tiedown/dev/testing/browser/interactions';

import { defineScene } from '../scene';
import { BOAT, getLongDropoffId, LONG_PLAN, THREE_STOP_PLAN } from '../support/driverMoves';
import { defineOfflineScene } from '../support/requestScenes';
import { SUPPORT_SETTINGS } from '../support/workingDay';

const ASSIGNED = { plan: THREE_STOP_PLAN, stopId: PICKUP_STOP_ID };

function defineMoveScene(
  name: string,
  options: DrivenMoveOptions,
  runSteps?: (phone: BrowserPhone) => Promise<unknown>,
) {
  return defineScene({
    name,
    role: 'driver',
    settings: SUPPORT_SETTINGS,
    createData: (carrier) => createDrivenMove(carrier, options),
    async runSteps(phone, move) {
      await phone.navigate('MoveDetail', { moveId: move.id });
      await phone.page.getByText('Distance').waitFor();
      await runSteps?.(phone);
    },
  });
}

const moveDetail = defineMoveScene('move-detail', ASSIGNED);

export default [
  moveDetail,
  defineMoveScene(
    'move-detail-vehicles',
    { plan: THREE_STOP_PLAN, stopId: DROPOFF_STOP_ID },
    ({ page }) => page.getByRole('tab', { name: 'Vehicles' }).click(),
  ),
  defineMoveScene('move-detail-empty-expenses', ASSIGNED, ({ page }) =>
    page.getByRole('tab', { name: 'Expenses' }).click(),
  ),
  defineMoveScene('move-detail-permissions', ASSIGNED, async ({ page, setPermission }) => {
    for (const permission of ['location', 'backgroundLocation', 'camera'] as const) {
      await setPermission(permission, 'undetermined');
    }
    await pressButton(page, 'Start move');
    await page.getByText('Before you start').hover();
  }),
  defineMoveScene('move-detail-menu', ASSIGNED, ({ page }) => pressButton(page, 'More options')),
  defineOfflineScene(moveDetail),
  defineMoveScene('move-detail-completed', { plan: { vehicles: [BOAT] }, stopId: null }),
  defineMoveScene('move-detail-long', { plan: LONG_PLAN, stopId: PICKUP_STOP_ID }),
  defineMoveScene('move-detail-long-midway', { plan: LONG_PLAN, stopId: getLongDropoffId(9) }),
  defineScene({
    name: 'move-detail-loading',
    role: 'driver',
    networkState: 'stalled',
    createData: ({ createMove }) => createMove(),
    runSteps: ({ navigate }, move) => navigate('MoveDetail', { moveId: move.id }),
  }),
  defineScene({
    name: 'move-detail-error',
    role: 'driver',
    createData: ({ createMove }) => createMove({ driverId: null }),
    runSteps: ({ navigate }, move) => navigate('MoveDetail', { moveId: move.id }),
  }),
];
