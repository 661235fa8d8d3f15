import { spawn } from 'node:child_process';

const LISTENING_PATTERN = /listening at (http:[^"]+)"/;

/** Runs the production bundle in its own process, with no variable but `environment`. */
export function spawnServerProcess(environment: Record<string, string>) {
  const entryPoint = process.env.TEST_SERVER_ENTRY_POINT;
  if (!entryPoint) throw new Error('TEST_SERVER_ENTRY_POINT is unset: buildServer has not run');

  const child = spawn(process.execPath, [entryPoint], {
    env: { ...environment, NODE_ENV: 'production' },
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));
  let output = '';

  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }

  /** Resolves to the server's URL. Call it right after spawning. */
  function waitUntilListening(): Promise<string> {
    return new Promise((resolve, reject) => {
      child.once('close', () => reject(new Error(`the server exited: ${output}`)));
      child.stdout.on('data', () => {
        const url = LISTENING_PATTERN.exec(output)?.[1];
        if (url) resolve(url);
      });
    });
  }

  return {
    exitCode,
    waitUntilListening,
    /** Returns standard output and standard error so far. */
    getOutput: () => output,

    stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
