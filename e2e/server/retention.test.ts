import fs from 'node:fs/promises';
import path from 'node:path';

import { buildSignatureItem } from '@tiedown/dev/builders';
import { waitForJobs } from '@tiedown/dev/testing/server';
import { createAnonymousClient } from '@tiedown/dev/testing/server/anonymousClient';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { RETENTION_TASKS } from '@tiedown/server/src/retention';
import { beforeAll, expect, test } from 'vitest';

import { addDocument, addPing, addReportPhoto } from './matrix/resources';
import { createScenario } from './matrix/scenario';

const TEN_YEARS_MS = 10 * 365 * 86_400_000;

const server = setUpServerWithoutJobs();
let initialState, finalState;

async function countRowsByTable() {
  const tables = await server.database
    .selectFrom('pgTables')
    .select('tablename')
    .where('schemaname', '=', 'public')
    .orderBy('tablename')
    .execute();
  const rowCounts = {};

  for (const { tablename } of tables) {
    const rows = await server.database.selectFrom(tablename).selectAll().execute();
    rowCounts[tablename] = rows.length;
  }

  return rowCounts;
}

async function readState() {
  const filesDirectory = path.join(server.config.dataDirectory, 'files');
  const filePaths = await fs.readdir(filesDirectory, { recursive: true });

  return { rowCounts: await countRowsByTable(), filePaths: filePaths.sort() };
}

beforeAll(async () => {
  const scenario = await createScenario(server);
  for (const addResource of [addPing, addReportPhoto, addDocument]) await addResource(scenario);
  await scenario.driver.applyItems([buildSignatureItem({ moveId: scenario.moveId })]);
  await createAnonymousClient(server).requestCode(scenario.driver.email);
  initialState = await readState();

  server.clock.advanceTime(TEN_YEARS_MS);
  const jobs = Object.keys(RETENTION_TASKS).map((name) => ({ name, data: {}, delayS: 0 }));
  await server.jobQueue.enqueueJobs(server.database, jobs);
  await waitForJobs(server);
  finalState = await readState();
});

test('after ten years, retention has deleted credentials, pings and cursors, and no other row', () => {
  const prunedTables = Object.keys(finalState.rowCounts).filter(
    (table) => finalState.rowCounts[table] < initialState.rowCounts[table],
  );

  expect(prunedTables).toEqual([
    'change_tokens',
    'location_pings',
    'one_time_codes',
    'rate_limit_counters',
    'sessions',
  ]);
});

test('after ten years, retention has deleted no image or document', () => {
  expect(finalState.filePaths).toEqual(initialState.filePaths);
});
