import { screen, waitFor } from '@testing-library/react-native';
import {
  ACCORD,
  buildReportItem,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { fillField, pressButton, pressControl } from '@tiedown/dev/testing/app';
import { drawStroke, takePhotos } from '@tiedown/dev/testing/app/capture';
import { startAtStop } from '@tiedown/dev/testing/app/startAtStop';
import { ScrollView, View } from 'react-native';

const THUMBNAIL = /^Photo taken at/;

test('scrolls to an invalid field that takes no keyboard focus', async () => {
  const { openScreen } = await startAtStop(PICKUP_STOP_ID);
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 416, 320, 100));
  await openScreen('Exception');

  await pressButton('Save exception');

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 400 }));
});

describe('Vehicle unavailable', () => {
  let phone, ids, getSavedMove;

  beforeEach(async () => {
    const plan = { vehicles: [ACCORD, ODYSSEY] };
    ({ phone, ids, getSavedMove } = await startAtStop(PICKUP_STOP_ID, { plan }));
    await phone.navigate('Exception', { moveId: ids.moveId });
    await pressControl('switch', 'Vehicle unavailable');
  });

  test('requires a vehicle', async () => {
    await pressButton('Save exception');

    expect(await screen.findByText('Choose the vehicle.')).toBeOnTheScreen();
  });

  test('takes the vehicle off the move after a confirmation', async () => {
    await pressButton(/^Vehicle/);
    await pressButton(/Odyssey/);
    await pressButton('Save exception');
    await pressButton('Report vehicle unavailable');

    expect((await getSavedMove()).vehicles).toMatchObject([
      { removalReason: null },
      { removalReason: 'unavailable' },
    ]);
  });
});

test('keeps a vehicle undelivered when the customer refuses it over damage', async () => {
  const { openScreen, getSavedMove } = await startAtStop(DROPOFF_STOP_ID, {
    buildItems: (ids) => [buildReportItem(ids)],
  });
  await openScreen('Exception', { type: 'damage' });

  await pressControl('switch', 'Delivery refused');
  await pressButton('Save exception');
  await pressButton('Report delivery refused');

  expect(await getSavedMove()).toMatchObject({
    exceptions: [{ type: 'damage', reasonCode: 'delivery_refused' }],
    vehicles: [{ deliveredAt: null }],
  });
});

test('stores each shape in its colour, without the one that was undone', async () => {
  const { openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID);
  const dragAcrossPhoto = () =>
    drawStroke('Photo to draw on', [
      [10, 20],
      [50, 60],
    ]);
  await openScreen('Exception', { type: 'damage' });
  await takePhotos();
  await pressButton(THUMBNAIL);

  await dragAcrossPhoto();
  await pressButton('Undo');
  await pressControl('radio', 'Yellow');
  for (const tool of ['Circle', 'Freehand', 'Text']) {
    await pressControl('radio', tool);
    await dragAcrossPhoto();
  }
  await fillField('Text on the photo', 'Dent');
  await pressButton('Finish text');
  await pressButton('Done');
  await pressButton('Save exception');

  const colour = '#FFD60A';
  const [start, end] = [
    [0.1, 0.2],
    [0.5, 0.6],
  ];
  expect((await getSavedMove()).photos[0].annotationJson.shapes).toEqual([
    { type: 'circle', colour, start, end },
    { type: 'freehand', colour, points: [start, end] },
    { type: 'text', colour, start, text: 'Dent' },
  ]);
});
