import { spawnSync } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';

import { expect, onTestFinished, test } from 'vitest';

const SCRIPT = `
  const { createLogger } = await import('${new URL('./logger.ts', import.meta.url).href}');
  createLogger('info').info('A line that cannot be written');
`;

test('keeps the process running when its log cannot be written, as on a full disk', async () => {
  const readOnlyFile = await fs.open(os.devNull, 'r');
  onTestFinished(() => readOnlyFile.close());

  const { status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', '--input-type=module', '--eval', SCRIPT],
    {
      stdio: ['ignore', readOnlyFile.fd, 'ignore'],
      timeout: 30_000,
      killSignal: 'SIGKILL',
    },
  );

  expect(status).toBe(0);
});
