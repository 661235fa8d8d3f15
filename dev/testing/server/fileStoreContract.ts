import { randomBytes, randomUUID } from 'node:crypto';

import { MAX_IMAGE_BYTES } from '@tiedown/domain';
import type { FileStore } from '@tiedown/server/src/files/fileStore';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';

const buildKey = () => `ab/${randomUUID()}/image.full`;

/** Declares the tests of every file store. Each `openStore` call opens the same storage again. */
export function testFileStoreContract(openStore: () => Promise<FileStore>): void {
  test('reads a file of the maximum size that another instance wrote', async () => {
    const [writer, reader] = [await openStore(), await openStore()];
    const [key, content] = [buildKey(), randomBytes(MAX_IMAGE_BYTES)];

    await writer.writeFile(key, content);

    expect((await reader.readFile(key))?.equals(content)).toBe(true);
  });

  test('returns undefined for an unknown key', async () => {
    const fileStore = await openStore();

    expect(await fileStore.readFile(buildKey())).toBeUndefined();
  });

  test('replaces a damaged file when it is written again', async () => {
    const [fileStore, key] = [await openStore(), buildKey()];
    await fileStore.writeFile(key, Buffer.from('damaged content'));

    await fileStore.writeFile(key, Buffer.from('content'));

    expect(await fileStore.readFile(key)).toEqual(Buffer.from('content'));
  });

  test('keeps the whole of one of several concurrent writes', async () => {
    const [fileStore, key] = [await openStore(), buildKey()];
    const contents = times(4, () => randomBytes(1_000_000));

    await Promise.all(contents.map((content) => fileStore.writeFile(key, content)));

    const storedContent = await fileStore.readFile(key);
    expect(contents.filter((content) => storedContent?.equals(content))).toHaveLength(1);
  });
}
