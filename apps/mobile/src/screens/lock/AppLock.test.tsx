import { act, screen, waitFor } from '@testing-library/react-native';
import { buildCheckInItem, PICKUP_STOP_ID } from '@tiedown/dev/builders';
import { createCarrier, fillField, pressButton, renderApp } from '@tiedown/dev/testing/app';
import { DeviceEventEmitter, Platform } from 'react-native';

import { systemClock } from '@/device/clock/systemClock';

import { writeLockPreference } from './lockPreference';

const PASSWORD = 'blue flatbed';

let dispatcher, driver, createMove, clockOffsetMs;

const clock = { ...systemClock, now: () => new Date(Date.now() + clockOffsetMs) };

beforeEach(async () => {
  ({ dispatcher, driver, createMove } = await createCarrier());
  await driver.api.put('/account/password', { newPassword: PASSWORD });
  clockOffsetMs = 0;
});

const findTab = (name) => screen.findByRole('tab', { name });

async function leaveApp(phone, minutes) {
  await phone.setAppState('background');
  clockOffsetMs += minutes * 60_000;
  await phone.setAppState('active');
}

test('without the lock, a modal keeps its typed text after five minutes away', async () => {
  const phone = await renderApp(dispatcher, { services: { clock } });
  await phone.navigate('MoveForm');
  await pressButton('Pick-up address');
  await pressButton('Enter coordinates or use the map');
  await fillField('Address (optional)', 'Gate 4');

  await leaveApp(phone, 5);

  expect(await screen.findByDisplayValue('Gate 4')).toBeOnTheScreen();
});

describe('the biometric lock', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp(driver, {
      services: { clock },
      prepareServices({ biometrics, preferences }) {
        biometrics.setUserRecognised(false);
        return writeLockPreference(preferences, driver.id, true);
      },
    });
  });

  async function unlockWithPassword(password) {
    await pressButton('Use password');
    await fillField('Password', password);
    await pressButton('Unlock');
  }

  test('hides the app from someone who is not recognised', async () => {
    await pressButton('Unlock');

    expect(await screen.findByText('Tiedown is locked')).toBeOnTheScreen();
    expect(screen.queryByText('Today')).not.toBeOnTheScreen();
  });

  test('opens for a recognised user', async () => {
    phone.services.biometrics.setUserRecognised(true);

    await pressButton('Unlock');

    expect(await findTab('Today')).toBeSelected();
  });

  test('stays locked and signed in after a wrong password', async () => {
    await unlockWithPassword('wrong');

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
    expect(screen.getByText('Tiedown is locked')).toBeOnTheScreen();
  });

  test('does not lock a user who has just signed in', async () => {
    await pressButton('Use password');
    await pressButton('Sign out');

    await fillField('Email', driver.email);
    await fillField('Password', PASSWORD);
    await pressButton('Sign in');

    expect(await findTab('Today')).toBeSelected();
  });

  describe('once opened with the password', () => {
    beforeEach(async () => {
      await unlockWithPassword(PASSWORD);
      await findTab('Today');
    });

    test('stays open after four minutes away', async () => {
      await leaveApp(phone, 4);

      expect(await findTab('Today')).toBeSelected();
    });

    test('stops scanning while it is locked', async () => {
      const move = await createMove();
      await driver.applyItems([buildCheckInItem({ moveId: move.id })]);
      await phone.syncNow();
      await phone.navigate('Scan', { moveId: move.id, stopId: PICKUP_STOP_ID });
      await waitFor(() => expect(phone.services.camera.isScanning()).toBe(true));

      await leaveApp(phone, 5);

      expect(phone.services.camera.isScanning()).toBe(false);
    });

    if (Platform.OS === 'android') {
      test('keeps the back button from the screen behind it', async () => {
        await phone.navigate('Profile');
        await leaveApp(phone, 5);

        await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

        expect(phone.getRoute().name).toBe('Profile');
      });
    }

    test('locks after five minutes away', async () => {
      await leaveApp(phone, 5);

      expect(await screen.findByText('Tiedown is locked')).toBeOnTheScreen();
    });
  });
});
