import type { Actor, Role } from '@tiedown/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../errors';
import type { AuthOptions, SessionOptions } from './authOptions';
import type { Session } from './authRepository';
import { createSessionCache } from './sessionCache';
import { authenticateToken } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in user. Not set on a public route. */
    actor: Actor;
    /** Not set on a public route. */
    session: Session;
  }

  interface FastifyContextConfig {
    /** The roles that may call the route. The default is every role. */
    roles?: readonly Role[];
    /** Spares a query per request. Only for a frequent route whose response holds no stored data. */
    acceptsCachedSession?: boolean;
  }
}

const BEARER_TOKEN_PATTERN = /^Bearer (\S+)$/i;

function findBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(BEARER_TOKEN_PATTERN)?.[1];
}

export async function findRequestSession(
  options: SessionOptions,
  request: FastifyRequest,
): Promise<Session | undefined> {
  const token = findBearerToken(request);

  return token ? authenticateToken(options, token) : undefined;
}

/**
 * Requires a session on every route of `app`, before its body is read. A route is public only if
 * its schema has `security: []`, so the OpenAPI document and this check cannot disagree.
 */
export function addAuthentication(
  app: FastifyInstance,
  options: Omit<AuthOptions, 'mailer'>,
): void {
  const findCachedSession = createSessionCache(options);

  app.decorateRequest('actor');
  app.decorateRequest('session');

  app.addHook('onRequest', async (request) => {
    const { schema, config } = request.routeOptions;
    if (request.is404 || schema?.security?.length === 0) return;

    const token = findBearerToken(request);
    const session =
      token && config.acceptsCachedSession
        ? await findCachedSession(token)
        : await findRequestSession(options, request);
    if (!session) {
      throw new ApiError('unauthorized', 'the bearer token is missing, expired or revoked');
    }

    const { role } = session.actor;
    if (config.roles && !config.roles.includes(role)) {
      throw new ApiError('forbidden', `role must be ${config.roles.join(' or ')}, is ${role}`);
    }

    request.session = session;
    request.actor = session.actor;
  });
}
