import getPort from 'get-port';

import { startMetro } from '../../start/startMetro';
import { forkBackend } from '../backend/forkBackend';
import { findChromium } from './launchChromium';

/**
 * Starts a backend and, unless `PREVIEW_URL` names a running one, the preview's Metro server.
 * Resolves to the function that stops both. It is also the browser tests' global setup.
 */
export default async function startPreview(): Promise<() => Promise<void>> {
  findChromium();

  const port = await getPort();
  const isMetroRunning = Boolean(process.env.PREVIEW_URL);
  process.env.PREVIEW_URL ||= `http://localhost:${port}`;

  // CI turns file watching off. Vitest's NODE_ENV of `test` would change how Babel compiles the app.
  const environment = { CI: '1', NODE_ENV: 'development' };
  const [stopBackend, metro] = await Promise.all([
    forkBackend(process.env.PREVIEW_URL),
    isMetroRunning ? null : startMetro({ project: 'dev', port, environment }),
  ]);

  return async () => {
    await Promise.all([stopBackend(), metro?.close()]);
  };
}
