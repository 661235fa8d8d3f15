import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

export function buildNetworkError(request: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
}
