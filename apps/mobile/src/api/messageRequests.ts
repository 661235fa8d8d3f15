import { availableChannelsSchema, type DispatchChannel } from '@tiedown/domain';
import type { AxiosInstance } from 'axios';

import { parseResponse } from './ApiError';

export async function fetchAvailableChannels(api: AxiosInstance): Promise<DispatchChannel[]> {
  const { data } = await api.get<unknown>('/messages/channels');

  return parseResponse(availableChannelsSchema, data).channels;
}
