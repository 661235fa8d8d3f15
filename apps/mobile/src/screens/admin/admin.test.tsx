import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createCarrier,
  expectAccessibleControls,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@tiedown/dev/testing/app';
import { createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';
import { DEFAULT_ORGANISATION_SETTINGS } from '@tiedown/domain';

import { appendCategory } from './settings/settingsForm';
import { toFeetAndInches } from './settings/truckUnits';
import { listSetupSteps } from './setupSteps';
import { buildUserListRows } from './users/userListRows';

let admin, driver, createMove, inbox, phone;

async function setUpCarrier(settings) {
  ({ admin, driver, createMove, inbox } = await createCarrier(settings));
}

async function openScreen(routeName, params) {
  phone = await renderApp(admin);
  await phone.navigate(routeName, params);
}

async function fetchFromServer(route) {
  return (await act(() => admin.api.get(route))).data;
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
    await setUpCarrier();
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

test('the empty Board counts a set-up step once it is saved', async () => {
  await setUpCarrier();
  await renderApp(admin);
  await pressButton('Add a support phone');

  await fillField('Support phone', '214 555 0100');
  await pressButton('Save');

  expect(await screen.findByText('2 of 4 done')).toBeOnTheScreen();
});

describe('a pending invitation', () => {
  let email;

  beforeEach(async () => {
    await setUpCarrier();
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

  test('leaves the list when revoked', async () => {
    await pressButton('Revoke invitation');

    await waitFor(() => expect(screen.queryAllByText('Nia Brooks').length).toBe(0));
  });
});

describe('a user', () => {
  beforeEach(() => setUpCarrier());

  test('gets another role', async () => {
    await openScreen('Users');
    await pressButton('Luis Ortega');

    await pressControl('radio', 'Dispatcher');
    await pressButton('Save');
    await screen.findByText('Changes saved');

    expect(await fetchFromServer(`/users/${driver.id}`)).toMatchObject({ role: 'dispatcher' });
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

describe('organisation settings', () => {
  beforeEach(async () => {
    await setUpCarrier({ truckHeightM: 4.11, expenseCategories: ['Fuel', 'Tolls'] });
    await openScreen('OrganisationSettings');
  });

  async function saveSettings() {
    await pressButton('Save');
    await screen.findByText('Settings saved');
    await phone.setNetworkState('online');
    await phone.syncNow();

    return (await fetchFromServer('/sync/pull')).organisation;
  }

  test('have accessible controls', () => {
    expectAccessibleControls();
  });

  test('saved offline keep what another administrator changed meanwhile', async () => {
    const payload = { usdotNumber: '2841937' };
    await phone.setNetworkState('offline');
    await act(() =>
      admin.applyItems([
        { id: phone.services.createId(), entity: 'organisation', op: 'update', payload },
      ]),
    );

    await fillField('Tracking interval', '120');

    expect(await saveSettings()).toMatchObject({ ...payload, trackingIntervalSec: 120 });
  });

  test('store feet as metres', async () => {
    await fillField('Height', '13.5');

    expect((await saveSettings()).truckHeightM).toBeCloseTo(4.1148, 6);
  });

  test('keep the exact dimensions when only the units change', async () => {
    await pressControl('radio', 'Kilometres');

    expect(await saveSettings()).toMatchObject({ distanceUnit: 'km', truckHeightM: 4.11 });
  });

  test('save the edited categories, including one that was only typed', async () => {
    await pressButton('Remove Tolls');
    await fillField('New category', 'Permits');
    await pressButton('Add category');
    await fillField('New category', 'Ferries');

    expect((await saveSettings()).expenseCategories).toEqual(['Fuel', 'Permits', 'Ferries']);
  });

  test.each([
    ['Tracking interval', '29', 'Enter 30 or more.'],
    ['Height', '136', 'Enter more than 0, up to 32.'],
  ])('refuse the %s %s', async (label, text, expectedMessage) => {
    await fillField(label, text);

    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

test.each(['  ', ' fuel '])('the category %j is not added to Fuel', (name) => {
  expect(appendCategory(['Fuel'], name)).toEqual(['Fuel']);
});

test.each([
  [13.5, { feet: 13, inches: 6 }],
  [13.99, { feet: 14, inches: 0 }],
])('%d feet are %j', (decimalFeet, expected) => {
  expect(toFeetAndInches(decimalFeet)).toEqual(expected);
});

test.each([
  [{}, 1, []],
  [{ supportPhone: '214 555 0100' }, 2, ['invite', 'supportPhone']],
  [{ address: 'Dallas, TX', truckHeightM: 4 }, 1, ['company', 'truck']],
])('the settings %j with a team of %i complete the steps %j', (settings, teamSize, expected) => {
  const steps = listSetupSteps({ ...DEFAULT_ORGANISATION_SETTINGS, ...settings }, teamSize);

  expect(steps.filter((step) => step.isDone).map((step) => step.name)).toEqual(expected);
});
