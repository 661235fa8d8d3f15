import type { Move } from '../model/move';
import { isMoveOpen } from '../moves/itinerary';
import { deriveProgress } from '../moves/progress';
import { canCaptureOnMove, canViewMove } from '../moves/visibility';
import { buildStraightRoute, getRouteKey } from '../routes/straightRoute';
import { getItemMoveId, type MoveOutboxItem } from './outboxItem';
import { saveConditionReport } from './reducers/conditionReports';
import { acceptConflict, dismissConflict } from './reducers/conflicts';
import type { ReducerContext } from './reducers/context';
import { addException, resolveException } from './reducers/exceptions';
import { deleteExpense, reviewExpense, saveExpense } from './reducers/expenses';
import { declineFollowUp } from './reducers/followUps';
import { cancelMove, createMove, editMove } from './reducers/movePlans';
import { addScan } from './reducers/scans';
import { saveServiceRecord } from './reducers/serviceRecords';
import { addSignature } from './reducers/signatures';
import { addStopEvent, undoCheckIn } from './reducers/stopEvents';
import { RejectionError } from './rejection';

function reduceMove(move: Move | undefined, item: MoveOutboxItem, context: ReducerContext): Move {
  if (item.entity === 'move' && item.op === 'create') {
    return createMove(move, item.payload, context);
  }

  // A move that the actor has no access to is indistinguishable from one that does not exist.
  if (!move || !(canViewMove(context.actor, move) || canCaptureOnMove(context.actor, move))) {
    throw new RejectionError('move_not_found', `move ${getItemMoveId(item)} does not exist`);
  }

  switch (item.entity) {
    case 'move':
      return item.op === 'update'
        ? editMove(move, item.payload, context)
        : cancelMove(move, context);
    case 'stop_event':
      return item.op === 'create'
        ? addStopEvent(move, item.payload, context)
        : undoCheckIn(move, item.payload, context);
    case 'scan':
      return addScan(move, item.payload, context);
    case 'condition_report':
      return saveConditionReport(move, item.payload, context);
    case 'service_record':
      return saveServiceRecord(move, item.payload, context);
    case 'signature':
      return addSignature(move, item.payload, context);
    case 'exception':
      return item.op === 'create'
        ? addException(move, item.payload, context)
        : resolveException(move, item.payload, context);
    case 'expense':
      if (item.op === 'delete') return deleteExpense(move, item.payload, context);

      return 'status' in item.payload
        ? reviewExpense(move, item.payload, context)
        : saveExpense(move, item.payload, context);
    case 'conflict':
      return item.op === 'update'
        ? acceptConflict(move, item.payload, context)
        : dismissConflict(move, item.payload, context);
    case 'follow_up':
      return declineFollowUp(move, item.payload, context);
  }
}

function isRouteStale(previous: Move, move: Move): boolean {
  const isSameItinerary = move.stops === previous.stops && move.vehicles === previous.vehicles;

  return !isSameItinerary && getRouteKey(move) !== getRouteKey(previous);
}

/**
 * Returns the move after `item`, without mutating `move`. The phone runs it for an immediate
 * result, and the server runs it as the authority.
 *
 * @param move The current move, or undefined if none has the item's move id.
 * @throws {RejectionError} If the item cannot be applied.
 */
export function applyOutboxItem(
  move: Move | undefined,
  item: MoveOutboxItem,
  context: ReducerContext,
): Move {
  const reducedMove = reduceMove(move, item, context);
  if (reducedMove === move) return move;

  const { stops, vehicles, status } = deriveProgress(reducedMove, move);
  const closedAt = isMoveOpen({ status }) ? null : (reducedMove.closedAt ?? context.now);
  const nextMove = { ...reducedMove, stops, vehicles, status, closedAt, updatedAt: context.now };

  return move && isRouteStale(move, reducedMove)
    ? { ...nextMove, ...buildStraightRoute(nextMove) }
    : nextMove;
}
