import type { Authorship } from '../../model/capturedRecord';
import type { Move } from '../../model/move';
import type { StopEvent } from '../../model/stopEvent';
import { canDispatch } from '../../model/user';
import { measureStopEvent } from '../../moves/checkIn';
import { isMoveEmpty } from '../../moves/itinerary';
import { findStopEvent } from '../../moves/records';
import { canCaptureOnMove } from '../../moves/visibility';
import type { OutboxPayload } from '../outboxItem';
import { RejectionError } from '../rejection';
import { assertAuthor, authorizeCapture } from './authorship';
import { findById, patchById, requireById } from './collections';
import type { ReducerContext } from './context';
import { applyStopEventEffect } from './itineraryEffects';

/** A dispatcher may record the departure that completes a dry run, since no vehicle changes hands. */
function authorizeStopEvent(
  move: Move,
  payload: OutboxPayload<'stop_event', 'create'>,
  context: ReducerContext,
): Authorship {
  const { actor } = context;
  const isDispatchDeparture =
    canDispatch(actor.role) &&
    payload.type === 'departure' &&
    findStopEvent(move, payload.stopId, 'check_in') !== undefined;

  if (isDispatchDeparture && isMoveEmpty(move)) return { authorId: actor.id, isConflict: false };
  if (isDispatchDeparture && !canCaptureOnMove(actor, move)) {
    throw new RejectionError('move_not_empty', `move ${move.id} has an active vehicle`);
  }

  return authorizeCapture(move, payload, context);
}

export function addStopEvent(
  move: Move,
  payload: OutboxPayload<'stop_event', 'create'>,
  context: ReducerContext,
): Move {
  const { authorId, isConflict } = authorizeStopEvent(move, payload, context);
  if (findById(move.stopEvents, payload.id)) return move;

  const stop = requireById(move.stops, payload.stopId, 'stopId');
  const event: StopEvent = {
    authorId,
    isConflict,
    receivedAt: context.now,
    undoneAt: null,
    ...measureStopEvent(stop, payload),
    ...payload,
    moveRevision: payload.moveRevision ?? move.revision,
  };
  const updatedMove = { ...move, stopEvents: [...move.stopEvents, event] };

  return event.isConflict ? updatedMove : applyStopEventEffect(updatedMove, event);
}

export function undoCheckIn(
  move: Move,
  payload: OutboxPayload<'stop_event', 'delete'>,
  context: ReducerContext,
): Move {
  const event = requireById(move.stopEvents, payload.id, 'id');

  // A driver who takes a move over may undo the check-in that their predecessor left open.
  if (move.driverId !== context.actor.id) assertAuthor(event.authorId, event.id, context);
  if (event.undoneAt !== null) return move;

  const isDeparted = !event.isConflict && findStopEvent(move, event.stopId, 'departure');
  if (event.type === 'departure' || isDeparted) {
    throw new RejectionError('stop_locked', `stop ${event.stopId} is departed`);
  }

  return { ...move, stopEvents: patchById(move.stopEvents, event.id, { undoneAt: context.now }) };
}
