import { buildMoveItem } from '@tiedown/dev/builders';
import { takeCode } from '@tiedown/dev/testing/server/oneTimeCodes';
import { spawnServerProcess } from '@tiedown/dev/testing/server/serverProcess';
import { createTestDeployment } from '@tiedown/dev/testing/server/testDeployment';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';

test.each([
  ['DATABASE_URL', {}],
  ['SMTP_URL', { DATABASE_URL: 'postgres://localhost/unused', SMTP_URL: 'not a URL' }],
])('stops with one line that names a bad %s', async (variableName, environment) => {
  const serverProcess = spawnServerProcess(environment);

  expect(await serverProcess.exitCode).toBe(1);
  expect(serverProcess.getOutput().trim().split('\n')).toEqual([
    expect.stringContaining(variableName),
  ]);
});

describe('on an empty database', () => {
  let serverProcess, url, smtp, database, initialUsers;

  beforeAll(async () => {
    const deployment = await createTestDeployment('template0');
    serverProcess = await deployment.startServer({
      SIGNUP_ALLOWED_EMAILS: 'owner@first.example,owner@second.example',
      LOG_LEVEL: 'debug',
    });
    ({ smtp, database } = deployment);
    url = serverProcess.url;
    initialUsers = await database.selectFrom('users').selectAll().execute();

    return deployment.close;
  });

  async function sendRequest(method, route, { token, body }) {
    const response = await fetch(url + route, {
      method,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${route}: ${await response.text()}`);

    return response.status === 204 ? undefined : response.json();
  }

  async function requestCode(email) {
    await sendRequest('POST', '/auth/code/request', { body: { email } });

    return takeCode(smtp, email);
  }

  /** Creates an organisation with one driver, and returns each user's credentials. */
  async function setUpOrganisation(domain) {
    const owner = { email: `owner@${domain}`, displayName: 'Alex', password: 'blue flatbed' };
    const driver = { email: `driver@${domain}`, displayName: 'Luis', role: 'driver' };

    owner.code = await requestCode(owner.email);
    const ownerSession = await sendRequest('POST', '/organisations', {
      body: { ...owner, name: 'Red River' },
    });

    await sendRequest('POST', '/invitations', { token: ownerSession.token, body: driver });
    await smtp.takeMail(driver.email);

    driver.code = await requestCode(driver.email);
    const driverSession = await sendRequest('POST', '/auth/code/verify', { body: driver });

    return { owner: { ...owner, ...ownerSession }, driver: { ...driver, ...driverSession } };
  }

  async function dumpTables() {
    const { rows } = await sql`
      SELECT query_to_xml(format('TABLE %I.%I', schemaname, tablename), false, false, '') AS content
      FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
    `.execute(database);

    return rows.map((row) => row.content).join();
  }

  test('has no account', () => {
    expect(initialUsers).toEqual([]);
  });

  test("gets from creating an organisation to an invited driver's first move", async () => {
    const { owner, driver } = await setUpOrganisation('first.example');
    const item = buildMoveItem({ driverId: driver.user.id });

    await sendRequest('POST', '/sync/push', { token: owner.token, body: { items: [item] } });
    const { moves } = await sendRequest('GET', '/sync/pull', { token: driver.token });

    expect(moves).toMatchObject([{ id: item.payload.id, status: 'assigned' }]);
  });

  describe('writes no code, password or token', () => {
    let secretPattern;

    beforeAll(async () => {
      const { owner, driver } = await setUpOrganisation('second.example');
      const unusedCode = await requestCode(driver.email);
      const [newPassword, wrongPassword] = ['green trailer', 'wrong password'];
      await sendRequest('PUT', '/account/password', { token: driver.token, body: { newPassword } });
      await Promise.allSettled([
        sendRequest('POST', '/auth/login', {
          body: { email: owner.email, password: wrongPassword },
        }),
      ]);

      const codes = [owner.code, driver.code, unusedCode];
      const passwords = [owner.password, newPassword, wrongPassword];
      const secrets = [...codes, ...passwords, owner.token, driver.token];
      // The boundaries keep a code from matching inside a timestamp or an id by chance.
      secretPattern = new RegExp(`(?<![\\w.])(${secrets.join('|')})(?!\\w)`);
    });

    test('to the log', async () => {
      await expect.poll(serverProcess.getOutput).toContain('"statusCode":401');

      expect(serverProcess.getOutput()).not.toMatch(secretPattern);
    });

    test('to any table', async () => {
      const tableDump = await dumpTables();

      expect(tableDump).toContain('driver@second.example');
      expect(tableDump).not.toMatch(secretPattern);
    });
  });
});
