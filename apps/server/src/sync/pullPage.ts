import {
  canDispatch,
  CLOSED_MOVE_RETENTION_DAYS,
  MAX_SYNCED_MESSAGE_COUNT,
  type Member,
  type PullResponse,
  redactMove,
  type User,
} from '@tiedown/domain';

import { type Cursor, encodeCursor, type RowPosition } from './cursor';
import type { PageRange, SyncHead, SyncReader, SyncScope } from './syncRepository';

export const MOVE_PAGE_SIZE = 100;
export const MESSAGE_PAGE_SIZE = 500;

const DAY_MS = 86_400_000;
const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** Closed moves expire at midnight UTC, so a dispatcher needs `visibleMoveIds` only once a day. */
function buildScope(user: User, currentDate: string): SyncScope {
  const closedSinceMs = Date.parse(currentDate) - CLOSED_MOVE_RETENTION_DAYS * DAY_MS;

  return {
    orgId: user.orgId,
    driverId: canDispatch(user.role) ? undefined : user.id,
    closedSince: new Date(closedSinceMs).toISOString(),
  };
}

/** Returns a page's ids and, only if more rows follow, the position of its last row. */
async function selectPage(
  listPositions: (range: PageRange) => Promise<RowPosition[]>,
  { after, limit }: PageRange,
) {
  const positions = await listPositions({ after, limit: limit + 1 });

  return {
    ids: positions.slice(0, limit).map((position) => position.id),
    lastPosition: positions.length > limit ? positions[limit - 1] : undefined,
  };
}

function listMembers(requester: User, changedUsers: User[]): Member[] {
  const others = changedUsers.filter((user) => user.id !== requester.id);
  if (canDispatch(requester.role)) return [requester, ...others];

  return [requester, ...others.map(({ email, phone, ...member }) => member)];
}

/**
 * Reads the page after `cursor`, or the first page of everything without one. A row that changes
 * between two pages moves to the end of the order, so a later page has it.
 */
export async function readPullPage(
  snapshot: SyncReader,
  { user, organisation, version }: SyncHead,
  cursor: Cursor | undefined,
  currentDate: string,
): Promise<PullResponse> {
  const scope = buildScope(user, currentDate);
  const start = { changeCounter: cursor?.version.changeCounter ?? -1, id: MAX_UUID };

  const movePage = await selectPage((range) => snapshot.listMovePositions(scope, range), {
    after: cursor?.lastMove ?? start,
    limit: MOVE_PAGE_SIZE,
  });
  const messageCutoff = cursor
    ? undefined
    : await snapshot.findMessageCutoff(scope, MAX_SYNCED_MESSAGE_COUNT);
  const messagePage = await selectPage((range) => snapshot.listMessagePositions(scope, range), {
    after: cursor?.lastMessage ?? messageCutoff ?? start,
    limit: MESSAGE_PAGE_SIZE,
  });
  const moves = await snapshot.loadMoves(movePage.ids, { expectsPush: user.role === 'driver' });

  const hasMore = movePage.lastPosition !== undefined || messagePage.lastPosition !== undefined;
  const mayVisibilityHaveChanged =
    !canDispatch(user.role) || cursor?.visibilityDate !== currentDate;
  const listsVisibleMoves = !hasMore && mayVisibilityHaveChanged;

  return {
    cursor: encodeCursor({
      version,
      role: user.role,
      visibilityDate: listsVisibleMoves ? currentDate : cursor?.visibilityDate,
      lastMove: movePage.lastPosition,
      lastMessage: messagePage.lastPosition,
    }),
    hasMore,
    moves: moves.map((move) => redactMove(move, user)),
    visibleMoveIds: listsVisibleMoves ? await snapshot.listMoveIds(scope) : undefined,
    users: listMembers(user, await snapshot.listChangedUsers(scope, start.changeCounter)),
    messages: await snapshot.loadMessages(messagePage.ids),
    organisation,
  };
}
