import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../../../apps/server');

/** Builds the production bundle once per run. It starts three times as fast as the sources. */
export default async function buildServer() {
  // The bundle resolves its packages from the server's node_modules.
  const outputDirectory = path.join(SERVER_DIRECTORY, 'dist', `test-${randomUUID()}`);

  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'build.ts', outputDirectory], {
    cwd: SERVER_DIRECTORY,
  });
  process.env.TEST_SERVER_ENTRY_POINT = path.join(outputDirectory, 'main.js');

  return () => fs.rm(outputDirectory, { recursive: true });
}
