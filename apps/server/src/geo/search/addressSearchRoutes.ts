import {
  addressPositionSchema,
  geoSearchQuerySchema,
  geoSearchResponseSchema,
} from '@tiedown/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { DISPATCH_CONFIG } from '../../auth/routeRoles';
import type { AppDependencies } from '../../dependencies';
import { EARLIER_STOP_JOB } from './earlierStopJob';
import { saveAddressPosition, saveEarlierStops } from './earlierStops';
import { searchAddresses } from './searchAddresses';

type SearchOptions = Pick<AppDependencies, 'clock' | 'database' | 'jobQueue'>;

// Not for drivers: results hold the contacts of every move in the organisation.
const searchRoute = {
  config: DISPATCH_CONFIG,
  schema: {
    summary: 'Search earlier stops, addresses, businesses, towns and ZIP codes',
    querystring: geoSearchQuerySchema,
    response: { 200: geoSearchResponseSchema },
  },
};

const positionRoute = {
  config: DISPATCH_CONFIG,
  schema: {
    summary: 'Save the exact position of an address for later searches',
    body: addressPositionSchema,
  },
};

export const addressSearchRoutes: FastifyPluginAsyncZod<SearchOptions> = async (
  app,
  { clock, database, jobQueue },
) => {
  await jobQueue.registerHandler(EARLIER_STOP_JOB, ({ orgId, stops }) =>
    saveEarlierStops(database, orgId, stops),
  );

  app.get('/geo/search', searchRoute, ({ actor, query }) =>
    searchAddresses(database, actor.orgId, query.q),
  );

  app.put('/geo/address-position', positionRoute, async (request, reply) => {
    await saveAddressPosition(database, request.actor.orgId, request.body, clock.getCurrentTime());
    return reply.status(204).send();
  });
};
