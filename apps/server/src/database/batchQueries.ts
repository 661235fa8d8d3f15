// Each statement takes its rows or ids as one parameter, so that PostgreSQL's limit of 65,535
// parameters never applies and compiling it costs the same for any row count.
import { type Insertable, type RawBuilder, sql, type SqlBool, type Updateable } from 'kysely';
import mapKeys from 'lodash/mapKeys.js';
import memoize from 'lodash/memoize.js';
import snakeCase from 'lodash/snakeCase.js';

import type { Database } from './database';
import type { Tables } from './tables';

type TableName = keyof Tables;

const toColumnName = memoize((field: string) => snakeCase(field));

/** Builds a comma-separated list from the columns of `rows`, which all have the same fields. */
function joinColumns(rows: object[], formatColumn = (column: RawBuilder<unknown>) => column) {
  return sql.join(Object.keys(rows[0] ?? {}).map((field) => formatColumn(sql.ref(field))));
}

function buildRecordSet(table: TableName, rows: object[]) {
  const records = rows.map((row) => mapKeys(row, (_, field) => toColumnName(field)));

  return sql`json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(records)})`;
}

function buildInsert(table: TableName, rows: object[]) {
  const columns = joinColumns(rows);

  return sql`
    INSERT INTO ${sql.table(table)} (${columns})
    SELECT ${columns} FROM ${buildRecordSet(table, rows)}
  `;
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

  const insert = buildInsert(table, rows);
  await (skipsExisting ? sql`${insert} ON CONFLICT DO NOTHING` : insert).execute(database);
}

/** Inserts `rows`, and overwrites those whose primary key exists. */
export async function upsertRows<Table extends TableName>(
  database: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  if (rows.length === 0) return;

  await sql`
    ${buildInsert(table, rows)}
    ON CONFLICT ON CONSTRAINT ${sql.id(`${snakeCase(table)}_pkey`)}
    DO UPDATE SET ${joinColumns(rows, (column) => sql`${column} = excluded.${column}`)}
  `.execute(database);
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

  await sql`
    UPDATE ${sql.table(table)} target
    SET ${joinColumns(rows, (column) => sql`${column} = source.${column}`)}
    FROM ${buildRecordSet(table, rows)} source
    WHERE target.id = source.id AND ${matchAnyId('target.id', ids)}
  `.execute(database);
}
