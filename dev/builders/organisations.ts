import { randomUUID } from 'node:crypto';

import {
  DEFAULT_ORGANISATION_SETTINGS,
  type Organisation,
  type Role,
  type User,
} from '@tiedown/domain';

import { createUniqueEmail } from '../testing/server/oneTimeCodes';

export function buildOrganisation(overrides: Partial<Organisation> = {}): Organisation {
  return {
    ...DEFAULT_ORGANISATION_SETTINGS,
    id: randomUUID(),
    name: 'Red River Auto Transport',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildUser(
  orgId: string,
  role: Role,
  displayName: string,
  {
    email = createUniqueEmail(displayName),
    phone = null,
  }: Partial<Pick<User, 'email' | 'phone'>> = {},
): User {
  return { id: randomUUID(), orgId, role, displayName, email, phone, active: true };
}
