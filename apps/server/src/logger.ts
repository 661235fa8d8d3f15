import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import once from 'lodash/once.js';
import { type DestinationStream, pino } from 'pino';

import type { Config } from './config';

export type Logger = FastifyBaseLogger;

/** Logs the route's pattern in place of the URL, which can hold a token or a search text. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url, clientAddress: request.ip };
}

/** Drops a line that cannot be written. On a full disk, pino's own stream hangs the process. */
const getStandardOutput = once(() => process.stdout.on('error', () => undefined));

/** Creates a logger that writes one JSON object per line, to standard output by default. */
export function createLogger(
  level: Config['logLevel'],
  destination: DestinationStream = getStandardOutput(),
): Logger {
  return pino(
    {
      level,
      serializers: { req: serializeRequest },
      // A pg error holds its client with the password, and the values of a refused row.
      redact: { paths: ['err.client', 'err.detail', 'err.where'], remove: true },
    },
    destination,
  );
}

/** Returns the level for a route that phones call constantly: by default only its failures. */
export function getFrequentRouteLogLevel(logger: Logger): 'warn' | undefined {
  return logger.level === 'info' ? 'warn' : undefined;
}
