import type { BrowserPhone, Carrier } from '@tiedown/dev/testing/browser';
import {
  chooseOption,
  fillField,
  pressButton,
  pressExactButton,
} from '@tiedown/dev/testing/browser/interactions';

import { defineScene, extendScene } from '../scene';
import { defineFirstPullScenes } from '../support/firstPullScenes';
import { LONG_EMAIL, LONG_PERSON_NAME } from '../support/longTexts';
import { defineQueryScenes, defineRequestScenes } from '../support/requestScenes';

/** Gives the driver two open moves, deactivates the other driver and invites a third. */
async function createTeam({ admin, driver, otherDriver, createMove }: Carrier) {
  await createMove();
  await createMove({ customerName: 'Peachtree Classic and Exotic Motor Sales' });
  await admin.api.patch(`/users/${otherDriver.id}`, { active: false });
  await admin.api.post('/invitations', {
    email: LONG_EMAIL,
    role: 'driver',
    displayName: LONG_PERSON_NAME,
  });
  await driver.pullChanges();

  return { userId: driver.id };
}

async function sendInvitation({ page }: BrowserPhone) {
  await fillField(page, 'Email', 'nia@example.com');
  await fillField(page, 'Name', 'Nia Brooks');
  await pressButton(page, 'Send invitation');
}

const users = defineScene({
  name: 'users',
  role: 'admin',
  runSteps: ({ navigate }) => navigate('Users'),
});
const team = defineScene({ ...users, createData: createTeam });
const inviteUser = defineScene({
  name: 'invite-user',
  role: 'admin',
  createData: () => null,
  runSteps: ({ navigate }) => navigate('InviteUser'),
});
const userDetail = defineScene({
  name: 'user-detail',
  role: 'admin',
  createData: createTeam,
  runSteps: ({ navigate }, params) => navigate('UserDetail', params),
});

export default [
  users,
  extendScene({ ...users, dependsOnWidth: true }, 'detail', async ({ page }) => {
    await page.getByRole('button', { name: /Luis Ortega.*@/ }).click();
    await page.getByRole('heading', { name: 'Details' }).waitFor();
  }),
  ...defineFirstPullScenes('users', 'admin', ({ navigate }) => navigate('Users')),
  defineScene({ ...team, name: 'users-long' }),
  extendScene(users, 'empty-search', ({ page }) =>
    page.getByLabel('Name, email or phone').fill('Zebulon'),
  ),
  defineScene({
    name: 'users-offline',
    role: 'admin',
    async runSteps({ page, navigate, setNetworkState }) {
      await setNetworkState('offline');
      await navigate('Users');
      await page.getByText('Invitations couldn’t be loaded').waitFor();
    },
  }),
  extendScene(team, 'saving', async ({ page, setNetworkState }) => {
    await pressButton(page, 'María');
    await setNetworkState('stalled');
    await pressButton(page, 'Resend invitation');
  }),

  inviteUser,
  extendScene({ ...team, name: inviteUser.name }, 'edit', async ({ page }) => {
    await pressButton(page, 'María');
    await pressButton(page, 'Edit invitation');
    await page.getByRole('button', { name: 'Send invitation', exact: true }).waitFor();
  }),
  ...defineRequestScenes(inviteUser, sendInvitation),
  extendScene(inviteUser, 'validation', async ({ page }) => {
    await pressButton(page, 'Send invitation');
    await page.getByText('This is required.').first().waitFor();
  }),
  extendScene(inviteUser, 'long', async ({ page }) => {
    await fillField(page, 'Email', LONG_EMAIL);
    await fillField(page, 'Name', LONG_PERSON_NAME);
  }),

  userDetail,
  ...defineQueryScenes(userDetail),
  extendScene(userDetail, 'saving', async ({ page, setNetworkState }) => {
    await chooseOption(page, 'Administrator');
    await setNetworkState('stalled');
    await pressExactButton(page, 'Save');
  }),
  extendScene(userDetail, 'validation', async ({ page }) => {
    await chooseOption(page, 'Dispatcher');
    await fillField(page, 'Name', '');
    await pressExactButton(page, 'Save');
    await page.getByText('This is required.').waitFor();
    await page.getByRole('heading', { name: 'Details' }).scrollIntoViewIfNeeded();
  }),
  extendScene(userDetail, 'deactivation', async ({ page }) => {
    await pressButton(page, 'Deactivate user');
    await page.getByText('Deactivate Luis Ortega?').click({ trial: true });
  }),
  defineScene({
    ...userDetail,
    name: 'user-detail-long',
    async createData({ admin, driver }) {
      await admin.api.patch(`/users/${driver.id}`, {
        displayName: LONG_PERSON_NAME,
        active: false,
      });

      return { userId: driver.id };
    },
  }),
];
