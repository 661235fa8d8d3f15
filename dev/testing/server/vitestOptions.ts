/** The Vitest options of tests that start a server. The timeouts allow for a loaded machine. */
export const SERVER_TEST_OPTIONS = {
  globalSetup: ['dev/testing/server/globalSetup.ts', 'dev/testing/server/buildServer.ts'],
  // The production entry point validates with compiled schemas.
  setupFiles: ['zod/compile'],
  isolate: false,
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 20_000, interval: 20 } },
};
