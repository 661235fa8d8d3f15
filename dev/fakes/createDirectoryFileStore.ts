import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '@/device/fileStore/types';

/** Reads a `file:` URI or a base64 `data:` URI. */
async function readUri(uri: string): Promise<Buffer> {
  return uri.startsWith('data:')
    ? Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64')
    : readFile(fileURLToPath(uri));
}

export function createDirectoryFileStore(documentDirectory: string): FileStore {
  const resolvePath = (path: string) => join(documentDirectory, path);

  return {
    async importFile(sourceUri, path) {
      await mkdir(dirname(resolvePath(path)), { recursive: true });
      await writeFile(resolvePath(path), await readUri(sourceUri));
    },
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    listFileNames: async (directory) =>
      existsSync(resolvePath(directory)) ? readdir(resolvePath(directory)) : [],
    deleteFile: (path) => rm(resolvePath(path)),
  };
}
