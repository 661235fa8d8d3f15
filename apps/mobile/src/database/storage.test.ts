import { existsSync } from 'node:fs';

import { buildExceptionItem, buildReportItem } from '@tiedown/dev/builders';
import { startAssignedDriver } from '@tiedown/dev/testing/phone';
import { createTestMove } from '@tiedown/dev/testing/server';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { MAX_TEXT_LENGTH } from '@tiedown/domain';
import times from 'lodash/times';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import { StorageFullError } from './StorageFullError';

const DRAFT_KEY = 'report';

const server = setUpServerWithoutJobs();

const findDraft = (phone) => phone.getRuntime().drafts.findDraft(DRAFT_KEY, z.unknown());

function hasFile(phone, fileId) {
  const image = phone.getRuntime().images.findImage(fileId);

  return image !== undefined && existsSync(new URL(image.uri));
}

describe('the SQLite connection', () => {
  test('uses WAL with full synchronisation', async () => {
    const { database } = (await startAssignedDriver(server)).phone.getRuntime();

    expect(await database.selectRows('PRAGMA journal_mode')).toEqual([{ journal_mode: 'wal' }]);
    expect(await database.selectRows('PRAGMA synchronous')).toEqual([{ synchronous: 2 }]);
  });

  test('keeps a concurrent statement out of a transaction that rolls back', async () => {
    const { database } = (await startAssignedDriver(server)).phone.getRuntime();
    await database.runScript('CREATE TABLE notes (text TEXT)');

    await Promise.allSettled([
      database.runInTransaction(async (transaction) => {
        await transaction.runStatement("INSERT INTO notes VALUES ('inside')");
        throw new Error('failed');
      }),
      database.runStatement("INSERT INTO notes VALUES ('outside')"),
    ]);

    expect(await database.selectRows('SELECT text FROM notes')).toEqual([{ text: 'outside' }]);
  });
});

describe('a draft', () => {
  test('is restored with its 7 photos and 3 marks after the process is killed', async () => {
    const { phone } = await startAssignedDriver(server);
    const { photos } = await phone.capturePhotos(7);
    const draft = { photos, marks: times(3, () => ({ zone: 'hood', type: 'dent' })) };
    await phone.getRuntime().drafts.saveDraft(DRAFT_KEY, draft);

    await phone.killAndRelaunch();

    expect(findDraft(phone)).toEqual(draft);
    expect(photos.filter(({ id }) => hasFile(phone, id))).toHaveLength(7);
  });

  test('is deleted by the save that names it', async () => {
    const { phone, moveId } = await startAssignedDriver(server);
    const { drafts, outbox } = phone.getRuntime();
    await drafts.saveDraft(DRAFT_KEY, { notes: 'Dent' });

    await outbox.submitAll([buildReportItem({ moveId })], { draftKey: DRAFT_KEY });

    expect(findDraft(phone)).toBeUndefined();
  });

  test('releases its files when it is deleted', async () => {
    const { phone } = await startAssignedDriver(server);
    const { drafts } = phone.getRuntime();
    const { photoIds } = await phone.capturePhotos(2);
    const [releasedId, keptId] = photoIds;
    await drafts.saveDraft(DRAFT_KEY, { releasedId });
    await drafts.saveDraft('other', { keptId });

    await drafts.deleteDraft(DRAFT_KEY);
    await phone.killAndRelaunch();

    const keptUri = phone.getRuntime().images.findImage(keptId).uri;
    expect(existsSync(new URL(keptUri))).toBe(true);
    expect(existsSync(new URL(keptUri.replace(keptId, releasedId)))).toBe(false);
  });
});

describe('full storage', () => {
  /** SQLite fails a write past `max_page_count` as it does on a full disk. It cannot go below the size. */
  const setPageLimit = (phone, pageCount) =>
    phone.getRuntime().database.runScript(`VACUUM; PRAGMA max_page_count = ${pageCount}`);

  test('refuses a save with a typed error, keeps the draft and leaves no part of the record', async () => {
    const { phone, moveId } = await startAssignedDriver(server);
    const { drafts, outbox } = phone.getRuntime();
    const attachment = await phone.capturePhotos(2);
    await drafts.saveDraft(DRAFT_KEY, attachment);
    const description = 'x'.repeat(MAX_TEXT_LENGTH);
    await setPageLimit(phone, 1);

    const item = buildExceptionItem({ moveId, description, ...attachment });
    await expect(outbox.submitAll([item], { draftKey: DRAFT_KEY })).rejects.toThrow(
      StorageFullError,
    );
    expect(phone.getMove(moveId).exceptions).toEqual([]);

    await phone.killAndRelaunch();
    const { replica } = phone.getState();
    expect([replica.outbox.size, replica.uploads.size]).toEqual([0, 0]);
    expect(findDraft(phone)).toEqual(attachment);
  });

  test.each([
    'write failed: ENOSPC (No space left on device)',
    'The file couldn’t be saved because there isn’t enough space.',
  ])('refuses a photo with a typed error when the system says "%s"', async (message) => {
    const { phone } = await startAssignedDriver(server, ({ fileStore }) => ({
      fileStore: { ...fileStore, importFile: () => Promise.reject(new Error(message)) },
    }));

    await expect(phone.capturePhotos(1)).rejects.toThrow(StorageFullError);
  });

  test('skips no pulled move', async () => {
    const { phone, dispatcher, driver } = await startAssignedDriver(server);
    const notes = 'x'.repeat(MAX_TEXT_LENGTH);
    const move = await createTestMove(dispatcher, { driverId: driver.id, notes });
    await setPageLimit(phone, 1);

    await phone.syncNow();
    expect(phone.getRuntime().sync.store.getState().isStorageFull).toBe(true);

    await setPageLimit(phone, 1_000_000);
    await phone.syncNow();
    expect(phone.getMove(move.id)).toBeDefined();
  });
});
