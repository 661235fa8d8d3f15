import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildExpenseItem,
  buildLoad,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  ODYSSEY,
  SECOND_DROPOFF_STOP_ID,
  TAMPA_DROPOFF,
} from '@tiedown/dev/builders';
import {
  expectAccessibleControls,
  pressButton,
  pressControl,
  swipeButton,
} from '@tiedown/dev/testing/app';
import { openStop } from '@tiedown/dev/testing/app/openStop';

const TWO_DROPOFFS = {
  stops: [DALLAS_PICKUP, ATLANTA_DROPOFF, TAMPA_DROPOFF],
  vehicles: [ACCORD, { ...ODYSSEY, dropoffStopId: SECOND_DROPOFF_STOP_ID }],
};

async function reportVehicle(reason) {
  await pressButton(/^Options for 2003 Honda Accord/);
  await pressButton(new RegExp(`^${reason}`));
  await pressButton('Save exception');
}

async function reportCustomerUnavailable(reason) {
  await pressButton(/^Customer unavailable/);
  await pressControl('radio', reason);
  await pressButton('Save exception');
}

describe('Check in', () => {
  test.each([
    ['off-site', ATLANTA_DROPOFF],
    ['location unavailable', null],
  ])('succeeds with the flag "%s"', async (flag, position) => {
    const phone = await openStop();
    await phone.setPosition(position);

    await pressButton('Check in');

    expect(await screen.findByText(flag, { exact: false })).toBeOnTheScreen();
  });

  test('works offline, and counts as one change in the banner', async () => {
    const phone = await openStop();
    await phone.setNetworkState('offline');

    await pressButton('Check in');
    await screen.findByText('Scan next vehicle');
    await phone.goBack();

    expect(await screen.findByText('Offline · 1 change waiting to sync')).toBeOnTheScreen();
  });

  test('can be undone before anything is captured', async () => {
    const phone = await openStop({ nextEntity: 'scan' });

    await pressButton('Undo check-in');
    await screen.findByText('Check in');

    expect((await phone.getSyncedMove()).status).toBe('assigned');
  });

  test('takes a confirmation at a stop that is not the next', async () => {
    const phone = await openStop({ plan: TWO_DROPOFFS, stopId: DROPOFF_STOP_ID });
    await phone.navigate('Stop', { moveId: phone.move.id, stopId: SECOND_DROPOFF_STOP_ID });

    await pressButton('Check in');
    await screen.findByText(/The next planned stop is Lakeside Atlanta/);
    await pressButton('Check in here');

    expect(await screen.findByText(/^Checked in \d/)).toBeOnTheScreen();
  });

  test('is disabled at a drop-off whose vehicle is not picked up', async () => {
    const phone = await openStop();

    await phone.navigate('Stop', { moveId: phone.move.id, stopId: DROPOFF_STOP_ID });

    expect(await screen.findByText('1 vehicle is not picked up yet')).toBeDisabled();
  });

  test('offers the way to the next stop while it is disabled', async () => {
    const phone = await openStop();
    await phone.navigate('Stop', { moveId: phone.move.id, stopId: DROPOFF_STOP_ID });

    await pressButton('Continue to Dallas');

    expect(await screen.findByText('Stop 1 of 2')).toBeOnTheScreen();
  });

  test('warns beforehand that location is denied', async () => {
    const phone = await openStop();

    await phone.setPermission('location', 'denied');
    await phone.setAppState('active');

    expect(await screen.findByRole('button', { name: /^Location is off/ })).toBeOnTheScreen();
  });
});

test('keeps the notes from dispatch after the check-in', async () => {
  await openStop({ plan: { notes: 'Load it on the lower deck.' }, nextEntity: 'scan' });

  expect(screen.getByText('Load it on the lower deck.')).toBeOnTheScreen();
});

test('shows the notes from dispatch before the check-in', async () => {
  await openStop({ plan: { notes: 'Load it on the lower deck.' } });

  expect(await screen.findByText('Load it on the lower deck.')).toBeOnTheScreen();
});

test.each([
  ['scan', ['Vehicles', 'Signatures']],
  ['signature', ['Signatures', 'Vehicles']],
])('orders the sections for a missing %s', async (nextEntity, expectedTitles) => {
  await openStop({ stopId: DROPOFF_STOP_ID, nextEntity });

  const headings = await screen.findAllByRole('heading', { name: /^(Vehicles|Signatures)$/ });

  expect(headings.map((heading) => heading.props.children)).toEqual(expectedTitles);
});

