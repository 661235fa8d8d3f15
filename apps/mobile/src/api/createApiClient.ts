import axios, { AxiosError, type AxiosInstance, isAxiosError } from 'axios';

import type { DataServices } from '@/session/dataServices';

import { ApiError, buildResponseError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 10_000;

function rethrowAsApiError(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  if (error.response) throw buildResponseError(error.response.status, error.response.data);

  throw new ApiError(
    error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable',
    error.message,
  );
}

/**
 * Creates the HTTP client, whose requests reject with `ApiError`. A client belongs to one sign-in,
 * so a late request can never carry the next user's token.
 *
 * @param getToken Omitted for the signed-out client.
 */
export function createApiClient(
  { apiUrl, httpAdapter }: Pick<DataServices, 'apiUrl' | 'httpAdapter'>,
  getToken?: () => Promise<string>,
): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  if (getToken) {
    client.interceptors.request.use(async (request) => {
      request.headers.Authorization ??= `Bearer ${await getToken()}`;

      return request;
    });
  }
  client.interceptors.response.use(undefined, rethrowAsApiError);

  return client;
}
