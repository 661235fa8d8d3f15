// `npm run dev`
import { registerFeatures } from '@tiedown/server/src/app';
import { closeDependencies, openDependencies } from '@tiedown/server/src/dependencies';

import { seedTrails, startDemoFleet } from '../seed/demoFleet';
import { createPostgresSeedTarget } from '../seed/postgresSeedTarget';
import { waitForJobs } from '../testing/server/waitForJobs';
import { ensureDatabase } from './ensureDatabase';
import { runDevelopment } from './runDevelopment';

await runDevelopment(async (app, config) => {
  await ensureDatabase(config.databaseUrl);
  const dependencies = await openDependencies(config);
  await registerFeatures(app, dependencies);
  let stopDemoFleet: (() => void) | undefined;

  return {
    ...createPostgresSeedTarget(dependencies),

    async onSeeded() {
      // The trails follow the routes, which jobs calculate.
      await waitForJobs(dependencies);
      await seedTrails(dependencies);
      stopDemoFleet = startDemoFleet(dependencies);
    },

    async close() {
      stopDemoFleet?.();
      await closeDependencies(dependencies);
    },
  };
});