describe('Depart', () => {
  /** Sends a responder event of one finger that has moved from `fromX` to `toX`. */
  function touchThumb(eventName, fromX, toX) {
    const touch = {
      touchActive: true,
      currentTimeStamp: toX,
      previousPageX: fromX,
      currentPageX: toX,
    };
    const touchHistory = {
      touchBank: [touch],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: toX,
    };

    screen.getByTestId('SwipeThumb').props[eventName]({ touchHistory });
  }

  test('completes a swipe during which the screen renders again', async () => {
    const phone = await openStop({ nextEntity: 'departure' });
    const rail = await screen.findByRole('button', { name: 'Depart', disabled: false });
    await fireEventAsync(rail, 'layout', { nativeEvent: { layout: { width: 350 } } });

    touchThumb('onResponderGrant', 0, 0);
    touchThumb('onResponderMove', 0, 150);
    await phone.carrier.driver.applyItems([buildExpenseItem({ moveId: phone.move.id })]);
    await phone.syncNow();
    touchThumb('onResponderMove', 150, 300);
    touchThumb('onResponderRelease', 300, 300);

    expect(await screen.findByText('You’re on your way')).toBeOnTheScreen();
  });

  test('says what is missing', async () => {
    await openStop({ stopId: DROPOFF_STOP_ID, nextEntity: 'scan' });

    expect(
      await screen.findByText('1 scan, 1 condition report and 1 signature left'),
    ).toBeOnTheScreen();
    expectAccessibleControls();
  });

  test('says that an offline departure is waiting to sync', async () => {
    const phone = await openStop({ nextEntity: 'departure' });
    await phone.setNetworkState('offline');

    await swipeButton('Depart');
    await screen.findByText('You’re on your way');

    expect(await screen.findByText('Offline · 1 change waiting to sync')).toBeOnTheScreen();
  });

  test('disables Share documents while offline', async () => {
    const phone = await openStop({ nextEntity: 'departure' });
    await phone.setNetworkState('offline');

    await swipeButton('Depart');

    expect(await screen.findByText('Ready once you have signal')).toBeDisabled();
  });

  test('leads on to the next stop', async () => {
    await openStop({ nextEntity: 'departure' });

    await swipeButton('Depart');
    await pressButton('Continue to Atlanta');

    expect(await screen.findByText('Stop 2 of 2')).toBeOnTheScreen();
  });

  test('checks in with one tap at a next stop with the same address', async () => {
    const secondStop = {
      ...ATLANTA_DROPOFF,
      name: DALLAS_PICKUP.name,
      address: DALLAS_PICKUP.address,
    };
    await openStop({ plan: { stops: [DALLAS_PICKUP, secondStop] }, nextEntity: 'departure' });

    await swipeButton('Depart');
    await pressButton('Check in');

    expect(await screen.findByText('Scan next vehicle')).toBeOnTheScreen();
  });

  test('ends in "Dry run" when the only vehicle is not at the pick-up', async () => {
    await openStop({ nextEntity: 'scan' });
    await reportVehicle('Vehicle unavailable');

    await swipeButton('Depart');

    expect(await screen.findByRole('heading', { name: 'Dry run' })).toBeOnTheScreen();
  });

  test('says that nothing was loaded at the stop of a dry run', async () => {
    const phone = await openStop({ nextEntity: 'scan' });
    await reportVehicle('Vehicle unavailable');
    await swipeButton('Depart');

    await phone.navigate('MoveDetail', { moveId: phone.move.id });

    expect(await screen.findByText(/Nothing loaded/)).toBeOnTheScreen();
  });

  test('leaves the move waiting for a new drop-off after a refused delivery', async () => {
    await openStop({ stopId: DROPOFF_STOP_ID, nextEntity: 'scan' });
    await reportVehicle('Delivery refused');
    await reportCustomerUnavailable('Refused to sign');

    await swipeButton('Depart');

    expect(await screen.findByText(/1 vehicle stays on the truck/)).toBeOnTheScreen();
  });

  test('needs no signature after hours', async () => {
    await openStop({ stopId: DROPOFF_STOP_ID, nextEntity: 'signature' });
    await reportCustomerUnavailable('After hours');

    await swipeButton('Depart');

    expect(await screen.findByText('Move completed')).toBeOnTheScreen();
  });

  test('offers no signature before the condition reports that it would lock', async () => {
    await openStop({ nextEntity: 'condition_report' });
    await screen.findByText('Customer signature');

    expect(screen.queryByRole('button', { name: /Customer signature/ })).toBeNull();
  });

  test('takes at most 20 taps from Check in for nine cars with no damage', async () => {
    const vehicles = buildLoad(9);
    const phone = await openStop({ plan: { vehicles } });
    const taps = [
      () => pressButton('Check in'),
      ...vehicles.flatMap(({ identifier }) => [
        () => phone.openCamera().then(() => phone.showBarcode(identifier)),
        () => pressButton('Save condition'),
      ]),
      () => swipeButton('Depart'),
    ];

    for (const performTap of taps) await performTap();

    expect(await screen.findByText('You’re on your way')).toBeOnTheScreen();
    expect(taps.length).toBeLessThanOrEqual(20);
  });
});
