import { File, Paths, UploadType } from 'expo-file-system';

import { expoFileUploader } from './expoFileUploader';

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
