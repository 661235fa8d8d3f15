import { idSchema, MAX_IMAGE_BYTES } from '@tiedown/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { idParamsSchema } from '../http/paramsSchemas';
import { acceptUploads, binarySchema } from '../http/uploads';
import { type FileDependencies, imageQuerySchema } from './imageStorage';
import { readImage } from './readImage';
import { uploadImage } from './uploadImage';

const uploadSchema = {
  summary: 'Upload a photo or a signature of a move',
  consumes: ['multipart/form-data'],
  body: z.object({ id: idSchema, moveId: idSchema, file: binarySchema }),
  response: { 200: z.object({ id: idSchema }) },
};

const downloadSchema = {
  summary: 'Download an image or its JPEG thumbnail',
  produces: ['image/jpeg', 'image/png'],
  params: idParamsSchema,
  querystring: imageQuerySchema,
  response: { 200: binarySchema },
};

export const fileRoutes: FastifyPluginAsyncZod<FileDependencies> = async (app, dependencies) => {
  await acceptUploads(app, MAX_IMAGE_BYTES);

  app.post('/files', { schema: uploadSchema }, async ({ actor, body }) => {
    await uploadImage(dependencies, actor, body);

    return { id: body.id };
  });

  app.get('/files/:id', { schema: downloadSchema }, async ({ actor, params, query }, reply) => {
    const { content, contentType } = await readImage(dependencies, actor, params.id, query.size);

    // A file is written once, so a phone may cache it indefinitely.
    reply.type(contentType).header('cache-control', 'private, max-age=31536000, immutable');
    return content;
  });
};
