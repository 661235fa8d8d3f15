import { apiErrorSchema } from '@tiedown/domain';
import { HttpStatusCode } from 'axios';
import type { z } from 'zod';

/**
 * - `unreachable`: no response, or one that is not from our server, such as a captive portal's.
 * - `timeout`: the request made no progress in time.
 * - `response`: the server answered with an error status.
 */
type ApiErrorKind = 'unreachable' | 'timeout' | 'response';

interface ErrorResponse {
  status: number;
  code: string;
  body: unknown;
}

/** A failed request. It holds no request data, so a crash report cannot leak a token or password. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  /** Null unless `kind` is `response`. */
  readonly status: number | null;
  /** The server's error code, or else `kind`. */
  readonly code: string;
  readonly body: unknown;

  constructor(kind: ApiErrorKind, message: string, response?: ErrorResponse) {
    super(message);
    this.kind = kind;
    this.status = response?.status ?? null;
    this.code = response?.code ?? kind;
    this.body = response?.body;
  }
}

const RETRIED_CLIENT_STATUSES: number[] = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== 'response';
}

/** True if the server refused the request itself, so that sending it again cannot help. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;

  return error.status < 500 && !RETRIED_CLIENT_STATUSES.includes(error.status);
}

/** Builds the error for a response whose `status` is not 2xx. */
export function buildResponseError(status: number, body: unknown): ApiError {
  const serverError = apiErrorSchema.safeParse(body).data;
  if (serverError) {
    return new ApiError('response', serverError.message, { status, code: serverError.code, body });
  }

  // A reverse proxy enforces its own size limit, and answers in HTML.
  if (status === 413) {
    const response = { status, code: 'payload_too_large', body };
    return new ApiError('response', 'request body is too large', response);
  }

  return new ApiError('unreachable', `status ${status} came without an API error body`);
}

/** @throws {ApiError} `unreachable`, if a 2xx `body` does not match `schema`. */
export function parseResponse<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new ApiError('unreachable', 'response body does not match its schema');

  return result.data;
}
