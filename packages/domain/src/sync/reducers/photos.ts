import type { Move } from '../../model/move';
import {
  type CapturedPhoto,
  capturedPhotoSchema,
  type Photo,
  type PhotoOwnerType,
} from '../../model/photo';
import { listPhotoFileIds } from '../itemFiles';
import { RejectionError } from '../rejection';
import { findById } from './collections';
import type { ReducerContext } from './context';

interface PhotoOwner {
  id: string;
  photoIds: string[];
  photos: CapturedPhoto[];
}

/** A file belongs to one record, whose visibility decides who may read the file. */
export function assertFilesUnused(fileIds: string[], otherPhotos: Photo[]): void {
  const usedFileId = fileIds.find((fileId) =>
    otherPhotos.some(({ id, flattenedFileId }) => id === fileId || flattenedFileId === fileId),
  );
  if (usedFileId) {
    throw new RejectionError('duplicate_id', `file ${usedFileId} belongs to another record`);
  }
}

/** Returns the move's photos, with those of `owner` replaced by the ones in `owner.photoIds`. */
export function replaceOwnerPhotos(
  move: Move,
  ownerType: PhotoOwnerType,
  owner: PhotoOwner,
  { now }: ReducerContext,
): Photo[] {
  const otherPhotos = move.photos.filter(
    (photo) => photo.ownerId !== owner.id || photo.ownerType !== ownerType,
  );

  if (owner.photoIds.length === 0 && otherPhotos.length === move.photos.length) return move.photos;

  const ownerPhotos = [...new Set(owner.photoIds)].map((id): Photo => {
    const capturedPhoto =
      findById(owner.photos, id) ??
      findById(move.photos, id) ??
      capturedPhotoSchema.parse({ id, takenAt: now });

    return { ...capturedPhoto, moveId: move.id, ownerType, ownerId: owner.id, remoteFileId: id };
  });
  assertFilesUnused(ownerPhotos.flatMap(listPhotoFileIds), otherPhotos);

  return [...otherPhotos, ...ownerPhotos];
}
