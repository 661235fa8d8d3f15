import swagger from '@fastify/swagger';
import { apiErrorSchema } from '@tiedown/domain';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const addErrorResponse: typeof jsonSchemaTransform = (route) => {
  // A route that declares no schema has none here, although the type says otherwise.
  const schema = { ...route.schema };
  const response = { ...(schema.response as object | undefined), default: apiErrorSchema };

  return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
};

/**
 * Serves the OpenAPI document of the routes that are registered afterwards. A route that needs no
 * session token declares `security: []` in its schema.
 */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tiedown API', version: '1' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ sessionToken: [] }],
    },
    transform: addErrorResponse,
  });

  app.get('/openapi.json', { schema: { hide: true, security: [] } }, () => app.swagger());
}
