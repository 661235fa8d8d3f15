import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useApi } from './useApi';

/** Wraps an online write, which unlike an outbox item fails without a connection. */
export function useApiMutation<Request, Response>(
  sendRequest: (api: AxiosInstance, request: Request) => Promise<Response>,
  options?: Omit<UseMutationOptions<Response, Error, Request>, 'mutationFn'>,
) {
  const api = useApi();

  return useMutation({ ...options, mutationFn: (request: Request) => sendRequest(api, request) });
}
