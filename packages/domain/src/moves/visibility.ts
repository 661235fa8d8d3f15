import type { Authorship } from '../model/capturedRecord';
import type { Move } from '../model/move';
import { type Actor, canDispatch } from '../model/user';

/** How long a phone holds a move after it was completed or cancelled. */
export const CLOSED_MOVE_RETENTION_DAYS = 30;

export function canViewMove(actor: Actor, move: Pick<Move, 'orgId' | 'driverId'>): boolean {
  return move.orgId === actor.orgId && (canDispatch(actor.role) || move.driverId === actor.id);
}

/** A past assignee may have captured records offline, so they can still send them. */
export function canCaptureOnMove(actor: Actor, move: Pick<Move, 'orgId' | 'assigneeIds'>): boolean {
  return move.orgId === actor.orgId && move.assigneeIds.includes(actor.id);
}

/** Returns the move without other drivers' expenses and conflicting records, if `actor` is a driver. */
export function redactMove(move: Move, actor: Actor): Move {
  if (canDispatch(actor.role)) return move;

  const isVisible = (record: Authorship) => !record.isConflict || record.authorId === actor.id;
  const photoOwners = {
    conditionReports: move.conditionReports.filter(isVisible),
    serviceRecords: move.serviceRecords.filter(isVisible),
    exceptions: move.exceptions.filter(isVisible),
    expenses: move.expenses.filter((expense) => expense.driverId === actor.id),
  };
  const ownerIds = new Set(
    Object.values(photoOwners).flatMap((owners) => owners.map(({ id }) => id)),
  );

  return {
    ...move,
    ...photoOwners,
    assigneeIds: move.assigneeIds.filter((assigneeId) => assigneeId === actor.id),
    stopEvents: move.stopEvents.filter(isVisible),
    scans: move.scans.filter(isVisible),
    signatures: move.signatures.filter(isVisible),
    photos: move.photos.filter((photo) => ownerIds.has(photo.ownerId)),
  };
}
