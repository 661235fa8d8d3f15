import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildCheckInItem,
  buildExceptionItem,
  buildExpenseItem,
  ODYSSEY,
} from '@tiedown/dev/builders';
import {
  createCarrier,
  expectAccessibleControls,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setWindowWidth,
} from '@tiedown/dev/testing/app';
import { DeviceEventEmitter, Platform } from 'react-native';

import { applyLanguage } from '@/locales';

let dispatcher, driver, moveId;

beforeEach(async () => {
  const carrier = await createCarrier();
  ({ dispatcher, driver } = carrier);
  ({ id: moveId } = await carrier.createMove());
  await carrier.createMove({ customerName: 'Gulf Marine', driverId: null, vehicles: [ODYSSEY] });
});

function expectOnlyRow(customerName) {
  return waitFor(() =>
    expect(screen.getByText(/^TD-/)).toHaveTextContent(customerName, { exact: false }),
  );
}

test('finds a move by the end of a VIN', async () => {
  await renderApp(dispatcher);

  await fillField('VIN, reference or customer', 'b411196');

  await expectOnlyRow('Gulf Marine');
});

test('filters by status', async () => {
  await renderApp(dispatcher);

  await pressControl('radio', 'Draft 1');

  await expectOnlyRow('Gulf Marine');
});

test('the banner filters to the moves that need attention', async () => {
  await driver.applyItems([buildExceptionItem({ moveId }), buildExpenseItem({ moveId })]);
  await renderApp(dispatcher);

  await pressButton(/^1 open exception · 1 expense to review/);

  await expectOnlyRow('Lakeside Auto Group');
});

test("translates a row's progress when the language changes", async () => {
  await driver.applyItems([buildCheckInItem({ moveId })]);
  await renderApp(dispatcher);
  await screen.findByText(/Stop 1 of 2/);

  await act(() => applyLanguage('es'));

  expect(screen.getByText(/Parada 1 de 2/)).toBeOnTheScreen();
});

test('opens a move beside the list on a tablet', async () => {
  setWindowWidth(1024);
  await renderApp(dispatcher);

  await pressButton(/Gulf Marine/);

  expect(await screen.findByRole('button', { name: 'Assign driver' })).toBeOnTheScreen();
  expect(screen.getByText(/Lakeside Auto Group/)).toBeOnTheScreen();
  expectAccessibleControls();
});

if (Platform.OS === 'android') {
  test("the back button closes a tablet's pane", async () => {
    setWindowWidth(1024);
    await renderApp(dispatcher);
    await pressButton(/Gulf Marine/);
    await screen.findByText('Assign driver');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('Assign driver')).toBeNull();
  });
}

test('keeps a half-typed note while the pane shows another move', async () => {
  await driver.applyItems([buildExceptionItem({ moveId })]);
  setWindowWidth(1024);
  await renderApp(dispatcher);
  await pressButton(/Lakeside Auto Group/);
  await pressButton('Resolve');
  await fillField('Note (optional)', 'The gate is');

  await pressButton(/Gulf Marine/);
  await pressButton(/Lakeside Auto Group/);

  expect(await screen.findByDisplayValue('The gate is')).toBeOnTheScreen();
});
