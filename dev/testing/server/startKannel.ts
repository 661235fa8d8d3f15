import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

const BEARERBOX_PATH = '/usr/sbin/bearerbox';
const SMSBOX_PATH = '/usr/sbin/smsbox';
const FAKE_SMSC_PATH = '/usr/lib/kannel/test/fakesmsc';
const START_TIMEOUT_MS = 30_000;

/** `fakesmsc` logs a part as `<FROM TO udh HEADER data PAYLOAD>`, with URL-encoded bytes. */
const PART_PATTERN = /Got message \d+: <\S+ (?<to>\S+) udh \S+ data (?<payload>\S+)>/g;

type Ports = Record<'admin' | 'smsbox' | 'smsc' | 'sendsms', number>;

/** Binds every listener to loopback, where Kannel would use all interfaces by default. */
function buildConfiguration(ports: Ports): string {
  return `group = core
admin-port = ${ports.admin}
admin-interface = 127.0.0.1
admin-password = test
smsbox-port = ${ports.smsbox}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${ports.smsc}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${ports.sendsms}
sendsms-interface = 127.0.0.1
global-sender = +12145550100

group = sendsms-user
username = tiedown
password = secret
concatenation = true
max-messages = 10
`;
}

function decodePayload(payload: string): Buffer {
  const text = payload
    .replaceAll('+', ' ')
    .replace(/%(\w\w)/g, (_match, hex: string) => String.fromCharCode(parseInt(hex, 16)));

  return Buffer.from(text, 'latin1');
}

/** Starts Debian's Kannel and its fake SMSC on ephemeral ports. */
export async function startKannel() {
  const missingPath = [BEARERBOX_PATH, SMSBOX_PATH, FAKE_SMSC_PATH].find(
    (file) => !existsSync(file),
  );
  if (missingPath) {
    throw new Error(`${missingPath} is missing: install Debian's kannel and kannel-extras`);
  }

  const ports = {
    admin: await getPort(),
    smsbox: await getPort(),
    smsc: await getPort(),
    sendsms: await getPort(),
  };
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'tiedown-kannel-'));
  const configurationPath = path.join(directory, 'kannel.conf');
  await fs.writeFile(configurationPath, buildConfiguration(ports));

  const children: ChildProcess[] = [];

  /** Resolves once the process has logged `readyText`, to a function that returns its log. */
  async function startProcess(command: string, args: string[], readyText: string) {
    const child = spawn(command, args, { cwd: directory, stdio: ['ignore', 'ignore', 'pipe'] });
    children.push(child);

    let log = '';
    child.stderr.on('data', (chunk: Buffer) => (log += chunk.toString('latin1')));

    const signal = AbortSignal.timeout(START_TIMEOUT_MS);
    while (!log.includes(readyText)) await once(child.stderr, 'data', { signal });

    return () => log;
  }

  async function close(): Promise<void> {
    for (const child of children) child.kill('SIGKILL');
    await fs.rm(directory, { recursive: true });
  }

  try {
    await startProcess(BEARERBOX_PATH, [configurationPath], 'Start-up done');
    await startProcess(SMSBOX_PATH, [configurationPath], 'Connected to bearerbox');
    const smscArgs = ['-H', '127.0.0.1', '-r', String(ports.smsc), '-m', '0', '1 2 text unsent'];
    const getSmscLog = await startProcess(FAKE_SMSC_PATH, smscArgs, 'fakesmsc starting');

    return {
      url: `http://127.0.0.1:${ports.sendsms}/cgi-bin/sendsms?username=tiedown&password=secret`,
      /** Lists the payload of each part of a concatenated SMS that the SMSC got for `phone`. */
      listParts: (phone: string) =>
        [...getSmscLog().matchAll(PART_PATTERN)].flatMap(({ groups }) =>
          groups?.to === phone && groups.payload ? [decodePayload(groups.payload)] : [],
        ),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
