import type { Exception } from '../../model/exception';
import type { Move } from '../../model/move';
import type { OutboxPayload } from '../outboxItem';
import { authorizeCapture } from './authorship';
import { findById, patchById, requireById } from './collections';
import { assertDispatcher, type ReducerContext } from './context';
import { applyExceptionEffect } from './itineraryEffects';
import { replaceOwnerPhotos } from './photos';
import { linkRecord } from './vehicleLinks';

export function addException(
  move: Move,
  payload: OutboxPayload<'exception', 'create'>,
  context: ReducerContext,
): Move {
  const { photos, ...fields } = payload;
  const { authorId, isConflict } = authorizeCapture(move, payload, context);
  if (findById(move.exceptions, payload.id)) return move;

  const exception = linkRecord<Exception>(move, {
    authorId,
    isConflict,
    receivedAt: context.now,
    status: 'open',
    resolutionNote: null,
    ...fields,
  });
  const updatedMove = {
    ...move,
    exceptions: [...move.exceptions, exception],
    photos: replaceOwnerPhotos(move, 'exception', payload, context),
  };

  return exception.isConflict ? updatedMove : applyExceptionEffect(updatedMove, exception);
}

export function resolveException(
  move: Move,
  { id, status, resolutionNote }: OutboxPayload<'exception', 'update'>,
  context: ReducerContext,
): Move {
  assertDispatcher(context, 'resolve an exception');
  requireById(move.exceptions, id, 'id');

  return { ...move, exceptions: patchById(move.exceptions, id, { status, resolutionNote }) };
}
