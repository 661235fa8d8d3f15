import sortBy from 'lodash/sortBy.js';

import type { Move } from '../../model/move';
import type { MoveEdit, MovePlan } from '../../model/movePlan';
import type { Stop } from '../../model/stop';
import type { Vehicle } from '../../model/vehicle';
import { listEditViolations } from '../../moves/editLocks';
import {
  canCancelMove,
  canSaveWithoutVehicles,
  findStop,
  findVehicle,
  isMoveOpen,
  renumberStops,
} from '../../moves/itinerary';
import { buildStraightRoute } from '../../routes/straightRoute';
import { RejectionError } from '../rejection';
import { assignDriver } from './assignment';
import { findById } from './collections';
import { assertDispatcher, type ReducerContext } from './context';
import { applyExceptionEffect } from './itineraryEffects';
import { collectReplacements } from './replacements';

// deriveProgress overwrites these from the move's records.
const STOP_DEFAULTS = { status: 'pending', arrivedAt: null, departedAt: null } as const;
const VEHICLE_DEFAULTS = { pickedUpAt: null, deliveredAt: null };

/** Stops that the plan omits are soft-deleted, because an offline driver may refer to them. */
function mergeStops(currentStops: Stop[], plan: MovePlan, now: string): Stop[] {
  const plannedStops = plan.stops.map((stop) => ({
    ...stop,
    ...STOP_DEFAULTS,
    moveId: plan.id,
    removedAt: null,
  }));
  const removedStops = currentStops
    .filter((stop) => !findById(plan.stops, stop.id))
    .map((stop) => ({ ...stop, removedAt: stop.removedAt ?? now }));

  // If a scan restores removed stops, this order keeps every pick-up before its drop-off.
  return renumberStops([
    ...removedStops.filter((stop) => stop.kind === 'pickup'),
    ...sortBy(plannedStops, (stop) => stop.seq),
    ...removedStops.filter((stop) => stop.kind === 'dropoff'),
  ]);
}

function mergeVehicles(currentVehicles: Vehicle[], plan: MovePlan, now: string): Vehicle[] {
  const plannedVehicles = plan.vehicles.map((vehicle) => ({
    ...vehicle,
    ...VEHICLE_DEFAULTS,
    moveId: plan.id,
    removedAt: null,
    removalReason: null,
    isFollowUpDeclined: false,
  }));
  const removedVehicles = currentVehicles
    .filter((vehicle) => !findById(plan.vehicles, vehicle.id))
    .map((vehicle) => ({
      ...vehicle,
      removedAt: vehicle.removedAt ?? now,
      removalReason: vehicle.removalReason ?? 'edited',
    }));

  return [...plannedVehicles, ...removedVehicles];
}

/** Without vehicles only the visited stops remain, so that the next departure completes the move. */
function dropUnneededStops(move: Move, plan: MovePlan): MovePlan {
  if (plan.vehicles.length > 0) return plan;

  return {
    ...plan,
    stops: plan.stops.filter(({ id }) => (findStop(move, id)?.status ?? 'pending') !== 'pending'),
  };
}

export function createMove(
  existing: Move | undefined,
  plan: MovePlan,
  context: ReducerContext,
): Move {
  const { actor, now } = context;
  assertDispatcher(context, 'create a move');

  if (existing?.createdBy === actor.id) return existing;
  if (existing) throw new RejectionError('duplicate_id', `move id ${plan.id} is in use`);

  const itinerary = { stops: mergeStops([], plan, now), vehicles: mergeVehicles([], plan, now) };
  const draft: Move = {
    ...plan,
    ...itinerary,
    ...buildStraightRoute(itinerary),
    orgId: actor.orgId,
    reference: null,
    status: 'draft',
    revision: 1,
    createdBy: actor.id,
    createdAt: now,
    updatedAt: now,
    closedAt: null,
    assigneeIds: [],
    assignedAt: null,
    assignmentAcknowledgedAt: null,
    replacedStops: [],
    replacedVehicles: [],
    reviewedRecordIds: [],
    stopEvents: [],
    scans: [],
    conditionReports: [],
    serviceRecords: [],
    exceptions: [],
    signatures: [],
    expenses: [],
    photos: [],
  };

  return assignDriver(draft, plan.driverId, context);
}

export function editMove(move: Move, edit: MoveEdit, context: ReducerContext): Move {
  assertDispatcher(context, 'edit a move');

  if (!isMoveOpen(move)) {
    throw new RejectionError('move_closed', `move ${move.id} is ${move.status}`);
  }
  if (edit.revision !== move.revision) {
    throw new RejectionError(
      'revision_conflict',
      `revision must be ${move.revision}, received ${edit.revision}`,
    );
  }

  const [violation] = listEditViolations(move, edit);
  if (violation) throw new RejectionError(violation.code, violation.message);
  if (edit.vehicles.length === 0 && !canSaveWithoutVehicles(move)) {
    throw new RejectionError(
      'invalid_payload',
      `vehicles is empty on a move that is ${move.status}`,
    );
  }

  const plannedMove: Move = {
    ...move,
    ...edit,
    ...collectReplacements(move, edit),
    revision: move.revision + 1,
    stops: mergeStops(move.stops, dropUnneededStops(move, edit), context.now),
    vehicles: mergeVehicles(move.vehicles, edit, context.now),
  };

  // A driver's report does not change `revision`, so the edit may still list a missing vehicle.
  const editedMove = move.exceptions
    .filter((exception) => !exception.isConflict)
    .filter(({ vehicleId }) => findVehicle(move, vehicleId)?.removalReason === 'unavailable')
    .reduce(applyExceptionEffect, plannedMove);

  return edit.driverId === move.driverId
    ? editedMove
    : assignDriver(editedMove, edit.driverId, context);
}

export function cancelMove(move: Move, context: ReducerContext): Move {
  assertDispatcher(context, 'cancel a move');

  if (move.status === 'cancelled') return move;
  if (!canCancelMove(move)) {
    throw new RejectionError('cancel_not_allowed', `move ${move.id} is ${move.status}`);
  }

  return { ...move, status: 'cancelled', revision: move.revision + 1 };
}
