import { pullResponseSchema, pushRequestSchema, pushResponseSchema } from '@tiedown/domain';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ApiError } from '../errors';
import { compileUncheckedSerializer } from '../http/uncheckedSerializer';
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

    const results = await pushItems(dependencies, actor, items);
    if (checkpoint === undefined) return { results };

    const { version } = await syncRepository.getHead(actor.id);
    return { results, checkpoint: encodeCheckpoint(version) };
  });

  app.get('/sync/pull', pullOptions, ({ actor, query }) => pullChanges(dependencies, actor, query));

  done();
};
