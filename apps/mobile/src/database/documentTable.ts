// A document table holds JSON rows by id, in insertion order. Updating a row keeps its position.
import chunk from 'lodash/chunk';

import type { SqlExecutor } from '@/device/database/types';

/** SQLite allows 32,766 parameters in a statement. */
const MAX_UPSERT_ROW_COUNT = 1_000;

export interface Document {
  id: string;
}

export type Table<Row> = ReadonlyMap<string, Row>;

/** Rows are upserted first and deleted afterwards. */
export interface TablePatch<Row> {
  upserts?: Row[];
  deletedIds?: string[];
}

export function listRows<Row>(table: Table<Row>): Row[] {
  return [...table.values()];
}

export function listIds(rows: Document[]): string[] {
  return rows.map((row) => row.id);
}

export function isPatchEmpty({ upserts = [], deletedIds = [] }: TablePatch<Document>): boolean {
  return upserts.length === 0 && deletedIds.length === 0;
}

export function isInsertOnly(
  table: Table<Document>,
  { upserts = [], deletedIds = [] }: TablePatch<Document> = {},
): boolean {
  return deletedIds.length === 0 && upserts.every((row) => !table.has(row.id));
}

export async function readTable<Row extends Document>(
  executor: SqlExecutor,
  tableName: string,
): Promise<Table<Row>> {
  const rows = await executor.selectRows<{ id: string; document: string }>(
    `SELECT id, document FROM ${tableName} ORDER BY sequence`,
  );

  return new Map(rows.map(({ id, document }) => [id, JSON.parse(document) as Row]));
}

/** Writes many rows per statement, because each statement is a native call. */
export async function writeTablePatch(
  executor: SqlExecutor,
  tableName: string,
  { upserts = [], deletedIds = [] }: TablePatch<Document>,
): Promise<void> {
  for (const rows of chunk(upserts, MAX_UPSERT_ROW_COUNT)) {
    await executor.runStatement(
      `INSERT INTO ${tableName} (id, document) VALUES ${rows.map(() => '(?, ?)').join()}
       ON CONFLICT (id) DO UPDATE SET document = excluded.document`,
      rows.flatMap((row) => [row.id, JSON.stringify(row)]),
    );
  }

  if (deletedIds.length > 0) {
    await executor.runStatement(
      `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(deletedIds)],
    );
  }
}

/** Returns the table after `patch`, or `table` itself if the patch is empty. */
export function applyTablePatch<Row extends Document>(
  table: Table<Row>,
  patch: TablePatch<Row> = {},
): Table<Row> {
  if (isPatchEmpty(patch)) return table;

  const patchedTable = new Map(table);
  patch.upserts?.forEach((row) => patchedTable.set(row.id, row));
  patch.deletedIds?.forEach((id) => patchedTable.delete(id));

  return patchedTable;
}
