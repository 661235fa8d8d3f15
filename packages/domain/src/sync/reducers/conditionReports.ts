import type { ConditionReport } from '../../model/conditionReport';
import type { Move } from '../../model/move';
import { areConditionReportsLocked, listLockingRecords } from '../../moves/records';
import type { OutboxPayload } from '../outboxItem';
import { RejectionError } from '../rejection';
import { assertAuthor, authorizeCapture } from './authorship';
import { findById, upsertById } from './collections';
import type { ReducerContext } from './context';
import { applyReportEffect } from './itineraryEffects';
import { replaceOwnerPhotos } from './photos';
import { linkRecord } from './vehicleLinks';

/**
 * A new report is refused only over a lock that its author has seen: one of their own that was never
 * a conflict, since a driver who gets a move back can work a stop again. An existing report never
 * changes under a signature, whoever collected it.
 */
function assertUnlocked(
  move: Move,
  report: ConditionReport,
  existing: ConditionReport | undefined,
): void {
  const lock = listLockingRecords(move, report.stopId).find(({ id, authorId, isConflict }) => {
    const isOwn = authorId === report.authorId;
    if (existing) return isOwn || (!existing.isConflict && !isConflict);

    return isOwn && !isConflict && !move.reviewedRecordIds.includes(id);
  });
  if (!lock) return;

  const lockName = 'signedAt' in lock ? 'signature' : 'departure';
  throw new RejectionError(
    'report_locked',
    `stop ${report.stopId} is signed for or departed: ${lockName} ${lock.id} arrived first`,
  );
}

function assertSameSubject(report: ConditionReport, existing: ConditionReport): void {
  if (report.stopId !== existing.stopId || report.vehicleId !== existing.vehicleId) {
    throw new RejectionError(
      'invalid_payload',
      `stopId and vehicleId of report ${report.id} cannot change`,
    );
  }
}

export function saveConditionReport(
  move: Move,
  payload: OutboxPayload<'condition_report', 'create' | 'update'>,
  context: ReducerContext,
): Move {
  const { photos, ...fields } = payload;
  const authorship = authorizeCapture(move, payload, context);
  const existing = findById(move.conditionReports, payload.id);

  // A report that arrives under another driver's lock must not replace what the customer signed.
  const isLockedByOther = areConditionReportsLocked(move, payload.stopId);
  const isConflict = existing ? existing.isConflict : authorship.isConflict || isLockedByOther;
  const report = linkRecord(move, { authorId: authorship.authorId, isConflict, ...fields });

  if (existing) {
    assertAuthor(existing.authorId, existing.id, context);
    assertSameSubject(report, linkRecord(move, existing));
  }
  assertUnlocked(move, report, existing);

  const updatedMove = {
    ...move,
    conditionReports: upsertById(move.conditionReports, report),
    photos: replaceOwnerPhotos(move, 'condition_report', payload, context),
  };

  return isConflict ? updatedMove : applyReportEffect(updatedMove, report);
}
