import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** A browser needs CORS headers. A phone does not, so the production server sends none. */
export async function allowPreviewOrigin(app: FastifyInstance, previewUrl: string): Promise<void> {
  await app.register(cors, {
    origin: new URL(previewUrl).origin,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3_600,
  });
}
