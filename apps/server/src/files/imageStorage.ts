import { z } from 'zod';

import type { FileRecord, FileRepository, ImageContentType } from './fileRepository';
import { buildMoveFileKey, type FileStore } from './fileStore';

export const imageQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type ImageSize = z.infer<typeof imageQuerySchema>['size'];

export interface FileDependencies {
  fileRepository: FileRepository;
  fileStore: FileStore;
  /** Runs before each upload is acknowledged, so a phone's retry repeats it if it fails. */
  onFileStored?: (moveId: string) => Promise<void>;
}

export interface StoredImage {
  content: Buffer;
  contentType: ImageContentType;
}

/** The key holds the content's hash, so two uploads that race for an id never overwrite each other. */
export function buildImageKey(moveId: string, sha256: string, size: ImageSize): string {
  return buildMoveFileKey(moveId, `${sha256}.${size}`);
}

/** Returns undefined until the file is uploaded. It checks no access. */
export async function readStoredImage(
  fileStore: FileStore,
  { moveId, sha256, contentType }: FileRecord,
  size: ImageSize,
): Promise<StoredImage | undefined> {
  if (!sha256 || !contentType) return undefined;

  const content = await fileStore.readFile(buildImageKey(moveId, sha256, size));

  return content && { content, contentType: size === 'full' ? contentType : 'image/jpeg' };
}
