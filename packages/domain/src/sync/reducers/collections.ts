import { RejectionError } from '../rejection';

interface Identified {
  id: string;
}

export function findById<Row extends Identified>(rows: Row[], id: string): Row | undefined {
  return rows.find((row) => row.id === id);
}

/** @throws {RejectionError} `record_not_found`, naming the payload's `field`. */
export function requireById<Row extends Identified>(rows: Row[], id: string, field: string): Row {
  const row = findById(rows, id);
  if (!row) throw new RejectionError('record_not_found', `${field} ${id} is not on this move`);

  return row;
}

export function upsertById<Row extends Identified>(rows: Row[], row: Row): Row[] {
  return findById(rows, row.id) ? patchById(rows, row.id, row) : [...rows, row];
}

export function patchById<Row extends Identified>(
  rows: Row[],
  id: string,
  patch: Partial<Row>,
): Row[] {
  return rows.map((row) => (row.id === id ? { ...row, ...patch } : row));
}
