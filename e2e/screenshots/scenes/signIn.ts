import type { BrowserPhone } from '@tiedown/dev/testing/browser';
import { fillField, pressExactButton } from '@tiedown/dev/testing/browser/interactions';
import { createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';

import { defineScene, extendScene } from '../scene';
import { LONG_EMAIL, LONG_ORGANISATION_NAME, LONG_PERSON_NAME } from '../support/longTexts';
import { defineRequestScenes } from '../support/requestScenes';

async function fillCredentials({ page }: BrowserPhone) {
  await fillField(page, 'Email', createUniqueEmail('Nia'));
  await fillField(page, 'Password', 'blue flatbed');
}

async function fillOrganisation(phone: BrowserPhone) {
  await fillField(phone.page, 'Organisation name', 'Red River Auto Transport');
  await fillField(phone.page, 'Your name', 'Nia Brooks');
  await fillCredentials(phone);
}

const signIn = defineScene({ name: 'sign-in', role: null });
const forgotPassword = defineScene({
  name: 'forgot-password',
  role: null,
  runSteps: ({ navigate }) => navigate('ForgotPassword', { email: 'driver@example.com' }),
});
const createOrganisation = defineScene({
  name: 'create-organisation',
  role: null,
  runSteps: ({ page }) => pressExactButton(page, 'Create an organisation'),
});

export default [
  signIn,
  ...defineRequestScenes(signIn, async (phone) => {
    await fillCredentials(phone);
    await pressExactButton(phone.page, 'Sign in');
  }),
  extendScene(signIn, 'error-credentials', async (phone) => {
    await fillCredentials(phone);
    await pressExactButton(phone.page, 'Sign in');
    await phone.page.getByText('don’t match').scrollIntoViewIfNeeded();
  }),
  extendScene(signIn, 'validation', async ({ page }) => {
    await fillField(page, 'Email', 'driver@example');
    await pressExactButton(page, 'Sign in');
    await page.getByText('This is required.').waitFor();
  }),
  extendScene(signIn, 'long', ({ page }) => fillField(page, 'Email', LONG_EMAIL)),
  defineScene({
    name: 'sign-in-after-forced-sign-out',
    role: 'driver',
    createData: (carrier) => carrier,
    async runSteps({ page }, { admin, driver }) {
      await admin.api.patch(`/users/${driver.id}`, { active: false });
      await page.getByText('You were signed out').waitFor();
    },
  }),

  forgotPassword,
  ...defineRequestScenes(forgotPassword, ({ page }) => pressExactButton(page, 'Email me a code')),
  extendScene(forgotPassword, 'validation', async ({ page }) => {
    await fillField(page, 'Email', 'driver@example');
    await pressExactButton(page, 'Email me a code');
  }),
  extendScene(forgotPassword, 'long', ({ page }) => fillField(page, 'Email', LONG_EMAIL)),

  createOrganisation,
  ...defineRequestScenes(createOrganisation, async (phone) => {
    await fillOrganisation(phone);
    await pressExactButton(phone.page, 'Continue');
  }),
  extendScene(createOrganisation, 'validation', async ({ page }) => {
    await fillField(page, 'Password', 'flatbed');
    await pressExactButton(page, 'Continue');
    await page.getByText('This is required.').first().waitFor();
  }),
  extendScene(createOrganisation, 'long', async ({ page }) => {
    await fillField(page, 'Organisation name', LONG_ORGANISATION_NAME);
    await fillField(page, 'Your name', LONG_PERSON_NAME);
    await fillField(page, 'Email', LONG_EMAIL);
  }),
];
