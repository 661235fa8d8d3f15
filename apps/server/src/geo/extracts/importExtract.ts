import { randomUUID } from 'node:crypto';
import { access, mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import type { Database } from '../../database/database';
import { buildGraph } from '../routing/buildGraph';
import { findCurrentExtract, getExtractGraphDirectory } from './currentExtract';
import { indexAddresses } from './indexAddresses';
import { activateStagingSchema, createStagingSchema, dropStagingSchema } from './stagingSchema';

const IMPORT_LOCK_KEY = sql`hashtext('geo_import')`;

interface ImportOptions {
  database: Database;
  dataDirectory: string;
  pbfPath: string;
  reportProgress?: (line: string) => void;
}

/** Runs `run` on one connection, whose lock PostgreSQL also releases if the process dies. */
function runWithImportLock(database: Database, run: (connection: Database) => Promise<void>) {
  return database.connection().execute(async (connection) => {
    const { rows } = await sql<{ isLocked: boolean }>`
      SELECT pg_try_advisory_lock(${IMPORT_LOCK_KEY}) AS is_locked
    `.execute(connection);
    if (!rows[0]?.isLocked) throw new Error('Another import is running on this database');

    try {
      await run(connection);
    } finally {
      await sql`SELECT pg_advisory_unlock(${IMPORT_LOCK_KEY})`.execute(connection);
    }
  });
}

async function removeOtherGraphs(graphsDirectory: string, keptIds: (string | undefined)[]) {
  for (const name of await readdir(graphsDirectory)) {
    if (!keptIds.includes(name)) await rm(path.join(graphsDirectory, name), { recursive: true });
  }
}

/**
 * Builds an extract's road graph and address index beside the current ones, then switches to both
 * in one commit. After a failure, the current ones stay in service.
 */
export async function importExtract(options: ImportOptions): Promise<void> {
  const { dataDirectory, pbfPath, reportProgress = () => undefined } = options;
  await access(pbfPath);

  await runWithImportLock(options.database, async (database) => {
    const previousExtract = await findCurrentExtract(database);
    const id = randomUUID();
    const graphDirectory = getExtractGraphDirectory(dataDirectory, id);
    await mkdir(graphDirectory, { recursive: true });

    try {
      reportProgress('Building the road graph');
      await buildGraph(pbfPath, graphDirectory, {
        reportStage: (stage) => reportProgress(`Building the road graph: ${stage}`),
      });

      await createStagingSchema(database);
      const bounds = await indexAddresses(database, pbfPath, reportProgress);
      await database.insertInto('geoStaging.extracts').values({ id, bounds }).execute();

      reportProgress('Switching to the new data');
      await activateStagingSchema(database);
    } finally {
      // The previous graph stays until the next import, because a request may still be reading it.
      const currentExtract = await findCurrentExtract(database);
      await removeOtherGraphs(path.dirname(graphDirectory), [
        currentExtract?.id,
        previousExtract?.id,
      ]);
      await dropStagingSchema(database);
    }
  });
}
