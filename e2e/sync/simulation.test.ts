import { AssertionError } from 'node:assert';

import { startTestServer } from '@tiedown/dev/testing/server';
import fc from 'fast-check';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { runSchedule } from './simulation/runSchedule';
import { scheduleArbitrary } from './simulation/schedule';
import { createSimulationServer, disableIdempotencyRecords } from './simulation/simulationServer';

const QUICK_RUN = { numRuns: 30, seed: 1 };
const { SIMULATION_SCHEDULE_COUNT, SIMULATION_SEED } = process.env;

let testServer;

beforeAll(async () => {
  testServer = await startTestServer();
  return testServer.close;
});

async function createSimulation(syncRepository) {
  const server = await createSimulationServer({ ...testServer, syncRepository });
  onTestFinished(() => server.app.close());

  const property = fc.asyncProperty(scheduleArbitrary, (steps) => runSchedule(server, steps));

  return { property, eventCounts: server.eventCounts };
}

test('loses, repeats and leaks nothing under any schedule of faults', { timeout: 0 }, async () => {
  const { property, eventCounts } = await createSimulation(testServer.syncRepository);
  const numRuns = Number(SIMULATION_SCHEDULE_COUNT ?? QUICK_RUN.numRuns);
  const seed = Number(SIMULATION_SEED ?? QUICK_RUN.seed);

  await fc.assert(property, { numRuns, seed, unbiased: true, includeErrorInReport: true });

  expect(eventCounts.get('schedules')).toBe(numRuns);
  if (SIMULATION_SCHEDULE_COUNT) console.info(Object.fromEntries([...eventCounts].sort()));
});

test('finds a violation when the server keeps no idempotency records', async () => {
  const { property } = await createSimulation(disableIdempotencyRecords(testServer.syncRepository));

  const result = await fc.check(property, { ...QUICK_RUN, unbiased: true, endOnFailure: true });

  expect(result.errorInstance).toBeInstanceOf(AssertionError);
});
