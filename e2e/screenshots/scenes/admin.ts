import type { Carrier } from '@tiedown/dev/testing/browser';

import { defineScene } from '../scene';

async function createTeam(carrier: Carrier) {
  const { admin, otherDriver, createMove } = carrier;

  await createMove();
  await createMove({ customerName: 'Peachtree Classic and Exotic Motor Sales' });
  await admin.api.patch(`/users/${otherDriver.id}`, { active: false });
  await admin.api.post('/invitations', {
    email: 'maria.villanueva@example.com',
    role: 'driver',
    displayName: 'María de los Ángeles Villanueva-Castillo',
  });
  await carrier.driver.pullChanges();

  return carrier;
}

export default [
  defineScene({
    name: 'setup-checklist',
    role: 'admin',
    createData: () => null,
    runSteps: ({ page }) => page.getByText('Enter your truck’s size').scrollIntoViewIfNeeded(),
  }),
  defineScene({ name: 'users', role: 'admin', runSteps: ({ navigate }) => navigate('Users') }),
  defineScene({
    name: 'users-loading',
    role: 'admin',
    networkState: 'stalled',
    runSteps: ({ navigate }) => navigate('Users'),
  }),
  defineScene({
    name: 'users-offline-no-match',
    role: 'admin',
    async runSteps({ page, navigate, setNetworkState }) {
      await setNetworkState('offline');
      await navigate('Users');
      await page.getByLabel('Name, email or phone').fill('Zebulon');
      await page.getByText('Invitations couldn’t be loaded').waitFor();
    },
  }),
  defineScene({
    name: 'users-invitation',
    role: 'admin',
    createData: createTeam,
    async runSteps({ page, navigate }) {
      await navigate('Users');
      await page.getByRole('button', { name: 'María' }).click();
      await page.getByRole('button', { name: 'Revoke invitation' }).click({ trial: true });
    },
  }),
  defineScene({
    name: 'users-invite',
    role: 'admin',
    runSteps: ({ navigate }) => navigate('InviteUser'),
  }),
  defineScene({
    name: 'users-invite-invalid',
    role: 'admin',
    async runSteps({ page, navigate }) {
      await navigate('InviteUser');
      await page.getByRole('button', { name: 'Send invitation' }).click();
      await page.getByText('This is required.').first().waitFor();
    },
  }),
  defineScene({
    name: 'user-detail',
    role: 'admin',
    createData: createTeam,
    async runSteps({ page, navigate }, { driver }) {
      await navigate('UserDetail', { userId: driver.id });
      await page.getByText('2 open moves').waitFor();
    },
  }),
  defineScene({
    name: 'user-detail-deactivation',
    role: 'admin',
    createData: createTeam,
    async runSteps({ page, navigate }, { driver }) {
      await navigate('UserDetail', { userId: driver.id });
      await page.getByRole('button', { name: 'Deactivate user' }).click();
      await page.getByText('Deactivate Luis Ortega?').click({ trial: true });
    },
  }),
  defineScene({
    name: 'user-detail-offline',
    role: 'admin',
    createData: createTeam,
    async runSteps({ page, navigate, setNetworkState }, { otherDriver }) {
      await setNetworkState('offline');
      await navigate('UserDetail', { userId: otherDriver.id });
      await page.getByRole('heading', { name: 'You’re offline' }).waitFor();
    },
  }),
  defineScene({
    name: 'organisation-settings',
    role: 'admin',
    runSteps: ({ navigate }) => navigate('OrganisationSettings'),
  }),
  defineScene({
    name: 'organisation-settings-error',
    role: 'admin',
    networkState: 'failing',
    runSteps: ({ navigate }) => navigate('OrganisationSettings'),
  }),
  defineScene({
    name: 'organisation-settings-invalid',
    role: 'admin',
    async runSteps({ page, navigate }) {
      await navigate('OrganisationSettings');
      await page.getByLabel('Weight').fill('800000');
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByText('Enter more than 0').scrollIntoViewIfNeeded();
    },
  }),
];
