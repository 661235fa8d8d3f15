import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { beforeEach, expect, test } from 'vitest';

import { openDirectoryFileStore } from './directoryFileStore';

const CONTENT = Buffer.from('content');

let rootDirectory, fileStore;

beforeEach(async () => {
  rootDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'tiedown-test-'));
  fileStore = await openDirectoryFileStore(rootDirectory);

  return () => fs.rm(rootDirectory, { recursive: true });
});

test('reads a file that an earlier process wrote', async () => {
  await fileStore.writeFile('a/b/image', CONTENT);

  const reopenedStore = await openDirectoryFileStore(rootDirectory);

  expect(await reopenedStore.readFile('a/b/image')).toEqual(CONTENT);
});

test('returns undefined for an unknown key', async () => {
  expect(await fileStore.readFile('a/b/image')).toBeUndefined();
});

test('leaves no partial file after a failed write', async () => {
  await fileStore.writeFile('image', CONTENT);

  await expect(fileStore.writeFile('image/child', CONTENT)).rejects.toThrow('EEXIST');

  expect((await fs.readdir(rootDirectory, { recursive: true })).sort()).toEqual(['image', 'tmp']);
});
