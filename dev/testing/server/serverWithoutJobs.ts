import { beforeAll } from 'vitest';

import { startTestServer, type TestServer } from './testServer';

/** Starts a server that plans no jobs, so that a move changes only when the test changes it. */
export function startServerWithoutJobs(environment?: Record<string, string>) {
  return startTestServer({ environment, overrides: { jobPlanners: [] } });
}

/** Runs one such server for the calling test file. The result is filled in before the first test. */
export function setUpServerWithoutJobs(): TestServer {
  const server = {} as TestServer;

  beforeAll(async () => {
    Object.assign(server, await startServerWithoutJobs());

    return server.close;
  });

  return server;
}
