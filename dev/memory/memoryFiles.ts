import { type FileRepository, isSameClaim } from '@tiedown/server/src/files/fileRepository';
import type { FileStore } from '@tiedown/server/src/files/fileStore';

import type { MemoryState } from './memoryState';

export function createMemoryFileRepository({ files, moves }: MemoryState): FileRepository {
  return {
    findFile: (fileId) => Promise.resolve(files.get(fileId)),
    findMoveAccess: (moveId) => Promise.resolve(moves.get(moveId)),
    findMove: (moveId) => Promise.resolve(moves.get(moveId)),

    saveFileOnce(file) {
      const existing = files.get(file.id);
      const isWritable = !existing || (existing.sha256 === null && isSameClaim(existing, file));
      if (isWritable) files.set(file.id, file);

      return Promise.resolve();
    },
  };
}

export function createMemoryFileStore(): FileStore {
  const contentsByKey = new Map<string, Buffer>();

  return {
    readFile: (key) => Promise.resolve(contentsByKey.get(key)),

    writeFile(key, content) {
      contentsByKey.set(key, content);
      return Promise.resolve();
    },
  };
}
