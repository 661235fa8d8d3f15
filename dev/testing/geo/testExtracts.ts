import { importExtract } from '@tiedown/server/src/geo/extracts/importExtract';

import { getTestDataPath } from '../getTestDataPath';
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
  return getTestDataPath(`geo/${fileName}`);
}
