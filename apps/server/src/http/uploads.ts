import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError } from '../errors';

const MAX_FIELD_COUNT = 10;
const MAX_FIELD_BYTES = 4_096;

/** Room for the text fields, the boundaries and the part headers. */
const MAX_OVERHEAD_BYTES = 65_536;

export const binarySchema = z
  .custom<Buffer>((value) => Buffer.isBuffer(value), 'must be a file')
  .meta({ type: 'string', format: 'binary' });

async function readParts(request: FastifyRequest): Promise<Record<string, unknown>> {
  const entries: [string, unknown][] = [];

  for await (const part of request.parts()) {
    entries.push([part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value]);
  }

  return Object.fromEntries(entries);
}

/** Lets the plugin's routes take a multipart body with one file, which they get as a Buffer. */
export async function acceptUploads(app: FastifyInstance, maxFileBytes: number): Promise<void> {
  const buildSizeError = () =>
    new ApiError('payload_too_large', `file must be at most ${maxFileBytes} bytes`);

  await app.register(multipart, {
    limits: {
      files: 1,
      fileSize: maxFileBytes,
      fields: MAX_FIELD_COUNT,
      fieldSize: MAX_FIELD_BYTES,
    },
  });

  app.addHook('preValidation', async (request) => {
    if (!request.isMultipart()) return;

    // The parser would report an oversized file only after receiving all of it.
    const bodyBytes = Number(request.headers['content-length']);
    if (bodyBytes > maxFileBytes + MAX_OVERHEAD_BYTES) throw buildSizeError();

    try {
      request.body = await readParts(request);
    } catch (error) {
      if (error instanceof app.multipartErrors.RequestFileTooLargeError) throw buildSizeError();

      const message = `body must be multipart with 1 file and at most ${MAX_FIELD_COUNT} fields`;
      throw new ApiError('invalid_request', message, { cause: error });
    }
  });
}
