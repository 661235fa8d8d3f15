import partition from 'lodash/partition.js';

import type { Authorship } from '../../model/capturedRecord';
import type { Exception } from '../../model/exception';
import type { Move } from '../../model/move';
import { findSignature } from '../../moves/records';
import type { OutboxPayload } from '../outboxItem';
import { RejectionError } from '../rejection';
import { assignDriver } from './assignment';
import { assertDispatcher, type ReducerContext } from './context';
import {
  applyExceptionEffect,
  applyReportEffect,
  applyScanEffect,
  applyStopEventEffect,
} from './itineraryEffects';
import { separateScannedVehicle } from './replacements';

/** One phone's timestamps give the order of its own scan and exception. */
function isOverriddenByScan(move: Move, exception: Exception): boolean {
  return move.scans.some(
    ({ vehicleId, isConflict, authorId, scannedAt }) =>
      vehicleId === exception.vehicleId &&
      !isConflict &&
      (authorId !== exception.authorId || scannedAt >= exception.createdAt),
  );
}

function acceptRecords(move: Move, authorId: string): Move {
  const isWaiting = (record: Authorship) => record.isConflict && record.authorId === authorId;
  const acceptRecord = <Row extends Authorship>(record: Row): Row =>
    isWaiting(record) ? { ...record, isConflict: false } : record;

  const newlySignedStopIds = move.signatures
    .filter((signature) => isWaiting(signature) && signature.signerRole === 'customer')
    .map((signature) => signature.stopId)
    .filter((stopId) => !findSignature(move, stopId, 'customer'));

  // A stop's last report and signature count. Accepted ones go last only if they bring the stop's
  // first customer signature, so that a signature stays with the reports that the customer saw.
  function acceptSignedRecords<Row extends Authorship & { stopId: string }>(records: Row[]): Row[] {
    const [waiting, others] = partition(records, isWaiting);
    const [last, first] = partition(waiting, ({ stopId }) => newlySignedStopIds.includes(stopId));

    return [...first, ...others, ...last].map(acceptRecord);
  }

  let acceptedMove: Move = {
    ...move,
    stopEvents: move.stopEvents.map(acceptRecord),
    scans: move.scans.map(acceptRecord),
    conditionReports: acceptSignedRecords(move.conditionReports),
    serviceRecords: move.serviceRecords.map(acceptRecord),
    exceptions: move.exceptions.map(acceptRecord),
    signatures: acceptSignedRecords(move.signatures),
  };

  const stopEvents = move.stopEvents.filter((event) => isWaiting(event) && event.undoneAt === null);
  const exceptions = move.exceptions.filter(
    (exception) => isWaiting(exception) && !isOverriddenByScan(acceptedMove, exception),
  );

  // Departures go last: they flag only the vehicles that no scan or exception accounts for.
  acceptedMove = move.scans.filter(isWaiting).reduce(applyScanEffect, acceptedMove);
  acceptedMove = move.conditionReports.filter(isWaiting).reduce(applyReportEffect, acceptedMove);
  acceptedMove = exceptions.reduce(applyExceptionEffect, acceptedMove);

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

  const waitingScans = move.scans.filter((scan) => scan.isConflict && scan.authorId === authorId);
  const acceptedMove = acceptRecords(waitingScans.reduce(separateScannedVehicle, move), authorId);

  // A phone can replay this item over a move that already has it, which must not add a revision.
  const isWithAuthor = move.driverId === authorId && move.status !== 'cancelled';
  if (!returnToAuthor || isWithAuthor) return acceptedMove;

  // Any open status reverts a cancellation; deriveProgress then computes the actual one.
  const reopenedMove: Move = { ...acceptedMove, status: 'assigned', revision: move.revision + 1 };
  return assignDriver(reopenedMove, authorId, context);
}
