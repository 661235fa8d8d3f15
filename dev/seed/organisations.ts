import { buildOrganisation, buildUser } from '../builders';
import { DEMO_LOGINS, EMPTY_ORGANISATION_LOGIN } from './logins';

export function buildDemoCarrier() {
  const organisation = buildOrganisation({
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
    admin: buildUser(id, 'admin', 'Alex Morgan', {
      email: DEMO_LOGINS.admin.email,
      phone: '+12145550101',
    }),
    dispatcher: buildUser(id, 'dispatcher', 'Dee Carter', { email: DEMO_LOGINS.dispatcher.email }),
    luis: buildUser(id, 'driver', 'Luis Ortega', {
      email: DEMO_LOGINS.driver.email,
      phone: '+12145550111',
    }),
    tanya: buildUser(id, 'driver', 'Tanya Brooks', {
      email: 'tanya@tiedown.test',
      phone: '+12145550112',
    }),
    marek: buildUser(id, 'driver', 'Marek Nowak', {
      email: 'marek@tiedown.test',
      phone: '+12145550113',
    }),
    james: buildUser(id, 'driver', 'James Okafor', { email: 'james@tiedown.test' }),
  };

  return { organisation, staff };
}

export type DemoStaff = ReturnType<typeof buildDemoCarrier>['staff'];

export function buildEmptyCarrier() {
  const organisation = buildOrganisation({ name: 'Northstar Boat Haulers' });
  const owner = buildUser(organisation.id, 'admin', 'Robin Lindqvist', {
    email: EMPTY_ORGANISATION_LOGIN.email,
  });

  return { organisation, owner };
}
