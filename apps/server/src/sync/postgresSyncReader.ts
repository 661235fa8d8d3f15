import { messageSchema } from '@tiedown/domain';
import { sql, type SqlBool } from 'kysely';

import { matchAnyId } from '../database/batchQueries';
import type { Database } from '../database/database';
import { executeText } from '../database/textStatements';
import { loadMoves } from '../moves/loadMoves';
import { USER_COLUMNS } from '../organisations/userColumns';
import type { RowPosition } from './cursor';
import type { SyncReader, SyncScope } from './syncRepository';
import { getHead, isDriverUpToDate, isVersionIssued } from './versionQueries';

const MESSAGE_COLUMNS = messageSchema.keyof().options;

// The subquery hides the array's length, for which PostgreSQL would scan all of a small table.
const LIST_ITEM_IDS = `
  SELECT item_id FROM applied_items
  WHERE user_id = $1 AND item_id = ANY ((SELECT $2::uuid[])::uuid[])`;

function matchPositionsAfter({ changeCounter, id }: RowPosition) {
  return sql<SqlBool>`(change_counter, id) > (${changeCounter}, ${id})`;
}

function selectMoves(database: Database, { orgId, driverId, closedSince }: SyncScope) {
  const query = database
    .selectFrom('moves')
    .where((where) => where('closedAt', 'is', null).or('closedAt', '>=', closedSince));

  return driverId ? query.where('driverId', '=', driverId) : query.where('orgId', '=', orgId);
}

function selectMessages(database: Database, { orgId, driverId }: SyncScope) {
  const query = database.selectFrom('messages');

  return driverId
    ? query.where((where) => where.or({ fromUserId: driverId, toUserId: driverId }))
    : query.where('orgId', '=', orgId);
}

function selectUsers(database: Database, { orgId, driverId }: SyncScope) {
  const query = database.selectFrom('users').where('orgId', '=', orgId);

  return driverId
    ? query.where((where) => where('role', '!=', 'driver').or('wasDispatcher', '=', true))
    : query;
}

/** Wraps a query by ids so that an empty list costs no round trip. */
function skipIfEmpty<Row>(loadRows: (ids: string[]) => Promise<Row[]>) {
  return async (ids: string[]) => (ids.length === 0 ? [] : loadRows(ids));
}

export function createPostgresSyncReader(database: Database): SyncReader {
  return {
    getHead: (userId) => getHead(database, userId),
    isVersionIssued: (orgId, version) => isVersionIssued(database, orgId, version),
    isDriverUpToDate: (driver, version) => isDriverUpToDate(database, driver, version),
    loadMoves: (moveIds) => loadMoves(database, moveIds),

    loadMessages: skipIfEmpty((ids) =>
      database
        .selectFrom('messages')
        .select(MESSAGE_COLUMNS)
        .where(matchAnyId('id', ids))
        .execute(),
    ),

    loadUsers: skipIfEmpty((ids) =>
      database.selectFrom('users').select(USER_COLUMNS).where(matchAnyId('id', ids)).execute(),
    ),

    loadFileClaims: skipIfEmpty((ids) =>
      database
        .selectFrom('files')
        .select(['id', 'moveId', 'authorId'])
        .where(matchAnyId('id', ids))
        .execute(),
    ),

    async listAppliedItemIds(userId, itemIds) {
      const rows = await executeText<{ itemId: string }>(database, LIST_ITEM_IDS, [
        userId,
        itemIds,
      ]);

      return rows.map((row) => row.itemId);
    },

    async listMoveIds(scope) {
      const rows = await selectMoves(database, scope).select('id').execute();

      return rows.map((row) => row.id);
    },

    listMovePositions: (scope, { after, limit }) =>
      selectMoves(database, scope)
        .select(['changeCounter', 'id'])
        .where(matchPositionsAfter(after))
        .orderBy('changeCounter')
        .orderBy('id')
        .limit(limit)
        .execute(),

    listMessagePositions: (scope, { after, limit }) =>
      selectMessages(database, scope)
        .select(['changeCounter', 'id'])
        .where(matchPositionsAfter(after))
        .orderBy('changeCounter')
        .orderBy('id')
        .limit(limit)
        .execute(),

    findMessageCutoff: (scope, count) =>
      selectMessages(database, scope)
        .select(['changeCounter', 'id'])
        .orderBy('changeCounter', 'desc')
        .orderBy('id', 'desc')
        .offset(count)
        .limit(1)
        .executeTakeFirst(),

    listChangedUsers: (scope, afterChangeCounter) =>
      selectUsers(database, scope)
        .select(USER_COLUMNS)
        .where('changeCounter', '>', afterChangeCounter)
        .execute(),
  };
}
