import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createCarrier,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@tiedown/dev/testing/app';

const PASSWORD = 'blue flatbed';
const NEW_PASSWORD = 'green trailer';

let admin, driver, phone;

beforeEach(async () => {
  ({ admin, driver } = await createCarrier());
  await driver.api.put('/account/password', { newPassword: PASSWORD });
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

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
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

  const credentials = { email: driver.email, password: NEW_PASSWORD };
  expect(await admin.api.post('/auth/login', credentials)).toMatchObject({ status: 200 });
});

test('reports a wrong current password beside its field', async () => {
  await submitPasswordChange('wrong');

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
});
