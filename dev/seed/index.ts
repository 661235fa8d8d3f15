import { randomUUID } from 'node:crypto';

import { DEFAULT_ORGANISATION_SETTINGS, type Organisation, ROLES } from '@tiedown/domain';
import type { AuthRepository } from '@tiedown/server/src/auth/authRepository';
import { hashSecret } from '@tiedown/server/src/auth/secrets';

import type { NewUser } from '../testing/server/insertOrganisation';
import { DEMO_LOGINS } from './logins';

const DISPLAY_NAMES = { driver: 'Luis Ortega', dispatcher: 'Dee Carter', admin: 'Alex Morgan' };

/** A running server, on PostgreSQL or in memory. */
export interface SeedTarget {
  url: string;
  authRepository: AuthRepository;
  insertOrganisation: (organisation: Organisation, users: NewUser[]) => Promise<void>;
}

/** Creates the demo carrier, unless it exists. */
export async function seedDemoData(server: SeedTarget): Promise<void> {
  if (await server.authRepository.findAccount(DEMO_LOGINS.admin.email)) return;

  const organisation = {
    ...DEFAULT_ORGANISATION_SETTINGS,
    id: randomUUID(),
    name: 'Red River Auto Transport',
    createdAt: new Date().toISOString(),
  };
  const users = ROLES.map(async (role) => ({
    id: randomUUID(),
    orgId: organisation.id,
    role,
    displayName: DISPLAY_NAMES[role],
    email: DEMO_LOGINS[role].email,
    phone: null,
    active: true,
    passwordHash: await hashSecret(DEMO_LOGINS[role].password),
  }));

  await server.insertOrganisation(organisation, await Promise.all(users));
}
