import type { CapturedPhoto } from '../model/photo';
import type { OutboxItem } from './outboxItem';

/** Lists the original image and, if there is one, the flattened image. */
export function listPhotoFileIds(photo: CapturedPhoto): string[] {
  return photo.flattenedFileId ? [photo.id, photo.flattenedFileId] : [photo.id];
}

/** Lists the image files that the item refers to, which the phone uploads separately. */
export function listItemFileIds({ payload }: OutboxItem): string[] {
  if ('imageFileId' in payload) return [payload.imageFileId];

  return 'photos' in payload ? payload.photos.flatMap(listPhotoFileIds) : [];
}
