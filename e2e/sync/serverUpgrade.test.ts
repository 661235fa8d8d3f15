import { createApiUser } from '@tiedown/dev/api/apiUser';
import { buildExpenseItem, buildVisitItems, PICKUP_STOP_ID } from '@tiedown/dev/builders';
import { startTestPhone } from '@tiedown/dev/testing/phone';
import { createTestMove, createTestOrganisation } from '@tiedown/dev/testing/server';
import { startServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { createTestDatabase } from '@tiedown/dev/testing/server/testDatabase';
import { createDatabase } from '@tiedown/server/src/database/database';
import { MIGRATIONS } from '@tiedown/server/src/database/migrations';
import { Migrator, sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';

/** The oldest schema that holds moves. */
const OLDEST_MIGRATION = '003_moves';

let previousServer, upgradedServer, driver, moveId, visitItems, previousMove, migratedMove;

/** Copies the tables and columns that `target` has. Creation order satisfies the foreign keys. */
async function copyRows(source, target) {
  const { rows: tables } = await sql`
    SELECT relname AS name FROM pg_class
    WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND relname NOT LIKE 'kysely%'
    ORDER BY oid
  `.execute(target);

  for (const table of tables.map(({ name }) => sql.table(name))) {
    const { rows } = await sql`SELECT json_agg(t)::text AS json FROM ${table} t`.execute(source);

    await sql`
      INSERT INTO ${table} OVERRIDING SYSTEM VALUE
      SELECT * FROM json_populate_recordset(NULL::${table}, ${rows[0].json})
    `.execute(target);
  }
}

/** Copies the server's data to a new database with the oldest schema. */
async function createOutdatedCopy(server) {
  const copy = await createTestDatabase('template0');

  const database = createDatabase(copy.url, server.logger);
  const provider = { getMigrations: async () => MIGRATIONS };
  await new Migrator({ db: database.withoutPlugins(), provider }).migrateTo(OLDEST_MIGRATION);
  await copyRows(server.database, database).finally(() => database.destroy());

  return copy;
}

async function loadMove(server) {
  const [move] = await server.syncRepository.loadMoves([moveId]);

  return move;
}

beforeAll(async () => {
  previousServer = await startServerWithoutJobs();
  const users = await createTestOrganisation(previousServer);
  driver = users.driver;
  const move = await createTestMove(users.dispatcher, { driverId: driver.id });
  moveId = move.id;
  visitItems = buildVisitItems(move, PICKUP_STOP_ID);
  await driver.applyItems(visitItems);
  // Otherwise a phone's first cycle would write, and get a cursor that the copy never issued.
  await driver.sendRequest('POST', '/acknowledgements', {
    messageIds: [],
    assignments: [{ moveId, assignedAt: move.assignedAt }],
  });
  previousMove = await loadMove(previousServer);

  const outdatedCopy = await createOutdatedCopy(previousServer);
  upgradedServer = await startServerWithoutJobs({ DATABASE_URL: outdatedCopy.url });
  migratedMove = await loadMove(upgradedServer);

  return async () => {
    await Promise.all([previousServer.close(), upgradedServer.close()]);
    await outdatedCopy.drop();
  };
});

test('the migrations keep a move and its records', () => {
  // The oldest schema has no column for vehicleIdentifier.
  const conditionReports = [{ ...previousMove.conditionReports[0], vehicleIdentifier: null }];

  expect(migratedMove).toEqual({ ...previousMove, conditionReports });
});

test('items that were applied before the upgrade are not applied again', async () => {
  await createApiUser(upgradedServer.url, driver).applyItems(visitItems);

  expect((await loadMove(upgradedServer)).stopEvents).toEqual(previousMove.stopEvents);
});

test('a phone with a non-empty outbox resumes syncing', async () => {
  const phone = await startTestPhone(previousServer, driver);
  await phone.setConnected(false);
  await phone.submitItems([buildExpenseItem({ moveId })]);

  phone.setServerUrl(upgradedServer.url);
  await phone.setConnected(true);

  expect(phone.getState()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  expect(phone.getState().replica.moves.get(moveId).move.expenses).toHaveLength(1);
});
