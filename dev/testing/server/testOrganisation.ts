import { randomUUID } from 'node:crypto';

import type { Move, MovePlan, OrganisationSettings, User } from '@tiedown/domain';
import { startSession } from '@tiedown/server/src/auth/sessions';

import { buildMoveItem, buildOrganisation, buildUser } from '../../builders';
import type { TestServer } from './testServer';
import { createTestUser, type TestUser } from './testUser';

type Server = Pick<TestServer, 'app' | 'clock' | 'authRepository' | 'insertOrganisation'>;

/** Like `createTestOrganisation`, with each user's client built by `createClient`. */
export async function createSignedInOrganisation<Client>(
  server: Omit<Server, 'app'>,
  createClient: (user: User, token: string) => Client,
  settings: Partial<OrganisationSettings> = {},
) {
  const createdAt = server.clock.getCurrentTime().toISOString();
  const organisation = buildOrganisation({ createdAt, ...settings });
  const admin = buildUser(organisation.id, 'admin', 'Alex Morgan');
  const dispatcher = buildUser(organisation.id, 'dispatcher', 'Dee Carter');
  const driver = buildUser(organisation.id, 'driver', 'Luis Ortega', { phone: '+12145550142' });
  const otherDriver = buildUser(organisation.id, 'driver', 'Sam Okafor');

  await server.insertOrganisation(
    organisation,
    [admin, dispatcher, driver, otherDriver].map((user) => ({ ...user, passwordHash: null })),
  );

  const signIn = async (user: User) => createClient(user, await startSession(server, user.id));

  return {
    organisation,
    admin: await signIn(admin),
    dispatcher: await signIn(dispatcher),
    driver: await signIn(driver),
    otherDriver: await signIn(otherDriver),
  };
}

/** Creates an organisation with signed-in users. Only `driver` has a phone number. */
export function createTestOrganisation(server: Server, settings?: Partial<OrganisationSettings>) {
  const createClient = (user: User, token: string) => createTestUser(server.app, user, token);

  return createSignedInOrganisation(server, createClient, settings);
}

/** Creates the move of `buildMovePlan` under a new id. Without `plan.driverId` it is a draft. */
export async function createTestMove(
  dispatcher: TestUser,
  plan: Partial<MovePlan> = {},
): Promise<Move> {
  const item = buildMoveItem({ id: randomUUID(), driverId: null, ...plan });
  await dispatcher.applyItems([item]);

  return dispatcher.pullMove(item.payload.id);
}
