import { buildExpenseItem, buildVisitItems, PICKUP_STOP_ID } from '@tiedown/dev/builders';
import { loseResponse, startAssignedDriver, startSyncServer } from '@tiedown/dev/testing/phone';
import { createTestDatabase } from '@tiedown/dev/testing/server/testDatabase';
import { createDatabase } from '@tiedown/server/src/database/database';
import { MIGRATIONS } from '@tiedown/server/src/database/migrations';
import { Migrator, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

/** The oldest schema that holds moves. */
const OLDEST_MIGRATION = '003_moves';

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

/** Returns the address of a copy of the server's data on the oldest schema. */
async function createOutdatedCopy(server) {
  const { url, drop } = await createTestDatabase('template0');
  onTestFinished(drop);

  const database = createDatabase(url, server.logger);
  const provider = { getMigrations: async () => MIGRATIONS };
  await new Migrator({ db: database.withoutPlugins(), provider }).migrateTo(OLDEST_MIGRATION);
  await copyRows(server.database, database).finally(() => database.destroy());

  return url;
}

test('migrates a populated database, and a phone with a non-empty outbox resumes syncing', async () => {
  const server = await startSyncServer();
  onTestFinished(server.close);
  const { phone, move, moveId, pullServerMove } = await startAssignedDriver(server);
  phone.interceptRequests('/sync/push', loseResponse);
  await phone.submitItems(buildVisitItems(move, PICKUP_STOP_ID));
  await phone.setConnected(false);
  await phone.submitItems([buildExpenseItem({ moveId })]);
  const previousMove = await pullServerMove();
  // The oldest schema has no column for vehicleIdentifier.
  const conditionReports = [{ ...previousMove.conditionReports[0], vehicleIdentifier: null }];

  const upgradedServer = await startSyncServer({ DATABASE_URL: await createOutdatedCopy(server) });
  onTestFinished(upgradedServer.close);
  expect(await upgradedServer.syncRepository.loadMoves([moveId])).toEqual([
    { ...previousMove, conditionReports },
  ]);

  phone.setServerUrl(upgradedServer.url);
  phone.clearInterceptors();
  await phone.setConnected(true);
  expect(phone.getState()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  expect(phone.getState().replica.moves.get(moveId).move.expenses).toHaveLength(1);
});
