import {
  completedImportSchema,
  importPreviewSchema,
  type ImportRequest,
  type SpreadsheetRefusal,
  spreadsheetRefusalSchema,
} from '@tiedown/domain';
import type { AxiosInstance } from 'axios';

import { ApiError, parseResponse } from './ApiError';

/** Covers uploading the largest file on a slow connection, and saving all of its moves. */
const IMPORT_TIMEOUT_MS = 180_000;

export async function fetchImportPreview(
  api: AxiosInstance,
  request: ImportRequest,
  signal: AbortSignal,
) {
  const response = await api.post('/imports/preview', request, {
    timeout: IMPORT_TIMEOUT_MS,
    signal,
  });

  return parseResponse(importPreviewSchema, response.data);
}

export async function importMoves(api: AxiosInstance, request: ImportRequest) {
  const response = await api.post('/imports', request, { timeout: IMPORT_TIMEOUT_MS });

  return parseResponse(completedImportSchema, response.data);
}

/** Returns why the server refused the whole file, if that is what `error` is. */
export function findSpreadsheetRefusal(error: unknown): SpreadsheetRefusal | undefined {
  if (!(error instanceof ApiError)) return undefined;

  const refusal = spreadsheetRefusalSchema.safeParse(error.body).data;
  return refusal ?? (error.code === 'payload_too_large' ? { reason: 'file_too_large' } : undefined);
}
