import axios, { type AxiosAdapter } from 'axios';

import type { FileUploader } from '@/device/fileUploader/types';

export function createBrowserFileUploader(adapter: AxiosAdapter): FileUploader {
  return {
    async uploadFile({ url, headers, fields, fileUri, signal, onProgress }) {
      const file = await (await fetch(fileUri)).blob();

      const { status, data } = await axios.postForm<string>(
        url,
        { ...fields, file },
        {
          adapter,
          headers,
          signal,
          responseType: 'text',
          validateStatus: null,
          onUploadProgress: ({ loaded }) => onProgress(loaded),
        },
      );

      return { status, body: data };
    },
  };
}
