import { messageSchema, organisationSchema } from '@tiedown/domain';
import { CompiledQuery, sql, type SqlBool } from 'kysely';

import { matchAnyId } from '../database/batchQueries';
import type { Database } from '../database/database';
import { loadMoves } from '../moves/loadMoves';
import { USER_COLUMNS } from '../organisations/userColumns';
import type { RowPosition } from './cursor';
import type { SyncHead, SyncReader, SyncScope } from './syncRepository';

const MESSAGE_COLUMNS = messageSchema.keyof().options;
const ORGANISATION_COLUMNS = organisationSchema.keyof().options;

// Every ping is followed by this query, and building it would cost more than running it.
// $1: the organisation, $2: the driver, $3 and $4: the version.
const IS_DRIVER_UP_TO_DATE = `
  SELECT FROM change_tokens
  WHERE org_id = $1 AND change_counter = $3 AND change_token = $4 AND NOT EXISTS (
    SELECT FROM moves WHERE org_id = $1 AND change_counter > $3 AND $2 = ANY (assignee_ids)
    UNION ALL
    SELECT FROM messages WHERE org_id = $1 AND change_counter > $3 AND $2 IN (from_user_id, to_user_id)
    UNION ALL
    SELECT FROM users WHERE org_id = $1 AND change_counter > $3 AND (role <> 'driver' OR was_dispatcher)
  )`;

async function getHead(database: Database, userId: string): Promise<SyncHead> {
  const row = await database
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select(['role', 'displayName', 'email', 'phone', 'active', 'lastSyncAt'])
    .select(['organisations.changeCounter', 'changeToken'])
    .select(ORGANISATION_COLUMNS.map((column) => `organisations.${column}` as const))
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();

  const { role, displayName, email, phone, active, lastSyncAt, ...organisationRow } = row;
  const { changeCounter, changeToken, ...organisation } = organisationRow;

  return {
    user: { id: userId, orgId: organisation.id, role, displayName, email, phone, active },
    lastSyncAt,
    organisation,
    version: { changeCounter, changeToken },
  };
}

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

    async isVersionIssued(orgId, { changeCounter, changeToken }) {
      const row = await database
        .selectFrom('changeTokens')
        .select('changeToken')
        .where((where) => where.and({ orgId, changeCounter }))
        .executeTakeFirst();

      return row?.changeToken === changeToken;
    },

    async isDriverUpToDate({ orgId, id }, { changeCounter, changeToken }) {
      const query = CompiledQuery.raw(IS_DRIVER_UP_TO_DATE, [
        orgId,
        id,
        changeCounter,
        changeToken,
      ]);

      return (await database.executeQuery(query)).rows.length > 0;
    },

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
      const rows = await database
        .selectFrom('appliedItems')
        .select('itemId')
        .where(matchAnyId('itemId', itemIds))
        .where('userId', '=', userId)
        .execute();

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
