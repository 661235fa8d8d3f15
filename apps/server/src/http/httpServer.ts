import { randomUUID } from 'node:crypto';

import compress from '@fastify/compress';
import websocket from '@fastify/websocket';
import { MAX_BODY_BYTES } from '@tiedown/domain';
import { fastify, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import type { Config } from '../config';
import type { Logger } from '../logger';
import { handleError } from './errorHandler';
import { limitJsonBodies } from './jsonLimits';
import { registerOpenApi } from './openApi';
import { addResponseHeaders } from './responseHeaders';

const MIN_COMPRESSED_BYTES = 4_096;
const MAX_CLIENT_FRAME_BYTES = 1_024;

/** Up to this size, compressing a response takes less time than setting up a stream for it. */
const MAX_INLINE_COMPRESSED_BYTES = 32_768;

/** Ids and coordinates gain little from the default level's slower search. */
const GZIP_LEVEL = 1;

/** Long enough for an image of the maximum size at 20 kB/s. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;

interface HttpServerOptions {
  config: Pick<Config, 'trustedProxies'>;
  logger: Logger;
}

/** Creates a Fastify instance with what all routes share, and no feature yet. */
export async function createHttpServer({
  config,
  logger,
}: HttpServerOptions): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: logger,
    genReqId: () => randomUUID(),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // A request on an open connection is still served while the server drains.
    return503OnClosing: false,
  });

  limitJsonBodies(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  addResponseHeaders(app);

  await app.register(compress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    syncThreshold: MAX_INLINE_COMPRESSED_BYTES,
    zlibOptions: { level: GZIP_LEVEL },
    globalDecompression: false,
  });
  await app.register(websocket, { options: { maxPayload: MAX_CLIENT_FRAME_BYTES } });
  await registerOpenApi(app);

  return app;
}
