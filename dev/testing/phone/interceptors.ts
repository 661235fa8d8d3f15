import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export type Request = InternalAxiosRequestConfig;

/** Stands between the phone and the server. `forward` sends the request on. */
export type Interceptor = (
  request: Request,
  forward: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export function buildNetworkError(request: Request): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
}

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

export const dropRequest: Interceptor = (request) => Promise.reject(buildNetworkError(request));

export const loseResponse: Interceptor = async (request, forward) => {
  await forward();
  throw buildNetworkError(request);
};

/** Never answers, so the request ends only when the phone aborts it. */
export const stallRequest: Interceptor = (request) =>
  new Promise((_resolve, reject) => {
    request.signal?.addEventListener?.('abort', () => reject(buildNetworkError(request)));
  });
