// Each statement takes its rows or ids as one parameter, so that PostgreSQL's limit of 65,535
// parameters never applies and compiling it costs the same for any row count.
import { type Insertable, sql, type SqlBool, type Updateable } from 'kysely';

import type { Database } from './database';
import { quoteName, toSqlName } from './sqlNames';
import type { Tables } from './tables';
import { sendWrite } from './textStatements';

type TableName = keyof Tables;

/** Lists the fields of `rows`, which all have the same ones. */
function listFields(rows: object[]): string[] {
  return Object.keys(rows[0] ?? {});
}

function toRecord(row: object): Record<string, unknown> {
  const record: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(row)) record[toSqlName(field)] = value;

  return record;
}

function serializeRows(rows: object[]): string {
  return JSON.stringify(rows.map(toRecord));
}

/** $1 is the result of `serializeRows`. */
function buildRecordSet(table: TableName): string {
  return `json_populate_recordset(NULL::${quoteName(table)}, $1)`;
}

function buildInsert(table: TableName, rows: object[]): string {
  const columns = listFields(rows).map(quoteName).join();

  return `INSERT INTO ${quoteName(table)} (${columns}) SELECT ${columns} FROM ${buildRecordSet(table)}`;
}

function buildAssignments(rows: object[], sourceName: string): string {
  return listFields(rows)
    .filter((field) => field !== 'id')
    .map(quoteName)
    .map((column) => `${column} = ${sourceName}.${column}`)
    .join();
}

export function matchAnyId(column: string, ids: string[]) {
  return sql<SqlBool>`${sql.ref(column)} = ANY(${ids}::uuid[])`;
}

export async function insertRows<Table extends TableName>(
  database: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
  { skipsExisting = false } = {},
): Promise<void> {
  if (rows.length === 0) return;

  const conflictClause = skipsExisting ? 'ON CONFLICT DO NOTHING' : '';
  const statement = `${buildInsert(table, rows)} ${conflictClause}`;

  await sendWrite(database, statement, [serializeRows(rows)]);
}

/** Inserts `rows`, and overwrites those whose primary key exists. */
export async function upsertRows<Table extends TableName>(
  database: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  if (rows.length === 0) return;

  const statement = `
    ${buildInsert(table, rows)}
    ON CONFLICT ON CONSTRAINT ${quoteName(`${table}Pkey`)}
    DO UPDATE SET ${buildAssignments(rows, 'excluded')}`;

  await sendWrite(database, statement, [serializeRows(rows)]);
}

/** Sets the given fields on the row with each `id`. */
export async function updateRows<Table extends TableName>(
  database: Database,
  table: Table,
  rows: (Updateable<Tables[Table]> & { id: string })[],
): Promise<void> {
  if (rows.length === 0) return;

  // The planner cannot count a record set's rows. The list of ids makes it use the primary key.
  const ids = rows.map((row) => row.id);
  const statement = `
    UPDATE ${quoteName(table)} target SET ${buildAssignments(rows, 'source')}
    FROM ${buildRecordSet(table)} source
    WHERE target.id = source.id AND target.id = ANY ($2::uuid[])`;

  await sendWrite(database, statement, [serializeRows(rows), ids], { isPrepared: false });
}
