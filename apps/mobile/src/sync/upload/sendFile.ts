import { z } from 'zod';

import { ApiError, buildResponseError, parseResponse } from '@/api/ApiError';
import { parseJson } from '@/api/parseJson';
import { runWithProgressTimeout } from '@/api/runWithProgressTimeout';

import type { LocalImage } from '../openImageFiles';
import type { Upload } from '../outboxEntry';
import type { SyncContext } from '../syncContext';

function rethrowAsUnreachable(error: unknown): never {
  throw new ApiError('unreachable', String(error));
}

/** @throws {ApiError} Unless the server confirms that it has the file. */
export async function sendFile(
  context: SyncContext,
  { id, moveId }: Upload,
  image: LocalImage,
): Promise<void> {
  const request = {
    url: `${context.apiUrl}/files`,
    headers: { Authorization: `Bearer ${await context.getToken()}` },
    fields: { id, moveId },
    fileUri: image.uri,
    mimeType: image.mimeType,
  };

  const { status, body } = await runWithProgressTimeout(context, ({ signal, reportUpload }) =>
    context.fileUploader
      .uploadFile({ ...request, signal, onProgress: reportUpload })
      .catch(rethrowAsUnreachable),
  );

  if (status >= 300) throw buildResponseError(status, parseJson(body));
  parseResponse(z.object({ id: z.literal(id) }), parseJson(body));
}
