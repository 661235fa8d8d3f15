import assert from 'node:assert/strict';

import { buildNetworkError } from '@tiedown/dev/fakes/buildNetworkError';
import { type Request, settleRequest } from '@tiedown/dev/testing/phone/interceptors';
import type { PullResponse } from '@tiedown/domain';
import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import pull from 'lodash/pull';

import { createSelector, type Fault } from './schedule';
import type { SimulationServer } from './simulationServer';

const UNAVAILABLE_BODY = JSON.stringify({ code: 'unavailable', message: 'try again later' });

interface Exchange {
  request: Request;
  resolve: (response: Promise<AxiosResponse>) => void;
  reject: (error: Error) => void;
}

/**
 * One phone's connection. A request waits until the schedule delivers it, so the order in which the
 * server sees requests depends on the seed alone.
 */
export function createNetwork(server: SimulationServer, onPage: (page: PullResponse) => void) {
  const waitingExchanges: Exchange[] = [];
  const lateRequests: Request[] = [];

  async function callServer(request: Request) {
    const response = await server.app.inject({
      method: request.method === 'get' ? 'GET' : 'POST',
      url: axios.getUri(request),
      headers: request.headers.toJSON(true),
      payload: request.data as string | Buffer | undefined,
    });

    server.countEvent('requests served');
    assert(response.statusCode < 500, `${String(request.url)} failed: ${response.body}`);
    if (request.url === '/sync/pull' && response.statusCode === 200) onPage(response.json());

    return response;
  }

  /** Returns what the phone receives, or undefined for a connection error. */
  async function transmitRequest(request: Request, fault: Fault | null) {
    if (fault === 'late' || fault === 'repeated') lateRequests.push(request);

    switch (fault) {
      case 'dropped':
      case 'late':
        return undefined;
      case 'response_lost':
        await callServer(request);
        return undefined;
      case 'unavailable':
        return { statusCode: 503, body: UNAVAILABLE_BODY };
      case 'captive_portal':
        return { statusCode: 200, body: '<html>Sign in to Wi-Fi</html>' };
      default:
        return callServer(request);
    }
  }

  const httpAdapter: AxiosAdapter = (request) => {
    let exchange: Exchange;
    const response = new Promise<AxiosResponse>((resolve, reject) => {
      exchange = { request, resolve, reject };
      waitingExchanges.push(exchange);
    });

    // A request that the phone aborts can still arrive.
    function abortExchange(): void {
      if (waitingExchanges.includes(exchange)) lateRequests.push(request);
      pull(waitingExchanges, exchange);
      exchange.reject(buildNetworkError(request));
    }

    request.signal?.addEventListener?.('abort', abortExchange);

    // The signal can be the engine's stopSignal, which outlives the request.
    return response.finally(() => {
      request.signal?.removeEventListener?.('abort', abortExchange);
    });
  };

  return {
    httpAdapter,
    hasWaitingRequest: () => waitingExchanges.length > 0,
    hasLateRequest: () => lateRequests.length > 0,

    async deliverRequest(fault: Fault | null): Promise<void> {
      const exchange = waitingExchanges.shift();
      if (!exchange) return;

      const { request, resolve, reject } = exchange;
      const response = await transmitRequest(request, fault);
      if (fault) server.countEvent(`fault: ${fault}`);

      if (response) resolve(settleRequest(request, response.statusCode, response.body));
      else reject(buildNetworkError(request));
    },

    async deliverLateRequest(choice: number): Promise<void> {
      const request = createSelector(choice)(lateRequests);
      if (!request) return;

      pull(lateRequests, request);
      await callServer(request);
    },
  };
}
