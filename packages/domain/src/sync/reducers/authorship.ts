import type { Authorship } from '../../model/capturedRecord';
import type { Move } from '../../model/move';
import { isMoveWithDriver } from '../../moves/conflicts';
import { canCaptureOnMove } from '../../moves/visibility';
import { RejectionError } from '../rejection';
import { requireById } from './collections';
import type { ReducerContext } from './context';

interface RecordReferences {
  moveId: string;
  stopId?: string | null;
  vehicleId?: string | null;
}

/**
 * Checks that the actor may capture on the move and that the record refers to this move alone.
 * Removed stops and vehicles pass, because the driver may not have seen their removal.
 */
export function authorizeCapture(
  move: Move,
  references: RecordReferences,
  { actor }: ReducerContext,
): Authorship {
  if (!canCaptureOnMove(actor, move)) {
    throw new RejectionError('forbidden', `user ${actor.id} was never assigned move ${move.id}`);
  }

  if (references.stopId) requireById(move.stops, references.stopId, 'stopId');
  if (references.vehicleId) requireById(move.vehicles, references.vehicleId, 'vehicleId');

  return {
    authorId: actor.id,
    isConflict: !isMoveWithDriver(move, actor.id),
  };
}

export function assertAuthor(authorId: string, recordId: string, { actor }: ReducerContext): void {
  if (authorId !== actor.id) {
    throw new RejectionError(
      'forbidden',
      `user ${actor.id} is not the author of record ${recordId}`,
    );
  }
}
