// Screens show each snapshot with its unreconciled items replayed over it.
import {
  type Actor,
  applyMessageItem,
  applyOrganisationItem,
  applyOutboxItem,
  isMoveItem,
  listCapturedRecords,
  type Message,
  type Move,
  type MoveOutboxItem,
  type Organisation,
  RejectionError,
} from '@tiedown/domain';

import { isEvidence, type OutboxEntry } from './outboxEntry';

/** @throws {RejectionError} If the entry does not apply to `target`. */
type EntryReducer<Target> = (
  target: Target | undefined,
  entry: OutboxEntry,
  actor: Actor,
) => Target | undefined;

/** The inputs of a replay are kept with its result, so that the next one can continue from it. */
export interface Replay<Target> {
  actor: Actor;
  snapshot: Target | undefined;
  entries: OutboxEntry[];
  result: Target | undefined;
}

type ReplayInput<Target> = Omit<Replay<Target>, 'result'>;

function isMissingEvidence(move: Move | undefined, item: MoveOutboxItem): boolean {
  const { payload } = item;
  if (!move || !isEvidence(item) || !('id' in payload)) return false;

  return [...listCapturedRecords(move), ...move.expenses].every(({ id }) => id !== payload.id);
}

/** Failed evidence stays visible on its move, but never hides the server's version of a record. */
export const applyMoveEntry: EntryReducer<Move> = (move, { item, status, createdAt }, actor) => {
  if (!isMoveItem(item)) return move;
  if (status === 'failed' && !isMissingEvidence(move, item)) return move;

  return applyOutboxItem(move, item, { actor, now: createdAt });
};

export const applyMessageEntry: EntryReducer<Message> = (message, entry, actor) => {
  const { item, status, createdAt, lastError } = entry;
  if (item.entity !== 'message' || (status === 'failed' && message)) return message;

  const nextMessage = applyMessageItem(message, item, { actor, now: createdAt });

  return status === 'failed'
    ? { ...nextMessage, deliveryStatus: 'failed', failureReason: lastError?.code ?? null }
    : nextMessage;
};

export const applyOrganisationEntry: EntryReducer<Organisation> = (organisation, entry, actor) => {
  const { item, status, createdAt } = entry;
  if (!organisation || item.entity !== 'organisation' || status === 'failed') return organisation;

  return applyOrganisationItem(organisation, item, { actor, now: createdAt });
};

function hasSameEffect(entry: OutboxEntry, other: OutboxEntry | undefined): boolean {
  return entry.item === other?.item && (entry.status === 'failed') === (other.status === 'failed');
}

function applyEntries<Target>(
  applyEntry: EntryReducer<Target>,
  { actor, snapshot, entries }: ReplayInput<Target>,
): Target | undefined {
  let result = snapshot;

  for (const entry of entries) {
    try {
      result = applyEntry(result, entry, actor);
    } catch (error) {
      // The snapshot already has the item's effect, or the server is about to reject the item.
      if (!(error instanceof RejectionError)) throw error;
    }
  }

  return result;
}

/**
 * Applies `entries` to `snapshot`. If they only extend `previous`, just the new ones are applied,
 * so an unchanged target keeps its identity.
 */
export function replayEntries<Target>(
  applyEntry: EntryReducer<Target>,
  input: ReplayInput<Target>,
  previous?: Replay<Target>,
): Replay<Target> {
  const { actor, snapshot, entries } = input;
  const isContinuation =
    previous?.actor === actor &&
    previous.snapshot === snapshot &&
    previous.entries.every((entry, index) => hasSameEffect(entry, entries[index]));

  const remainder = isContinuation
    ? { actor, snapshot: previous.result, entries: entries.slice(previous.entries.length) }
    : input;

  return { actor, snapshot, entries, result: applyEntries(applyEntry, remainder) };
}

/** Applies `entries` after those of `previous`, whose actor and snapshot must be current. */
export function appendEntries<Target>(
  applyEntry: EntryReducer<Target>,
  input: ReplayInput<Target>,
  previous?: Replay<Target>,
): Replay<Target> {
  if (!previous) return replayEntries(applyEntry, input);

  return {
    ...previous,
    entries: previous.entries.concat(input.entries),
    result: applyEntries(applyEntry, { ...input, snapshot: previous.result }),
  };
}
