// The entry point of `npm run geo:import`.
import path from 'node:path';

import { loadConfig } from '../../config';
import { createDatabase, type Database } from '../../database/database';
import { describeDatabaseError } from '../../database/databaseErrors';
import { migrateDatabase } from '../../database/migrateDatabase';
import { createLogger } from '../../logger';
import { importExtract } from './importExtract';

async function countRows(database: Database, table: 'geo.houses' | 'geo.features') {
  const { rowCount } = await database
    .selectFrom(table)
    .select(database.fn.countAll<number>().as('rowCount'))
    .executeTakeFirstOrThrow();

  return rowCount;
}

async function runImport([fileName, ...extraArguments]: string[]): Promise<void> {
  if (!fileName || extraArguments.length > 0) {
    throw new Error('Usage: npm run geo:import -- FILE.osm.pbf');
  }

  // npm runs scripts in the project's root, and passes the user's directory as INIT_CWD.
  const pbfPath = path.resolve(process.env.INIT_CWD ?? '', fileName);
  const { databaseUrl, dataDirectory, logLevel } = loadConfig(process.env);
  const database = createDatabase(databaseUrl, createLogger(logLevel));

  try {
    await migrateDatabase(database);
    await importExtract({ database, dataDirectory, pbfPath, reportProgress: console.log });

    const houseCount = await countRows(database, 'geo.houses');
    const featureCount = await countRows(database, 'geo.features');
    console.log(`Imported ${houseCount} addresses and ${featureCount} streets and businesses`);
  } finally {
    await database.destroy();
  }
}

try {
  await runImport(process.argv.slice(2));
} catch (error) {
  console.error(describeDatabaseError(error));
  process.exitCode = 1;
}
