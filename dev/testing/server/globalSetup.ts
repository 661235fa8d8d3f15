import { createDatabase } from '@tiedown/server/src/database/database';
import { describeDatabaseError } from '@tiedown/server/src/database/databaseErrors';
import { migrateDatabase } from '@tiedown/server/src/database/migrateDatabase';
import { createLogger } from '@tiedown/server/src/logger';

import { cacheDefaultGraph } from './shareDefaultGraphs';
import { createTestDatabase } from './testDatabase';

/** Migrates one template database per run, which each test server then copies. */
export default async function setUpRun() {
  const template = await createTestDatabase().catch((error: unknown) => {
    // Vitest would print a thrown error with a stack trace, under "No test files found".
    console.error(describeDatabaseError(error));
    process.exit(1);
  });

  const database = createDatabase(template.url, createLogger('silent'));
  try {
    await migrateDatabase(database).finally(() => database.destroy());
    await cacheDefaultGraph();
  } catch (error) {
    await template.drop();
    throw error;
  }

  process.env.TEST_TEMPLATE_DATABASE = template.name;

  return template.drop;
}
