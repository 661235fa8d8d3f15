import { randomUUID } from 'node:crypto';

import {
  DEFAULT_ORGANISATION_SETTINGS,
  type Organisation,
  type OrganisationSettings,
  type Role,
  type User,
} from '@tiedown/domain';

import { DEMO_LOGINS, EMPTY_ORGANISATION_LOGIN } from './logins';

function buildOrganisation(
  name: string,
  settings: Partial<OrganisationSettings> = {},
): Organisation {
  return {
    ...DEFAULT_ORGANISATION_SETTINGS,
    ...settings,
    id: randomUUID(),
    name,
    createdAt: new Date().toISOString(),
  };
}

function buildUser(
  orgId: string,
  role: Role,
  displayName: string,
  email: string,
  phone: string | null,
): User {
  return { id: randomUUID(), orgId, role, displayName, email, phone, active: true };
}

export function buildDemoCarrier() {
  const organisation = buildOrganisation('Red River Auto Transport', {
    supportPhone: '+1 214 555 0100',
    address: '4100 Irving Blvd, Dallas, TX 75247',
    usdotNumber: '9900412',
    truckHeightM: 4.11,
    truckWidthM: 2.59,
    truckLengthM: 22.86,
    truckWeightKg: 36_287,
  });
  const { id } = organisation;

  const staff = {
    admin: buildUser(id, 'admin', 'Alex Morgan', DEMO_LOGINS.admin.email, '+12145550101'),
    dispatcher: buildUser(id, 'dispatcher', 'Dee Carter', DEMO_LOGINS.dispatcher.email, null),
    luis: buildUser(id, 'driver', 'Luis Ortega', DEMO_LOGINS.driver.email, '+12145550111'),
    tanya: buildUser(id, 'driver', 'Tanya Brooks', 'tanya@tiedown.test', '+12145550112'),
    marek: buildUser(id, 'driver', 'Marek Nowak', 'marek@tiedown.test', '+12145550113'),
    james: buildUser(id, 'driver', 'James Okafor', 'james@tiedown.test', null),
  };

  return { organisation, staff };
}

export type DemoStaff = ReturnType<typeof buildDemoCarrier>['staff'];

export function buildEmptyCarrier() {
  const organisation = buildOrganisation('Northstar Boat Haulers');
  const owner = buildUser(
    organisation.id,
    'admin',
    'Robin Lindqvist',
    EMPTY_ORGANISATION_LOGIN.email,
    null,
  );

  return { organisation, owner };
}
