import type { Move } from '../../model/move';
import type { OutboxPayload } from '../outboxItem';
import { authorizeCapture } from './authorship';
import { findById } from './collections';
import type { ReducerContext } from './context';
import { applyScanEffect } from './itineraryEffects';

export function addScan(
  move: Move,
  payload: OutboxPayload<'scan', 'create'>,
  context: ReducerContext,
): Move {
  const scan = { ...payload, ...authorizeCapture(move, payload, context) };
  if (findById(move.scans, scan.id)) return move;

  const updatedMove = { ...move, scans: [...move.scans, scan] };

  return scan.isConflict ? updatedMove : applyScanEffect(updatedMove, scan);
}
