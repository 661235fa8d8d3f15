import { fork } from 'node:child_process';
import { once } from 'node:events';

import type { BackendUrls } from './backendClient';

/**
 * Starts the backend in its own process, and publishes its addresses to this process and later
 * workers in `TEST_BACKEND_URLS`. Resolves to the function that stops it and drops its database.
 */
export async function forkBackend(previewUrl = ''): Promise<() => Promise<void>> {
  const child = fork('dev/testing/backend/backendProcess.ts', [previewUrl], {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');

  const urls = await new Promise<BackendUrls | null>((resolve) => {
    child.once('message', resolve).once('exit', () => resolve(null));
  });
  // The child has printed the cause in one line, to which a test runner would add a stack trace.
  if (!urls) process.exit(1);

  process.env.TEST_BACKEND_URLS = JSON.stringify(urls);

  return async () => {
    if (child.connected) child.disconnect();
    await exit;
  };
}
