import {
  exportCountsSchema,
  type ExportQuery,
  moveSearchPageSchema,
  type MoveSearchQuery,
} from '@tiedown/domain';
import type { AxiosInstance } from 'axios';

import { parseResponse } from './ApiError';

export async function searchMoves(
  api: AxiosInstance,
  params: MoveSearchQuery,
  signal: AbortSignal,
) {
  return parseResponse(
    moveSearchPageSchema,
    (await api.get('/moves/search', { params, signal })).data,
  );
}

export async function fetchExportCounts(api: AxiosInstance, params: ExportQuery) {
  return parseResponse(exportCountsSchema, (await api.get('/exports', { params })).data);
}
