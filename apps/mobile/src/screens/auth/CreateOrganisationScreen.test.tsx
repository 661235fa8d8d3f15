import { screen } from '@testing-library/react-native';
import { createCarrier, fillField, pressButton, renderApp } from '@tiedown/dev/testing/app';
import { createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';

const PASSWORD = 'blue flatbed';

let email, inbox;

beforeEach(async () => {
  ({ inbox } = await createCarrier());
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
  await screen.findByText('Check your email');

  await fillField('One-time code', await inbox.takeCode(email));

  expect(await screen.findByRole('tab', { name: 'Board' })).toBeSelected();
});

test("ends the set-up checklist's invitation on Users, ready for the next", async () => {
  await fillField('Password', PASSWORD);
  await pressButton('Continue');
  await screen.findByText('Check your email');
  await fillField('One-time code', await inbox.takeCode(email));

  await pressButton(/^Invite your team/);
  await fillField('Email', createUniqueEmail());
  await fillField('Name', 'Nia Brooks');
  await pressButton('Send invitation');

  expect(await screen.findByRole('button', { name: 'Invite user' })).toBeOnTheScreen();
});

test('keeps the details when going back from the code', async () => {
  await fillField('Password', PASSWORD);
  await pressButton('Continue');
  await screen.findByText('Check your email');

  await pressButton('Back');

  expect(await screen.findByLabelText('Organisation name')).toHaveDisplayValue('Gulf Coast');
});
