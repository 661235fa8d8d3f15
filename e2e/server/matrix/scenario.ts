import { randomUUID } from 'node:crypto';

import {
  ATLANTA_DROPOFF,
  buildCheckInItem,
  buildExceptionItem,
  buildExpenseItem,
  buildItem,
  buildMessageItem,
  buildMoveItem,
  buildReportItem,
  buildServiceRecordItem,
  DALLAS_PICKUP,
} from '@tiedown/dev/builders';
import {
  createTestOrganisation,
  createTestUser,
  type TestServer,
  type TestUser,
} from '@tiedown/dev/testing/server';
import { createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';
import { type User, userSchema } from '@tiedown/domain';
import { startSession } from '@tiedown/server/src/auth/sessions';

/** Is in every record of the scenario, so that a response which discloses one can be detected. */
export const PRIVATE_TEXT = 'Confidential';

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Adds a signed-in user with the organisation and role of `sourceUser`. */
async function cloneUser(server: TestServer, sourceUser: User) {
  const user = { ...userSchema.parse(sourceUser), id: randomUUID(), email: createUniqueEmail() };
  await server.database
    .insertInto('users')
    .values({ ...user, changeCounter: 0 })
    .execute();

  return createTestUser(server.app, user, await startSession(server, user.id));
}

/** Adds a move that is reassigned from `pastAssignee` to `driver`, and returns its plan. */
export async function addReassignedMove({
  dispatcher,
  pastAssignee,
  driver,
}: Record<'dispatcher' | 'pastAssignee' | 'driver', TestUser>) {
  const creation = buildMoveItem({
    id: randomUUID(),
    customerName: PRIVATE_TEXT,
    driverId: pastAssignee.id,
    stops: [{ ...DALLAS_PICKUP, name: PRIVATE_TEXT }, ATLANTA_DROPOFF],
  });
  const plan = { ...creation.payload, driverId: driver.id };
  await dispatcher.applyItems([creation, buildItem('move', 'update', { ...plan, revision: 1 })]);

  return plan;
}

/** Creates the matrix's actors, and a reassigned move that is in progress. */
export async function createScenario(server: TestServer) {
  const { admin, dispatcher, driver, otherDriver } = await createTestOrganisation(server);
  const foreignUsers = await createTestOrganisation(server);
  const pastAssignee = await cloneUser(server, driver);
  const deactivatedAdmin = await cloneUser(server, admin);
  await admin.sendRequest('PATCH', `/users/${deactivatedAdmin.id}`, { active: false });

  const plan = await addReassignedMove({ dispatcher, pastAssignee, driver });
  const moveId = plan.id;
  const message = buildMessageItem({ toUserId: driver.id, body: PRIVATE_TEXT });
  await dispatcher.applyItems([message]);

  const checkIn = buildCheckInItem({ moveId });
  const report = buildReportItem({ moveId, notes: PRIVATE_TEXT });
  const serviceRecord = buildServiceRecordItem({ moveId, description: PRIVATE_TEXT });
  const exception = buildExceptionItem({ moveId, description: PRIVATE_TEXT });
  const expense = buildExpenseItem({ moveId, note: PRIVATE_TEXT });
  await driver.applyItems([checkIn, report, serviceRecord, exception, expense]);

  return {
    server,
    moveId,
    plan,
    items: { message, checkIn, report, serviceRecord, exception, expense },
    admin,
    dispatcher,
    driver,
    otherDriver,
    pastAssignee,
    foreignDriver: foreignUsers.driver,
    /** By column heading. */
    actors: {
      Anonymous: { id: randomUUID(), token: '' },
      Deactivated: deactivatedAdmin,
      'Other organisation': foreignUsers.admin,
      'Other driver': otherDriver,
      'Past assignee': pastAssignee,
      Driver: driver,
      Dispatcher: dispatcher,
      Admin: admin,
    },
  };
}
