import type { Exception } from '../model/exception';
import type { Move } from '../model/move';
import { isActiveDriver, type Member } from '../model/user';
import type { Vehicle } from '../model/vehicle';
import { listConflictAuthorIds } from './conflicts';
import { listVehiclesNeedingDropoff } from './departure';
import { isMoveOpen, listActiveVehicles, listFollowUpVehicles } from './itinerary';

/** The most urgent first. */
export const ATTENTION_TYPES = [
  'conflict',
  'driver_needed',
  'dropoff_needed',
  'open_exception',
  'follow_up_needed',
  'past_window',
  'email_failed',
  'expense_to_review',
  'assignment_unacknowledged',
  'off_site',
] as const;
export type AttentionType = (typeof ATTENTION_TYPES)[number];

export interface AttentionItem {
  type: AttentionType;
  count: number;
}

interface AttentionContext {
  /** The organisation's moves, among which a follow-up may exist. */
  moves: Move[];
  /** The user whom the move is assigned to. */
  driver?: Member;
  /** True if the ETA of any pending stop is after its window. */
  isPastWindow: boolean;
  /** How many of the move's documents could not be emailed. Only the server knows it. */
  failedEmailCount?: number;
}

export function listOpenExceptions(move: Move): Exception[] {
  return move.exceptions.filter(({ status, isConflict }) => status === 'open' && !isConflict);
}

/** Returns the move that hauls a vehicle which `move` left behind. */
export function findFollowUpMove(move: Move, vehicle: Vehicle, moves: Move[]): Move | undefined {
  return moves.find((candidate) => {
    const isCompletedLater =
      candidate.status === 'completed' && candidate.createdAt >= move.createdAt;

    return (
      (isMoveOpen(candidate) || isCompletedLater) &&
      listActiveVehicles(candidate).some(({ identifier }) => identifier === vehicle.identifier)
    );
  });
}

export function listVehiclesWithoutFollowUp(move: Move, moves: Move[]): Vehicle[] {
  return listFollowUpVehicles(move).filter((vehicle) => !findFollowUpMove(move, vehicle, moves));
}

/** Lists the driver's reports that `vehicle` was not at its pick-up. */
export function listUnavailableReports(move: Move, vehicle: Vehicle): Exception[] {
  return move.exceptions.filter(
    ({ vehicleId, reasonCode }) => vehicleId === vehicle.id && reasonCode === 'vehicle_unavailable',
  );
}

/** Resolving the report of a missing vehicle also declines its follow-up. */
export function isFollowUpDeclined(move: Move, vehicle: Vehicle): boolean {
  if (vehicle.isFollowUpDeclined) return true;

  return listUnavailableReports(move, vehicle).some(({ status }) => status === 'resolved');
}

/** True if the driver of an open move was deactivated, or given a role that cannot drive. */
export function isDriverUnavailable(move: Move, driver: Member | undefined): boolean {
  return isMoveOpen(move) && driver !== undefined && !isActiveDriver(driver);
}

/** A check-in since the assignment also proves that the phone has it. */
export function isAssignmentUnacknowledged(move: Move): boolean {
  const { assignedAt, assignmentAcknowledgedAt, driverId } = move;
  if (!isMoveOpen(move) || assignedAt === null || assignmentAcknowledgedAt !== null) return false;

  // After a single assignment, any check-in is later than it, even if the phone's clock is slow.
  const isOnlyAssignment = move.assigneeIds.length === 1 && move.reviewedRecordIds.length === 0;
  if (isOnlyAssignment && move.status === 'in_progress') return false;

  return !move.stopEvents.some(({ authorId, at }) => authorId === driverId && at >= assignedAt);
}

/** Nothing dismisses an off-site check-in, so it counts only until the move closes. */
function countOffSiteCheckIns(move: Move): number {
  if (!isMoveOpen(move)) return 0;

  return move.stopEvents.filter(
    (event) => event.type === 'check_in' && event.isOffSite && !event.isConflict && !event.undoneAt,
  ).length;
}

/** Lists what a dispatcher should look at on a move, the most urgent first. */
export function listAttentionItems(move: Move, context: AttentionContext): AttentionItem[] {
  const counts: Record<AttentionType, number> = {
    conflict: listConflictAuthorIds(move).length,
    driver_needed: Number(isDriverUnavailable(move, context.driver)),
    dropoff_needed: listVehiclesNeedingDropoff(move).length,
    open_exception: listOpenExceptions(move).length,
    follow_up_needed: listVehiclesWithoutFollowUp(move, context.moves).filter(
      (vehicle) => !isFollowUpDeclined(move, vehicle),
    ).length,
    past_window: Number(context.isPastWindow),
    email_failed: context.failedEmailCount ?? 0,
    expense_to_review: move.expenses.filter(({ status }) => status === 'submitted').length,
    assignment_unacknowledged: Number(isAssignmentUnacknowledged(move)),
    off_site: countOffSiteCheckIns(move),
  };

  return ATTENTION_TYPES.filter((type) => counts[type] > 0).map((type) => ({
    type,
    count: counts[type],
  }));
}
