import type { Authorship } from '../model/capturedRecord';
import type { Move } from '../model/move';

/** A conflicting record counts in neither status. Only an open one needs attention. */
type ConflictStatus = 'open' | 'dismissed';

type CapturedRecord = Authorship & { id: string };

/** What a driver captures while this is false is stored as a conflict. */
export function isMoveWithDriver(move: Move, driverId: string): boolean {
  return move.driverId === driverId && move.status !== 'cancelled';
}

/** Lists the records that can conflict with an assignment, which expenses cannot. */
export function listCapturedRecords(move: Move): CapturedRecord[] {
  return [
    ...move.stopEvents,
    ...move.scans,
    ...move.conditionReports,
    ...move.serviceRecords,
    ...move.exceptions,
    ...move.signatures,
  ];
}

export function listConflicts(move: Move, status: ConflictStatus): CapturedRecord[] {
  const getStatus = (id: string) => (move.reviewedRecordIds.includes(id) ? 'dismissed' : 'open');

  return listCapturedRecords(move).filter(
    ({ id, isConflict }) => isConflict && getStatus(id) === status,
  );
}

export function listConflictAuthorIds(move: Move, status: ConflictStatus = 'open'): string[] {
  return [...new Set(listConflicts(move, status).map((record) => record.authorId))];
}
