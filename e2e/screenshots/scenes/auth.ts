import { type Carrier, createCarrier } from '@tiedown/dev/testing/browser';
import { pressExactButton } from '@tiedown/dev/testing/browser/interactions';
import { buildWrongCode, createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';
import type { Page } from 'playwright-core';

import { defineScene } from '../scene';

// The lock prompts as the app starts, so the fake is configured as soon as it is created.
const REJECT_BIOMETRICS_SCRIPT = `
  Object.defineProperty(window, 'phone', {
    configurable: true,
    set(value) {
      value.services.biometrics.setUserRecognised(false);
      Object.defineProperty(window, 'phone', { value });
    },
  });`;

interface Recipient {
  email: string;
  inbox: Carrier['inbox'];
}

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

function createRecipient({ inbox }: Carrier): Recipient {
  return { email: createUniqueEmail(), inbox };
}

async function inviteDriver(carrier: Carrier, recipient = createRecipient(carrier)) {
  const { email } = recipient;
  await carrier.admin.api.post('/invitations', {
    email,
    role: 'driver',
    displayName: 'Nia Brooks',
  });

  return recipient;
}

async function requestCode(page: Page, { email, inbox }: Recipient): Promise<string> {
  await fillField(page, 'Email', email);
  await pressExactButton(page, 'Email me a code');

  return inbox.takeCode(email);
}

function defineVerifiedScene(
  name: string,
  expectedText: string,
  createData: (carrier: Carrier) => Recipient | Promise<Recipient>,
) {
  return defineScene({
    name,
    role: null,
    createData,
    async runSteps({ page }, recipient) {
      await fillField(page, 'One-time code', await requestCode(page, recipient));
      await page.getByText(expectedText).waitFor();
    },
  });
}

function defineLockScene(name: string, isUsingPassword: boolean) {
  return defineScene({
    name,
    role: 'driver',
    async runSteps({ page, getUser }) {
      await page.evaluate(`localStorage.setItem('biometricLock.${getUser().id}', 'true')`);
      const initScript = await page.addInitScript(REJECT_BIOMETRICS_SCRIPT);
      await page.reload();
      await initScript.dispose();
      await page.getByText('Tiedown is locked').waitFor();
      if (isUsingPassword) await pressExactButton(page, 'Use password');
    },
  });
}

export default [
  defineScene({ name: 'sign-in', role: null }),
  defineScene({
    name: 'sign-in-invalid',
    role: null,
    async runSteps({ page }) {
      await fillField(page, 'Email', 'driver@example');
      await pressExactButton(page, 'Sign in');
      await page.getByText('This is required.').waitFor();
    },
  }),
  defineScene({
    name: 'sign-in-offline',
    role: null,
    networkState: 'offline',
    async runSteps({ page }) {
      await fillField(page, 'Email', 'driver@example.com');
      await fillField(page, 'Password', 'blue flatbed');
      await pressExactButton(page, 'Sign in');
      await page.getByText('Can’t reach the server').waitFor();
    },
  }),
  defineScene({
    name: 'sign-in-saving',
    role: null,
    networkState: 'stalled',
    async runSteps({ page }) {
      await fillField(page, 'Email', 'driver@example.com');
      await fillField(page, 'Password', 'blue flatbed');
      await pressExactButton(page, 'Sign in');
      await page.getByRole('progressbar').waitFor();
    },
  }),
  defineScene({
    name: 'sign-in-after-forced-sign-out',
    role: 'driver',
    createData: (carrier) => carrier,
    async runSteps({ page }, { admin, driver }) {
      await admin.api.patch(`/users/${driver.id}`, { active: false });
      await page.getByText('You were signed out').waitFor();
    },
  }),
  defineScene({
    name: 'sign-in-forgot-password',
    role: null,
    runSteps: ({ page }) => pressExactButton(page, 'Forgot password?'),
  }),
  defineScene({
    name: 'sign-in-code',
    role: null,
    createData: createRecipient,
    async runSteps({ page }, recipient) {
      await fillField(page, 'One-time code', (await requestCode(page, recipient)).slice(0, 3));
    },
  }),
  defineScene({
    name: 'sign-in-code-wrong',
    role: null,
    createData: createRecipient,
    async runSteps({ page }, recipient) {
      await fillField(page, 'One-time code', buildWrongCode(await requestCode(page, recipient)));
      await page.getByText('That code is wrong').waitFor();
    },
  }),
  defineVerifiedScene('sign-in-no-invitation', 'Ask your administrator', createRecipient),
  defineVerifiedScene('sign-in-welcome', 'Welcome to', inviteDriver),
  defineVerifiedScene('sign-in-invitation-choice', 'Choose your company', async (carrier) => {
    const otherCarrier = await createCarrier({ name: 'Gulf Coast Boat and Aircraft Haulage Co.' });

    return inviteDriver(otherCarrier, await inviteDriver(carrier));
  }),
  defineScene({
    name: 'create-organisation',
    role: null,
    async runSteps({ page }) {
      await pressExactButton(page, 'Create an organisation');
      await fillField(page, 'Organisation name', 'Red River Auto Transport');
      await fillField(page, 'Your name', 'Alex Morgan');
      await fillField(page, 'Password', 'flatbed');
    },
  }),
  defineLockScene('lock', false),
  defineLockScene('lock-password', true),
  defineScene({ name: 'profile', role: 'driver', runSteps: ({ navigate }) => navigate('Profile') }),
  defineScene({
    name: 'profile-offline',
    role: 'driver',
    networkState: 'offline',
    runSteps: ({ navigate }) => navigate('Profile'),
  }),
  defineScene({
    name: 'change-password-invalid',
    role: 'driver',
    async runSteps({ page, navigate }) {
      await navigate('ChangePassword');
      await fillField(page, 'New password', 'Password123');
      await pressExactButton(page, 'Save password');
      await page.getByText('Meet every requirement').waitFor();
    },
  }),
  defineScene({
    name: 'change-password-offline',
    role: 'driver',
    networkState: 'offline',
    async runSteps({ page, navigate }) {
      await navigate('ChangePassword');
      await page.getByRole('heading', { name: 'You’re offline' }).waitFor();
    },
  }),
];
