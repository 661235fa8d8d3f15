import axios from 'axios';
import getPort from 'get-port';
import noop from 'lodash/noop.js';

import { startMetro } from '../../start/startMetro';
import { forkBackend } from '../backend/forkBackend';
import { findChromium } from './launchChromium';

const METRO_ENVIRONMENT = {
  // Turns file watching off.
  CI: '1',
  // Vitest's value of `test` would change how Babel compiles the app.
  NODE_ENV: 'development',
  // Babel spends a fifth of its time in garbage collection at the default size.
  NODE_OPTIONS: '--max-semi-space-size=64',
};

async function requestBundle(metroUrl: string): Promise<void> {
  const { data: html } = await axios.get<string>(metroUrl);
  const bundlePath = /src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];

  if (bundlePath) await axios.get(metroUrl + bundlePath);
}

/**
 * Starts a backend and, unless `PREVIEW_URL` names a running one, the preview's Metro server.
 * Resolves to the function that stops both. It is also the browser tests' global setup.
 */
export default async function startPreview(): Promise<() => Promise<void>> {
  findChromium();

  const port = await getPort();
  const isMetroRunning = Boolean(process.env.PREVIEW_URL);
  process.env.PREVIEW_URL ||= `http://localhost:${port}`;

  // The backend starts first, so that a missing PostgreSQL ends the run before Metro is spawned.
  const stopBackend = await forkBackend(process.env.PREVIEW_URL);
  const metro = isMetroRunning
    ? null
    : await startMetro({ project: 'dev', port, environment: METRO_ENVIRONMENT });

  // Starts the compilation early. The first page that loads the app reports any failure.
  if (metro) requestBundle(metro.url).catch(noop);

  return async () => {
    await Promise.all([stopBackend(), metro?.close()]);
  };
}
