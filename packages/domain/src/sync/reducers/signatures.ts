import type { Move } from '../../model/move';
import type { OutboxPayload } from '../outboxItem';
import { authorizeCapture } from './authorship';
import { findById } from './collections';
import type { ReducerContext } from './context';
import { assertFilesUnused } from './photos';

export function addSignature(
  move: Move,
  payload: OutboxPayload<'signature', 'create'>,
  context: ReducerContext,
): Move {
  const signature = { ...payload, ...authorizeCapture(move, payload, context) };
  if (findById(move.signatures, signature.id)) return move;

  assertFilesUnused([signature.imageFileId], move.photos);

  return { ...move, signatures: [...move.signatures, signature] };
}
