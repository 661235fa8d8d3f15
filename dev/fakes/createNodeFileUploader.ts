import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import axios, { type AxiosAdapter } from 'axios';
import FormData from 'form-data';

import type { FileUploader } from '@/device/fileUploader/types';

const readFileUri = (uri: string) => readFile(fileURLToPath(uri));

export function createNodeFileUploader(
  adapter: AxiosAdapter,
  readBytes: (uri: string) => Promise<Buffer> = readFileUri,
): FileUploader {
  return {
    async uploadFile({ url, headers, fields, fileUri, mimeType, signal, onProgress }) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      form.append('file', await readBytes(fileUri), {
        filename: basename(fileUri),
        contentType: mimeType,
      });

      const response = await axios.post<string>(url, form.getBuffer(), {
        adapter,
        signal,
        headers: form.getHeaders(headers),
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      });

      return { status: response.status, body: response.data };
    },
  };
}
