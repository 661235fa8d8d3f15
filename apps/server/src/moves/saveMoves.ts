import type { Move } from '@tiedown/domain';
import { sql } from 'kysely';
import differenceBy from 'lodash/differenceBy.js';
import isEqual from 'lodash/isEqual.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';

import { insertRows, updateRows, upsertRows } from '../database/batchQueries';
import type { DatabaseTransaction } from '../database/database';
import { saveSearchTerms } from '../history/searchTerms';
import type { Change } from '../sync/changeSet';
import { MOVE_COLUMNS, MOVE_LISTS, type MoveList } from './moveLists';

type ListRow = Move[MoveList][number];

const MUTABLE_COLUMNS = MOVE_COLUMNS.filter((column) => column !== 'id' && column !== 'reference');

function listChangedRows(list: MoveList, { previous, current }: Change<Move>) {
  const changedRows = [];

  for (const [listIndex, row] of current[list].entries()) {
    const isChanged = !isEqual(row, previous?.[list][listIndex]);
    if (isChanged) changedRows.push({ orgId: current.orgId, listIndex, ...row });
  }

  return changedRows;
}

function listDeletedRows(list: MoveList, { previous, current }: Change<Move>): ListRow[] {
  return differenceBy<ListRow, ListRow>(previous?.[list], current[list], (row) => row.id);
}

async function deleteRows(transaction: DatabaseTransaction, list: MoveList, rows: ListRow[]) {
  if (rows.length === 0) return;

  const moveIds = rows.map((row) => row.moveId);
  const ids = rows.map((row) => row.id);

  await sql`
    DELETE FROM ${sql.table(list)}
    WHERE (move_id, id) IN (SELECT * FROM unnest(${moveIds}::uuid[], ${ids}::uuid[]))
  `.execute(transaction);
}

function toNewRow(move: Move, changeCounter: number) {
  const { id, reference } = move;
  if (reference === null) throw new TypeError(`reference of move ${id} is null`);

  return { ...pick(move, MOVE_COLUMNS), reference, changeCounter };
}

/** Writes the rows that differ between each `previous` and `current`, in statements per table. */
export async function saveMoves(
  transaction: DatabaseTransaction,
  changes: Change<Move>[],
  changeCounter: number,
): Promise<void> {
  const [updates, creations] = partition(changes, ({ previous }) => previous !== undefined);

  // An upsert would overwrite the move if another organisation has just taken its id.
  const createdRows = creations.map(({ current }) => toNewRow(current, changeCounter));
  await insertRows(transaction, 'moves', createdRows);

  const changedColumns = MUTABLE_COLUMNS.filter((column) =>
    updates.some(({ previous, current }) => previous?.[column] !== current[column]),
  );
  const updatedRows = updates.map(({ current }) => ({
    id: current.id,
    changeCounter,
    ...pick(current, changedColumns),
  }));
  await updateRows(transaction, 'moves', updatedRows);

  for (const list of MOVE_LISTS) {
    const listChanges = changes.filter(
      ({ previous, current }) => previous?.[list] !== current[list],
    );
    const changedRows = listChanges.flatMap((change) => listChangedRows(list, change));
    const deletedRows = listChanges.flatMap((change) => listDeletedRows(list, change));

    await upsertRows(transaction, list, changedRows);
    await deleteRows(transaction, list, deletedRows);
  }

  await saveSearchTerms(transaction, changes);
}
