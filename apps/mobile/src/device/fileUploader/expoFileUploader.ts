import { File, UploadType } from 'expo-file-system';

import type { FileUploader } from './types';

export const expoFileUploader: FileUploader = {
  uploadFile: ({ url, headers, fields, fileUri, mimeType, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      // iOS defers a background session's tasks at its discretion, which would time them out.
      sessionType: 'foreground',
      fieldName: 'file',
      parameters: fields,
      headers,
      mimeType,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),
};
