import { Readable } from 'node:stream';

import {
  buildExportFileName,
  EXPORT_KINDS,
  exportCountsSchema,
  exportQuerySchema,
  moveSearchPageSchema,
  moveSearchQuerySchema,
} from '@tiedown/domain';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { DISPATCH_CONFIG } from '../auth/routeRoles';
import type { AppDependencies } from '../dependencies';
import { exportExpenses, selectExportedExpenses } from './exportExpenses';
import { exportMoves, selectExportedMoves } from './exportMoves';
import { searchMoves } from './searchMoves';

const EXPORTERS = { expenses: exportExpenses, moves: exportMoves };

const searchRoute = {
  config: DISPATCH_CONFIG,
  schema: {
    summary: 'Search all moves by reference, order number, customer, stock number or identifier',
    querystring: moveSearchQuerySchema,
    response: { 200: moveSearchPageSchema },
  },
};

const countsRoute = {
  config: DISPATCH_CONFIG,
  schema: {
    summary: 'Count the expenses and moves of a date range',
    querystring: exportQuerySchema,
    response: { 200: exportCountsSchema },
  },
};

const exportRoute = {
  config: DISPATCH_CONFIG,
  schema: {
    summary: 'Download the expenses or moves of a date range as CSV',
    produces: ['text/csv'],
    params: z.object({ kind: z.enum(EXPORT_KINDS) }),
    querystring: exportQuerySchema,
  },
};

export const historyRoutes: FastifyPluginCallbackZod<Pick<AppDependencies, 'database'>> = (
  app,
  { database },
  done,
) => {
  app.get('/moves/search', searchRoute, ({ actor, query }) =>
    searchMoves(database, actor.orgId, query),
  );

  app.get('/exports', countsRoute, async ({ actor: { orgId }, query }) => {
    const rowCount = database.fn.countAll<number>().as('rowCount');
    const [expenses, moves] = await Promise.all([
      selectExportedExpenses(database, orgId, query).select(rowCount).executeTakeFirstOrThrow(),
      selectExportedMoves(database, orgId, query).select(rowCount).executeTakeFirstOrThrow(),
    ]);

    return { expenses: expenses.rowCount, moves: moves.rowCount };
  });

  app.get('/exports/:kind', exportRoute, ({ actor, params: { kind }, query }, reply) => {
    const csvChunks = EXPORTERS[kind](database, actor.orgId, query);

    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${buildExportFileName(kind, query)}"`)
      .send(Readable.from(csvChunks, { objectMode: false }));
  });

  done();
};
