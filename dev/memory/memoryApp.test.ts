import { beforeAll, expect, test } from 'vitest';

import { startMemoryTestServer } from '../testing/server/memoryTestServer';

let server;

beforeAll(async () => {
  server = await startMemoryTestServer();
  return server.close;
});

test('reports that it is healthy without a database', async () => {
  expect((await server.app.inject('/health')).statusCode).toBe(200);
});

test('says that a route needs PostgreSQL', async () => {
  const response = await server.app.inject('/geo/search?q=Dallas');

  expect(response.statusCode).toBe(503);
  expect(response.json()).toEqual({
    code: 'unavailable',
    message: expect.stringContaining('needs PostgreSQL'),
  });
});
