import { availableParallelism } from 'node:os';
import path from 'node:path';

import { configDefaults, defineConfig } from 'vitest/config';

import { SERVER_TEST_OPTIONS } from './dev/testing/server/vitestOptions.ts';

const exclude = [...configDefaults.exclude, '**/*.external.test.ts'];

export default defineConfig({
  test: {
    // A worker idles while it waits for PostgreSQL, whose default 100 connections set the maximum.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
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
            'dev/{memory,seed}/**/*.test.ts',
            'e2e/server/**/*.test.ts',
          ],
          exclude,
          ...SERVER_TEST_OPTIONS,
        },
      },
      {
        // The app's data layer and pure functions run in plain Node, against the real server.
        resolve: { alias: { '@': path.join(import.meta.dirname, 'apps/mobile/src') } },
        test: {
          name: 'sync',
          include: ['apps/mobile/src/**/*.test.ts', 'e2e/sync/**/*.test.ts'],
          exclude: [...exclude, 'apps/mobile/src/{device,formatting,locales}/**'],
          ...SERVER_TEST_OPTIONS,
        },
      },
      { test: { name: 'scenes', include: ['e2e/screenshots/**/*.test.ts'] } },
      {
        test: {
          name: 'browser',
          include: ['e2e/browser/**/*.test.ts'],
          exclude,
          ...SERVER_TEST_OPTIONS,
          globalSetup: ['dev/testing/browser/startPreview.ts'],
          // Metro compiles the app while the other projects run. Run alone, a test waits for that.
          sequence: { groupOrder: 1 },
          testTimeout: 360_000,
        },
      },
    ],
  },
});
