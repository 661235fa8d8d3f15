import { openDatabaseAsync } from 'expo-sqlite';

import { createSqlDatabase } from '@/database/createSqlDatabase';

import type { SqlDatabase } from './types';

export async function openExpoDatabase(fileName: string): Promise<SqlDatabase> {
  // By default expo-sqlite shares a cached connection, which would bypass this database's queue.
  const connection = await openDatabaseAsync(fileName, { useNewConnection: true });

  return createSqlDatabase({
    runScript: (sql) => connection.execAsync(sql),
    runStatement: async (sql, parameters = []) => {
      await connection.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    close: () => connection.closeAsync(),
  });
}
