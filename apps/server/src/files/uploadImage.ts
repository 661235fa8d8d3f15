import { hash } from 'node:crypto';

import { type Actor, canCaptureOnMove, canViewMove } from '@tiedown/domain';

import { ApiError } from '../errors';
import { decodeImage } from './decodeImage';
import { type FileClaim, type FileRepository, isSameClaim } from './fileRepository';
import { buildImageKey, type FileDependencies } from './imageStorage';

interface Upload {
  id: string;
  moveId: string;
  file: Buffer;
}

async function authorizeUpload(repository: FileRepository, actor: Actor, moveId: string) {
  const move = await repository.findMoveAccess(moveId);
  if (move && canCaptureOnMove(actor, move)) return;

  if (move && canViewMove(actor, move)) {
    throw new ApiError('forbidden', `user ${actor.id} was never assigned moveId ${moveId}`);
  }

  // A move that the actor has no access to is indistinguishable from one that has yet to arrive.
  throw new ApiError('move_not_synced', `moveId ${moveId} is not on the server yet`);
}

async function assertNoConflict(repository: FileRepository, claim: FileClaim, sha256: string) {
  const existing = await repository.findFile(claim.id);
  if (!existing) return;

  const hasOtherContent = existing.sha256 !== null && existing.sha256 !== sha256;
  if (hasOtherContent || !isSameClaim(claim, existing)) {
    throw new ApiError('file_conflict', `id ${claim.id} belongs to another file`);
  }
}

/** Stores an image once. Uploading the same bytes again succeeds, and repairs a lost copy. */
export async function uploadImage(
  { fileRepository, fileStore, onFileStored }: FileDependencies,
  actor: Actor,
  { id, moveId, file: content }: Upload,
): Promise<void> {
  await authorizeUpload(fileRepository, actor, moveId);

  const claim = { id, moveId, authorId: actor.id };
  const sha256 = hash('sha256', content);
  await assertNoConflict(fileRepository, claim, sha256);

  // The bytes are durable before the row says that they exist.
  const { contentType, thumbnail } = await decodeImage(content);
  await fileStore.writeFile(buildImageKey(moveId, sha256, 'full'), content);
  await fileStore.writeFile(buildImageKey(moveId, sha256, 'thumbnail'), thumbnail);
  await fileRepository.saveFileOnce({ ...claim, sha256, contentType });

  // A concurrent upload of other bytes may have been saved first.
  await assertNoConflict(fileRepository, claim, sha256);
  await onFileStored?.(moveId);
}
