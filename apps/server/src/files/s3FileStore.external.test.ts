import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';

import { createTestImage } from '@tiedown/dev/testing/server';
import { testFileStoreContract } from '@tiedown/dev/testing/server/fileStoreContract';
import { shareDefaultGraphs } from '@tiedown/dev/testing/server/shareDefaultGraphs';
import { startSeaweedFs } from '@tiedown/dev/testing/server/startSeaweedFs';
import { createTestDeployment } from '@tiedown/dev/testing/server/testDeployment';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { loadConfig } from '../config';
import { openS3FileStore } from './s3FileStore';

let seaweedFs;

beforeAll(async () => {
  seaweedFs = await startSeaweedFs();
  return seaweedFs.close;
});

function openStore(overrides = {}) {
  const environment = { DATABASE_URL: 'postgres://localhost/unused', ...seaweedFs.environment };

  return openS3FileStore(loadConfig({ ...environment, ...overrides }).s3);
}

testFileStoreContract(openStore);

test('reports a wrong secret as a failure, and not as a missing file', async () => {
  const fileStore = await openStore({ S3_SECRET_ACCESS_KEY: 'wrong' });

  await expect(fileStore.readFile('a/b/image')).rejects.toMatchObject({ code: 'unavailable' });
});

test('does not acknowledge a write that the bucket refuses', async () => {
  const fileStore = await openStore({ S3_SECRET_ACCESS_KEY: 'wrong' });

  await expect(fileStore.writeFile('a/b/image', Buffer.from('content'))).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('shares images between two processes that share no directory', async () => {
  const deployment = await createTestDeployment();
  onTestFinished(deployment.close);
  const secondDirectory = await fs.mkdtemp(`${deployment.dataDirectory}/second-`);
  await shareDefaultGraphs(secondDirectory);
  const firstServer = await deployment.startServer(seaweedFs.environment);
  const secondServer = await deployment.startServer({
    ...seaweedFs.environment,
    DATA_DIRECTORY: secondDirectory,
  });
  const { driver, moveId } = await deployment.createAssignedMove(firstServer);
  const upload = { id: randomUUID(), moveId, content: await createTestImage() };

  await driver.uploadFile(upload);

  expect(await secondServer.connectUser(driver).downloadFile(upload.id)).toEqual(upload.content);
});
