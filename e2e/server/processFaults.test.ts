import { buildCheckInItem, buildMessageItem } from '@tiedown/dev/builders';
import { openTestSocket } from '@tiedown/dev/testing/server';
import { startDatabaseProxy } from '@tiedown/dev/testing/server/databaseProxy';
import { createTestDeployment } from '@tiedown/dev/testing/server/testDeployment';
import { JOB_LEASE_S } from '@tiedown/server/src/jobs/jobLease';
import { sql } from 'kysely';
import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { createCaptureLoad } from './captureLoad';
import { pausePushes } from './pausePushes';

const FAULT_COUNT = Number(process.env.FAULT_COUNT ?? 1);
const LOAD_TEST_OPTIONS = { timeout: FAULT_COUNT * 60_000 };

let deployment, proxy, server, dispatcher, driver, moveId;

async function startServer() {
  server = await deployment.startServer({ DATABASE_URL: proxy.url });
}

async function restartServer() {
  await startServer();
  driver = server.connectUser(driver);
}

async function createAssignedMove() {
  ({ dispatcher, driver, moveId } = await deployment.createAssignedMove(server));
}

/** Resolves to undefined if the server refuses the connection. */
async function getHealthStatus() {
  const response = await fetch(`${server.url}/health`, { method: 'HEAD' }).catch(() => undefined);

  return response?.status;
}

function sendEmailMessage() {
  const item = buildMessageItem({ toUserId: driver.id, channel: 'email' });

  return dispatcher.applyItems([item]);
}

beforeAll(async () => {
  deployment = await createTestDeployment();
  proxy = await startDatabaseProxy(deployment);
  await startServer();

  return async () => {
    proxy.close();
    await deployment.close();
  };
});

describe('SIGKILL', () => {
  beforeEach(createAssignedMove);

  test('loses no acknowledged push or upload', LOAD_TEST_OPTIONS, async () => {
    const load = await createCaptureLoad(moveId);

    for (let faultIndex = 0; faultIndex < FAULT_COUNT; faultIndex += 1) {
      await load.runUntilFault(driver, () => server.stopProcess('SIGKILL'));
      await restartServer();
    }
    await load.resendUnacknowledged(driver);

    await load.expectEachStoredOnce(driver);
  });

  test('commits nothing of a push that is half written', async () => {
    const { waitForBlockedPush, resumePushes } = await pausePushes(deployment.database);
    onTestFinished(resumePushes);
    const push = Promise.allSettled([driver.applyItems([buildCheckInItem({ moveId })])]);
    await waitForBlockedPush();

    await server.stopProcess('SIGKILL');
    await resumePushes();
    await restartServer();

    expect(await push).toMatchObject([{ status: 'rejected' }]);
    expect(await driver.getMove(moveId)).toMatchObject({ status: 'assigned', stopEvents: [] });
  });

  test('hands a running job to the next process when its lease ends', async () => {
    const stalledConnection = deployment.smtp.stallNextConnection();
    await sendEmailMessage();
    await stalledConnection;

    await server.stopProcess('SIGKILL');
    // Skips the wait for the lease.
    await sql`
      UPDATE pgboss.job SET started_on = started_on - ${JOB_LEASE_S} * interval '1 s'
    `.execute(deployment.database);
    await restartServer();

    expect((await deployment.smtp.takeMail(driver.email)).text).toContain('Use gate 4');
  });
});

describe.each(['shutdown', 'crash'])('a PostgreSQL %s', (cause) => {
  beforeEach(createAssignedMove);

  async function endOutage() {
    await expect.poll(getHealthStatus).toBe(503);
    proxy.endOutage();
    await expect.poll(getHealthStatus).toBe(200);
  }

  test('loses no acknowledged push or upload', LOAD_TEST_OPTIONS, async () => {
    const load = await createCaptureLoad(moveId);

    for (let faultIndex = 0; faultIndex < FAULT_COUNT; faultIndex += 1) {
      await load.runUntilFault(driver, () => proxy.startOutage(cause));
      await endOutage();
    }
    await load.resendUnacknowledged(driver);

    await load.expectEachStoredOnce(driver);
  });

  test('is followed by jobs that run again', async () => {
    await proxy.startOutage(cause);
    await endOutage();

    await sendEmailMessage();

    expect((await deployment.smtp.takeMail(driver.email)).text).toContain('Use gate 4');
  });

  test('is followed by sockets that reconnect and get events', async () => {
    const interruptedSocket = await openTestSocket(server, driver.token);
    await proxy.startOutage(cause);
    await endOutage();
    await interruptedSocket.closeCode;
    const { frames } = await openTestSocket(server, driver.token);

    await driver.applyItems([buildCheckInItem({ moveId })]);

    await expect.poll(() => frames).toContainEqual({ topic: 'invalidate' });
  });
});

// Last, because it starts no new process.
describe('SIGTERM, with a socket open and a push in flight,', () => {
  let pausedPushes, push, exitCode;

  beforeAll(async () => {
    await createAssignedMove();
    await openTestSocket(server, dispatcher.token);
    pausedPushes = await pausePushes(deployment.database);
    push = Promise.allSettled([driver.applyItems([buildCheckInItem({ moveId })])]);
    await pausedPushes.waitForBlockedPush();

    exitCode = server.stopProcess('SIGTERM');

    return pausedPushes.resumePushes;
  });

  test('refuses new connections', async () => {
    await expect.poll(getHealthStatus).toBeUndefined();
  });

  test('answers the push', async () => {
    await pausedPushes.resumePushes();

    expect(await push).toMatchObject([{ status: 'fulfilled' }]);
  });

  test('exits with 0', async () => {
    await pausedPushes.resumePushes();

    expect(await exitCode).toBe(0);
  });
});
