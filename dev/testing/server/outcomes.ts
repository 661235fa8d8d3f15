import type { ApiErrorBody, PushResult } from '@tiedown/domain';
import type { LightMyRequestResponse } from 'fastify';
import countBy from 'lodash/countBy.js';

/** Returns the status, and for an error also its code: `204` or `403 no_org`. */
export function getOutcome(response: LightMyRequestResponse): string {
  const { statusCode } = response;

  return statusCode < 400 ? `${statusCode}` : `${statusCode} ${response.json<ApiErrorBody>().code}`;
}

export async function countOutcomes(requests: Promise<LightMyRequestResponse>[]) {
  return countBy(await Promise.all(requests), getOutcome);
}

/** Returns `applied` or the rejection's code for each pushed item. */
export function listOutcomes(results: PushResult[]): string[] {
  return results.map((result) =>
    result.status === 'rejected' ? result.error.code : result.status,
  );
}
