import { listRows } from '@/database/documentTable';
import { rethrowStorageError } from '@/database/StorageFullError';
import type { DataServices } from '@/session/dataServices';

import type { Replica } from './replica';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export interface LocalImage {
  /** Valid in this process only. */
  uri: string;
  mimeType: string;
}

/** The photos and signatures that one user captured on this phone. */
export interface ImageFiles {
  /**
   * Stores a temporary image permanently, and resolves to its new file id.
   *
   * @throws {StorageFullError} If the phone has no space.
   */
  importImage: (temporaryUri: string, format?: 'jpg' | 'png') => Promise<string>;
  findImage: (fileId: string) => LocalImage | undefined;
}

/** Any id anywhere in a draft or an item counts, so no form has to declare its files. */
function listReferencedIds({ drafts, outbox }: Replica): Set<string> {
  const items = listRows(outbox).map((entry) => entry.item);

  return new Set(JSON.stringify([listRows(drafts), items]).match(UUID_PATTERN));
}

/**
 * Indexes the user's images, and deletes those that no draft and no outbox item refers to. This is
 * the only clean-up: it runs before any screen can hold a file that it has not yet saved in a draft.
 */
export async function openImageFiles(
  { fileStore, createId, reportError }: DataServices,
  userId: string,
  replica: Replica,
): Promise<ImageFiles> {
  const directory = `images-${userId}`;
  const referencedIds = listReferencedIds(replica);
  const pathsByFileId = new Map<string, string>();

  for (const fileName of await fileStore.listFileNames(directory)) {
    const fileId = fileName.replace(/\.\w+$/, '');
    const path = `${directory}/${fileName}`;

    if (referencedIds.has(fileId)) pathsByFileId.set(fileId, path);
    else await fileStore.deleteFile(path).catch(reportError);
  }

  return {
    async importImage(temporaryUri, format = 'jpg') {
      const fileId = createId();
      const path = `${directory}/${fileId}.${format}`;

      await fileStore.importFile(temporaryUri, path).catch(rethrowStorageError);
      pathsByFileId.set(fileId, path);

      return fileId;
    },

    findImage(fileId) {
      const path = pathsByFileId.get(fileId);
      if (!path) return undefined;

      return {
        uri: fileStore.getUri(path),
        mimeType: path.endsWith('.png') ? 'image/png' : 'image/jpeg',
      };
    },
  };
}
