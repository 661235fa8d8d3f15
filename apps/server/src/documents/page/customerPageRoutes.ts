import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import helmet from '@fastify/helmet';
import { idSchema } from '@tiedown/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ApiError } from '../../errors';
import { imageQuerySchema, readStoredImage } from '../../files/imageStorage';
import type { DocumentDependencies } from '../documentDependencies';
import { PDF_CONTENT_TYPE, readDocument, setDocumentHeaders } from '../documentStorage';
import { findLinkByToken } from '../links/customerLinks';
import { renderClosedLinkPage } from './closedLinkPage';
import { renderTrackingPage } from './trackingPage';
import { loadTrackingView } from './trackingView';

const FONT_MODULE = '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

/** Every response of the server also has `referrer-policy: no-referrer` and `no-store`. */
const HEADERS = {
  'content-security-policy': [
    "default-src 'none'",
    "img-src 'self' data:",
    "font-src 'self'",
    "style-src 'unsafe-inline'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'x-robots-tag': 'noindex, nofollow',
};

const tokenParamsSchema = z.object({ token: z.string() });

const pageSchema = {
  summary: "Show a stop's progress to the holder of its customer link",
  security: [],
  produces: ['text/html'],
  params: tokenParamsSchema,
};

const photoSchema = {
  summary: "Download a photo of a customer link's vehicles",
  security: [],
  produces: ['image/jpeg', 'image/png'],
  params: tokenParamsSchema.extend({ id: idSchema }),
  querystring: imageQuerySchema,
};

const documentSchema = {
  summary: "Download a document of a customer link's stop",
  security: [],
  produces: [PDF_CONTENT_TYPE],
  params: tokenParamsSchema.extend({ id: idSchema }),
};

const fontSchema = {
  summary: "Get the customer page's font",
  security: [],
  produces: ['font/woff2'],
};

export const customerPageRoutes: FastifyPluginAsyncZod<DocumentDependencies> = async (
  app,
  dependencies,
) => {
  const { fileStore } = dependencies;
  const font = await readFile(createRequire(import.meta.url).resolve(FONT_MODULE));

  async function findActiveView(token: string) {
    const link = await findLinkByToken(dependencies, token);

    return link?.status === 'active' ? loadTrackingView(dependencies, link) : undefined;
  }

  await app.register(helmet, { contentSecurityPolicy: false });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(HEADERS);
    done();
  });

  app.get('/track/assets/inter.woff2', { schema: fontSchema }, (_request, reply) =>
    reply.type('font/woff2').header('cache-control', 'public, max-age=604800').send(font),
  );

  app.get('/track/:token', { schema: pageSchema }, async ({ params }, reply) => {
    const sendPage = (statusCode: number, page: string) =>
      reply.code(statusCode).type('text/html; charset=utf-8').send(page);

    const link = await findLinkByToken(dependencies, params.token);
    if (!link) return sendPage(404, renderClosedLinkPage('unknown'));
    if (link.status !== 'active') {
      return sendPage(410, renderClosedLinkPage(link.status, link.carrier));
    }

    const view = await loadTrackingView(dependencies, link);
    return sendPage(200, await renderTrackingPage(view, params.token));
  });

  app.get('/track/:token/photos/:id', { schema: photoSchema }, async ({ params, query }, reply) => {
    const view = await findActiveView(params.token);
    const file = view?.filesByPhotoId.get(params.id);
    const image = file && (await readStoredImage(fileStore, file, query.size));
    if (!image) throw new ApiError('not_found', `photo ${params.id} does not exist`);

    return reply.type(image.contentType).send(image.content);
  });

  app.get('/track/:token/documents/:id', { schema: documentSchema }, async ({ params }, reply) => {
    const view = await findActiveView(params.token);
    const document = view?.documents.find(({ id }) => id === params.id);
    if (!document) throw new ApiError('not_found', `document ${params.id} does not exist`);

    const content = await readDocument(fileStore, document);
    setDocumentHeaders(reply, document);
    return content;
  });
};
