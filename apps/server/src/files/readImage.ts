import {
  type Actor,
  canDispatch,
  canViewMove,
  listPhotoFileIds,
  redactMove,
} from '@tiedown/domain';

import { ApiError } from '../errors';
import type { FileClaim, FileRepository } from './fileRepository';
import {
  type FileDependencies,
  type ImageSize,
  readStoredImage,
  type StoredImage,
} from './imageStorage';

async function canReadFile(repository: FileRepository, actor: Actor, file: FileClaim) {
  const moveAccess = await repository.findMoveAccess(file.moveId);
  if (!moveAccess || !canViewMove(actor, moveAccess)) return false;
  if (canDispatch(actor.role) || file.authorId === actor.id) return true;

  // Of an earlier driver's files, a driver sees those whose record they see: no receipts.
  const move = await repository.findMove(file.moveId);
  if (!move) return false;

  const { photos, signatures } = redactMove(move, actor);
  return (
    photos.flatMap(listPhotoFileIds).includes(file.id) ||
    signatures.some((signature) => signature.imageFileId === file.id)
  );
}

/** @throws {ApiError} `not_found`, both if the image is not uploaded and if `actor` may not see it. */
export async function readImage(
  { fileRepository, fileStore }: FileDependencies,
  actor: Actor,
  fileId: string,
  size: ImageSize,
): Promise<StoredImage> {
  const file = await fileRepository.findFile(fileId);
  const isReadable = file !== undefined && (await canReadFile(fileRepository, actor, file));

  const image = isReadable ? await readStoredImage(fileStore, file, size) : undefined;
  if (!image) throw new ApiError('not_found', `file ${fileId} does not exist`);

  return image;
}
