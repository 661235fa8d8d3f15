import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import getPort from 'get-port';
import { vi } from 'vitest';
import which from 'which';

const BUCKET = 'tiedown';
const CREDENTIALS = { accessKeyId: 'tiedown', secretAccessKey: 'secret' };
const START_POLLING_OPTIONS = { timeout: 120_000, interval: 250 };

const S3_CONFIGURATION = {
  identities: [
    {
      name: 'tiedown',
      credentials: [{ accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey }],
      actions: ['Admin', 'Read', 'Write', 'List'],
    },
  ],
};

const findFreePort = () => getPort({ host: '127.0.0.1' });

/** By default `weed` listens on fixed ports of the machine's network address. */
async function buildListenerFlags(s3Port: number): Promise<string[]> {
  const flags = [
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-s3.ip.bind=127.0.0.1',
    '-s3.port.iceberg=0',
  ];

  for (const service of ['master', 'volume', 'filer', 's3']) {
    const port = service === 's3' ? s3Port : await findFreePort();
    flags.push(`-${service}.port=${port}`, `-${service}.port.grpc=${await findFreePort()}`);
  }

  return flags;
}

/** Starts SeaweedFS on loopback, with one empty bucket. `environment` configures a server for it. */
export async function startSeaweedFs() {
  const executablePath = await which('weed', { nothrow: true });
  if (!executablePath) throw new Error("weed is not on PATH: install conda-forge's seaweedfs");

  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'tiedown-seaweedfs-'));
  await fs.writeFile(path.join(directory, 's3.json'), JSON.stringify(S3_CONFIGURATION));

  const s3Port = await findFreePort();
  const flags = [
    ...(await buildListenerFlags(s3Port)),
    '-master.telemetry=false',
    `-dir=${directory}`,
    '-filer.localSocket=filer.sock',
    '-s3',
    '-s3.config=s3.json',
    '-s3.localSocket=s3.sock',
  ];
  const child = spawn(executablePath, ['-logtostderr', 'server', ...flags], {
    cwd: directory,
    stdio: 'ignore',
  });
  const exit = once(child, 'close');

  async function close(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
    await fs.rm(directory, { recursive: true });
  }

  // On Node 20 the SDK warns that its later releases need Node 22.
  vi.stubEnv('AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED', 'true');
  const endpoint = `http://127.0.0.1:${s3Port}`;
  const client = new S3Client({
    endpoint,
    credentials: CREDENTIALS,
    region: 'us-east-1',
    defaultsMode: 'standard',
    forcePathStyle: true,
  });

  try {
    await vi.waitFor(
      () => client.send(new CreateBucketCommand({ Bucket: BUCKET })),
      START_POLLING_OPTIONS,
    );
  } catch (error) {
    await close();
    throw error;
  }

  const environment = {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: BUCKET,
    S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
    S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
  };

  return { environment, close };
}
