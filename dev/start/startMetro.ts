import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './expoCli';

const READY_LINE_PATTERN = /Waiting on /;

interface MetroOptions {
  /** `apps/mobile` serves a development build on a phone, and `dev` the browser preview. */
  project: 'apps/mobile' | 'dev';
  port: number;
  environment?: Record<string, string>;
  /** Receives Metro's output after startup, which includes the app's console. */
  onLine?: (line: string) => void;
}

export async function startMetro({ project, port, environment, onLine }: MetroOptions) {
  const host = project === 'dev' ? 'localhost' : 'lan';
  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--host', host, '--port', String(port)],
    {
      cwd: path.join(ROOT_DIRECTORY, project),
      env: { ...EXPO_ENVIRONMENT, ...environment },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(metro, 'exit');
  process.once('exit', () => metro.kill());

  const lines = createInterface({ input: metro.stdout });
  await new Promise<void>((resolve, reject) => {
    lines.on('line', (line) => {
      if (READY_LINE_PATTERN.test(line)) resolve();
    });
    void exit.then(() => reject(new Error(`Metro for ${project} did not start on port ${port}`)));
  });
  if (onLine) lines.on('line', onLine);

  return {
    url: `http://localhost:${port}`,
    close: async () => {
      metro.kill();
      await exit;
    },
  };
}
