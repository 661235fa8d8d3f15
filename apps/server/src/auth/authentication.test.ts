import { createTestOrganisation, startTestServer } from '@tiedown/dev/testing/server';
import { createAnonymousClient } from '@tiedown/dev/testing/server/anonymousClient';
import { createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';
import { countOutcomes, getOutcome } from '@tiedown/dev/testing/server/outcomes';
import { milliseconds } from 'date-fns/milliseconds';
import times from 'lodash/times.js';
import { afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { deleteExpiredCredentials } from './authRetention';
import { toClientKey } from './rateLimits';

let server;

beforeAll(async () => {
  server = await startTestServer({
    configureApp(app) {
      app.get('/undeclared', ({ actor }) => actor);
      app.get('/restricted', { config: { roles: ['admin'] } }, ({ actor }) => actor);
    },
  });
  return server.close;
});

afterEach(() => server.clock.resetTime());

describe('a route', () => {
  test('needs a session unless it declares otherwise', async () => {
    expect(getOutcome(await server.app.inject('/undeclared'))).toBe('401 unauthorized');
  });

  test('gets the signed-in user as its actor', async () => {
    const { driver } = await createTestOrganisation(server);

    const response = await driver.sendRequest('GET', '/undeclared');

    expect(response.json()).toEqual({ id: driver.id, orgId: driver.orgId, role: 'driver' });
  });

  test('admits only the roles that it lists', async () => {
    const { admin, dispatcher } = await createTestOrganisation(server);

    expect(getOutcome(await admin.sendRequest('GET', '/restricted'))).toBe('200');
    expect(getOutcome(await dispatcher.sendRequest('GET', '/restricted'))).toBe('403 forbidden');
  });
});

describe('a rate limit', () => {
  test('is shared by two servers on one database', async () => {
    const otherServer = await startTestServer({ environment: server.environment });
    onTestFinished(otherServer.close);
    const email = createUniqueEmail();

    const requests = [server, otherServer].flatMap((target) =>
      times(3, () => createAnonymousClient(target).sendPost('/auth/code/request', { email })),
    );

    expect(await countOutcomes(requests)).toEqual({ '204': 5, '429 rate_limited': 1 });
  });

  test('stops a client after fifty code requests that were not redeemed', async () => {
    const client = createAnonymousClient(server);
    const email = createUniqueEmail();
    await Promise.all(times(50, () => client.sendPost('/auth/code/request', { email })));

    const response = await client.sendPost('/auth/code/request', { email: createUniqueEmail() });

    expect(getOutcome(response)).toBe('429 rate_limited');
  });

  test.each([
    ['192.0.2.7', '192.0.2.7'],
    ['::ffff:192.0.2.7', '192.0.2.7'],
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
    ['unknown', 'unknown'],
  ])('counts the client %s as %s', (clientAddress, expectedKey) => {
    expect(toClientKey(clientAddress)).toBe(expectedKey);
  });
});

describe('retention', () => {
  async function listNonEmptyTables() {
    const tables = ['sessions', 'oneTimeCodes', 'rateLimitCounters'];
    const firstRows = await Promise.all(
      tables.map((table) => server.database.selectFrom(table).selectAll().executeTakeFirst()),
    );

    return tables.filter((_table, index) => firstRows[index]);
  }

  test.each([
    [{ minutes: 1 }, ['sessions', 'oneTimeCodes', 'rateLimitCounters']],
    [{ days: 2 }, ['sessions']],
    [{ days: 91 }, []],
  ])('after %j leaves rows in %j', async (duration, expectedTables) => {
    const { driver } = await createTestOrganisation(server);
    await createAnonymousClient(server).requestCode(driver.email);
    server.clock.advanceTime(milliseconds(duration));

    await deleteExpiredCredentials(server);

    expect(await listNonEmptyTables()).toEqual(expectedTables);
  });
});
