import {
  feedPageSchema,
  feedQuerySchema,
  locationsRequestSchema,
  locationsResponseSchema,
  moveSchema,
  positionsResponseSchema,
  trailSchema,
} from '@tiedown/domain';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import { DISPATCH_CONFIG, DRIVER_CONFIG } from '../auth/routeRoles';
import type { AppDependencies } from '../dependencies';
import { idParamsSchema } from '../http/paramsSchemas';
import { compileUncheckedSerializer } from '../http/uncheckedSerializer';
import { getFrequentRouteLogLevel } from '../logger';
import { loadMoves } from '../moves/loadMoves';
import { assertMoveVisible } from '../moves/moveAccess';
import { readFeedPage } from './feedQueries';
import { parsePings } from './parsePings';
import { listTrailPoints, readLivePositionsJson } from './positionQueries';
import { createReportWriter } from './reportWriter';

type TrackingOptions = Pick<AppDependencies, 'changeNotifier' | 'clock' | 'database' | 'logger'>;

const locationsRoute = {
  config: { ...DRIVER_CONFIG, acceptsCachedSession: true },
  schema: {
    summary: "Store a driver's tracking mode and pings",
    body: locationsRequestSchema,
    response: { 200: locationsResponseSchema },
  },
  serializerCompiler: compileUncheckedSerializer,
  compress: false as const,
};

const positionsRoute = {
  config: DISPATCH_CONFIG,
  schema: {
    summary: 'List the latest position of each driver with a move in progress',
    response: { 200: positionsResponseSchema },
  },
};

const feedRoute = {
  config: DISPATCH_CONFIG,
  schema: {
    summary: 'List check-ins, departures and exceptions, newest first',
    querystring: feedQuerySchema,
    response: { 200: feedPageSchema },
  },
};

const moveRoute = {
  config: DISPATCH_CONFIG,
  schema: {
    summary: 'Get a move of any age',
    params: idParamsSchema,
    response: { 200: moveSchema },
  },
};

const trailRoute = {
  config: DISPATCH_CONFIG,
  schema: {
    summary: 'Get the path that was driven on a move',
    params: idParamsSchema,
    response: { 200: trailSchema },
  },
};

export const trackingRoutes: FastifyPluginCallbackZod<TrackingOptions> = (app, options, done) => {
  const { database } = options;
  const { writeReport, flushPositions } = createReportWriter(options);

  app.addHook('onClose', flushPositions);

  const logLevel = getFrequentRouteLogLevel(app.log);

  app.post('/locations', { ...locationsRoute, logLevel }, async ({ actor, body }) => {
    const { pings, rejectedPings } = parsePings(body.pings);
    await writeReport({
      driver: actor,
      trackingMode: body.trackingMode,
      pings,
      sentAt: body.sentAt,
    });

    return { rejectedPings };
  });

  // Fastify sends a string as it is. The rows were validated on arrival.
  app.get<{ Reply: string }>('/positions', positionsRoute, async ({ actor }, reply) => {
    const json = await readLivePositionsJson(database, actor.orgId);

    return reply.type('application/json').send(json);
  });

  app.get('/events', feedRoute, ({ actor, query }) => readFeedPage(database, actor.orgId, query));

  app.get('/moves/:id', moveRoute, async ({ actor, params }) => {
    await assertMoveVisible(database, actor, params.id);
    const [move] = await loadMoves(database, [params.id]);

    return move;
  });

  app.get('/moves/:id/trail', trailRoute, async ({ actor, params }) => {
    await assertMoveVisible(database, actor, params.id);

    return listTrailPoints(database, params.id);
  });

  done();
};
