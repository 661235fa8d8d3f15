import { randomUUID } from 'node:crypto';

import {
  buildEditItem,
  buildExpenseItem,
  buildInAppMessageItem,
  buildMoveItem,
  buildVisitItems,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import {
  createTestMove,
  createTestOrganisation,
  openTestSocket,
  waitForJobs,
} from '@tiedown/dev/testing/server';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { sql } from 'kysely';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, test } from 'vitest';
import { z } from 'zod';

import { buildJob } from '../jobs/jobQueue';
import { createPostgresSyncRepository } from './postgresSyncRepository';
import { pullChanges } from './pullChanges';
import { pushItems } from './pushItems';
import { updateMessage, updateMove } from './serverUpdates';

const server = setUpServerWithoutJobs();
let orgId, admin, dispatcher, driver, otherDriver, move;

beforeEach(async () => {
  ({ admin, dispatcher, driver, otherDriver } = await createTestOrganisation(server));
  move = await createTestMove(dispatcher, { driverId: driver.id });
  orgId = move.orgId;
});

const changeUser = (user, change) => admin.sendRequest('PATCH', `/users/${user.id}`, change);

async function countQueries(run) {
  let queryCount = 0;
  const database = server.database.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => {
      queryCount += 1;
      return result;
    },
  });

  await run({ ...server, syncRepository: createPostgresSyncRepository({ ...server, database }) });

  return queryCount;
}

describe('query count', () => {
  async function countVisitQueries(moveCount) {
    const creations = times(moveCount, () =>
      buildMoveItem({ id: randomUUID(), driverId: driver.id }),
    );
    await dispatcher.applyItems(creations);
    const items = creations.flatMap(({ payload }) => buildVisitItems(payload, PICKUP_STOP_ID));

    return countQueries((dependencies) => pushItems(dependencies, driver, items));
  }

  test('is the same for a push to 25 moves as for a push to one', async () => {
    expect(await countVisitQueries(25)).toBe(await countVisitQueries(1));
  });

  test('is one for a pull with no change', async () => {
    const { cursor: since } = await driver.pullChanges();

    const queryCount = await countQueries((options) => pullChanges(options, driver, { since }));

    expect(queryCount).toBe(1);
  });
});

test('rewrites no row that a push left unchanged', async () => {
  const listStopVersions = () =>
    sql`SELECT xmin::text FROM stops WHERE move_id = ${move.id}`.execute(server.database);
  const versionsBefore = await listStopVersions();

  await driver.applyItems([buildExpenseItem({ moveId: move.id })]);

  expect(await listStopVersions()).toEqual(versionsBefore);
});

test('rejects only the item whose value PostgreSQL refuses', async () => {
  await sql`ALTER TABLE expenses ADD CHECK (note <> 'refused')`.execute(server.database);
  const notes = ['first', 'second', 'refused', 'fourth', 'fifth'];

  const results = await driver.pushItems(
    notes.map((note) => buildExpenseItem({ moveId: move.id, note })),
  );

  const { expenses } = await dispatcher.pullMove(move.id);
  expect(expenses.map(({ note }) => note)).toEqual(['first', 'second', 'fourth', 'fifth']);
  expect(results[2].error).toEqual({
    code: 'invalid_payload',
    message: expect.stringContaining('note'),
  });
});

test('detects a restore although the counter has reached its old value again', async () => {
  const { cursor } = await driver.pullChanges();
  await server.database
    .updateTable('changeTokens')
    .set({ changeToken: randomUUID() })
    .where('orgId', '=', orgId)
    .execute();
  await createTestMove(dispatcher);

  expect((await driver.pullChanges(cursor)).resetReason).toBe('unknown_cursor');
});

describe('a changed user', () => {
  test('gets 401 once deactivated', async () => {
    await changeUser(otherDriver, { active: false });

    expect((await otherDriver.sendRequest('GET', '/sync/pull')).statusCode).toBe(401);
  });

  test('cannot finish a push that was authenticated before the deactivation', async () => {
    await changeUser(dispatcher, { active: false });

    const result = pushItems(server, dispatcher, [buildEditItem(move)]);

    await expect(result).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('cannot be assigned a move once deactivated', async () => {
    await changeUser(otherDriver, { active: false });

    const [result] = await admin.pushItems([buildEditItem(move, { driverId: otherDriver.id })]);

    expect(result.error.code).toBe('driver_unavailable');
  });

  test("still takes a driver's reply for the other dispatchers once deactivated", async () => {
    await changeUser(dispatcher, { active: false });

    await driver.applyItems([buildInAppMessageItem(dispatcher.id)]);

    expect((await admin.pullChanges()).messages).toHaveLength(1);
  });

  test('pulls everything again in a new role', async () => {
    const { cursor } = await otherDriver.pullChanges();
    await changeUser(otherDriver, { role: 'dispatcher' });

    const page = await otherDriver.pullChanges(cursor);

    expect(page).toMatchObject({ resetReason: 'role_changed', moves: [{ id: move.id }] });
  });

  test("stops being a dispatcher on drivers' phones once demoted", async () => {
    const { cursor } = await driver.pullChanges();
    await changeUser(dispatcher, { role: 'driver' });

    const { users } = await driver.pullChanges(cursor);

    expect(users).toMatchObject([{ id: driver.id }, { id: dispatcher.id, role: 'driver' }]);
  });
});

test("runs a planner's job once for the net change of a repeated batch", async () => {
  const job = { name: 'count_expenses', dataSchema: z.object({ addedCount: z.number() }) };
  const handledData = [];
  await server.jobQueue.registerHandler(job, async (data) => void handledData.push(data));
  const planMoveJobs = ({ previous, current }) => [
    buildJob(job, { addedCount: current.expenses.length - previous.expenses.length }),
  ];
  const dependencies = { ...server, jobPlanners: [{ planMoveJobs }] };
  const items = times(3, () => buildExpenseItem({ moveId: move.id }));

  await pushItems(dependencies, driver, items);
  await pushItems(dependencies, driver, items);
  await waitForJobs(server);

  expect(handledData).toEqual([{ addedCount: 3 }]);
});

describe('an update by the server', () => {
  const routeGeometry = { type: 'LineString', coordinates: times(3, (index) => [index, index]) };
  const setGeometry = (current) => ({ ...current, routeGeometry });

  test('reaches the next pull with the revision unchanged', async () => {
    const { cursor } = await driver.pullChanges();

    await updateMove(server, { orgId, moveId: move.id }, setGeometry);

    expect((await driver.pullChanges(cursor)).moves).toEqual([{ ...move, routeGeometry }]);
  });

  test("invalidates the driver's phone", async () => {
    const { frames } = await openTestSocket(server, driver.token);

    await updateMove(server, { orgId, moveId: move.id }, setGeometry);

    await expect.poll(() => frames).toEqual([{ topic: 'invalidate' }]);
  });

  test('changes a delivery status', async () => {
    const item = buildInAppMessageItem(driver.id);
    await dispatcher.applyItems([item]);
    const { cursor } = await dispatcher.pullChanges();

    await updateMessage(server, { orgId, messageId: item.payload.id }, (message) => ({
      ...message,
      deliveryStatus: 'failed',
    }));

    const { messages } = await dispatcher.pullChanges(cursor);
    expect(messages).toMatchObject([{ deliveryStatus: 'failed' }]);
  });
});
