import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { PushChannel } from '@/device/pushChannel/types';

import { buildNetworkError } from './buildNetworkError';
import { createFakeNetworkStatus } from './createFakeNetworkStatus';

/** A `stalled` request waits for the next state. A `failing` request gets status 500. */
export type NetworkState = 'online' | 'offline' | 'stalled' | 'failing';

function buildServerError(config: InternalAxiosRequestConfig): AxiosError {
  const data = { code: 'internal_error', message: 'The fake network is failing' };
  const response = { config, data, headers: {}, status: 500, statusText: 'Internal Server Error' };

  return new AxiosError(data.message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** Puts one switch in front of a real HTTP adapter and a real push channel. */
export function createFakeNetwork(realAdapter: AxiosAdapter, realChannel: PushChannel) {
  const networkStatus = createFakeNetworkStatus();
  /** Each attempted request, as `METHOD url`. */
  const requests: string[] = [];
  const stalledRequests: (() => void)[] = [];
  let state: NetworkState = 'online';
  let sessionToken: string | null = null;
  let registration = Promise.resolve<string | null>(null);

  const httpAdapter: AxiosAdapter = async (request) => {
    requests.push([request.method?.toUpperCase(), request.url].join(' '));

    if (state === 'stalled') {
      await new Promise<void>((resume) => {
        stalledRequests.push(resume);
        request.signal?.addEventListener?.('abort', resume);
      });
    }
    if (state === 'failing') throw buildServerError(request);
    if (state !== 'online') throw buildNetworkError(request);

    return realAdapter(request);
  };

  function updateRegistration(): void {
    if (state === 'online' && sessionToken) registration = realChannel.register(sessionToken);
    else realChannel.unregister();
  }

  const pushChannel: PushChannel = {
    ...realChannel,
    register(token) {
      sessionToken = token;
      updateRegistration();

      return registration;
    },
    unregister() {
      sessionToken = null;
      updateRegistration();
    },
  };

  function setNetworkState(nextState: NetworkState): void {
    state = nextState;
    networkStatus.setConnected(state !== 'offline');
    for (const resume of stalledRequests.splice(0)) resume();
    updateRegistration();
  }

  const waitForSocket = () => registration;

  return { httpAdapter, networkStatus, pushChannel, requests, setNetworkState, waitForSocket };
}
