import { act, fireEvent, screen } from '@testing-library/react-native';
import { DROPOFF_STOP_ID } from '@tiedown/dev/builders';
import { fillField, pressButton, pressControl } from '@tiedown/dev/testing/app';
import { addMark, drawSignature, LEFT_REAR_DOOR } from '@tiedown/dev/testing/app/capture';
import { startAtStop, WITH_TWO_MARKS } from '@tiedown/dev/testing/app/startAtStop';
import { listDepartureBlockers } from '@tiedown/domain';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';

test('offers the customer no pad while a vehicle lacks its report', async () => {
  const { openScreen } = await startAtStop(DROPOFF_STOP_ID);

  await openScreen('Signature');

  expect(screen.getByText(/1 vehicle still needs its condition saved/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Signature pad')).not.toBeOnTheScreen();
});

test('names the vehicle that lacks its report', async () => {
  const { openScreen } = await startAtStop(DROPOFF_STOP_ID);

  await openScreen('Signature');

  expect(screen.getByText('2003 Honda Accord')).toBeOnTheScreen();
});

test('keeps the name and the ink through a save that fails on full storage', async () => {
  const { phone, openScreen, getSavedMove } = await startAtStop(DROPOFF_STOP_ID, WITH_TWO_MARKS);
  jest
    .spyOn(phone.services.fileStore, 'importFile')
    .mockRejectedValueOnce(new Error('No space left on device'));
  await openScreen('Signature');
  await fillField('Signer name', 'Dana Whitfield');
  await drawSignature();

  await pressButton('Save');
  await screen.findByText(/This phone is out of space/);
  await pressButton('Save');

  expect((await getSavedMove()).signatures).toMatchObject([
    { signerName: 'Dana Whitfield', signerRole: 'customer' },
  ]);
});

test('keeps the cause of a failed save in a banner on the form', async () => {
  const { phone, openScreen } = await startAtStop(DROPOFF_STOP_ID, WITH_TWO_MARKS);
  jest
    .spyOn(phone.services.fileStore, 'importFile')
    .mockRejectedValueOnce(new Error('No space left on device'));
  await openScreen('Signature', { signerRole: 'driver' });
  await drawSignature();

  await pressButton('Save');

  expect(await screen.findByText(/out of space.* Your work is still here/)).toBeOnTheScreen();
});

describe('damage that leaves no room for the pad', () => {
  let getSavedMove;

  beforeEach(async () => {
    const stop = await startAtStop(DROPOFF_STOP_ID, WITH_TWO_MARKS);
    getSavedMove = stop.getSavedMove;
    await stop.openScreen('Signature', { signerRole: 'driver' });
    await fireEvent(screen.getByText('1 new mark'), 'layout', {
      nativeEvent: { layout: Dimensions.get('window') },
    });
    await screen.findByRole('button', { name: 'Continue to sign' });
  });

  test('is reviewed before the pad appears', () => {
    expect(screen.queryByLabelText('Signature pad')).not.toBeOnTheScreen();
  });

  test('can be reviewed again without losing the ink', async () => {
    await pressButton('Continue to sign');
    await drawSignature();

    await pressButton('Back');
    await pressButton('Continue to sign');
    await pressButton('Save');

    expect((await getSavedMove()).signatures).toHaveLength(1);
  });

  if (Platform.OS === 'android') {
    test('is shown again by the back button, which keeps the ink', async () => {
      await pressButton('Continue to sign');
      await drawSignature();

      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(screen.getByText('Review and sign')).toBeOnTheScreen();

      await pressButton('Continue to sign');
      expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
    });
  }
});

describe('unsaved ink', () => {
  let phone, openScreen, getSavedMove;

  beforeEach(async () => {
    ({ phone, openScreen, getSavedMove } = await startAtStop(DROPOFF_STOP_ID, WITH_TWO_MARKS));
    await openScreen('Signature');
    await drawSignature();
    await phone.restartApp();
    await openScreen('Signature');
  });

  test('is restored after a restart', () => {
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('is dropped once a report differs from what the signer saw', async () => {
    await phone.goBack();
    await openScreen('Condition');
    await addMark(LEFT_REAR_DOOR, 'Dent');
    await pressButton('Save condition');
    await getSavedMove();
    await openScreen('Signature');

    expect(screen.getByText('2 new marks')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

test('re-renders only the pad for a stroke', async () => {
  const { openScreen } = await startAtStop(DROPOFF_STOP_ID, WITH_TWO_MARKS);
  await openScreen('Signature');
  await drawSignature();
  // A view receives a new props object whenever its parent renders.
  const listProps = () =>
    ['Review and sign', '1 new mark', 'Customer', 'Save'].map(
      (text) => screen.getByText(text).props,
    );
  const propsBefore = listProps();

  await drawSignature();

  expect(listProps().map((props, index) => props === propsBefore[index])).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

describe('Customer unavailable', () => {
  let openScreen, getSavedMove;

  beforeEach(async () => {
    ({ openScreen, getSavedMove } = await startAtStop(DROPOFF_STOP_ID, WITH_TWO_MARKS));
    await openScreen('Signature');
    await pressButton('Customer unavailable');
  });

  test('requires a reason', async () => {
    await pressButton('Save exception');

    expect(await screen.findByText('Choose the reason.')).toBeOnTheScreen();
  });

  test('replaces the signature with its reason', async () => {
    await pressControl('radio', 'After hours');
    await pressButton('Save exception');

    const move = await getSavedMove();
    expect(move.exceptions).toMatchObject([{ reasonCode: 'after_hours' }]);
    expect(listDepartureBlockers(move, DROPOFF_STOP_ID)).toEqual([]);
  });
});

test('shows the signer which damage is new', async () => {
  const { openScreen } = await startAtStop(DROPOFF_STOP_ID, WITH_TWO_MARKS);

  await openScreen('Signature');

  expect(screen.getByText('1 new mark')).toBeOnTheScreen();
});

test('Clear empties the pad, which blocks Save again', async () => {
  const { openScreen } = await startAtStop(DROPOFF_STOP_ID, WITH_TWO_MARKS);
  await openScreen('Signature');
  await drawSignature();

  await pressButton('Clear');

  expect(screen.getByRole('button', { name: /^Save/ })).toBeDisabled();
});

test("saves the driver's own signature", async () => {
  const { openScreen, getSavedMove } = await startAtStop(DROPOFF_STOP_ID, WITH_TWO_MARKS);
  await openScreen('Signature');

  await pressControl('radio', 'Driver');
  await drawSignature();
  await pressButton('Save');

  expect((await getSavedMove()).signatures).toMatchObject([{ signerRole: 'driver' }]);
});
