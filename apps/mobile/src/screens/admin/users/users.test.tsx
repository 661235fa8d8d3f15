import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createCarrier,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setWindowWidth,
} from '@tiedown/dev/testing/app';
import { createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';

import { buildUserListRows } from './userListRows';

let admin, driver, createMove, inbox, phone;

beforeEach(async () => {
  ({ admin, driver, createMove, inbox } = await createCarrier());
});

async function openScreen(routeName, params) {
  phone = await renderApp(admin);
  await phone.navigate(routeName, params);
}

describe('the user list', () => {
  const members = [
    { id: 'zoe', displayName: 'Zoe', email: 'z@a.test', role: 'driver', active: true },
    { id: 'angel', displayName: 'Ángel', email: 'x@a.test', role: 'driver', active: true },
    { id: 'bo', displayName: 'Bo', phone: '+12145550142', role: 'admin', active: false },
  ];
  const listRowIds = (invitations, query) =>
    buildUserListRows(members, invitations, query).map((row) => row.id);

  test('has a section per state and role, sorted by name', () => {
    const rowIds = listRowIds([{ id: 'nia', displayName: 'Nia', email: 'n@a.test' }], '');

    expect(rowIds).toEqual(['invited', 'nia', 'driver', 'angel', 'zoe', 'deactivated', 'bo']);
  });

  test.each([
    [' ANGEL ', ['driver', 'angel']],
    ['z@a', ['driver', 'zoe']],
    ['214 555', ['deactivated', 'bo']],
    ['(214) 555-0142', ['deactivated', 'bo']],
  ])('finds %j', (query, expectedRowIds) => {
    expect(listRowIds([], query)).toEqual(expectedRowIds);
  });

  test('omits an invitation that was accepted', () => {
    const invitation = { id: 'accepted', displayName: 'Zoe', email: 'z@a.test' };

    expect(listRowIds([invitation], '')).not.toContain('accepted');
  });
});

describe('inviting', () => {
  beforeEach(async () => {
    await openScreen('Users');
    await pressButton('Invite user');
    await fillField('Name', 'Nia Brooks');
  });

  test('lists the invitation with its role', async () => {
    await fillField('Email', createUniqueEmail());
    await pressControl('radio', 'Dispatcher');
    await pressButton('Send invitation');

    await pressButton('Nia Brooks');

    expect(await screen.findByText(/Dispatcher · Sent/)).toBeOnTheScreen();
  });

  test("reports a user's address beside the field", async () => {
    await fillField('Email', driver.email);
    await pressButton('Send invitation');

    expect(await screen.findByText(/already belongs to an active user/)).toBeOnTheScreen();
  });
});

describe('a pending invitation', () => {
  let email;

  beforeEach(async () => {
    email = createUniqueEmail();
    await admin.api.post('/invitations', { email, role: 'driver', displayName: 'Nia Brooks' });
    await inbox.takeMessage(email);
    await openScreen('Users');
    await pressButton('Nia Brooks');
  });

  test('can be resent', async () => {
    await pressButton('Resend invitation');

    expect((await act(() => inbox.takeMessage(email))).text).toContain('has invited you');
  });

  test('is replaced when its address is corrected', async () => {
    const correctedEmail = createUniqueEmail();

    await pressButton('Edit invitation');
    await fillField('Email', correctedEmail);
    await pressButton('Send invitation');
    await screen.findByText('Invitation sent');

    const { data: invitations } = await admin.api.get('/invitations');
    expect(invitations).toMatchObject([{ email: correctedEmail, displayName: 'Nia Brooks' }]);
  });

  test('leaves the list when revoked', async () => {
    await pressButton('Revoke invitation');

    await waitFor(() => expect(screen.queryAllByText('Nia Brooks').length).toBe(0));
  });
});

describe('a user', () => {
  test('gets another role', async () => {
    await openScreen('Users');
    await pressButton('Luis Ortega');

    await pressControl('radio', 'Dispatcher');
    await pressButton('Save');
    await screen.findByText('Changes saved');

    const { data: user } = await admin.api.get(`/users/${driver.id}`);
    expect(user).toMatchObject({ role: 'dispatcher' });
  });

  test('is deactivated only after a warning with their open moves and last sync', async () => {
    const move = await createMove();
    await driver.pullChanges();
    await openScreen('UserDetail', { userId: driver.id });

    await pressButton('Deactivate user');
    await screen.findByText('Deactivate Luis Ortega?');

    // Once on the screen and once in the sheet.
    expect(screen.getAllByText(`${move.reference} · Assigned`)).toHaveLength(2);
    expect(screen.getAllByText(/^Last sync/)).toHaveLength(2);
  });

  test('is listed as deactivated after the confirmation', async () => {
    await openScreen('Users');
    await pressButton('Luis Ortega');

    await pressButton('Deactivate user');
    await pressButton('Deactivate');

    expect(await screen.findByRole('heading', { name: 'Deactivated' })).toBeOnTheScreen();
  });

  test('gets a phone number that was typed without its country code', async () => {
    await openScreen('UserDetail', { userId: driver.id });
    await screen.findByDisplayValue('(214) 555-0142');

    await fillField('Mobile phone (optional)', '404 555 0100');
    await pressButton('Save');
    await screen.findByText('Changes saved');

    const { data: user } = await admin.api.get(`/users/${driver.id}`);
    expect(user.phone).toBe('+14045550100');
  });

  test('can be reactivated', async () => {
    await admin.api.patch(`/users/${driver.id}`, { active: false });
    await openScreen('UserDetail', { userId: driver.id });

    await pressButton('Reactivate user');

    expect(await screen.findByText('Luis Ortega can sign in again')).toBeOnTheScreen();
  });

  test('cannot be deactivated as the last administrator', async () => {
    await openScreen('UserDetail', { userId: admin.id });

    expect(await screen.findByRole('button', { name: 'Deactivate user' })).toBeDisabled();
  });
});

describe("an edit in a tablet's pane", () => {
  beforeEach(async () => {
    setWindowWidth(1024);
    await openScreen('Users');
    await pressButton('Luis Ortega');
    await fillField('Name', 'Luis A. Ortega');
  });

  test('shows in the list after Save', async () => {
    await pressButton('Save');

    expect(await screen.findByText('Choose a user')).toBeOnTheScreen();
    expect(await screen.findByText('Luis A. Ortega')).toBeOnTheScreen();
  });

  test('gives way to another user only after a confirmation', async () => {
    await pressButton('Dee Carter');
    expect(screen.getByDisplayValue('Luis A. Ortega')).toBeOnTheScreen();

    await pressButton('Discard');

    expect(await screen.findByDisplayValue('Dee Carter')).toBeOnTheScreen();
  });

  test('survives rotation to a narrow window', async () => {
    await act(async () => setWindowWidth(600));

    expect(screen.getByDisplayValue('Luis A. Ortega')).toBeOnTheScreen();
    expect(screen.queryByText('Dee Carter')).toBeNull();
  });
});

test('Users says that the phone is offline before its first pull', async () => {
  const phone = await renderApp(admin, { networkState: 'offline' });

  await phone.navigate('Users');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
