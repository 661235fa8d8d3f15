import { createAnonymousClient } from '@tiedown/dev/testing/server/anonymousClient';
import { createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';
import memoize from 'lodash/memoize.js';

import { addInvitation } from './resources';
import type { RouteSamples } from './sampleRequest';
import type { Scenario } from './scenario';

const PASSWORD = 'blue flatbed';
const PROFILE = { displayName: 'Nia Brooks', phone: '+12145550177' };

async function requestCode({ server }: Scenario, email: string) {
  await server.database.deleteFrom('rateLimitCounters').execute();

  return { email, code: await createAnonymousClient(server).requestCode(email) };
}

export const ACCOUNT_SAMPLES: RouteSamples = {
  'POST /auth/login': memoize(async ({ driver }: Scenario) => {
    await driver.sendRequest('PUT', '/account/password', { newPassword: PASSWORD });
    return { body: { email: driver.email, password: PASSWORD } };
  }),
  'POST /auth/code/request': () => ({ body: { email: createUniqueEmail() } }),
  'POST /auth/code/verify': async (scenario) => ({
    body: await requestCode(scenario, scenario.driver.email),
  }),
  'POST /organisations': async (scenario) => {
    const credentials = await requestCode(scenario, createUniqueEmail());
    return { body: { ...credentials, name: 'Red River', displayName: 'Alex', password: PASSWORD } };
  },
  'PATCH /account': () => ({ body: PROFILE }),
  'PATCH /account: sets role to admin': ({
    server,
    otherDriver,
    pastAssignee,
    driver,
    dispatcher,
  }) => ({
    body: { ...PROFILE, role: 'admin' },
    async isStored() {
      const userIds = [otherDriver.id, pastAssignee.id, driver.id, dispatcher.id];
      return (await server.syncRepository.loadUsers(userIds)).some(({ role }) => role === 'admin');
    },
  }),
  'PUT /account/password': () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } }),
  'GET /invitations': async (scenario) => {
    await addInvitation(scenario);
    return {};
  },
  'POST /invitations': () => ({ body: { ...PROFILE, email: createUniqueEmail(), role: 'admin' } }),
  'POST /invitations/:id/resend': async (scenario) => ({
    params: { id: await addInvitation(scenario) },
  }),
  'DELETE /invitations/:id': async (scenario) => ({
    params: { id: await addInvitation(scenario) },
  }),
  'GET /users/:id': ({ driver }) => ({ params: { id: driver.id } }),
  'PATCH /users/:id': ({ driver }) => ({
    params: { id: driver.id },
    body: { ...PROFILE, role: 'admin', active: true },
  }),
};
