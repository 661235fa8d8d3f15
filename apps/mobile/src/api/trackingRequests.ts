import {
  type FeedFilter,
  feedPageSchema,
  moveSchema,
  positionsResponseSchema,
  trailSchema,
} from '@tiedown/domain';
import type { AxiosInstance } from 'axios';

import { parseResponse } from './ApiError';

export async function fetchPositions(api: AxiosInstance) {
  return parseResponse(positionsResponseSchema, (await api.get('/positions')).data);
}

export async function fetchTrail(api: AxiosInstance, moveId: string) {
  return parseResponse(trailSchema, (await api.get(`/moves/${moveId}/trail`)).data);
}

export async function fetchMove(api: AxiosInstance, moveId: string) {
  return parseResponse(moveSchema, (await api.get(`/moves/${moveId}`)).data);
}

export async function fetchFeedPage(api: AxiosInstance, filter: FeedFilter, cursor: string | null) {
  const { data } = await api.get<unknown>('/events', { params: { ...filter, cursor } });

  return parseResponse(feedPageSchema, data);
}
