import type { Message, Move, Organisation } from '@tiedown/domain';
import groupBy from 'lodash/groupBy';

import { listRows, type Table } from '@/database/documentTable';
import type { OutboxEntry } from '@/sync/outboxEntry';
import {
  appendEntries,
  applyMessageEntry,
  applyMoveEntry,
  applyOrganisationEntry,
  type Replay,
  replayEntries,
} from '@/sync/replay';
import type { Account, Replica } from '@/sync/replica';

/** The replay of each target that has unreconciled entries, by target id. */
export interface Replays {
  moves: Map<string, Replay<Move>>;
  messages: Map<string, Replay<Message>>;
  organisations: Map<string, Replay<Organisation>>;
}

interface Snapshots {
  replica: Replica;
  account: Account;
}

export function listResults<Target>(replays: Table<Replay<Target>>): Target[] {
  return listRows(replays).flatMap(({ result }) => (result ? [result] : []));
}

/** Lists the target's unreconciled entries, in order. */
export function listTargetEntries(replays: Replays, targetId: string): OutboxEntry[] {
  const { moves, messages, organisations } = replays;
  const replay = moves.get(targetId) ?? messages.get(targetId) ?? organisations.get(targetId);

  return replay?.entries ?? [];
}

/** Runs `buildReplay` for each target of `allEntries`. */
function buildReplays(
  buildReplay: typeof replayEntries,
  { replica, account }: Snapshots,
  allEntries: OutboxEntry[],
  previous?: Replays,
): Replays {
  const replays: Replays = { moves: new Map(), messages: new Map(), organisations: new Map() };
  const actor = account.user;

  for (const [id, entries] of Object.entries(groupBy(allEntries, 'targetId'))) {
    const entity = entries[0]?.item.entity;

    if (entity === 'message') {
      const input = { actor, entries, snapshot: replica.messages.get(id) };
      replays.messages.set(id, buildReplay(applyMessageEntry, input, previous?.messages.get(id)));
    } else if (entity === 'organisation') {
      const input = { actor, entries, snapshot: account.organisation ?? undefined };
      const replay = buildReplay(applyOrganisationEntry, input, previous?.organisations.get(id));
      replays.organisations.set(id, replay);
    } else {
      const input = { actor, entries, snapshot: replica.moves.get(id)?.move };
      replays.moves.set(id, buildReplay(applyMoveEntry, input, previous?.moves.get(id)));
    }
  }

  return replays;
}

/** Replays each target of `unreconciledEntries` over its snapshot. */
export function replayTargets(
  snapshots: Snapshots,
  unreconciledEntries: OutboxEntry[],
  previous?: Replays,
): Replays {
  return buildReplays(replayEntries, snapshots, unreconciledEntries, previous);
}

/** Continues the replays that `newEntries` belong to, and reads no earlier entry. */
export function extendReplays(
  snapshots: Snapshots,
  replays: Replays,
  newEntries: OutboxEntry[],
): Replays {
  const extended = buildReplays(appendEntries, snapshots, newEntries, replays);

  return {
    moves: new Map([...replays.moves, ...extended.moves]),
    messages: new Map([...replays.messages, ...extended.messages]),
    organisations: new Map([...replays.organisations, ...extended.organisations]),
  };
}
