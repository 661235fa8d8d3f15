import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../errors';

const MAX_REPORTED_ISSUE_COUNT = 5;

function describeValidationError({ validation = [], validationContext }: FastifyError): string {
  return validation
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ instancePath, message = 'is invalid' }) => {
      const fieldPath = [validationContext, ...instancePath.split('/')].filter(Boolean).join('.');
      return `${fieldPath}: ${message}`;
    })
    .join('; ');
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return new ApiError('invalid_request', describeValidationError(error));

  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('payload_too_large', `body must be at most ${bodyLimit} bytes`);
  }

  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError('payload_too_large', message);
  if (statusCode === 415) return new ApiError('unsupported_media_type', message);
  if (statusCode < 500) return new ApiError('invalid_request', message);

  return new ApiError('internal_error', `request ${request.id} failed: see the server log`);
}

/** Answers every failed request with `{code, message}`. Only the log gets the cause of a 5xx. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message, details, retryAfterS } = toApiError(error, request);

  if (statusCode >= 500) request.log.error(error);
  if (retryAfterS !== undefined) reply.header('retry-after', retryAfterS);

  reply.status(statusCode).send({ ...details, code, message });
}
