import { randomBytes } from 'node:crypto';

import type { InjectOptions } from 'fastify';
import mapValues from 'lodash/mapValues.js';

import type { Scenario } from './scenario';

/** The inputs of a request that succeeds for an actor who may send it. */
export interface SampleRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  form?: Record<string, unknown>;
  /** Returns whether the field or id that the row's case names has taken effect. */
  isStored?: () => Promise<boolean>;
}

export type SampleBuilder<Sample> = (scenario: Scenario) => Sample | Promise<Sample>;

/** By route, or by `route: case`. */
export type RouteSamples = Record<string, SampleBuilder<SampleRequest>>;

function toText(value: unknown): string {
  // The round trip replaces lone surrogates, which a URL cannot hold.
  return Buffer.from(typeof value === 'string' ? value : JSON.stringify(value ?? null)).toString();
}

function toFormData(fields: Record<string, unknown>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, Buffer.isBuffer(value) ? new Blob([new Uint8Array(value)]) : toText(value));
  }

  return form;
}

/** Injects `request` into `route`, such as `GET /moves/:id`, with its own client address. */
export function sendSampleRequest(
  { server }: Scenario,
  route: string,
  request: SampleRequest,
  token: string,
) {
  const { params = {}, query, body, form } = request;
  const [method, pathPattern = ''] = route.split(' ');

  return server.app.inject({
    method: method as InjectOptions['method'],
    url: pathPattern.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(toText(params[name])),
    ),
    query: mapValues(query, toText),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    payload: form ? toFormData(form) : JSON.stringify(body),
    remoteAddress: `10.${randomBytes(3).join('.')}`,
  });
}
