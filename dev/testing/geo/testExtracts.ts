import path from 'node:path';

import { importExtract } from '@tiedown/server/src/geo/extracts/importExtract';

import type { TestServer } from '../server';

export function importTestExtract(
  server: Pick<TestServer, 'config' | 'database'>,
  pbfPath: string,
): Promise<void> {
  return importExtract({
    database: server.database,
    dataDirectory: server.config.dataDirectory,
    pbfPath,
  });
}

export function getExternalExtractPath(fileName: string): string {
  const { TEST_DATA_DIRECTORY } = process.env;
  if (!TEST_DATA_DIRECTORY) {
    throw new Error(`TEST_DATA_DIRECTORY must name a directory that contains geo/${fileName}`);
  }

  return path.join(TEST_DATA_DIRECTORY, 'geo', fileName);
}
