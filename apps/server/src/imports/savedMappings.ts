import { hash } from 'node:crypto';

import type { ColumnMapping } from '@tiedown/domain';

import { upsertRows } from '../database/batchQueries';
import type { Database } from '../database/database';

function hashHeader(columnNames: string[]): string {
  return hash('sha256', JSON.stringify(columnNames).toLowerCase());
}

export async function findSavedMapping(
  database: Database,
  orgId: string,
  columnNames: string[],
): Promise<ColumnMapping | undefined> {
  const row = await database
    .selectFrom('importMappings')
    .select('mapping')
    .where('orgId', '=', orgId)
    .where('headerHash', '=', hashHeader(columnNames))
    .executeTakeFirst();

  return row?.mapping;
}

/** Remembers `mapping` for files with this header. Files without one have nothing in common. */
export async function saveMapping(
  database: Database,
  orgId: string,
  columnNames: string[],
  mapping: ColumnMapping,
): Promise<void> {
  if (!columnNames.some(Boolean)) return;

  await upsertRows(database, 'importMappings', [
    { orgId, headerHash: hashHeader(columnNames), mapping },
  ]);
}
