import {
  type Actor,
  canAcknowledgeAssignment,
  type Move,
  type PullResponse,
} from '@tiedown/domain';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';

import { applyTablePatch, type Document, listRows, type Table } from '@/database/documentTable';
import type { DataState } from '@/stores/dataState';

import { listNoticeContents, type Notice, type NoticeContent } from '../notices';
import type { OutboxEntry } from '../outboxEntry';
import { applyMoveEntry, replayEntries } from '../replay';
import type { Account, MoveSnapshot, Replica, ReplicaPatch } from '../replica';

interface PageContext {
  now: string;
  createId: () => string;
}

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return isEqual(previous, next) ? previous : next;
}

function listChangedRows<Row extends Document>(table: Table<Row>, rows: Row[]): Row[] {
  return rows.filter((row) => !isEqual(table.get(row.id), row));
}

function advanceAccount(account: Account, page: PullResponse, now: string): Account {
  const pulledUser = page.users.find((member) => member.id === account.id);

  return {
    ...account,
    user: reuseIfEqual(account.user, { ...account.user, ...pulledUser }),
    organisation: reuseIfEqual(account.organisation, page.organisation),
    cursor: page.cursor,
    checkpoint: page.cursor,
    hasMore: page.hasMore,
    lastSyncedAt: page.hasMore ? account.lastSyncedAt : now,
  };
}

function listWithdrawnSnapshots({ moves }: Replica, page: PullResponse): MoveSnapshot[] {
  if (!page.visibleMoveIds) return [];

  const visibleMoveIds = new Set(page.visibleMoveIds);

  return listRows(moves)
    .filter(({ id, scope }) => scope === 'synced' && !visibleMoveIds.has(id))
    .map((snapshot) => ({ ...snapshot, scope: 'withdrawn' }));
}

/** No pull returns a withdrawn or fetched move, so its snapshot takes over the applied items. */
function listUnsyncedSnapshots(
  moves: Table<MoveSnapshot>,
  actor: Actor,
  appliedEntries: OutboxEntry[],
): MoveSnapshot[] {
  return Object.entries(groupBy(appliedEntries, 'targetId')).flatMap(([id, entries]) => {
    const snapshot = moves.get(id);
    if (!snapshot || snapshot.scope === 'synced') return [];

    const { result } = replayEntries(applyMoveEntry, { actor, snapshot: snapshot.move, entries });
    return { ...snapshot, move: result ?? snapshot.move };
  });
}

function listNotices(
  { account, replica, movesById }: DataState,
  snapshots: MoveSnapshot[],
  { now, createId }: PageContext,
): Notice[] {
  function listContents({ id, move, scope }: MoveSnapshot): NoticeContent[] {
    // In a first pull, only an assignment that has reached none of the driver's phones is new.
    if (account.lastSyncedAt === null) {
      const isNew = move.status === 'assigned' && canAcknowledgeAssignment(account.id, move);

      return isNew && !movesById.has(id) ? [{ kind: 'assigned' }] : [];
    }

    if (scope === 'synced') {
      const wasWithdrawn = replica.moves.get(id)?.scope === 'withdrawn';

      return listNoticeContents(wasWithdrawn ? undefined : movesById.get(id), move, account.id);
    }

    // A move that a restored server lacks has not been taken from its driver.
    const isAwaitingResend = listRows(replica.outbox).some(
      (entry) => entry.targetId === id && entry.resendStartedAt !== null,
    );

    return isAwaitingResend ? [] : listNoticeContents(move, undefined, account.id);
  }

  function buildNotice({ id, reference, customerName }: Move, content: NoticeContent): Notice {
    const moveFields = { moveId: id, reference, customerName };

    return { ...content, ...moveFields, id: createId(), createdAt: now, isSeen: false };
  }

  return snapshots.flatMap((snapshot) =>
    listContents(snapshot).map((content) => buildNotice(snapshot.move, content)),
  );
}

/** Stores one page with its cursor. Only the last page reconciles the applied items. */
export function buildPagePatch(
  state: DataState,
  page: PullResponse,
  context: PageContext,
): ReplicaPatch {
  const { account, replica } = state;
  const pulledSnapshots = page.moves.map((move): MoveSnapshot => ({
    id: move.id,
    move,
    scope: 'synced',
  }));
  const snapshots = [
    ...listChangedRows(replica.moves, pulledSnapshots),
    ...listWithdrawnSnapshots(replica, page),
  ];

  const appliedEntries = page.hasMore
    ? []
    : listRows(replica.outbox).filter((entry) => entry.status === 'applied');
  const reconciledEntries = appliedEntries.map((entry): OutboxEntry => ({
    ...entry,
    status: 'reconciled',
    reconciledAt: context.now,
  }));
  const nextMoves = applyTablePatch(replica.moves, { upserts: snapshots });
  const unsyncedSnapshots = listUnsyncedSnapshots(nextMoves, account.user, appliedEntries);

  return {
    accounts: { upserts: [advanceAccount(account, page, context.now)] },
    members: { upserts: listChangedRows(replica.members, page.users) },
    messages: { upserts: listChangedRows(replica.messages, page.messages) },
    moves: { upserts: [...snapshots, ...unsyncedSnapshots] },
    notices: { upserts: listNotices(state, snapshots, context) },
    outbox: { upserts: reconciledEntries },
  };
}
