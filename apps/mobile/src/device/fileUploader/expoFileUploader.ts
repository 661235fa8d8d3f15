import { File, UploadType } from 'expo-file-system';

import type { FileUploader } from './types';

export const expoFileUploader: FileUploader = {
  uploadFile: ({ url, headers, fields, fileUri, mimeType, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers,
      mimeType,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),
};
