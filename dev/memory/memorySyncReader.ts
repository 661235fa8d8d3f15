import { canDispatch, organisationSchema, userSchema } from '@tiedown/domain';
import type { RowPosition, Version } from '@tiedown/server/src/sync/cursor';
import type { PageRange, SyncReader, SyncScope } from '@tiedown/server/src/sync/syncRepository';

import { buildItemKey, getRow, type MemoryState } from './memoryState';

function findRows<Row>(rows: Map<string, Row>, ids: string[]): Row[] {
  return ids.flatMap((id) => rows.get(id) ?? []);
}

function comparePositions(first: RowPosition, second: RowPosition): number {
  return first.changeCounter - second.changeCounter || first.id.localeCompare(second.id, 'en');
}

function listPositions(rows: RowPosition[], { after, limit }: PageRange): RowPosition[] {
  return rows
    .map(({ changeCounter, id }) => ({ changeCounter, id }))
    .filter((position) => comparePositions(position, after) > 0)
    .sort(comparePositions)
    .slice(0, limit);
}

function listMoves(state: MemoryState, { orgId, driverId, closedSince }: SyncScope) {
  return [...state.moves.values()]
    .filter((move) => (driverId ? move.driverId === driverId : move.orgId === orgId))
    .filter((move) => move.closedAt === null || move.closedAt >= closedSince);
}

function listMessages(state: MemoryState, { orgId, driverId }: SyncScope) {
  return [...state.messages.values()].filter((message) =>
    driverId ? [message.fromUserId, message.toUserId].includes(driverId) : message.orgId === orgId,
  );
}

function listUsers(state: MemoryState, { orgId, driverId }: SyncScope) {
  return [...state.users.values()]
    .filter((user) => user.orgId === orgId)
    .filter((user) => !driverId || canDispatch(user.role) || user.wasDispatcher);
}

function isVersionIssued(
  state: MemoryState,
  orgId: string,
  { changeCounter, changeToken }: Version,
) {
  const issued = state.changeTokens.get(changeToken);

  return issued?.orgId === orgId && issued.changeCounter === changeCounter;
}

export function createMemorySyncReader(state: MemoryState): SyncReader {
  return {
    getHead(userId) {
      const user = getRow(state.users, userId);
      const organisation = getRow(state.organisations, user.orgId);
      const { changeCounter, changeToken } = organisation;

      return Promise.resolve({
        user: userSchema.parse(user),
        lastSyncAt: user.lastSyncAt ?? null,
        organisation: organisationSchema.parse(organisation),
        version: { changeCounter, changeToken },
      });
    },

    isVersionIssued: (orgId, version) => Promise.resolve(isVersionIssued(state, orgId, version)),

    isDriverUpToDate({ orgId, id: driverId }, version) {
      const scope = { orgId, driverId, closedSince: '' };
      const moves = [...state.moves.values()].filter((move) => move.assigneeIds.includes(driverId));
      const rows = [...moves, ...listMessages(state, scope), ...listUsers(state, scope)];

      return Promise.resolve(
        isVersionIssued(state, orgId, version) &&
          rows.every((row) => row.changeCounter <= version.changeCounter),
      );
    },

    loadMoves: (ids) =>
      Promise.resolve(findRows(state.moves, ids).map(({ changeCounter, ...move }) => move)),

    loadMessages: (ids) =>
      Promise.resolve(findRows(state.messages, ids).map(({ changeCounter, ...row }) => row)),

    loadUsers: (ids) =>
      Promise.resolve(findRows(state.users, ids).map((user) => userSchema.parse(user))),

    loadFileClaims: (ids) => Promise.resolve(findRows(state.files, ids)),

    listAppliedItemIds: (userId, ids) =>
      Promise.resolve(ids.filter((id) => state.appliedItemKeys.has(buildItemKey(userId, id)))),

    listMoveIds: (scope) => Promise.resolve(listMoves(state, scope).map((move) => move.id)),

    listMovePositions: (scope, range) =>
      Promise.resolve(listPositions(listMoves(state, scope), range)),

    listMessagePositions: (scope, range) =>
      Promise.resolve(listPositions(listMessages(state, scope), range)),

    findMessageCutoff: (scope, count) =>
      Promise.resolve(listMessages(state, scope).sort(comparePositions).reverse()[count]),

    listChangedUsers: (scope, afterChangeCounter) =>
      Promise.resolve(
        listUsers(state, scope)
          .filter((user) => user.changeCounter > afterChangeCounter)
          .map((user) => userSchema.parse(user)),
      ),
  };
}
