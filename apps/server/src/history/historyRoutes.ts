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

import type { AppDependencies } from '../dependencies';
import { exportExpenses, selectExportedExpenses } from './exportExpenses';
import { exportMoves, selectExportedMoves } from './exportMoves';
import { searchMoves } from './searchMoves';

const EXPORTERS = { expenses: exportExpenses, moves: exportMoves };

const config = { roles: ['dispatcher', 'admin'] } as const;

const searchSchema = {
  summary: 'Search all moves by reference, order number, customer, stock number or identifier',
  querystring: moveSearchQuerySchema,
  response: { 200: moveSearchPageSchema },
};

const countsSchema = {
  summary: 'Count the expenses and moves of a date range',
  querystring: exportQuerySchema,
  response: { 200: exportCountsSchema },
};

const exportSchema = {
  summary: 'Download the expenses or moves of a date range as CSV',
  produces: ['text/csv'],
  params: z.object({ kind: z.enum(EXPORT_KINDS) }),
  querystring: exportQuerySchema,
};

export const historyRoutes: FastifyPluginCallbackZod<Pick<AppDependencies, 'database'>> = (
  app,
  { database },
  done,
) => {
  app.get('/moves/search', { schema: searchSchema, config }, ({ actor, query }) =>
    searchMoves(database, actor.orgId, query),
  );

  app.get('/exports', { schema: countsSchema, config }, async ({ actor: { orgId }, query }) => {
    const rowCount = database.fn.countAll<number>().as('rowCount');
    const [expenses, moves] = await Promise.all([
      selectExportedExpenses(database, orgId, query).select(rowCount).executeTakeFirstOrThrow(),
      selectExportedMoves(database, orgId, query).select(rowCount).executeTakeFirstOrThrow(),
    ]);

    return { expenses: expenses.rowCount, moves: moves.rowCount };
  });

  app.get('/exports/:kind', { schema: exportSchema, config }, ({ actor, params, query }, reply) =>
    reply
      .type('text/csv; charset=utf-8')
      .header(
        'content-disposition',
        `attachment; filename="${buildExportFileName(params.kind, query)}"`,
      )
      .send(
        Readable.from(EXPORTERS[params.kind](database, actor.orgId, query), { objectMode: false }),
      ),
  );

  done();
};
