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

/**
 * A new report is refused only over a lock that its own author captured, and so has seen.
 * An existing report never changes under a signature, whoever collected it. A driver who has the
 * move back can work a stop again while their first visit waits as a conflict.
 */
function assertUnlocked(
  move: Move,
  report: ConditionReport,
  existing: ConditionReport | undefined,
): void {
  if (!existing && !report.isConflict) return;

  const isAcceptedUpdate = existing !== undefined && !existing.isConflict;
  const isLocked = listLockingRecords(move, report.stopId).some(
    (lock) => lock.authorId === report.authorId || (isAcceptedUpdate && !lock.isConflict),
  );

  if (isLocked) {
    throw new RejectionError('report_locked', `stop ${report.stopId} is signed for or departed`);
  }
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
  const report = { ...fields, authorId: authorship.authorId, isConflict };

  if (existing) {
    assertAuthor(existing.authorId, existing.id, context);
    assertSameSubject(report, existing);
  }
  assertUnlocked(move, report, existing);

  const updatedMove = {
    ...move,
    conditionReports: upsertById(move.conditionReports, report),
    photos: replaceOwnerPhotos(move, 'condition_report', payload, context),
  };

  return isConflict ? updatedMove : applyReportEffect(updatedMove, report);
}
