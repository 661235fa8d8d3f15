import { act, screen, waitFor } from '@testing-library/react-native';
import { buildPing, DROPOFF_STOP_ID } from '@tiedown/dev/builders';
import { createFakePushChannel } from '@tiedown/dev/fakes/createFakePushChannel';
import { createCarrier, renderApp } from '@tiedown/dev/testing/app';
import { createDrivenMove } from '@tiedown/dev/testing/backend/createDrivenMove';
import { createManualClock } from '@tiedown/dev/testing/phone/manualClock';

let driver, dispatcher, move;

beforeEach(async () => {
  const carrier = await createCarrier();
  ({ driver, dispatcher } = carrier);
  move = await createDrivenMove(carrier, { stopId: DROPOFF_STOP_ID });
});

test('a ping re-renders no Board row', async () => {
  const pushChannel = createFakePushChannel();
  const phone = await renderApp(dispatcher, {
    services: { pushChannel, clock: createManualClock() },
  });
  await phone.setNetworkState('offline');
  await phone.restartApp();
  // A view receives a new props object whenever its parent renders.
  const getRowProps = () => screen.getByText(new RegExp(move.reference)).props;
  const propsBefore = await waitFor(getRowProps);
  const position = {
    driverId: driver.id,
    trackingMode: 'background',
    fix: buildPing({ moveId: move.id }),
  };

  await act(async () => pushChannel.emitPositions([position]));

  const { positions } = phone.getRuntime();
  expect(positions.getState().get(driver.id)).toBe(position);
  expect(getRowProps() === propsBefore).toBe(true);
});

test('Today renders from SQLite before any request is answered', async () => {
  const phone = await renderApp(driver);
  await phone.setNetworkState('stalled');

  await phone.restartApp();

  expect(await screen.findByText(new RegExp(move.reference))).toBeOnTheScreen();
});

test('the map asset loads only when a map opens', async () => {
  const WebView = jest.fn(() => null);
  const phone = await renderApp(dispatcher, { services: { WebView } });
  await screen.findByText(new RegExp(move.reference));
  expect(WebView).not.toHaveBeenCalled();

  await phone.navigate('Tabs', { screen: 'LiveMap' });

  await waitFor(() => expect(WebView).toHaveBeenCalled());
});
