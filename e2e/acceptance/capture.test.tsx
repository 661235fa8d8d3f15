import { screen, waitFor, within } from '@testing-library/react-native';
import {
  createCarrier,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@tiedown/dev/testing/app';
import {
  chooseCurrency,
  drawArrow,
  finishImageLoads,
  listImageUris,
  takePhotos,
} from '@tiedown/dev/testing/app/capture';
import { createManualClock } from '@tiedown/dev/testing/phone/manualClock';

const THUMBNAIL = /^Photo taken at/;

async function addExpense(phone, moveId, amount, currency) {
  await phone.navigate('Expense', { moveId });
  await fillField('Amount', amount);
  if (currency) await chooseCurrency(currency);
  await pressControl('radio', 'Fuel');
  await pressButton('Save expense');
  await screen.findByRole('heading', { name: 'Today' });
}

async function waitUntilSynced() {
  await screen.findByRole('heading', { name: 'Today' });
  await waitFor(() => expect(screen.queryByText(/waiting to sync/)).not.toBeOnTheScreen());
}

test.each([
  { backoffDelay: '5 seconds', offlineDurationsMs: [] },
  {
    backoffDelay: '10 minutes',
    offlineDurationsMs: [5_000, 30_000, 120_000, 600_000],
  },
])(
  '7. Offline capture: reconnecting syncs at once, with a backoff of $backoffDelay',
  async ({ offlineDurationsMs }) => {
    const { driver, dispatcher, createMove } = await createCarrier();
    const { id: moveId } = await createMove();
    const clock = createManualClock();
    const phone = await renderApp(driver, { services: { clock } });
    const { sync } = phone.getRuntime();

    await phone.setNetworkState('offline');
    await addExpense(phone, moveId, '$40');
    await phone.navigate('Exception', { moveId });
    await pressControl('radio', 'Access issue');
    await fillField('Description', 'The gate is locked');
    await takePhotos();
    await pressButton('Save exception');
    expect(await screen.findByText('Offline · 2 changes waiting to sync')).toBeOnTheScreen();

    await sync.waitUntilIdle();
    for (const durationMs of offlineDurationsMs) {
      clock.advanceTime(durationMs);
      await sync.waitUntilIdle();
    }

    // The phone's clock stands still from here on, so the changes wait for no timer.
    await phone.setNetworkState('online');
    await waitUntilSynced();
    await phone.closeApp();

    const dispatcherPhone = await renderApp(dispatcher);
    await dispatcherPhone.navigate('MoveReview', { moveId });
    expect(await screen.findByText('The gate is locked')).toBeOnTheScreen();
    expect(screen.getByRole('summary')).toHaveTextContent(/40\.00 USD/);
    expect(await dispatcher.api.get(listImageUris()[0])).toMatchObject({ status: 200 });
  },
);

test('8. Expense totals: each currency has its own total', async () => {
  const { driver, createMove } = await createCarrier();
  const { id: moveId } = await createMove();
  const phone = await renderApp(driver);

  await addExpense(phone, moveId, '40.00');
  await addExpense(phone, moveId, '25.50');
  await addExpense(phone, moveId, '30.00', 'CAD');
  await phone.navigate('Expenses');

  const totals = within(await screen.findByRole('summary')).getAllByText(/\d/);
  expect(totals.map(({ props }) => props.children)).toEqual(['65.50 USD', '30.00 CAD']);
});

test('10. Annotation saved: the dispatcher sees the annotated photo', async () => {
  const { driver, dispatcher, createMove } = await createCarrier();
  const { id: moveId } = await createMove();
  const phone = await renderApp(driver);

  await phone.navigate('Exception', { moveId, type: 'damage' });
  await takePhotos();
  await pressButton(THUMBNAIL);
  await finishImageLoads();
  await drawArrow();
  await pressButton('Save exception');
  await waitUntilSynced();
  await phone.closeApp();

  const dispatcherPhone = await renderApp(dispatcher);
  await dispatcherPhone.navigate('MoveReview', { moveId });
  await pressButton(THUMBNAIL);

  const [{ annotationJson, flattenedFileId }] = (await dispatcher.getMove(moveId)).photos;
  const [shownUri] = listImageUris();
  expect(annotationJson.shapes).toMatchObject([{ type: 'arrow' }]);
  expect(shownUri).toContain(flattenedFileId);
  expect(await dispatcher.api.get(shownUri)).toMatchObject({ status: 200 });
});
