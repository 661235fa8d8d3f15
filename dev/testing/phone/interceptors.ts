import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { buildNetworkError } from '../../fakes/buildNetworkError';

export type Request = InternalAxiosRequestConfig;

/** Handles a phone's request. `forwardRequest` sends it to the server. */
export type Interceptor = (
  request: Request,
  forwardRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

/** Resolves or rejects for `status`, as an axios adapter does. */
export function settleRequest(
  request: Request,
  status: number,
  data: string,
): Promise<AxiosResponse> {
  const response = { status, statusText: '', headers: {}, config: request, data };

  return request.validateStatus?.(status) === false
    ? Promise.reject(new AxiosError(`status ${status}`, undefined, request, undefined, response))
    : Promise.resolve(response);
}

export function respondWith(status: number, body: string | object): Interceptor {
  return (request) =>
    settleRequest(request, status, typeof body === 'string' ? body : JSON.stringify(body));
}

export const refuseRequest = respondWith(403, { code: 'forbidden', message: 'refused' });

export const failWithServerError = respondWith(500, { code: 'internal', message: 'failed' });

export const dropRequest: Interceptor = (request) => Promise.reject(buildNetworkError(request));

export const loseResponse: Interceptor = async (request, forwardRequest) => {
  await forwardRequest();
  throw buildNetworkError(request);
};

/** Never answers, so the request ends only when the phone aborts it. */
export const stallRequest: Interceptor = (request) =>
  new Promise((_resolve, reject) => {
    request.signal?.addEventListener?.('abort', () => reject(buildNetworkError(request)));
  });
