import { startTestServer } from '../server';

/** Starts a server that plans no jobs, so that a move changes only when the test changes it. */
export function startSyncServer(environment?: Record<string, string>) {
  return startTestServer({ environment, overrides: { jobPlanners: [] } });
}
