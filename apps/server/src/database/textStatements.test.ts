import { createTestDatabase } from '@tiedown/dev/testing/server/testDatabase';
import { beforeAll, beforeEach, expect, test } from 'vitest';

import { createLogger } from '../logger';
import { createDatabase } from './database';
import { executeText, sendWrite } from './textStatements';

const CHECK_VIOLATION = { code: '23514' };

let database;

beforeAll(async () => {
  const { url, drop } = await createTestDatabase('template0');
  database = createDatabase(url, createLogger('silent'));
  await executeText(database, 'CREATE TABLE amounts (value integer CHECK (value > 0))', []);

  return () => database.destroy().finally(drop);
});

beforeEach(async () => {
  await executeText(database, 'DELETE FROM amounts', []);
});

const insertAmount = (target, value) =>
  sendWrite(target, 'INSERT INTO amounts VALUES ($1)', [value]);

async function listAmounts(target = database) {
  const rows = await executeText(target, 'SELECT value FROM amounts ORDER BY value', []);

  return rows.map(({ value }) => value);
}

function commitAmounts(values) {
  return database.transaction().execute(async (transaction) => {
    for (const value of values) await insertAmount(transaction, value);
  });
}

test("commits all of a transaction's writes", async () => {
  await commitAmounts([1, 2]);

  expect(await listAmounts()).toEqual([1, 2]);
});

test("shows a write to the transaction's next query", async () => {
  const amounts = await database.transaction().execute(async (transaction) => {
    await insertAmount(transaction, 1);
    return listAmounts(transaction);
  });

  expect(amounts).toEqual([1]);
});

test.each([
  ['first', [-1, 2, 3]],
  ['last', [1, 2, -3]],
])('rolls a transaction back with the error of its %s write', async (_, values) => {
  await expect(commitAmounts(values)).rejects.toMatchObject(CHECK_VIOLATION);

  expect(await listAmounts()).toEqual([]);
});

test('rolls back the writes that are still running when the transaction throws', async () => {
  const result = database.transaction().execute(async (transaction) => {
    await insertAmount(transaction, 1);
    await insertAmount(transaction, -2);
    throw new Error('cancelled');
  });

  await expect(result).rejects.toThrow('cancelled');
  expect(await listAmounts()).toEqual([]);
});

test('prepares a statement again that was first sent after a failed write', async () => {
  const commitDoubled = (value) =>
    database.transaction().execute(async (transaction) => {
      await insertAmount(transaction, value);
      await sendWrite(transaction, 'UPDATE amounts SET value = value * $1', [2]);
    });
  await expect(commitDoubled(-1)).rejects.toMatchObject(CHECK_VIOLATION);

  await commitDoubled(1);

  expect(await listAmounts()).toEqual([2]);
});

test('throws the error of a write outside a transaction at once', async () => {
  await expect(insertAmount(database, -1)).rejects.toMatchObject(CHECK_VIOLATION);
});
