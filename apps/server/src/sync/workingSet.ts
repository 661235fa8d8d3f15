import {
  applyMessageItem,
  applyOrganisationItem,
  applyOutboxItem,
  getItemMoveId,
  type Message,
  type MessageOutboxItem,
  type Move,
  type MoveOutboxItem,
  type Organisation,
  type OutboxItem,
  type User,
} from '@tiedown/domain';

import type { FileClaim } from '../files/fileRepository';
import type { Change, ChangeSet } from './changeSet';
import { listReferencedFileIds, listReferences } from './itemReferences';
import {
  assertDriverAvailable,
  assertFileAvailable,
  assertRecipientAvailable,
} from './serverChecks';
import type { SyncReader } from './syncRepository';

/** Rows by id, as they were loaded and as the items applied so far have left them. */
interface TrackedRows<Row> {
  previous: ReadonlyMap<string, Row>;
  current: Map<string, Row>;
}

/** The rows that one push reads and changes, so that its items apply without further queries. */
interface WorkingSet {
  organisation: Change<Organisation>;
  users: ReadonlyMap<string, User>;
  moves: TrackedRows<Move>;
  messages: TrackedRows<Message>;
  fileClaims: TrackedRows<FileClaim>;
}

interface PushContext {
  actor: User;
  now: string;
}

function indexRows<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

function trackRows<Row extends { id: string }>(rows: Row[]): TrackedRows<Row> {
  return { previous: indexRows(rows), current: indexRows(rows) };
}

export async function loadWorkingSet(
  reader: SyncReader,
  organisation: Organisation,
  items: OutboxItem[],
): Promise<WorkingSet> {
  const { userIds, moveIds, messageIds, fileIds } = listReferences(items);

  return {
    organisation: { previous: organisation, current: organisation },
    users: indexRows(await reader.loadUsers(userIds)),
    moves: trackRows(await reader.loadMoves(moveIds)),
    messages: trackRows(await reader.loadMessages(messageIds)),
    fileClaims: trackRows(await reader.loadFileClaims(fileIds)),
  };
}

function applyToMove(workingSet: WorkingSet, item: MoveOutboxItem, context: PushContext): void {
  const { moves, users, fileClaims } = workingSet;
  const previous = moves.current.get(getItemMoveId(item));
  const move = applyOutboxItem(previous, item, context);

  const isAssignment =
    move.driverId !== previous?.driverId || move.assignedAt !== previous.assignedAt;
  if (isAssignment && move.driverId) assertDriverAvailable(move, users.get(move.driverId));

  const owner = { moveId: move.id, authorId: context.actor.id };
  const claims = listReferencedFileIds(item).map((id) => ({ id, ...owner }));
  for (const claim of claims) assertFileAvailable(claim, fileClaims.current.get(claim.id));

  moves.current.set(move.id, move);
  for (const claim of claims) fileClaims.current.set(claim.id, claim);
}

function applyToMessage(workingSet: WorkingSet, item: MessageOutboxItem, context: PushContext) {
  const { messages, users } = workingSet;
  const previous = messages.current.get(item.payload.id);
  const message = applyMessageItem(previous, item, context);

  if (!previous) assertRecipientAvailable(message, context.actor, users.get(message.toUserId));

  messages.current.set(message.id, message);
}

/** @throws {RejectionError} If the item cannot be applied. `workingSet` is then unchanged. */
export function applyItem(workingSet: WorkingSet, item: OutboxItem, context: PushContext): void {
  const { organisation } = workingSet;

  if (item.entity === 'organisation') {
    organisation.current = applyOrganisationItem(organisation.current, item, context);
  } else if (item.entity === 'message') {
    applyToMessage(workingSet, item, context);
  } else {
    applyToMove(workingSet, item, context);
  }
}

function listChanges<Row>(rows: TrackedRows<Row>): Change<Row>[] {
  return [...rows.current]
    .map(([id, current]) => ({ previous: rows.previous.get(id), current }))
    .filter(({ previous, current }) => previous !== current);
}

export function buildChangeSet({ moves, messages, organisation }: WorkingSet): ChangeSet {
  return {
    moves: listChanges(moves),
    messages: listChanges(messages),
    organisation: organisation.current === organisation.previous ? undefined : organisation.current,
  };
}

export function listNewFileClaims({ fileClaims }: WorkingSet): FileClaim[] {
  return [...fileClaims.current.values()].filter((claim) => !fileClaims.previous.has(claim.id));
}
