import type { Member, Message, Move, Organisation, User } from '@tiedown/domain';
import sortBy from 'lodash/sortBy';
import { shallow } from 'zustand/vanilla/shallow';

import { listRows, type Table } from '@/database/documentTable';
import { countChanges } from '@/sync/changes';
import { isUnreconciled, type OutboxEntry } from '@/sync/outboxEntry';
import type { Account, Replica } from '@/sync/replica';

import { extendReplays, listResults, type Replays, replayTargets } from './replays';

/** The replica, and what screens show of it. A value keeps its identity while it is unchanged. */
export interface DataState {
  replica: Replica;
  replays: Replays;
  account: Account;
  user: User;
  organisation: Organisation | null;
  members: Member[];
  /** The moves that lists show. */
  moves: Move[];
  /** Also holds the moves that were fetched by search, or that only failed items keep. */
  movesById: Table<Move>;
  /** Oldest first. */
  messages: Message[];
  pendingCount: number;
  failedCount: number;
}

/** Later rows replace earlier ones with the same id. */
function indexById<Row extends { id: string }>(rows: Row[]): Table<Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

function isMoveListed({ id }: Move, replica: Replica, replays: Replays): boolean {
  const scope = replica.moves.get(id)?.scope;
  if (scope !== 'withdrawn') return scope !== 'fetched';

  return replays.moves.get(id)?.entries.some((entry) => entry.status !== 'failed') ?? false;
}

function deriveMoves(replica: Replica, replays: Replays, previous?: DataState) {
  const results = listResults(replays.moves);
  const movesById = indexById([...listRows(replica.moves).map(({ move }) => move), ...results]);
  const moves = listRows(movesById).filter((move) => isMoveListed(move, replica, replays));

  return { movesById, moves: previous && shallow(previous.moves, moves) ? previous.moves : moves };
}

function deriveMessages(replica: Replica, replays: Replays, previous?: DataState): Message[] {
  const results = listResults(replays.messages);
  const isUnchanged =
    previous?.replica.messages === replica.messages &&
    shallow(listResults(previous.replays.messages), results);
  if (isUnchanged) return previous.messages;

  return sortBy(listRows(indexById([...listRows(replica.messages), ...results])), 'sentAt');
}

function deriveReplayedValues(
  replica: Replica,
  account: Account,
  replays: Replays,
  previous?: DataState,
) {
  return {
    ...deriveMoves(replica, replays, previous),
    messages: deriveMessages(replica, replays, previous),
    organisation: listResults(replays.organisations)[0] ?? account.organisation,
  };
}

export function deriveDataState(
  replica: Replica,
  account: Account,
  previous?: DataState,
): DataState {
  const unreconciledEntries = listRows(replica.outbox).filter(isUnreconciled);
  const replays = replayTargets({ replica, account }, unreconciledEntries, previous?.replays);
  const hasSameMembers = previous?.replica.members === replica.members;

  return {
    replica,
    replays,
    account,
    user: account.user,
    members: hasSameMembers ? previous.members : listRows(replica.members),
    ...deriveReplayedValues(replica, account, replays, previous),
    pendingCount: countChanges(replica, 'pending'),
    failedCount: countChanges(replica, 'failed'),
  };
}

/** Equals `deriveDataState` after a save, but does not read the rest of the outbox. */
export function extendDataState(
  previous: DataState,
  replica: Replica,
  newEntries: OutboxEntry[],
): DataState {
  const replays = extendReplays(previous, previous.replays, newEntries);

  return {
    ...previous,
    replica,
    replays,
    ...deriveReplayedValues(replica, previous.account, replays, previous),
    pendingCount: previous.pendingCount + new Set(newEntries.map((entry) => entry.changeId)).size,
  };
}
