import { buildCapturedPhoto, buildExpenseItem, buildItem } from '@tiedown/dev/builders';
import { drawPhoto } from '@tiedown/dev/photos/drawPhoto';
import { renderJpeg } from '@tiedown/dev/seed/images';
import type { Carrier } from '@tiedown/dev/testing/browser';

import { defineScene } from '../scene';

async function createExpenses({ createMove, driver, dispatcher }: Carrier) {
  const { id: moveId } = await createMove();
  await createMove();

  const receipt = buildCapturedPhoto();
  const fuel = buildExpenseItem({
    moveId,
    amountMinor: 41260,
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

  await driver.applyItems([fuel, meal, toll]);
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

/** Opens the list of expenses, and presses the buttons with `buttonNames` in turn. */
function defineExpensesScene(name: string, buttonNames: RegExp[] = []) {
  return defineScene({
    name,
    role: 'driver',
    createData: createExpenses,
    async runSteps({ page, navigate }) {
      await navigate('Expenses');
      for (const buttonName of buttonNames) {
        await page.getByRole('button', { name: buttonName }).click();
      }
    },
  });
}

export default [
  defineExpensesScene('expenses'),
  defineScene({
    name: 'expenses-empty',
    role: 'driver',
    createData: ({ createMove }) => createMove(),
    runSteps: ({ navigate }) => navigate('Expenses'),
  }),
  defineScene({
    name: 'expenses-loading',
    role: 'driver',
    networkState: 'stalled',
    createData: () => null,
    runSteps: ({ navigate }) => navigate('Expenses'),
  }),
  defineExpensesScene('expense-errors', [/^Add expense/, /^Save expense/]),
  defineExpensesScene('expense-edit', [/^Tolls/]),
  defineExpensesScene('expense-reviewed', [/^Fuel/]),
];
