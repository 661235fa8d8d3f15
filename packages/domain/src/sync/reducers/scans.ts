import type { Move } from '../../model/move';
import type { OutboxPayload } from '../outboxItem';
import { authorizeCapture } from './authorship';
import { findById } from './collections';
import type { ReducerContext } from './context';
import { acceptScan } from './itineraryEffects';

export function addScan(
  move: Move,
  payload: OutboxPayload<'scan', 'create'>,
  context: ReducerContext,
): Move {
  const { authorId, isConflict } = authorizeCapture(move, payload, context);
  if (findById(move.scans, payload.id)) return move;

  // Keys that follow a spread give each record its own hidden class in V8, which slows every read.
  const scan = { authorId, isConflict, ...payload };

  return scan.isConflict ? { ...move, scans: [...move.scans, scan] } : acceptScan(move, scan);
}
