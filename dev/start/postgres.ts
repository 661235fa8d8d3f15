// `npm run dev`
import { registerFeatures } from '@tiedown/server/src/app';
import { closeDependencies, openDependencies } from '@tiedown/server/src/dependencies';

import { createPostgresSeedTarget } from '../seed/postgresSeedTarget';
import { ensureDatabase } from './ensureDatabase';
import { runDevelopment } from './runDevelopment';

await runDevelopment(async (app, config) => {
  await ensureDatabase(config.databaseUrl);
  const dependencies = await openDependencies(config);
  await registerFeatures(app, dependencies);

  return {
    ...createPostgresSeedTarget(dependencies),
    close: () => closeDependencies(dependencies),
  };
});
