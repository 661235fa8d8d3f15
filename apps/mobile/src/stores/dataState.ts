import type { Member, Message, Move, Organisation, User } from '@tiedown/domain';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { shallow } from 'zustand/vanilla/shallow';

import { listRows, type Table } from '@/database/documentTable';
import { countChanges } from '@/sync/changes';
import { isUnreconciled, type OutboxEntry } from '@/sync/outboxEntry';
import {
  applyMessageEntry,
  applyMoveEntry,
  applyOrganisationEntry,
  type Replay,
  replayEntries,
} from '@/sync/replay';
import type { Account, Replica } from '@/sync/replica';

/** The replay of each target that has unreconciled entries, by target id. */
interface Replays {
  moves: Map<string, Replay<Move>>;
  messages: Map<string, Replay<Message>>;
  organisations: Map<string, Replay<Organisation>>;
}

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

function replayOutbox(replica: Replica, account: Account, previous?: Replays): Replays {
  const replays: Replays = { moves: new Map(), messages: new Map(), organisations: new Map() };
  const entriesByTargetId = groupBy(listRows(replica.outbox).filter(isUnreconciled), 'targetId');

  for (const [id, entries] of Object.entries(entriesByTargetId)) {
    const actor = account.user;
    const entity = entries[0]?.item.entity;

    if (entity === 'message') {
      const input = { actor, entries, snapshot: replica.messages.get(id) };
      replays.messages.set(id, replayEntries(applyMessageEntry, input, previous?.messages.get(id)));
    } else if (entity === 'organisation') {
      const input = { actor, entries, snapshot: account.organisation ?? undefined };
      const replay = replayEntries(applyOrganisationEntry, input, previous?.organisations.get(id));
      replays.organisations.set(id, replay);
    } else {
      const input = { actor, entries, snapshot: replica.moves.get(id)?.move };
      replays.moves.set(id, replayEntries(applyMoveEntry, input, previous?.moves.get(id)));
    }
  }

  return replays;
}

function listResults<Target>(replays: Map<string, Replay<Target>>): Target[] {
  return listRows(replays).flatMap(({ result }) => (result ? [result] : []));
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

export function deriveDataState(
  replica: Replica,
  account: Account,
  previous?: DataState,
): DataState {
  const replays = replayOutbox(replica, account, previous?.replays);
  const hasSameMembers = previous?.replica.members === replica.members;

  return {
    replica,
    replays,
    account,
    user: account.user,
    organisation: listResults(replays.organisations)[0] ?? account.organisation,
    members: hasSameMembers ? previous.members : listRows(replica.members),
    ...deriveMoves(replica, replays, previous),
    messages: deriveMessages(replica, replays, previous),
    pendingCount: countChanges(replica, 'pending'),
    failedCount: countChanges(replica, 'failed'),
  };
}
