import path from 'node:path';

import type { GeoCoverage } from '@tiedown/domain';

import type { Database } from '../../database/database';

export async function findCurrentExtract(database: Database): Promise<GeoCoverage['extract']> {
  const extract = await database.selectFrom('geo.extracts').selectAll().executeTakeFirst();

  return extract ?? null;
}

export function getExtractGraphDirectory(dataDirectory: string, extractId: string): string {
  return path.join(dataDirectory, 'imported-graphs', extractId);
}
