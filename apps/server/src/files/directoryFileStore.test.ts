import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { testFileStoreContract } from '@tiedown/dev/testing/server/fileStoreContract';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { ABANDONED_WRITE_AGE_MS, openDirectoryFileStore } from './directoryFileStore';

const CONTENT = Buffer.from('content');

let rootDirectory, fileStore;

beforeEach(async () => {
  rootDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'tiedown-test-'));
  fileStore = await openDirectoryFileStore(rootDirectory);

  return () => fs.rm(rootDirectory, { recursive: true });
});

async function listPaths() {
  return (await fs.readdir(rootDirectory, { recursive: true })).sort();
}

testFileStoreContract(() => openDirectoryFileStore(rootDirectory));

test('leaves no partial file after a failed write', async () => {
  await fileStore.writeFile('image', CONTENT);

  await expect(fileStore.writeFile('image/child', CONTENT)).rejects.toThrow('EEXIST');

  expect(await listPaths()).toEqual(['image', 'tmp']);
});

describe('the temporary file of a write that stopped before its rename', () => {
  beforeEach(async () => {
    await fileStore.writeFile('image', CONTENT);

    const rename = vi.spyOn(fs, 'rename').mockResolvedValue();
    await fileStore.writeFile('interrupted', CONTENT).finally(() => rename.mockRestore());
  });

  test('is kept while another process may be writing it', async () => {
    await fileStore.deleteAbandonedWrites();

    expect(await listPaths()).toEqual(['image', 'tmp', expect.stringMatching(/^tmp\//)]);
  });

  test('is deleted after an hour, and no stored file with it', async () => {
    vi.setSystemTime(Date.now() + ABANDONED_WRITE_AGE_MS);
    onTestFinished(() => vi.useRealTimers());

    await fileStore.deleteAbandonedWrites();

    expect(await listPaths()).toEqual(['image', 'tmp']);
  });
});
