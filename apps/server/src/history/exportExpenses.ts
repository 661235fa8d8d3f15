import { type ExportQuery, formatDecimalAmount } from '@tiedown/domain';
import { sql, type SqlBool } from 'kysely';
import capitalize from 'lodash/capitalize.js';

import type { Database } from '../database/database';
import { formatCsv, protectCode } from './formatCsv';

const BATCH_SIZE = 500;

export function selectExportedExpenses(
  database: Database,
  orgId: string,
  { from, to }: ExportQuery,
) {
  return database
    .selectFrom('expenses')
    .where('expenses.orgId', '=', orgId)
    .where('date', '>=', from)
    .where('date', '<=', to);
}

/** Reads one batch per query, so that a slow download holds no connection. */
async function* readExpenses(database: Database, orgId: string, query: ExportQuery) {
  const selectBatch = (from: string) =>
    selectExportedExpenses(database, orgId, { ...query, from })
      .innerJoin('moves', 'moves.id', 'expenses.moveId')
      .innerJoin('users', 'users.id', 'expenses.driverId')
      .selectAll('expenses')
      .select(['reference', 'externalReference', 'customerName', 'displayName'])
      .orderBy('date')
      .orderBy('moveId')
      .orderBy('expenses.id')
      .limit(BATCH_SIZE);

  let rows = await selectBatch(query.from).execute();

  for (let last = rows.at(-1); last; last = rows.at(-1)) {
    yield rows;

    const { date, moveId, id } = last;
    const isAfterLast = sql<SqlBool>`(date, move_id, expenses.id) > (${date}, ${moveId}, ${id})`;
    rows = await selectBatch(date).where(isAfterLast).execute();
  }
}

export function exportExpenses(database: Database, orgId: string, query: ExportQuery) {
  return formatCsv(readExpenses(database, orgId, query), {
    Date: (row) => row.date,
    Move: (row) => row.reference,
    'Order number': (row) => protectCode(row.externalReference),
    Customer: (row) => row.customerName,
    Driver: (row) => row.displayName,
    Category: (row) => row.category,
    Amount: (row) => formatDecimalAmount(row.amountMinor, row.currency),
    Currency: (row) => row.currency,
    Status: (row) => capitalize(row.status),
    'Rejection reason': (row) => row.rejectionReason,
    Receipt: (row) => (row.receiptPhotoId ? 'Yes' : 'No'),
    Note: (row) => row.note,
  });
}
