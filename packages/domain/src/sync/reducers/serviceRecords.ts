import type { Move } from '../../model/move';
import type { OutboxPayload } from '../outboxItem';
import { assertAuthor, authorizeCapture } from './authorship';
import { findById, upsertById } from './collections';
import type { ReducerContext } from './context';
import { replaceOwnerPhotos } from './photos';
import { linkRecord } from './vehicleLinks';

export function saveServiceRecord(
  move: Move,
  payload: OutboxPayload<'service_record', 'create' | 'update'>,
  context: ReducerContext,
): Move {
  const { photos, ...fields } = payload;
  const { authorId, isConflict } = authorizeCapture(move, payload, context);

  const existing = findById(move.serviceRecords, payload.id);
  if (existing) assertAuthor(existing.authorId, existing.id, context);

  const record = linkRecord(move, {
    authorId,
    isConflict: existing ? existing.isConflict : isConflict,
    ...fields,
    confirmedAt: payload.confirmed ? (payload.confirmedAt ?? context.now) : null,
  });

  return {
    ...move,
    serviceRecords: upsertById(move.serviceRecords, record),
    photos: replaceOwnerPhotos(move, 'service_record', payload, context),
  };
}
