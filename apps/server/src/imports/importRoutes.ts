import {
  completedImportSchema,
  importPreviewSchema,
  importRequestSchema,
  MAX_BODY_BYTES,
  MAX_SPREADSHEET_BYTES,
} from '@tiedown/domain';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import { DISPATCH_CONFIG } from '../auth/routeRoles';
import { type ImportDependencies, importMoves } from './importMoves';
import { planImport } from './planImport';
import { readInWorker } from './reading/readInWorker';

const MAX_PREVIEW_MOVE_COUNT = 500;
const BASE64_SIZE_RATIO = 4 / 3;

const routeOptions = {
  config: DISPATCH_CONFIG,
  bodyLimit: Math.ceil(MAX_SPREADSHEET_BYTES * BASE64_SIZE_RATIO) + MAX_BODY_BYTES,
};

const previewSchema = {
  summary: 'Preview the moves and problems of a spreadsheet, without saving',
  body: importRequestSchema,
  response: { 200: importPreviewSchema },
};

const importSchema = {
  summary: 'Create draft moves from a spreadsheet',
  body: importRequestSchema,
  response: { 200: completedImportSchema },
};

export const importRoutes: FastifyPluginCallbackZod<ImportDependencies> = (
  app,
  dependencies,
  done,
) => {
  app.post(
    '/imports/preview',
    { ...routeOptions, schema: previewSchema },
    async ({ actor, body }) => {
      const spreadsheet = await readInWorker(body);
      const plan = await planImport(dependencies, actor.orgId, spreadsheet, body.choices);

      return { ...plan, moves: plan.moves.slice(0, MAX_PREVIEW_MOVE_COUNT) };
    },
  );

  app.post('/imports', { ...routeOptions, schema: importSchema }, async ({ actor, body }) =>
    importMoves(dependencies, actor, await readInWorker(body), body.choices),
  );

  done();
};
