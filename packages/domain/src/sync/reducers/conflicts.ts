import partition from 'lodash/partition.js';
import union from 'lodash/union.js';

import type { Authorship, VehicleReference } from '../../model/capturedRecord';
import type { Exception } from '../../model/exception';
import type { Move } from '../../model/move';
import { isMoveWithDriver, listCapturedRecords } from '../../moves/conflicts';
import { findSignature } from '../../moves/records';
import { getSeenVehicle } from '../../moves/scanMatching';
import type { OutboxPayload } from '../outboxItem';
import { RejectionError } from '../rejection';
import { assignDriver } from './assignment';
import { requireById } from './collections';
import { assertDispatcher, type ReducerContext } from './context';
import {
  acceptScan,
  applyExceptionEffect,
  applyReportEffect,
  applyStopEventEffect,
} from './itineraryEffects';
import { linkRecords } from './vehicleLinks';

/** One phone's timestamps give the order of its own scan and exception. */
function isOverriddenByScan(move: Move, exception: Exception): boolean {
  return move.scans.some(
    ({ vehicleId, isConflict, authorId, scannedAt }) =>
      vehicleId === exception.vehicleId &&
      !isConflict &&
      (authorId !== exception.authorId || scannedAt >= exception.createdAt),
  );
}

/** A record that was sent without `vehicleIdentifier` is about the vehicle that its author scanned. */
function identifyVehicle<Row extends Authorship & VehicleReference>(move: Move, record: Row): Row {
  const scan = move.scans.findLast(
    ({ isConflict, authorId, vehicleId }) =>
      isConflict && authorId === record.authorId && vehicleId === record.vehicleId,
  );
  if (!scan || !record.isConflict || record.vehicleIdentifier) return record;

  const vehicle = requireById(move.vehicles, scan.vehicleId, 'vehicleId');
  return { ...record, vehicleIdentifier: getSeenVehicle(move, vehicle, scan.rawValue).identifier };
}

/** Marks the author's records as accepted, except the scans, which `acceptScan` takes in order. */
function markAccepted(move: Move, authorId: string): Move {
  const isWaiting = (record: Authorship) => record.isConflict && record.authorId === authorId;
  const acceptRecord = <Row extends Authorship>(record: Row): Row =>
    isWaiting(record) ? { ...record, isConflict: false } : record;
  const identifyVehicles = <Row extends Authorship & VehicleReference>(records: Row[]): Row[] =>
    records.map((record) => identifyVehicle(move, record));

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

  return linkRecords({
    ...move,
    stopEvents: move.stopEvents.map(acceptRecord),
    conditionReports: acceptSignedRecords(identifyVehicles(move.conditionReports)),
    serviceRecords: identifyVehicles(move.serviceRecords).map(acceptRecord),
    exceptions: identifyVehicles(move.exceptions).map(acceptRecord),
    signatures: acceptSignedRecords(move.signatures),
  });
}

/** A review changes which scans count, and so which vehicles each departure left behind. */
function completeReview(move: Move, recordIds: string[]): Move {
  const reviewedMove = { ...move, reviewedRecordIds: union(move.reviewedRecordIds, recordIds) };

  return move.stopEvents
    .filter((event) => !event.isConflict && event.undoneAt === null)
    .reduce(applyStopEventEffect, reviewedMove);
}

function acceptRecords(move: Move, authorId: string): Move {
  const recordIds = listCapturedRecords(move)
    .filter((record) => record.isConflict && record.authorId === authorId)
    .map((record) => record.id);
  const isNew = ({ id }: { id: string }) => recordIds.includes(id);

  const scannedMove = move.scans.filter(isNew).reduce(acceptScan, markAccepted(move, authorId));
  const reports = scannedMove.conditionReports.filter(isNew);
  const exceptions = scannedMove.exceptions.filter(
    (exception) => isNew(exception) && !isOverriddenByScan(scannedMove, exception),
  );

  const reportedMove = reports.reduce(applyReportEffect, scannedMove);
  return completeReview(exceptions.reduce(applyExceptionEffect, reportedMove), recordIds);
}

/** Accepts all of one driver's conflicting records, the dismissed ones included. */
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
  if (!returnToAuthor || isMoveWithDriver(move, authorId)) return acceptedMove;

  // Any open status reverts a cancellation; deriveProgress then computes the actual one.
  const reopenedMove: Move = { ...acceptedMove, status: 'assigned', revision: move.revision + 1 };
  return assignDriver(reopenedMove, authorId, context);
}

/** Takes the ids that the dispatcher saw, so that a later record still needs attention. */
export function dismissConflict(
  move: Move,
  { recordIds }: OutboxPayload<'conflict', 'delete'>,
  context: ReducerContext,
): Move {
  assertDispatcher(context, 'dismiss conflicting records');

  const records = listCapturedRecords(move);
  for (const recordId of recordIds) requireById(records, recordId, 'recordIds');

  return completeReview(move, recordIds);
}
