import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import pLimit from 'p-limit';

import { ApiError } from '../errors';
import type { FileStore } from './fileStore';

/** A younger temporary file may belong to a running write of any process. */
export const ABANDONED_WRITE_AGE_MS = 60 * 60_000;

// A write holds one of libuv's threads while it waits for the disk. node.env sets their number.
const limitWrites = pLimit(2);

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await fs.open(directory);
  await handle.sync().finally(() => handle.close());
}

export async function openDirectoryFileStore(rootDirectory: string): Promise<FileStore> {
  const temporaryDirectory = path.join(rootDirectory, 'tmp');
  await fs.mkdir(temporaryDirectory, { recursive: true });

  /** A new file or directory survives a power loss only once its parent directory is synced. */
  async function syncParentDirectories(key: string): Promise<void> {
    const directories = key
      .split('/')
      .map((_, index, segments) => path.join(rootDirectory, ...segments.slice(0, index)));

    for (const directory of directories) await syncDirectory(directory);
  }

  async function writeDurably(key: string, content: Buffer): Promise<void> {
    const filePath = path.join(rootDirectory, key);
    const temporaryPath = path.join(temporaryDirectory, `${Date.now()}-${randomUUID()}`);

    try {
      await fs.writeFile(temporaryPath, content, { flush: true });
      await fs.mkdir(path.dirname(filePath), { recursive: true });
      await fs.rename(temporaryPath, filePath);
      await syncParentDirectories(key);
    } catch (error) {
      await fs.rm(temporaryPath, { force: true });
      if (!hasErrorCode(error, 'ENOSPC', 'EDQUOT')) throw error;

      throw new ApiError('storage_full', 'the file store has no free space', { cause: error });
    }
  }

  return {
    writeFile: (key, content) => limitWrites(writeDurably, key, content),

    async readFile(key) {
      try {
        return await fs.readFile(path.join(rootDirectory, key));
      } catch (error) {
        if (hasErrorCode(error, 'ENOENT')) return undefined;
        throw error;
      }
    },

    async deleteAbandonedWrites() {
      for (const name of await fs.readdir(temporaryDirectory)) {
        const [startTimeMs] = name.split('-');
        const isRecent = Date.now() - Number(startTimeMs) < ABANDONED_WRITE_AGE_MS;

        if (!isRecent) await fs.rm(path.join(temporaryDirectory, name), { force: true });
      }
    },
  };
}
