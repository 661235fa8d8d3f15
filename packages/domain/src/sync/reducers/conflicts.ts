import type { Authorship } from '../../model/capturedRecord';
import type { Move } from '../../model/move';
import type { OutboxPayload } from '../outboxItem';
import { RejectionError } from '../rejection';
import { assignDriver } from './assignment';
import { assertDispatcher, type ReducerContext } from './context';
import { applyExceptionEffect, applyScanEffect, applyStopEventEffect } from './itineraryEffects';

function acceptRecords(move: Move, authorId: string): Move {
  const isWaiting = (record: Authorship) => record.isConflict && record.authorId === authorId;
  const acceptRecord = <Row extends Authorship>(record: Row): Row =>
    isWaiting(record) ? { ...record, isConflict: false } : record;

  let acceptedMove: Move = {
    ...move,
    stopEvents: move.stopEvents.map(acceptRecord),
    scans: move.scans.map(acceptRecord),
    conditionReports: move.conditionReports.map(acceptRecord),
    serviceRecords: move.serviceRecords.map(acceptRecord),
    exceptions: move.exceptions.map(acceptRecord),
    signatures: move.signatures.map(acceptRecord),
  };

  // Departures go last: they flag only the vehicles that no scan or exception accounts for.
  const stopEvents = move.stopEvents.filter((event) => isWaiting(event) && event.undoneAt === null);
  acceptedMove = move.scans.filter(isWaiting).reduce(applyScanEffect, acceptedMove);
  acceptedMove = move.exceptions.filter(isWaiting).reduce(applyExceptionEffect, acceptedMove);

  return stopEvents.reduce(applyStopEventEffect, acceptedMove);
}

export function acceptConflict(
  move: Move,
  { authorId, returnToAuthor }: OutboxPayload<'conflict', 'update'>,
  context: ReducerContext,
): Move {
  assertDispatcher(context, 'accept conflicting records');
  if (!move.assigneeIds.includes(authorId)) {
    throw new RejectionError(
      'record_not_found',
      `authorId ${authorId} was never assigned this move`,
    );
  }

  const acceptedMove = acceptRecords(move, authorId);

  // A phone can replay this item over a move that already has it, which must not add a revision.
  const isWithAuthor = move.driverId === authorId && move.status !== 'cancelled';
  if (!returnToAuthor || isWithAuthor) return acceptedMove;

  // Any open status reverts a cancellation; deriveProgress then computes the actual one.
  const reopenedMove: Move = { ...acceptedMove, status: 'assigned', revision: move.revision + 1 };
  return assignDriver(reopenedMove, authorId, context);
}
