import { act, screen } from '@testing-library/react-native';
import {
  createCarrier,
  expectAccessibleControls,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@tiedown/dev/testing/app';

test('the empty Board counts a set-up step once it is saved', async () => {
  const { admin } = await createCarrier();
  await renderApp(admin);
  await pressButton('Add a support phone');

  await fillField('Support phone', '214 555 0100');
  await pressButton('Save');

  expect(await screen.findByText('2 of 4 done')).toBeOnTheScreen();
});

describe('organisation settings', () => {
  let admin, phone;

  beforeEach(async () => {
    ({ admin } = await createCarrier({ truckHeightM: 4.11, expenseCategories: ['Fuel', 'Tolls'] }));
    phone = await renderApp(admin);
    await phone.navigate('OrganisationSettings');
  });

  async function saveSettings() {
    await pressButton('Save');
    await screen.findByText('Settings saved');
    await phone.setNetworkState('online');
    await phone.syncNow();

    return (await admin.pullChanges()).organisation;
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
