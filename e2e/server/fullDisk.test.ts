import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import { buildCheckInItem } from '@tiedown/dev/builders';
import {
  createTestImage,
  createTestMove,
  createTestOrganisation,
} from '@tiedown/dev/testing/server';
import { getOutcome } from '@tiedown/dev/testing/server/outcomes';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test, vi } from 'vitest';

const server = setUpServerWithoutJobs();
let driver, moveId;

beforeEach(async () => {
  const users = await createTestOrganisation(server);
  driver = users.driver;
  moveId = (await createTestMove(users.dispatcher, { driverId: driver.id })).id;
});

describe('an upload to a full disk', () => {
  let upload, response;

  // Only root can mount a small file system, so Node's write fails here as it does on one.
  beforeEach(async () => {
    const writeFile = vi.spyOn(fs, 'writeFile').mockImplementation(async (filePath, content) => {
      await fs.appendFile(filePath, content.subarray(0, 100));
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    });

    upload = { id: randomUUID(), moveId, content: await createTestImage() };
    response = await driver.uploadFile(upload);
    writeFile.mockRestore();
  });

  test('gets a status that the phone retries', () => {
    expect(getOutcome(response)).toBe('507 storage_full');
  });

  test('is not served', async () => {
    expect(getOutcome(await driver.sendRequest('GET', `/files/${upload.id}`))).toBe(
      '404 not_found',
    );
  });

  test('leaves no partial file', async () => {
    expect(await fs.readdir(path.join(server.config.dataDirectory, 'files/tmp'))).toEqual([]);
  });

  test('succeeds once there is space', async () => {
    await driver.uploadFile(upload);

    const download = await driver.sendRequest('GET', `/files/${upload.id}`);
    expect(download.rawPayload).toEqual(upload.content);
  });
});

describe("a push while PostgreSQL's disk is full", () => {
  let items, response;

  beforeEach(async () => {
    await sql`
      CREATE FUNCTION raise_disk_full() RETURNS trigger AS 'BEGIN RAISE disk_full; END' LANGUAGE plpgsql;
      CREATE TRIGGER disk_full BEFORE INSERT ON applied_items EXECUTE FUNCTION raise_disk_full();
    `.execute(server.database);

    items = [buildCheckInItem({ moveId })];
    response = await driver.sendRequest('POST', '/sync/push', { items });
    await sql`DROP FUNCTION raise_disk_full CASCADE`.execute(server.database);
  });

  test('gets a status that the phone retries, and no rejection', () => {
    expect(getOutcome(response)).toBe('500 internal_error');
  });

  test('is applied once there is space', async () => {
    await driver.applyItems(items);

    expect((await driver.pullMove(moveId)).stopEvents).toHaveLength(1);
  });
});
