import { screen, waitFor, within } from '@testing-library/react-native';
import { buildExpenseItem, buildItem, PICKUP_STOP_ID } from '@tiedown/dev/builders';
import {
  createCarrier,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@tiedown/dev/testing/app';
import { startAtStop } from '@tiedown/dev/testing/app/startAtStop';

const WITH_EXPENSES = {
  buildItems: (ids) => [
    buildExpenseItem(ids),
    buildExpenseItem({ ...ids, category: 'Tolls', amountMinor: 1250 }),
  ],
};

test('names the cause when an amount is refused', async () => {
  const { openScreen } = await startAtStop(PICKUP_STOP_ID);
  await openScreen('Expense');

  await fillField('Amount', '1,234');
  await pressButton('Save expense');

  expect(await screen.findByText(/could be thousands or decimals/)).toBeOnTheScreen();
});

test('offers a retry when the first pull fails', async () => {
  const { driver } = await createCarrier();
  const phone = await renderApp(driver, { networkState: 'failing' });

  await phone.navigate('Expenses');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('edits a submitted expense', async () => {
  const { phone, getSavedMove } = await startAtStop(PICKUP_STOP_ID, WITH_EXPENSES);
  await phone.navigate('Expenses');

  await pressButton(/^Fuel/);
  await fillField('Amount', '45,10');
  await pressButton('Save expense');
  await waitFor(() => expect(phone.getRoute().name).toBe('Expenses'));
  await phone.goBack();

  expect((await getSavedMove()).expenses).toMatchObject([
    { category: 'Fuel', amountMinor: 4510 },
    { category: 'Tolls' },
  ]);
});

test('deletes a submitted expense', async () => {
  const { phone, getSavedMove } = await startAtStop(PICKUP_STOP_ID, WITH_EXPENSES);
  await phone.navigate('Expenses');

  await pressButton(/^Tolls/);
  await pressButton('Delete expense');
  await pressButton('Delete');
  await screen.findByText('Expense deleted');
  await phone.goBack();

  expect((await getSavedMove()).expenses).toMatchObject([{ category: 'Fuel' }]);
});

describe('a rejected expense', () => {
  beforeEach(async () => {
    const { phone, ids, dispatcher } = await startAtStop(PICKUP_STOP_ID, WITH_EXPENSES);
    const [{ id, moveId }] = (await dispatcher.getMove(ids.moveId)).expenses;
    await phone.navigate('Expenses');

    await dispatcher.applyItems([
      buildItem('expense', 'update', {
        id,
        moveId,
        status: 'rejected',
        rejectionReason: 'On the fuel card',
      }),
    ]);
  });

  test('is left out of the total', async () => {
    await screen.findByText('Leaves out 1 rejected expense');

    expect(within(screen.getByRole('summary')).getByText('12.50 USD')).toBeOnTheScreen();
  });

  test('shows its reason and opens read-only', async () => {
    await pressButton(/Reason: On the fuel card/);

    expect(screen.getByText(/already reviewed/)).toBeOnTheScreen();
  });
});

test('saves an expense with its receipt photo', async () => {
  const { openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID);
  await openScreen('Expense');
  await fillField('Amount', '40');
  await pressControl('radio', 'Tolls');

  await pressButton('Add photo');
  await pressButton('Take photo');
  await pressButton('Save expense');

  const { expenses, photos } = await getSavedMove();
  expect(expenses).toMatchObject([{ receiptPhotoId: photos[0].id }]);
});
