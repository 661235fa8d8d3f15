import { defineConfig } from 'vitest/config';

import { SERVER_TEST_OPTIONS } from './dev/testing/server/vitestOptions.ts';

const TIMEOUT_MS = 300_000;

/** Checks on third-party servers, and on the data in `TEST_DATA_DIRECTORY`. */
export default defineConfig({
  test: {
    ...SERVER_TEST_OPTIONS,
    include: ['**/*.external.test.ts'],
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
  },
});
