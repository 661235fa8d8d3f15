import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoSharing } from './expoSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    static downloadFileAsync = jest.fn(async (_url, destination) => destination);
    uri;

    constructor(...segments) {
      this.uri = segments.join('/');
    }
  },
}));

const download = {
  url: 'https://tiedown.example/documents/1',
  token: 'secret',
  fileName: 'TD-1001.pdf',
  mimeType: 'application/pdf',
};

test('downloads with the bearer token, replacing an earlier file', async () => {
  await expoSharing.shareDownload(download);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(download.url, expect.any(File), {
    headers: { Authorization: 'Bearer secret' },
    idempotent: true,
  });
});

test('shares the download under fileName', async () => {
  await expoSharing.shareDownload(download);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/TD-1001.pdf', {
    mimeType: 'application/pdf',
  });
});

test('shares nothing when the download fails', async () => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error('response has status 404'));

  await expect(expoSharing.shareDownload(download)).rejects.toThrow('404');

  expect(shareAsync).not.toHaveBeenCalled();
});
