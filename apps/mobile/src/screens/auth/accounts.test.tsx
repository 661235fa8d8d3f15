import { act, screen, waitFor } from '@testing-library/react-native';
import { buildCheckInItem, buildExpenseItem, PICKUP_STOP_ID } from '@tiedown/dev/builders';
import {
  createCarrier,
  expectAccessibleControls,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@tiedown/dev/testing/app';
import { buildWrongCode, createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';
import { DeviceEventEmitter, Platform } from 'react-native';

import { systemClock } from '@/device/clock/systemClock';

import { writeLockPreference } from '../lock/lockPreference';

const PASSWORD = 'blue flatbed';
const NEW_PASSWORD = 'green trailer';

let admin, dispatcher, driver, otherDriver, createMove, inbox, clockOffsetMs;

const clock = { ...systemClock, now: () => new Date(Date.now() + clockOffsetMs) };

beforeEach(async () => {
  ({ admin, dispatcher, driver, otherDriver, createMove, inbox } = await createCarrier());
  await setPassword(driver);
  clockOffsetMs = 0;
});

const setPassword = (user) => user.api.put('/account/password', { newPassword: PASSWORD });
const sendLogin = (email, password) => admin.api.post('/auth/login', { email, password });
const findTab = (name) => screen.findByRole('tab', { name });

async function inviteDriver(inviter, email = createUniqueEmail()) {
  await inviter.api.post('/invitations', { email, role: 'driver', displayName: 'Nia Brooks' });

  return email;
}

async function submitPassword(email, password = PASSWORD) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function readCode(email) {
  await screen.findByText('Check your email');

  return act(() => inbox.takeCode(email));
}

async function requestCode(email) {
  await fillField('Email', email);
  await pressButton('Email me a code');

  return readCode(email);
}

async function submitCode(email) {
  await fillField('One-time code', await requestCode(email));
}

describe('sign-in with a password', () => {
  test('has accessible controls', async () => {
    await renderApp(null);

    expectAccessibleControls();
  });

  test('takes a driver to Today', async () => {
    await renderApp(null);

    await submitPassword(` ${driver.email.toUpperCase()} `);

    expect(await findTab('Today')).toBeSelected();
  });

  test('keeps the email after a wrong password', async () => {
    await renderApp(null);

    await submitPassword(driver.email, 'wrong');

    expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(driver.email);
  });

  test('says when the server cannot be reached', async () => {
    await renderApp(null, { networkState: 'offline' });

    await submitPassword(driver.email);

    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  });
});

describe('sign-in with a code', () => {
  beforeEach(() => renderApp(null, { services: { clock } }));

  test('takes a dispatcher to Board', async () => {
    await submitCode(dispatcher.email);

    expect(await findTab('Board')).toBeSelected();
  });

  test('refuses a wrong code', async () => {
    await fillField('One-time code', buildWrongCode(await requestCode(driver.email)));

    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });

  test('sends a new code only after the countdown', async () => {
    await requestCode(driver.email);
    expect(screen.getByRole('button', { name: /Send a new code in/ })).toBeDisabled();

    clockOffsetMs = 45_000;
    await pressButton('Send a new code');

    expect(await screen.findByText('New code sent')).toBeOnTheScreen();
  });

  test('tells an uninvited address to ask for an invite', async () => {
    await submitCode(createUniqueEmail());

    expect(await screen.findByText('Ask your administrator for an invite')).toBeOnTheScreen();
  });

  test('accepts an invitation that arrives after the code was entered', async () => {
    const email = createUniqueEmail();
    await submitCode(email);
    await screen.findByText('Ask your administrator for an invite');

    await act(() => inviteDriver(admin, email));
    await pressButton('Check again');

    expect(await screen.findByText('Welcome to Red River Auto Transport')).toBeOnTheScreen();
  });

  test('lets a new user skip the password', async () => {
    await submitCode(await inviteDriver(admin));

    await pressButton('Not now');

    expect(await findTab('Today')).toBeSelected();
  });

  test('joins the chosen one of several organisations', async () => {
    const otherCarrier = await createCarrier({ name: 'Gulf Coast' });
    await submitCode(await inviteDriver(otherCarrier.admin, await inviteDriver(admin)));

    await pressControl('radio', 'Gulf Coast');
    await pressButton('Join');

    expect(await screen.findByText('Welcome to Gulf Coast')).toBeOnTheScreen();
  });

  test('replaces a forgotten password', async () => {
    await pressButton('Forgot password?');
    await submitCode(driver.email);

    await fillField('New password', NEW_PASSWORD);
    await pressButton('Save');
    await findTab('Today');

    expect(await act(() => sendLogin(driver.email, NEW_PASSWORD))).toMatchObject({ status: 200 });
  });
});

describe('creating an organisation', () => {
  let email;

  beforeEach(async () => {
    email = createUniqueEmail();
    await renderApp(null);
    await pressButton('Create an organisation');
    await fillField('Organisation name', 'Gulf Coast');
    await fillField('Your name', 'Pat Quinn');
    await fillField('Email', email);
  });

  test('shows which password requirements are met while typing', async () => {
    await fillField('Password', 'flatbed');

    expect(screen.getByLabelText('At least 10 characters: not met')).toBeOnTheScreen();
    expect(screen.getByLabelText('At least 5 different characters: met')).toBeOnTheScreen();
  });

  test('signs its administrator in after the code', async () => {
    await fillField('Password', PASSWORD);
    await pressButton('Continue');

    await fillField('One-time code', await readCode(email));

    expect(await findTab('Board')).toBeSelected();
  });

  test('keeps the details when going back from the code', async () => {
    await fillField('Password', PASSWORD);
    await pressButton('Continue');
    await screen.findByText('Check your email');

    await pressButton('Back');

    expect(await screen.findByLabelText('Organisation name')).toHaveDisplayValue('Gulf Coast');
  });
});

describe('a session', () => {
  test('of a deactivated user ends at the next sync, with a notice', async () => {
    const phone = await renderApp(driver);
    await phone.setNetworkState('offline');
    await act(() => admin.api.patch(`/users/${driver.id}`, { active: false }));

    await phone.setNetworkState('online');

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  });

  test("of a dispatcher who becomes a driver drops the other drivers' moves", async () => {
    await createMove();
    const phone = await renderApp(dispatcher);

    await act(() => admin.api.patch(`/users/${dispatcher.id}`, { role: 'driver' }));

    expect(await findTab('Today')).toBeSelected();
    await waitFor(() =>
      expect(phone.getSession().store.getState().runtime.store.getState().moves).toEqual([]),
    );
  });

  test("of the next user neither shows nor sends the last user's unsynced work", async () => {
    const move = await createMove();
    await setPassword(otherDriver);
    const phone = await renderApp(driver);
    const { outbox } = phone.getSession().store.getState().runtime;
    await phone.setNetworkState('offline');
    await act(() => outbox.submitAll([buildExpenseItem({ moveId: move.id })]));
    await screen.findByText(/1 change waiting/);
    await act(() => phone.getSession().signOut());

    await phone.setNetworkState('online');
    await submitPassword(otherDriver.email);
    await screen.findByText('No moves assigned');

    expect(screen.queryByText(/1 change waiting/)).not.toBeOnTheScreen();
    expect(await act(() => dispatcher.getMove(move.id))).toMatchObject({ expenses: [] });
  });
});

describe('Profile', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp(driver);
    await phone.navigate('Profile');
  });

  async function submitPasswordChange(currentPassword) {
    await pressButton('Password');
    await fillField('Current password', currentPassword);
    await fillField('New password', NEW_PASSWORD);
    await pressButton('Save password');
  }

  test('saves a phone number in E.164', async () => {
    await fillField('Mobile phone (optional)', '+1 (404) 555-0100');
    await pressButton('Save');
    await screen.findByText('Profile saved');

    const { data: user } = await act(() => admin.api.get(`/users/${driver.id}`));
    expect(user.phone).toBe('+14045550100');
  });

  test('asks before discarding an edit', async () => {
    await fillField('Name', 'Luis A. Ortega');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await findTab('Today')).toBeSelected();
  });

  test('turns on the lock for the next start', async () => {
    await pressControl('switch', 'Unlock with your face');
    await screen.findByRole('switch', { checked: true });

    phone.services.biometrics.setUserRecognised(false);
    await phone.restartApp();

    expect(await screen.findByText('Tiedown is locked')).toBeOnTheScreen();
  });

  test('hides the preview in the app switcher once the lock is on', async () => {
    await pressControl('switch', 'Unlock with your face');

    await waitFor(() => expect(phone.services.appSwitcher.isPreviewHidden()).toBe(true));
  });

  test('changes the password', async () => {
    await submitPasswordChange(PASSWORD);
    await screen.findByText('Password saved');

    expect(await act(() => sendLogin(driver.email, NEW_PASSWORD))).toMatchObject({ status: 200 });
  });

  test('reports a wrong current password beside its field', async () => {
    await submitPasswordChange('wrong');

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });
});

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

    await submitPassword(driver.email);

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
