import { once } from 'node:events';

import { startTestServer, waitForJobs } from '@tiedown/dev/testing/server';
import times from 'lodash/times.js';
import uniqueId from 'lodash/uniqueId.js';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { LEASE_RENEWAL_INTERVAL_MS, requeueInterruptedJobs } from './jobLease';
import { buildJob } from './jobQueue';
import { openPgBossJobQueue, SCHEDULING_INTERVAL_MS } from './pgBossJobQueue';

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

async function registerJob(options = {}) {
  const dataSchema = z.object({ index: z.number() });
  const definition = { name: uniqueId('test_job_'), dataSchema, ...options };
  const handler = vi.fn();
  await server.jobQueue.registerHandler(definition, handler);

  function enqueueJobs(jobCount, { database = server.database, delayS } = {}) {
    const jobs = times(jobCount, (index) => buildJob(definition, { index }, { delayS }));
    return server.jobQueue.enqueueJobs(database, jobs);
  }

  return { name: definition.name, handler, enqueueJobs };
}

function listJobs(name) {
  return server.database.selectFrom('pgboss.job').selectAll().where('name', '=', name).execute();
}

function useFakeIntervals() {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(() => vi.useRealTimers());
}

test('runs enqueued jobs without waiting for the polling interval', async () => {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  const { handler, enqueueJobs } = await registerJob();
  vi.useRealTimers();

  await enqueueJobs(20);

  await expect.poll(() => handler.mock.calls).toHaveLength(20);
});

test('drops the jobs of a transaction that rolls back', async () => {
  const { handler, enqueueJobs } = await registerJob();
  const transaction = await server.database.startTransaction().execute();

  await enqueueJobs(1, { database: transaction });
  await transaction.rollback().execute();
  await waitForJobs(server);

  expect(handler).not.toHaveBeenCalled();
});

test('runs a delayed job only once it is due', async () => {
  const { handler, enqueueJobs } = await registerJob();

  await enqueueJobs(1, { delayS: 600 });
  await waitForJobs(server);
  expect(handler).not.toHaveBeenCalled();

  await waitForJobs(server, { includeDelayed: true });
  expect(handler).toHaveBeenCalledOnce();
});

test('retries a failing job up to its limit, and marks the last attempt', async () => {
  const { handler, enqueueJobs } = await registerJob({ retryLimit: 2 });
  handler.mockRejectedValue(new Error('SMTP is down'));

  await enqueueJobs(1);
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex += 1)
    await waitForJobs(server, { includeDelayed: true });

  const attempts = handler.mock.calls.map(([, attempt]) => attempt.isLastAttempt);
  expect(attempts).toEqual([false, false, true]);
});

test('runs as many jobs at a time as the concurrency allows', async () => {
  const { handler, enqueueJobs } = await registerJob({ concurrency: 3 });
  const releaseTarget = new EventTarget();
  const release = once(releaseTarget, 'release');
  handler.mockImplementation(() => release);

  await enqueueJobs(5);
  await expect.poll(() => handler.mock.calls).toHaveLength(3);
  releaseTarget.dispatchEvent(new Event('release'));

  await expect.poll(() => handler.mock.calls).toHaveLength(5);
});

test('renews the lease of a running job', async () => {
  const { name, handler, enqueueJobs } = await registerJob();
  const releaseTarget = new EventTarget();
  handler.mockReturnValue(once(releaseTarget, 'release'));
  onTestFinished(() => releaseTarget.dispatchEvent(new Event('release')));
  useFakeIntervals();
  await enqueueJobs(1);
  await expect.poll(() => handler.mock.calls).toHaveLength(1);
  const [{ startedOn }] = await listJobs(name);

  vi.advanceTimersByTime(LEASE_RENEWAL_INTERVAL_MS);

  await expect.poll(() => listJobs(name)).not.toMatchObject([{ startedOn }]);
});

test.each([
  ['repeats a last attempt whose process died', 2, [{ isLastAttempt: true }]],
  ['abandons a job whose process died in three more attempts', 5, []],
])('%s', async (_, retryCount, expectedAttempts) => {
  const { name, handler, enqueueJobs } = await registerJob({ retryLimit: 2 });
  const jobUpdate = server.database.updateTable('pgboss.job').where('name', '=', name);
  await enqueueJobs(1, { delayS: 600 });
  await jobUpdate.set({ state: 'active', startedOn: new Date(0), retryCount }).execute();

  await requeueInterruptedJobs(server.database);
  // An abandoned job stays active until pg-boss expires it, which `waitForJobs` would wait for.
  await jobUpdate.set({ state: 'failed' }).where('state', '=', 'active').execute();
  await waitForJobs(server, { includeDelayed: true });

  expect(handler.mock.calls.map(([, attempt]) => attempt)).toEqual(expectedAttempts);
});

test('runs an hourly job once, although two servers schedule it', async () => {
  const handler = vi.fn();
  const peerQueue = await openPgBossJobQueue(server);
  onTestFinished(peerQueue.close);
  useFakeIntervals();
  await server.jobQueue.registerHourlyJob('hourly_job', handler);
  await peerQueue.registerHourlyJob('hourly_job', handler);

  vi.advanceTimersByTime(SCHEDULING_INTERVAL_MS);

  await expect.poll(() => listJobs('hourly_job')).not.toEqual([]);
  await waitForJobs(server);
  expect(handler).toHaveBeenCalledOnce();
});

test('refuses a job that has no handler', async () => {
  const job = buildJob({ name: 'unregistered', dataSchema: z.object({}) }, {});

  await expect(server.jobQueue.enqueueJobs(server.database, [job])).rejects.toThrow('unregistered');
});
