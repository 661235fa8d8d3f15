import { openDatabaseAsync } from 'expo-sqlite';

import { StorageFullError } from '@/database/StorageFullError';

import { openExpoDatabase } from './openExpoDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function mockConnection() {
  const connection = { execAsync: jest.fn(async () => {}), runAsync: jest.fn(async () => {}) };
  openDatabaseAsync.mockResolvedValue(connection);

  return connection;
}

test('runs a transaction on its one unshared connection, after the pragmas', async () => {
  const connection = mockConnection();
  const database = await openExpoDatabase('user.db');

  await database.runInTransaction((transaction) => transaction.runScript('DELETE FROM drafts'));

  expect(openDatabaseAsync.mock.calls).toEqual([['user.db', { useNewConnection: true }]]);
  expect(connection.execAsync.mock.calls.flat()).toEqual([
    expect.stringContaining('synchronous = FULL'),
    'BEGIN IMMEDIATE',
    'DELETE FROM drafts',
    'COMMIT',
  ]);
});

test('reports a full disk as StorageFullError', async () => {
  mockConnection().runAsync.mockRejectedValue(new Error('Error code 13: database or disk is full'));
  const database = await openExpoDatabase('user.db');

  await expect(database.runStatement('DELETE FROM drafts')).rejects.toThrow(StorageFullError);
});
