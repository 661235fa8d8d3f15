import {
  createTestMove,
  createTestOrganisation,
  openTestSocket,
  startTestServer,
} from '@tiedown/dev/testing/server';
import { createTestDatabase } from '@tiedown/dev/testing/server/testDatabase';
import { MAX_BODY_BYTES } from '@tiedown/domain';
import { sql } from 'kysely';
import times from 'lodash/times.js';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { createApp } from './app';
import { closeDependencies, openDependencies } from './dependencies';
import { createLogger } from './logger';

const logLines = [];
let server, dispatcher, driver;

beforeAll(async () => {
  server = await startTestServer({
    overrides: { logger: createLogger('info', { write: (line) => logLines.push(line) }) },
    configureApp: (app) => void app.get('/failure', () => Promise.reject(new Error('root cause'))),
  });
  ({ dispatcher, driver } = await createTestOrganisation(server));

  return server.close;
});

function pushText(payload, contentType = 'application/json') {
  const headers = { authorization: `Bearer ${driver.token}`, 'content-type': contentType };

  return server.app.inject({ method: 'POST', url: '/sync/push', headers, payload });
}

/** Starts another server, as a second process would. */
async function startOtherServer(config) {
  const dependencies = await openDependencies(config);
  const app = await createApp(dependencies);
  onTestFinished(async () => {
    await app.close();
    await closeDependencies(dependencies);
  });

  return { app, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

describe('an error response', () => {
  test.each([
    ['no token', 401, 'unauthorized', () => server.app.inject('/sync/pull')],
    ['an unknown route', 404, 'not_found', () => server.app.inject('/unknown')],
    ['a malformed URL', 400, 'invalid_request', () => server.app.inject('/files/%E0%A4%A')],
    ['malformed JSON', 400, 'invalid_request', () => pushText('{"items":')],
    ['XML', 415, 'unsupported_media_type', () => pushText('<items/>', 'application/xml')],
  ])('to %s is %i %s', async (_, expectedStatus, code, sendRequest) => {
    const response = await sendRequest();

    expect(response.statusCode).toBe(expectedStatus);
    expect(response.json()).toEqual({ code, message: expect.any(String) });
  });

  test('names the invalid field', async () => {
    expect((await pushText('{"items":[{"id":1}]}')).json().message).toMatch(/^body\.items\.0\.id:/);
  });

  test('names the limit of an oversized body', async () => {
    const response = await pushText(' '.repeat(MAX_BODY_BYTES + 1));

    expect(response.statusCode).toBe(413);
    expect(response.json().message).toContain(`${MAX_BODY_BYTES} bytes`);
  });

  test('leaves the cause of a 500 to the log, under the request id', async () => {
    const response = await driver.sendRequest('GET', '/failure');

    expect(response.statusCode).toBe(500);
    expect(response.body).not.toContain('root cause');
    expect(logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ reqId: response.headers['x-request-id'], msg: 'root cause' }),
    );
  });
});

test('logs neither tokens nor query strings', async () => {
  await driver.sendRequest('POST', '/sync/push?q=private-text', { items: [] });

  expect(logLines.join('')).toContain('/sync/push');
  expect(logLines.join('')).not.toMatch(new RegExp(`private-text|${driver.token}`));
});

test('does not log a successful pull, which every phone makes twice a minute', async () => {
  await driver.pullChanges();

  expect(logLines.join('')).not.toContain('/sync/pull');
});

test.each(['GET', 'HEAD'])('answers %s /health without a token', async (method) => {
  expect((await server.app.inject({ method, url: '/health' })).statusCode).toBe(200);
});

test('sets security headers', async () => {
  expect((await server.app.inject('/health')).headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    'referrer-policy': 'no-referrer',
  });
});

test('compresses a large pull', async () => {
  await Promise.all(times(3, () => createTestMove(dispatcher)));
  const headers = { authorization: `Bearer ${dispatcher.token}` };

  const response = await fetch(`${server.url}/sync/pull`, { headers });

  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect((await response.json()).moves).toHaveLength(3);
});

test('generates the OpenAPI document from the schemas', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();

  expect(paths['/files'].post.requestBody.content['multipart/form-data'].schema).toMatchObject({
    required: ['id', 'moveId', 'file'],
    properties: { file: { format: 'binary' } },
  });
});

describe('several servers on one database', () => {
  test('start concurrently while it is empty', async () => {
    const emptyDatabase = await createTestDatabase('template0');
    onTestFinished(emptyDatabase.drop);
    const config = { ...server.config, databaseUrl: emptyDatabase.url };

    const otherServers = await Promise.all(times(3, () => startOtherServer(config)));

    for (const { app } of otherServers) expect((await app.inject('/health')).statusCode).toBe(200);
  });

  test("reach each other's sockets", async () => {
    const { frames } = await openTestSocket(await startOtherServer(server.config), driver.token);

    await createTestMove(dispatcher, { driverId: driver.id });

    await expect.poll(() => frames).toContainEqual({ topic: 'invalidate' });
  });
});

test('reconnects after PostgreSQL ends all its connections', async () => {
  const interruptedSocket = await openTestSocket(server, driver.token);

  await sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
  `.execute(server.database);

  // The socket may have missed events, so it is told to reconnect.
  expect(await interruptedSocket.closeCode).toBe(1013);
  const { frames } = await openTestSocket(server, driver.token);
  await createTestMove(dispatcher, { driverId: driver.id });
  await expect.poll(() => frames).toContainEqual({ topic: 'invalidate' });
});
