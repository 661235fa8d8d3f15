import { buildCapturedPhoto, buildExpenseItem, buildItem } from '@tiedown/dev/builders';
import { drawPhoto } from '@tiedown/dev/photos/drawPhoto';
import { renderJpeg } from '@tiedown/dev/seed/images';
import type { BrowserPhone, Carrier } from '@tiedown/dev/testing/browser';
import { pressButton } from '@tiedown/dev/testing/browser/interactions';
import times from 'lodash/times.js';

import { defineScene } from '../scene';
import { LONG_PLAN, LONG_TEXT } from '../support/driverMoves';
import { defineFirstPullScenes } from '../support/firstPullScenes';
import { defineOfflineScene } from '../support/requestScenes';

const LONG_CATEGORY = 'Oversize permits and pilot car escorting';

async function createExpenses({ createMove, driver, dispatcher }: Carrier) {
  const { id: moveId } = await createMove();
  const { id: otherMoveId } = await createMove();

  const receipt = buildCapturedPhoto();
  const fuel = buildExpenseItem({
    moveId,
    amountMinor: 20396,
    photos: [receipt],
    receiptPhotoId: receipt.id,
  });
  const meal = buildExpenseItem({ moveId, category: 'Meals', amountMinor: 6425 });
  const toll = buildExpenseItem({
    moveId,
    category: 'Tolls',
    amountMinor: 3000,
    currency: 'CAD',
    note: 'Ambassador Bridge',
  });
  const motel = buildExpenseItem({ moveId: otherMoveId, category: 'Lodging', amountMinor: 8900 });

  await driver.applyItems([fuel, meal, toll, motel]);
  await driver.uploadFile({
    id: receipt.id,
    moveId,
    content: await renderJpeg(drawPhoto('receipt')),
  });
  await dispatcher.applyItems([
    buildItem('expense', 'update', { id: fuel.payload.id, moveId, status: 'approved' }),
    buildItem('expense', 'update', {
      id: meal.payload.id,
      moveId,
      status: 'rejected',
      rejectionReason: 'Covered by the daily allowance',
    }),
  ]);
}

async function createLongExpenses({ createMove, driver }: Carrier) {
  const { id: moveId } = await createMove(LONG_PLAN);
  const fields = { moveId, category: LONG_CATEGORY, amountMinor: 99_999_999, note: LONG_TEXT };

  await driver.applyItems(times(20, () => buildExpenseItem(fields)));
}

function defineExpensesScene(name: string, runSteps?: (phone: BrowserPhone) => Promise<unknown>) {
  return defineScene({
    name,
    role: 'driver',
    createData: createExpenses,
    async runSteps(phone) {
      await phone.navigate('Expenses');
      await runSteps?.(phone);
    },
  });
}

const expenses = defineExpensesScene('expenses');

export default [
  expenses,
  defineScene({
    name: 'expenses-empty',
    role: 'driver',
    createData: ({ createMove }) => createMove(),
    runSteps: ({ navigate }) => navigate('Expenses'),
  }),
  ...defineFirstPullScenes('expenses', 'driver', ({ navigate }) => navigate('Expenses')),
  defineOfflineScene(expenses),
  defineScene({
    name: 'expenses-long',
    role: 'driver',
    createData: createLongExpenses,
    runSteps: ({ navigate }) => navigate('Expenses'),
  }),
  defineExpensesScene('expense-edit', ({ page }) => pressButton(page, /^Tolls/)),
  defineExpensesScene('expense-delete', async ({ page }) => {
    await pressButton(page, /^Tolls/);
    await pressButton(page, 'Delete expense');
  }),
  defineExpensesScene('expense-reviewed', ({ page }) => pressButton(page, /^Fuel/)),
  defineScene({
    name: 'expense-long',
    role: 'driver',
    createData: createLongExpenses,
    async runSteps({ page, navigate }) {
      await navigate('Expenses');
      await pressButton(page, LONG_CATEGORY);
    },
  }),
];
