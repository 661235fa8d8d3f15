import { screen } from '@testing-library/react-native';
import {
  ACCORD,
  buildCapturedPhoto,
  buildReportItem,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import {
  expectAccessibleControls,
  fillField,
  pressButton,
  pressControl,
} from '@tiedown/dev/testing/app';
import {
  addMark,
  HOOD,
  LEFT_REAR_DOOR,
  takePhotos,
  tapDiagram,
} from '@tiedown/dev/testing/app/capture';
import {
  HOOD_SCRATCH,
  ROOF_DENT,
  startAtStop,
  WITH_TWO_MARKS,
} from '@tiedown/dev/testing/app/startAtStop';

test('saves a mark at the tapped point', async () => {
  const { openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID);
  await openScreen('Condition');

  await addMark(LEFT_REAR_DOOR, 'Dent');
  await pressButton('Save condition');

  expect((await getSavedMove()).conditionReports).toMatchObject([
    { marks: [{ zone: 'left_rear_door', type: 'dent', x: 0.6, y: 0.86 }] },
  ]);
});

test('saves each guided photo with its angle and position', async () => {
  const { phone, openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID);
  await phone.setPosition(DALLAS_PICKUP);
  await openScreen('Condition');

  await takePhotos(2, 'Add photo: Front');
  await pressButton('Save condition');

  expect((await getSavedMove()).photos).toMatchObject([
    { angle: 'front', lat: DALLAS_PICKUP.lat },
    { angle: 'left', lat: DALLAS_PICKUP.lat },
  ]);
});

test('saves the odometer and fuel readings', async () => {
  const { openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID);
  await openScreen('Condition');

  await fillField('Odometer', '84,212');
  await pressControl('radio', '½');
  await pressButton('Save condition');

  expect((await getSavedMove()).conditionReports).toMatchObject([
    { meterReading: 84212, meterUnit: 'mi', fuelPct: 50 },
  ]);
});

test('has accessible controls with a mark and a photo', async () => {
  const { openScreen } = await startAtStop(PICKUP_STOP_ID);
  await openScreen('Condition');

  await addMark(LEFT_REAR_DOOR, 'Dent');
  await takePhotos(1, 'Add photo: Front');

  expectAccessibleControls();
});

test('edits a mark of a saved report', async () => {
  const { openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID, WITH_TWO_MARKS);
  await openScreen('Condition');

  await tapDiagram(HOOD);
  await pressControl('radio', 'Severe');
  await fillField('Note', 'Down to the metal');
  await pressButton('Done');
  await pressButton('Save condition');

  expect((await getSavedMove()).conditionReports).toMatchObject([
    { marks: [{ ...HOOD_SCRATCH, severity: 'severe', note: 'Down to the metal' }, ROOF_DENT] },
  ]);
});

test('removes a mark of a saved report', async () => {
  const { openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID, WITH_TWO_MARKS);
  await openScreen('Condition');

  await pressButton(/Dent · Roof/);
  await pressButton('Remove');
  await pressButton('Save condition');

  expect((await getSavedMove()).conditionReports).toMatchObject([{ marks: [HOOD_SCRATCH] }]);
});

test('inspects a boat from the zone list, with an hour meter', async () => {
  const boat = { ...ACCORD, class: 'boat', idKind: 'hull' };
  const { openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID, {
    plan: { vehicles: [boat] },
  });
  await openScreen('Condition');

  await pressButton(/^Zones/);
  await pressButton('Port bow (left)');
  await pressButton('Crack');
  await fillField('Hour meter', '412.5');
  await pressButton('Save condition');

  expect((await getSavedMove()).conditionReports).toMatchObject([
    { marks: [{ zone: 'left_bow', type: 'crack' }], meterReading: 412.5, meterUnit: 'h' },
  ]);
});

test('tells new damage from pick-up damage at the drop-off', async () => {
  const { openScreen } = await startAtStop(DROPOFF_STOP_ID);
  await openScreen('Condition');

  await addMark(LEFT_REAR_DOOR, 'Dent');

  expect(screen.getByRole('button', { name: /Scratch · Hood/ })).toHaveTextContent(/At pick-up/);
  expect(screen.getByRole('button', { name: /Dent · Left rear door/ })).toHaveTextContent(/New/);
});

test('saves marks while the camera is denied', async () => {
  const { phone, openScreen, getSavedMove } = await startAtStop(PICKUP_STOP_ID);
  await phone.setPermission('camera', 'denied');
  await openScreen('Condition');

  await addMark(HOOD, 'Scratch');
  await pressButton('Add photo: Front');
  await pressButton('Go on without photos');
  await pressButton('Save condition');

  expect((await getSavedMove()).conditionReports).toMatchObject([
    { marks: [HOOD_SCRATCH], photoIds: [] },
  ]);
});

test('returns from the camera to the form on going back', async () => {
  const { phone, openScreen } = await startAtStop(PICKUP_STOP_ID);
  await openScreen('Condition');
  await pressButton('Add photo');

  await phone.goBack();

  expect(await screen.findByRole('button', { name: 'Save condition' })).toBeOnTheScreen();
});

test('closes the camera at the twentieth photo', async () => {
  const photos = Array.from({ length: 19 }, () => buildCapturedPhoto());
  const { openScreen } = await startAtStop(PICKUP_STOP_ID, {
    buildItems: (ids) => [
      buildReportItem({ ...ids, photos, photoIds: photos.map(({ id }) => id) }),
    ],
  });
  await openScreen('Condition');

  await pressButton('Add photo');
  await pressButton('Take photo');

  expect(await screen.findByText('20 of 20')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Add photo/)).not.toBeOnTheScreen();
});

test('is read-only after departure', async () => {
  const { openScreen } = await startAtStop(DROPOFF_STOP_ID);

  await openScreen('Condition', { stopId: PICKUP_STOP_ID });

  await screen.findByText('Scratch · Hood');
  expect(screen.queryByText('Save condition')).not.toBeOnTheScreen();
});

test('leads to a damage exception after departure', async () => {
  const { openScreen } = await startAtStop(DROPOFF_STOP_ID);
  await openScreen('Condition', { stopId: PICKUP_STOP_ID });

  await pressButton('Report exception');

  expect(await screen.findByRole('radio', { name: 'Damage' })).toBeChecked();
});
