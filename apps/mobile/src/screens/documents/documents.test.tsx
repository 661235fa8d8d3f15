import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import {
  buildCheckInItem,
  buildDepartureItem,
  buildReportItem,
  DROPOFF_STOP_ID,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import {
  createCarrier,
  expectAccessibleControls,
  fillField,
  pressButton,
  renderApp,
  swipeButton,
} from '@tiedown/dev/testing/app';
import { createDrivenMove } from '@tiedown/dev/testing/backend/createDrivenMove';

import { formatEmailAddress } from '@/formatting';

async function openReview(dispatcher, move) {
  const phone = await renderApp(dispatcher);
  await phone.navigate('MoveReview', { moveId: move.id });

  return phone;
}

test('a driver shares the bill of lading after departing', async () => {
  const carrier = await createCarrier();
  const move = await createDrivenMove(carrier, { stopId: PICKUP_STOP_ID, nextEntity: 'departure' });
  const phone = await renderApp(carrier.driver);
  await phone.navigate('Stop', { moveId: move.id, stopId: PICKUP_STOP_ID });

  await swipeButton('Depart');
  await pressButton('Share documents');
  await pressButton('Share');

  await waitFor(() =>
    expect(phone.services.sharing.sharedItems[0]?.fileName).toBe('TD-1001-bill-of-lading-v1.pdf'),
  );
});

test('a dispatcher issues a document without a missing photo', async () => {
  const { dispatcher, driver, createMove } = await createCarrier();
  const move = await createMove();
  await driver.applyItems([
    buildCheckInItem({ moveId: move.id }),
    buildReportItem({ moveId: move.id, photoIds: [randomUUID()] }),
    buildDepartureItem({ moveId: move.id }),
  ]);
  await openReview(dispatcher, move);
  await screen.findByText('Waiting for 1 photo to upload');

  await pressButton('Issue now');
  await pressButton('Issue document');

  expect(await screen.findByText(/· without 1 photo/)).toBeOnTheScreen();
  expectAccessibleControls();
});

test('a dispatcher emails a document whose contact has no address', async () => {
  const carrier = await createCarrier();
  await openReview(
    carrier.dispatcher,
    await createDrivenMove(carrier, { stopId: DROPOFF_STOP_ID }),
  );

  await pressButton('Send by email');
  await fillField('Email address', 'gate@auction.example');
  await pressButton('Send');

  expect(
    await screen.findByText(`Emailed to ${formatEmailAddress('gate@auction.example')}`),
  ).toBeOnTheScreen();
});

test('a dispatcher dismisses an email that failed', async () => {
  const carrier = await createCarrier();
  const plan = { customerEmail: 'office@lakeside.invalid' };
  await openReview(
    carrier.dispatcher,
    await createDrivenMove(carrier, { plan, stopId: DROPOFF_STOP_ID }),
  );

  await pressButton('No email needed');

  expect(await screen.findByText('Not emailed: marked as not needed')).toBeOnTheScreen();
});

test('keeps a half-typed email address after leaving the move', async () => {
  const carrier = await createCarrier();
  const move = await createDrivenMove(carrier, { stopId: DROPOFF_STOP_ID });
  const phone = await openReview(carrier.dispatcher, move);
  await pressButton('Send by email');
  await fillField('Email address', 'gate@auc');

  await phone.goBack();
  await phone.navigate('MoveReview', { moveId: move.id });

  expect(await screen.findByDisplayValue('gate@auc')).toBeOnTheScreen();
});

test("a dispatcher shares a link to a stop's page", async () => {
  const { dispatcher, createMove } = await createCarrier();
  const phone = await openReview(dispatcher, await createMove());

  await pressButton('Share a new link');
  await pressButton(/^Lakeside Atlanta/);
  await screen.findByRole('button', { name: 'Share the link for Lakeside Atlanta' });

  const [path] = phone.services.sharing.sharedItems[0].text.match(/\/track\/\S+$/);
  expect((await dispatcher.api.get(path)).data).toContain('Delivery scheduled');
});

test('a dispatcher revokes a link', async () => {
  const { dispatcher, createMove } = await createCarrier();
  const move = await createMove();
  await dispatcher.api.post(`/moves/${move.id}/stops/${DROPOFF_STOP_ID}/links`, {});
  await openReview(dispatcher, move);

  await pressButton('Revoke the link for Lakeside Atlanta');
  await pressButton('Revoke link');

  await waitFor(() => expect(screen.queryByText(/Expires/)).not.toBeOnTheScreen());
  expect((await dispatcher.api.get(`/moves/${move.id}/links`)).data).toEqual([]);
});

test('documents and links say that they need a connection', async () => {
  const carrier = await createCarrier();
  const move = await createDrivenMove(carrier, { stopId: DROPOFF_STOP_ID });
  const phone = await renderApp(carrier.dispatcher);

  await phone.setNetworkState('offline');
  await phone.navigate('MoveReview', { moveId: move.id });

  expect(await screen.findByText(/Documents need a connection/)).toBeOnTheScreen();
  expect(await screen.findByText(/Links need a connection/)).toBeOnTheScreen();
});
