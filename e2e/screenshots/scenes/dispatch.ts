import {
  ACCORD,
  buildCheckInItem,
  buildDepartureItem,
  buildEditItem,
  buildExceptionItem,
  buildExpenseItem,
  buildId,
  buildVisitItems,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import type { NetworkState } from '@tiedown/dev/fakes/createFakeNetwork';
import { createDrivenMove } from '@tiedown/dev/testing/backend/createDrivenMove';
import type { Move } from '@tiedown/domain';
import type { Page } from 'playwright-core';

import { JACKSON_DROPOFF, LONG_PLAN, THREE_STOP_PLAN } from '../driverMoves';
import { defineScene, type Scene } from '../scene';

type Step = (page: Page) => Promise<unknown>;

function pressButton(name: string | RegExp): Step {
  return (page) => page.getByRole('button', { name }).first().click();
}

function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).fill(text);
}

function scrollToText(text: string): Step {
  return (page) =>
    page
      .getByText(text, { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView());
}

function waitForText(text: string): Step {
  return (page) => page.getByText(text, { exact: true }).waitFor();
}

function openMove(reference: string): Step[] {
  return [
    fillField('VIN, reference or customer', reference),
    (page) => page.getByRole('radio', { name: 'All 1', exact: true }).waitFor(),
    pressButton(reference),
  ];
}

function defineSteps(name: string, steps: Step[], createData?: Scene<Move | null>['createData']) {
  return defineScene({
    name,
    role: 'dispatcher',
    createData,
    async runSteps({ page }) {
      for (const runStep of steps) await runStep(page);
    },
  });
}

/** Opens a screen of the demo carrier's move, at the full width of a tablet too. */
function defineDemoMoveScene(
  name: string,
  screenName: 'MoveReview' | 'MoveForm',
  reference: string,
  networkState: NetworkState = 'online',
) {
  return defineScene({
    name,
    role: 'dispatcher',
    async runSteps({ navigate, getUser, setNetworkState }) {
      const { moves } = await getUser().pullChanges();
      const move = moves.find((candidate) => candidate.reference === reference);
      if (!move) throw new Error(`The demo carrier has no move with reference ${reference}`);

      await setNetworkState(networkState);
      await navigate(screenName, { moveId: move.id });
    },
  });
}

const OPEN_FIRST_MOVE = pressButton(/TD-\d+/);
const OPEN_FORM = pressButton(/^Edit$/);

export default [
  defineSteps('board', []),
  { ...defineSteps('board-detail', [pressButton('TD-1004')]), dependsOnWidth: true },
  defineSteps('board-attention', [pressButton('open exception')]),
  defineSteps('board-options', [pressButton('Sort and filter'), waitForText('Sort by')]),
  defineSteps('board-no-matches', [fillField('VIN, reference or customer', 'Anchorage')]),
  defineSteps('board-long', [], ({ createMove }) => createMove(LONG_PLAN)),
  defineScene({ name: 'board-empty', role: 'admin', createData: () => null }),
  defineScene({ name: 'board-loading', role: 'dispatcher', networkState: 'stalled' }),
  defineScene({ name: 'board-offline', role: 'dispatcher', networkState: 'offline' }),
  defineScene({ name: 'board-error', role: 'dispatcher', networkState: 'failing' }),

  defineSteps('review', [OPEN_FIRST_MOVE]),
  defineDemoMoveScene('review-completed', 'MoveReview', 'TD-1002'),
  defineDemoMoveScene('review-offline', 'MoveReview', 'TD-1004', 'offline'),
  defineScene({
    name: 'review-missing',
    role: 'dispatcher',
    runSteps: ({ navigate }) => navigate('MoveReview', { moveId: buildId(999) }),
  }),
  defineSteps(
    'review-expenses',
    [OPEN_FIRST_MOVE, scrollToText('Expenses')],
    async ({ createMove, driver }) => {
      const { id: moveId } = await createMove();
      await driver.applyItems([
        buildExpenseItem({ moveId }),
        buildExpenseItem({ moveId, amountMinor: 31_275 }),
      ]);
      return null;
    },
  ),
  defineSteps('review-long-stops', [OPEN_FIRST_MOVE, scrollToText('Stops')], ({ createMove }) =>
    createMove(LONG_PLAN),
  ),
  defineSteps('review-decisions', [...openMove('TD-1004'), scrollToText('Exceptions')]),
  defineSteps('review-reject', [
    ...openMove('TD-1004'),
    pressButton('Reject'),
    pressButton('Reject expense'),
  ]),
  defineSteps('review-stops', [...openMove('TD-1002'), scrollToText('Stops')]),
  defineSteps('review-vehicles', [...openMove('TD-1002'), scrollToText('Vehicles')]),
  defineSteps('review-after-hours', [...openMove('TD-1001'), scrollToText('Stops')]),
  defineSteps('review-actions', [
    ...openMove('TD-1007'),
    pressButton('More options'),
    waitForText('Edit move'),
  ]),
  defineSteps('review-assign', [...openMove('TD-1011'), pressButton('Assign driver')]),
  defineSteps('review-long', [OPEN_FIRST_MOVE], ({ createMove }) => createMove(LONG_PLAN)),
  defineSteps(
    'review-conflict',
    [OPEN_FIRST_MOVE, scrollToText('Customer')],
    async ({ createMove, dispatcher, driver, otherDriver }) => {
      const move = await createMove();
      await dispatcher.applyItems([buildEditItem(move, { driverId: otherDriver.id })]);
      await driver.applyItems(buildVisitItems(move, PICKUP_STOP_ID));
      return move;
    },
  ),
  defineSteps(
    'review-dry-run',
    [OPEN_FIRST_MOVE, scrollToText('Distance')],
    async ({ createMove, driver }) => {
      const stopKey = { moveId: (await createMove()).id, stopId: PICKUP_STOP_ID };
      await driver.applyItems([
        buildCheckInItem(stopKey),
        buildExceptionItem({ ...stopKey, vehicleId: ACCORD.id, reasonCode: 'vehicle_unavailable' }),
        buildDepartureItem(stopKey),
      ]);
      return null;
    },
  ),
  defineSteps(
    'review-added-after-departure',
    [OPEN_FIRST_MOVE, scrollToText('Left behind')],
    async ({ createMove, dispatcher, driver }) => {
      const move = await createMove();
      await dispatcher.applyItems([buildEditItem(move, { vehicles: [ACCORD, ODYSSEY] })]);
      await driver.applyItems(buildVisitItems(move, PICKUP_STOP_ID));
      return null;
    },
  ),
  defineSteps('review-refused', [OPEN_FIRST_MOVE, scrollToText('Distance')], async (carrier) => {
    const move = await createDrivenMove(carrier, {
      stopId: DROPOFF_STOP_ID,
      nextEntity: 'signature',
    });
    await carrier.driver.applyItems([
      buildExceptionItem({
        moveId: move.id,
        stopId: DROPOFF_STOP_ID,
        vehicleId: ACCORD.id,
        reasonCode: 'delivery_refused',
      }),
    ]);
    return move;
  }),

  defineSteps('move-form', [pressButton('Create move')]),
  defineSteps('move-form-errors', [pressButton('Create move'), pressButton('Save move')]),
  defineDemoMoveScene('move-form-offline', 'MoveForm', 'TD-1010', 'offline'),
  defineSteps('move-form-long', [OPEN_FIRST_MOVE, OPEN_FORM], ({ createMove }) =>
    createMove(LONG_PLAN),
  ),
  defineSteps(
    'move-form-address-error',
    [
      OPEN_FIRST_MOVE,
      OPEN_FORM,
      pressButton('Add drop-off'),
      (page) => page.getByRole('dialog').getByRole('button', { name: 'Close' }).click(),
      (page) => page.getByRole('radio', { name: '11–20' }).first().click(),
      pressButton('Save move'),
    ],
    ({ createMove }) => createMove(LONG_PLAN),
  ),
  defineSteps('move-form-vehicle', [
    pressButton('Create move'),
    pressButton('Add vehicle'),
    fillField('VIN', '1HGCM82633A00435O'),
    scrollToText('Vehicles'),
  ]),
  defineSteps('move-form-stop', [
    ...openMove('TD-1010'),
    OPEN_FORM,
    pressButton('Contact, instructions'),
    scrollToText('Stops'),
  ]),
  defineSteps('move-form-load', [...openMove('TD-1010'), OPEN_FORM, scrollToText('Add pick-up')]),
  defineSteps('move-form-route', [...openMove('TD-1010'), OPEN_FORM, scrollToText('Route')]),
  defineSteps('move-form-locked', [OPEN_FIRST_MOVE, OPEN_FORM, scrollToText('Stops')], (carrier) =>
    createDrivenMove(carrier, {
      plan: THREE_STOP_PLAN,
      stopId: JACKSON_DROPOFF.id,
      nextEntity: 'scan',
    }),
  ),
  defineScene({
    name: 'move-form-changes',
    role: 'dispatcher',
    createData: ({ createMove }) => createMove(),
    async runSteps({ page, navigate, getUser, syncNow }, move) {
      await navigate('MoveForm', { moveId: move.id });
      await page.getByLabel('Notes for the driver').fill('Call before arriving');
      await getUser().applyItems([
        buildEditItem(move, {
          notes: 'Use gate 2',
          driverId: null,
          vehicles: [{ ...ACCORD, colour: 'Red' }, ODYSSEY],
        }),
      ]);
      await syncNow();
      await page.getByRole('button', { name: 'Save move' }).click();
      await page.getByText('Check the form', { exact: true }).waitFor();
    },
  }),
];
