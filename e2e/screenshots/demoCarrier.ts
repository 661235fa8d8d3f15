import { createApiUser } from '@tiedown/dev/api/apiUser';
import { DEMO_LOGINS } from '@tiedown/dev/seed/logins';
import { getBackendUrls } from '@tiedown/dev/testing/browser';
import { type Role, signInResponseSchema } from '@tiedown/domain';
import axios from 'axios';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';

const seedDemoCarrier = once(() => axios.post(`${getBackendUrls().controlUrl}/demo-carrier`, {}));

/** Seeds the demo carrier on first use, so that a run whose scenes do not show it starts sooner. */
export const signInDemoUser = memoize(async (role: Role) => {
  await seedDemoCarrier();

  const { apiUrl } = getBackendUrls();
  const { data } = await axios.post<unknown>(`${apiUrl}/auth/login`, DEMO_LOGINS[role]);
  const { user, token } = signInResponseSchema.parse(data);

  return createApiUser(apiUrl, { ...user, token });
});
