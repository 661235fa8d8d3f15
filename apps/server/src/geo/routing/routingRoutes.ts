import {
  geoCoverageSchema,
  geoMatrixSchema,
  geoRouteSchema,
  geoRoutingRequestSchema,
  streetTileAddressSchema,
} from '@tiedown/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { DISPATCH_CONFIG } from '../../auth/routeRoles';
import type { AppDependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { findCurrentExtract } from '../extracts/currentExtract';
import { getTruckDimensions } from './getTruckDimensions';
import { ROUTE_JOB, saveRoadRoute } from './routeJob';

type RoutingOptions = Pick<
  AppDependencies,
  'database' | 'jobQueue' | 'routingEngine' | 'syncRepository'
>;

const routeSchema = {
  summary: "Calculate the road route for the organisation's truck",
  body: geoRoutingRequestSchema,
  response: { 200: geoRouteSchema },
};

const matrixOptions = {
  schema: {
    summary: 'Calculate the driving time between every pair of stops',
    body: geoRoutingRequestSchema,
    response: { 200: geoMatrixSchema },
  },
  config: DISPATCH_CONFIG,
};

const coverageSchema = {
  summary: 'Read the area that has street tiles',
  response: { 200: geoCoverageSchema },
};

const tileSchema = {
  summary: 'Read a Mapbox vector tile of the imported roads. 204 where there are none',
  params: streetTileAddressSchema,
};

function throwUnavailable(cause: unknown): never {
  throw new ApiError('unavailable', 'the routing engine failed', { cause });
}

export const routingRoutes: FastifyPluginAsyncZod<RoutingOptions> = async (app, options) => {
  const { database, jobQueue, routingEngine } = options;

  await jobQueue.registerHandler(ROUTE_JOB, ({ moveId }) => saveRoadRoute(options, moveId));

  app.post('/geo/route', { schema: routeSchema }, async ({ actor, body }) => {
    const truck = await getTruckDimensions(database, actor.orgId);
    return routingEngine.calculateRoute(body.coordinates, truck).catch(throwUnavailable);
  });

  app.post('/geo/matrix', matrixOptions, async ({ actor, body }) => {
    const truck = await getTruckDimensions(database, actor.orgId);
    return routingEngine.calculateMatrix(body.coordinates, truck).catch(throwUnavailable);
  });

  app.get('/geo/coverage', { schema: coverageSchema }, async () => ({
    extract: await findCurrentExtract(database),
  }));

  app.get('/geo/tiles/:z/:x/:y', { schema: tileSchema }, async ({ params }, reply) => {
    const tile = await routingEngine.renderStreetTile(params).catch(throwUnavailable);
    if (tile.length === 0) return reply.status(204).send();

    return reply.type('application/vnd.mapbox-vector-tile').send(tile);
  });
};
