import { pullResponseSchema, pushRequestSchema, pushResponseSchema } from '@tiedown/domain';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ApiError } from '../errors';
import { compileUncheckedSerializer } from '../http/uncheckedSerializer';
import { getFrequentRouteLogLevel } from '../logger';
import { isCheckpointUnknown } from './checkpoints';
import { encodeCheckpoint } from './cursor';
import { pullChanges } from './pullChanges';
import { pushItems } from './pushItems';
import type { SyncDependencies } from './syncDependencies';

const pushOptions = {
  schema: {
    summary: 'Apply outbox items in order, each at most once',
    body: pushRequestSchema,
    response: { 200: pushResponseSchema },
  },
  serializerCompiler: compileUncheckedSerializer,
  // The response is mostly random ids, and a fraction of the request's size.
  compress: false as const,
};

const pullOptions = {
  schema: {
    summary: 'Read one page of what changed since a cursor',
    querystring: z.object({ since: z.string().optional(), checkpoint: z.string().optional() }),
    response: { 200: pullResponseSchema },
  },
  serializerCompiler: compileUncheckedSerializer,
};

export const syncRoutes: FastifyPluginCallbackZod<SyncDependencies> = (app, dependencies, done) => {
  const { syncRepository } = dependencies;

  app.post('/sync/push', pushOptions, async ({ actor, body: { items, checkpoint } }) => {
    if (await isCheckpointUnknown(syncRepository, actor.orgId, checkpoint)) {
      throw new ApiError('unknown_cursor', 'checkpoint was not issued by this server');
    }

    const { results, version } = await pushItems(dependencies, actor, items);
    if (checkpoint === undefined) return { results };

    const latestVersion = version ?? (await syncRepository.getHead(actor.id)).version;
    return { results, checkpoint: encodeCheckpoint(latestVersion) };
  });

  const logLevel = getFrequentRouteLogLevel(app.log);

  app.get('/sync/pull', { ...pullOptions, logLevel }, ({ actor, query }) =>
    pullChanges(dependencies, actor, query),
  );

  done();
};
