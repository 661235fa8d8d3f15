import { openNodeDatabase } from '@tiedown/dev/fakes/openNodeDatabase';
import { File, Paths } from 'expo-file-system';

import { createExpoFileStore } from './createExpoFileStore';

const HOUR_MS = 3_600_000;

let journalDatabase, nowMs, fileStore;

function launchFileStore(openDatabase = async () => journalDatabase) {
  return createExpoFileStore(openDatabase, { now: () => new Date(nowMs) });
}

beforeEach(async () => {
  journalDatabase = await openNodeDatabase(':memory:');
  nowMs = 0;
  fileStore = launchFileStore();
});

async function importPhoto(path) {
  const photo = new File(Paths.cache, 'camera.jpg');
  photo.write('photo bytes');
  await fileStore.importFile(photo.uri, path);
  photo.delete();
}

test('keeps an imported file in the document directory when the cache is cleared', async () => {
  await importPhoto('kept/photo.jpg');

  const uri = fileStore.getUri('kept/photo.jpg');

  expect(uri).toBe(`${Paths.document.uri}kept/photo.jpg`);
  expect(await new File(uri).text()).toBe('photo bytes');
});

test('lists the files that were not deleted', async () => {
  await importPhoto('listed/first.jpg');
  await importPhoto('listed/second.jpg');

  await fileStore.deleteFile('listed/first.jpg');

  expect(await fileStore.listFileNames('listed')).toEqual(['second.jpg']);
});

test('lists nothing in a missing directory', async () => {
  expect(await fileStore.listFileNames('missing')).toEqual([]);
});

test.each([
  ['emptied', (file) => file.write('')],
  ['removed', (file) => file.parentDirectory.delete()],
])('restores a new file that a power loss %s', async (directory, loseFile) => {
  await importPhoto(`${directory}/photo.jpg`);
  const file = new File(Paths.document, directory, 'photo.jpg');
  loseFile(file);
  nowMs += HOUR_MS;

  await launchFileStore().listFileNames(directory);

  expect(await file.text()).toBe('photo bytes');
});

test('does not restore a deleted file', async () => {
  await importPhoto('deleted/photo.jpg');

  await fileStore.deleteFile('deleted/photo.jpg');

  expect(await launchFileStore().listFileNames('deleted')).toEqual([]);
});

test('keeps a copy of recent files only', async () => {
  await importPhoto('recent/first.jpg');
  nowMs += HOUR_MS;

  await importPhoto('recent/second.jpg');

  expect(await journalDatabase.selectRows('SELECT path FROM files')).toEqual([
    { path: 'recent/second.jpg' },
  ]);
});

test('opens the journal once for concurrent calls', async () => {
  const openDatabase = jest.fn().mockResolvedValue(journalDatabase);
  const { listFileNames } = launchFileStore(openDatabase);

  await Promise.all([listFileNames('first'), listFileNames('second')]);

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('opens the journal again after a failure', async () => {
  const { listFileNames } = launchFileStore(
    jest.fn().mockRejectedValueOnce(new Error('disk is full')).mockResolvedValue(journalDatabase),
  );
  await Promise.allSettled([listFileNames('missing')]);

  expect(await listFileNames('missing')).toEqual([]);
});
