import { buildExpenseItem, NOW } from '@tiedown/dev/builders';
import { createTestPhone } from '@tiedown/dev/testing/phone';
import { createTestMove, createTestOrganisation } from '@tiedown/dev/testing/server';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import range from 'lodash/range';
import { expect, test } from 'vitest';

import { USER_DATABASE_MIGRATIONS } from './migrations';
import { openMigratedDatabase } from './openMigratedDatabase';

const server = setUpServerWithoutJobs();

/** An outbox row as version 1 stored it. It must not follow later changes to `OutboxEntry`. */
function buildFirstVersionEntry(moveId) {
  const item = buildExpenseItem({ moveId });

  return {
    id: item.id,
    item,
    changeId: item.id,
    targetId: moveId,
    fileIds: [],
    createdAt: NOW,
    status: 'pending',
    attempts: 0,
    lastError: null,
    reconciledAt: null,
    resendStartedAt: null,
  };
}

/** Creates a phone whose database is at `version` and holds one unsent expense. */
async function createOutdatedPhone(version) {
  const { dispatcher, driver } = await createTestOrganisation(server);
  const move = await createTestMove(dispatcher, { driverId: driver.id });
  const phone = createTestPhone(server.url);
  const openWith = (migrations) =>
    openMigratedDatabase(phone.openDatabase, `user-${driver.id}.db`, migrations);

  const entry = buildFirstVersionEntry(move.id);
  const database = await openWith(USER_DATABASE_MIGRATIONS.slice(0, 1));
  await database.runStatement('INSERT INTO outbox (id, document) VALUES (?, ?)', [
    entry.id,
    JSON.stringify(entry),
  ]);
  await database.close();
  await (await openWith(USER_DATABASE_MIGRATIONS.slice(0, version))).close();

  return { phone, driver, openWith, pullServerMove: () => dispatcher.pullMove(move.id) };
}

test.each(range(1, USER_DATABASE_MIGRATIONS.length))(
  'sends the outbox of a version %i database after migrating it',
  async (version) => {
    const { phone, driver, pullServerMove } = await createOutdatedPhone(version);

    await phone.signIn(driver);

    expect((await pullServerMove()).expenses).toHaveLength(1);
  },
);

test('gives a move that version 4 stored an empty reviewedRecordIds', async () => {
  const { openWith } = await createOutdatedPhone(4);
  const outdatedDatabase = await openWith(USER_DATABASE_MIGRATIONS.slice(0, 4));
  await outdatedDatabase.runScript(`INSERT INTO moves (id, document) VALUES ('1', '{"move":{}}')`);
  await outdatedDatabase.close();

  const database = await openWith(USER_DATABASE_MIGRATIONS);

  expect(await database.selectRows('SELECT document FROM moves')).toEqual([
    { document: '{"move":{"reviewedRecordIds":[]}}' },
  ]);
});

test('changes nothing if a migration fails', async () => {
  const { phone, driver, openWith, pullServerMove } = await createOutdatedPhone(1);

  const opening = openWith([...USER_DATABASE_MIGRATIONS, 'DELETE FROM outbox; INVALID SQL']);
  await expect(opening).rejects.toThrow(/syntax error/);

  await phone.signIn(driver);
  expect((await pullServerMove()).expenses).toHaveLength(1);
});

test('refuses a database that a newer app wrote', async () => {
  const { openWith } = await createOutdatedPhone(2);

  await expect(openWith(USER_DATABASE_MIGRATIONS.slice(0, 1))).rejects.toThrow(
    'user_version must be at most 1, found 2',
  );
});
