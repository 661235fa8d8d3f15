import NetInfo from '@react-native-community/netinfo';
import { openNodeDatabase } from '@tiedown/dev/fakes/openNodeDatabase';
import { File, Paths, UploadType } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import { StorageFullError } from '@/database/StorageFullError';

import { openExpoDatabase } from './database/openExpoDatabase';
import { createExpoFileStore } from './fileStore/createExpoFileStore';
import { expoFileUploader } from './fileUploader/expoFileUploader';
import { createNetInfoStatus } from './networkStatus/createNetInfoStatus';
import { expoTokenStore } from './tokenStore/expoTokenStore';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const HOUR_MS = 3_600_000;

describe('database', () => {
  function mockConnection() {
    const connection = { execAsync: jest.fn(async () => {}), runAsync: jest.fn(async () => {}) };
    openDatabaseAsync.mockResolvedValue(connection);

    return connection;
  }

  test('runs a transaction on its one unshared connection, after the pragmas', async () => {
    const connection = mockConnection();
    const database = await openExpoDatabase('user.db');

    await database.runInTransaction((transaction) => transaction.runScript('DELETE FROM drafts'));

    expect(openDatabaseAsync.mock.calls).toEqual([['user.db', { useNewConnection: true }]]);
    expect(connection.execAsync.mock.calls.flat()).toEqual([
      expect.stringContaining('synchronous = FULL'),
      'BEGIN IMMEDIATE',
      'DELETE FROM drafts',
      'COMMIT',
    ]);
  });

  test('reports a full disk as StorageFullError', async () => {
    mockConnection().runAsync.mockRejectedValue(
      new Error('Error code 13: database or disk is full'),
    );
    const database = await openExpoDatabase('user.db');

    await expect(database.runStatement('DELETE FROM drafts')).rejects.toThrow(StorageFullError);
  });
});

// These run on expo-file-system's own in-memory implementation of its native module.
describe('file store', () => {
  let journalDatabase, nowMs, fileStore;

  function launchFileStore() {
    return createExpoFileStore(async () => journalDatabase, { now: () => new Date(nowMs) });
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
});

describe('file uploader', () => {
  const buildRequest = () => ({
    url: 'https://api.example.com/files',
    headers: { Authorization: 'Bearer token' },
    fields: { id: 'file-id' },
    fileUri: new File(Paths.document, 'images/photo.jpg').uri,
    mimeType: 'image/jpeg',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });

  test('sends the file as an abortable multipart request', async () => {
    const upload = jest.spyOn(File.prototype, 'upload');
    const { url, headers, fields, signal, ...rest } = buildRequest();

    await expoFileUploader.uploadFile({ url, headers, fields, signal, ...rest });

    expect(upload.mock.calls).toMatchObject([
      [
        url,
        {
          uploadType: UploadType.MULTIPART,
          fieldName: 'file',
          parameters: fields,
          headers,
          signal,
        },
      ],
    ]);
  });

  test('uses a session that iOS does not defer', async () => {
    const upload = jest.spyOn(File.prototype, 'upload');

    await expoFileUploader.uploadFile(buildRequest());

    expect(upload.mock.lastCall[1].sessionType).toBe('foreground');
  });

  test('reports the bytes sent', async () => {
    jest.spyOn(File.prototype, 'upload').mockImplementationOnce(async (_url, { onProgress }) => {
      onProgress({ bytesSent: 20_000, totalBytes: 500_000 });
    });
    const request = buildRequest();

    await expoFileUploader.uploadFile(request);

    expect(request.onProgress).toHaveBeenCalledWith(20_000);
  });
});

describe('token store', () => {
  test('stores the token so that a locked phone can read it', async () => {
    await expoTokenStore.writeToken('token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('rejects on a read error instead of reporting no token', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(expoTokenStore.readToken()).rejects.toThrow('not allowed');
  });
});

describe('network status', () => {
  test('probes our own server', () => {
    createNetInfoStatus('https://api.example.com');

    expect(NetInfo.configure.mock.calls).toMatchObject([
      [{ reachabilityUrl: 'https://api.example.com/health' }],
    ]);
  });

  test('reports a change of connection but not of signal strength', () => {
    const listener = jest.fn();
    createNetInfoStatus('https://api.example.com').onChange(listener);
    const [[emitState]] = NetInfo.addEventListener.mock.calls;

    emitState({ type: 'wifi', isConnected: true, details: { strength: 80 } });
    emitState({ type: 'wifi', isConnected: true, details: { strength: 60 } });
    emitState({ type: 'cellular', isConnected: true });

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
