import { randomUUID } from 'node:crypto';

import { buildExpenseItem } from '@tiedown/dev/builders';
import { driveSampleMove } from '@tiedown/dev/testing/documents/driveSampleMove';
import { SAMPLE_MOVES } from '@tiedown/dev/testing/documents/sampleMoves';
import { createTestMove, createTestOrganisation } from '@tiedown/dev/testing/server';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { beforeEach, expect, test } from 'vitest';

import { createPostgresSyncRepository } from '../sync/postgresSyncRepository';
import { pushItems } from '../sync/pushItems';
import { loadMoves } from './loadMoves';

const server = setUpServerWithoutJobs();
let dispatcher, driver, move;

beforeEach(async () => {
  ({ dispatcher, driver } = await createTestOrganisation(server));
  move = await createTestMove(dispatcher, { driverId: driver.id });
});

const loadThroughCache = (moveId) =>
  server.syncRepository.runInSnapshot((snapshot) => snapshot.loadMoves([moveId]));

test('returns a saved move without loading it again', async () => {
  const [firstResult] = await loadThroughCache(move.id);
  const [secondResult] = await loadThroughCache(move.id);

  expect(secondResult).toBe(firstResult);
});

test('keeps a move that another process saved once its driver has pulled it', async () => {
  const otherProcess = { ...server, syncRepository: createPostgresSyncRepository(server) };
  await pushItems(otherProcess, driver, [buildExpenseItem({ moveId: move.id })]);
  await driver.pullChanges();

  const [firstResult] = await loadThroughCache(move.id);
  const [secondResult] = await loadThroughCache(move.id);

  expect(secondResult).toBe(firstResult);
});

test('holds exactly what the database stores', async () => {
  const users = { dispatcher, driver: { ...driver, uploadFile: async () => {} } };
  const { id: moveId } = await driveSampleMove(users, SAMPLE_MOVES.longContent, {
    renderImage: Buffer.from,
  });
  await driver.applyItems([buildExpenseItem({ moveId })]);

  expect(await loadThroughCache(moveId)).toEqual(await loadMoves(server.database, [moveId]));
});

test("applies a push on top of another process's write", async () => {
  const otherProcess = { ...server, syncRepository: createPostgresSyncRepository(server) };
  const buildExpense = (note) => buildExpenseItem({ moveId: move.id, note });

  await pushItems(otherProcess, driver, [buildExpense('first')]);
  await driver.applyItems([buildExpense('second')]);

  const { expenses } = await dispatcher.pullMove(move.id);
  expect(expenses.map(({ note }) => note)).toEqual(['first', 'second']);
});

test('ignores a save that was rolled back', async () => {
  const write = server.syncRepository.runInTransaction(move.orgId, async (transaction) => {
    const change = { previous: move, current: { ...move, notes: 'Rolled back' } };
    await transaction.saveChanges({ moves: [change], messages: [] });
    throw new Error('rollback');
  });
  await expect(write).rejects.toThrow('rollback');

  expect(await loadThroughCache(move.id)).toEqual([move]);
});

test('ignores a move whose transaction id recurs after a restore', async () => {
  const { database } = server;
  await database
    .updateTable('stops')
    .set({ name: 'Restored' })
    .where('moveId', '=', move.id)
    .execute();
  await database
    .updateTable('changeTokens')
    .set({ changeToken: randomUUID() })
    .where('orgId', '=', move.orgId)
    .execute();

  const [restoredMove] = await loadThroughCache(move.id);

  expect(restoredMove.stops[0].name).toBe('Restored');
});
