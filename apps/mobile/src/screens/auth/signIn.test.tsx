import { act, screen, waitFor } from '@testing-library/react-native';
import { buildExpenseItem } from '@tiedown/dev/builders';
import {
  createCarrier,
  expectAccessibleControls,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@tiedown/dev/testing/app';
import { buildWrongCode, createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';

import { systemClock } from '@/device/clock/systemClock';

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

  test('starts a new code with the first digit after a wrong one', async () => {
    const wrongCode = buildWrongCode(await requestCode(driver.email));
    await fillField('One-time code', wrongCode);
    await screen.findByText('That code is wrong or has expired.');

    await fillField('One-time code', `${wrongCode}7`);

    expect(screen.getByLabelText('One-time code')).toHaveDisplayValue('7');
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
    await pressButton('Save password');
    await findTab('Today');

    expect(await act(() => sendLogin(driver.email, NEW_PASSWORD))).toMatchObject({ status: 200 });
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
    await waitFor(() => expect(phone.getRuntime().store.getState().moves).toEqual([]));
  });

  test("of the next user neither shows nor sends the last user's unsynced work", async () => {
    const move = await createMove();
    await setPassword(otherDriver);
    const phone = await renderApp(driver);
    const { outbox } = phone.getRuntime();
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
