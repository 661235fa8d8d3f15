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
        // The app's data layer and pure functions run here too, so that a worker loads the server once.
        resolve: { alias: { '@': path.join(import.meta.dirname, 'apps/mobile/src') } },
        test: {
          name: 'server',
          include: [
            'apps/{server,mobile/src}/**/*.test.ts',
            'dev/{memory,seed}/**/*.test.ts',
            'e2e/{server,sync}/**/*.test.ts',
          ],
          // Jest runs these, which need native modules.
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
