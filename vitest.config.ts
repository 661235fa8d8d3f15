import path from 'node:path';

import { configDefaults, defineConfig } from 'vitest/config';

import { SERVER_TEST_OPTIONS } from './dev/testing/server/vitestOptions.ts';

const exclude = [...configDefaults.exclude, '**/*.external.test.ts'];

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'domain',
          include: ['packages/domain/**/*.test.ts'],
          exclude,
          isolate: false,
        },
      },
      {
        test: {
          name: 'server',
          include: [
            'apps/server/**/*.test.ts',
            'dev/memory/**/*.test.ts',
            'e2e/server/**/*.test.ts',
          ],
          exclude,
          ...SERVER_TEST_OPTIONS,
        },
      },
      {
        // The phone's data layer has no React, so it runs in plain Node against the real server.
        resolve: { alias: { '@': path.join(import.meta.dirname, 'apps/mobile/src') } },
        test: {
          name: 'sync',
          include: [
            'apps/mobile/src/{database,session,sync,tracking}/**/*.test.ts',
            'e2e/sync/**/*.test.ts',
          ],
          exclude,
          ...SERVER_TEST_OPTIONS,
        },
      },
      {
        test: {
          name: 'browser',
          include: ['e2e/browser/**/*.test.ts'],
          exclude,
          ...SERVER_TEST_OPTIONS,
          globalSetup: ['dev/testing/browser/startPreview.ts'],
          // The first test that opens the app waits for Metro to compile it.
          testTimeout: 360_000,
        },
      },
    ],
  },
});
