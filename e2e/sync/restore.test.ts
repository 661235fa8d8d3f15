import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildDepartureItem,
  buildDraftItem,
  buildEditItem,
  buildExceptionItem,
  buildExpenseItem,
  buildItem,
  buildMoveItem,
  buildVisitItems,
  DALLAS_PICKUP,
  ODYSSEY,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { dropRequest, startAssignedDriver, startTestPhone } from '@tiedown/dev/testing/phone';
import { createTestMove } from '@tiedown/dev/testing/server';
import {
  setUpServerWithoutJobs,
  startServerWithoutJobs,
} from '@tiedown/dev/testing/server/serverWithoutJobs';
import { createTestDatabase } from '@tiedown/dev/testing/server/testDatabase';
import { MOVE_PAGE_SIZE } from '@tiedown/server/src/sync/pullPage';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import times from 'lodash/times';
import { expect, onTestFinished, test } from 'vitest';

import { RETENTION_MS } from '@/sync/retention';

const server = setUpServerWithoutJobs();

async function createDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'tiedown-restore-'));
  onTestFinished(() => rm(directory, { recursive: true }));

  return directory;
}

async function runDocumentedScript(heading, environment) {
  const page = await readFile(new URL('../../docs/backup.md', import.meta.url), 'utf8');
  const [, script] = /```sh\n(.*?)```/s.exec(page.slice(page.indexOf(`## ${heading}`)));

  await promisify(execFile)('sh', ['-euc', script], { env: { ...process.env, ...environment } });
}

/** Takes a backup. The returned function starts a server from it, and points `phones` at that. */
async function backUpServer() {
  const BACKUP_DIRECTORY = await createDirectory();
  await runDocumentedScript('Back up', { ...server.environment, BACKUP_DIRECTORY });

  return async (phones) => {
    const database = await createTestDatabase('template0');
    onTestFinished(database.drop);

    const environment = { DATABASE_URL: database.url, DATA_DIRECTORY: await createDirectory() };
    await runDocumentedScript('Restore', { ...environment, BACKUP_DIRECTORY });

    const { app, url, syncRepository, close } = await startServerWithoutJobs(environment);
    onTestFinished(close);
    for (const phone of phones) phone.setServerUrl(url);

    return {
      loadMove: async (moveId) => (await syncRepository.loadMoves([moveId]))[0],
      async hasFile({ token }, fileId) {
        const headers = { authorization: `Bearer ${token}` };

        return (await app.inject({ url: `/files/${fileId}`, headers })).statusCode === 200;
      },
    };
  };
}

function visitPickup(phone, moveId) {
  const move = phone.getMove(moveId);
  const items = buildVisitItems(move, PICKUP_STOP_ID).map((item) =>
    item.entity === 'stop_event'
      ? { ...item, payload: { ...item.payload, moveRevision: move.revision } }
      : item,
  );

  return phone.submitItems(items);
}

/** A resent record has a new `receivedAt`. */
const pickRecoveredFields = (move) => ({
  ...pick(move, [
    'status',
    'revision',
    'stops',
    'vehicles',
    'scans',
    'conditionReports',
    'expenses',
    'photos',
  ]),
  events: [...move.stopEvents, ...move.exceptions].map((record) => omit(record, 'receivedAt')),
});

test.each([
  ['driver', 'dispatcher'],
  ['dispatcher', 'driver'],
])('recovers every change when the %s reconnects before the %s', async (...roles) => {
  const { phone, move, dispatcher, driver } = await startAssignedDriver(server);
  const phones = { driver: phone, dispatcher: await startTestPhone(server, dispatcher) };
  const restoreBackup = await backUpServer();

  // After the backup, each phone's work depends on the other's, on an old move and on a new one.
  const moveId = randomUUID();
  const stops = [{ ...DALLAS_PICKUP, address: '9 Corrected Rd, Dallas, TX' }, ATLANTA_DROPOFF];
  await phones.dispatcher.submitItems([buildMoveItem({ id: moveId, driverId: driver.id })]);
  await phones.dispatcher.submitItems([
    buildEditItem(phones.dispatcher.getMove(moveId), { vehicles: [ACCORD, ODYSSEY] }),
    buildEditItem(move, { stops }),
  ]);
  await phone.syncNow();
  await visitPickup(phone, move.id);
  await visitPickup(phone, moveId);
  const attachment = await phone.capturePhotos(1);
  const expense = buildExpenseItem({ moveId });
  await phone.submitItems([buildExceptionItem({ moveId, ...attachment }), expense]);
  await phones.dispatcher.syncNow();
  await phones.dispatcher.submitItems([
    buildItem('expense', 'update', { id: expense.payload.id, moveId, status: 'approved' }),
  ]);
  const lostMoves = await server.syncRepository.loadMoves([move.id, moveId]);

  const restored = await restoreBackup(Object.values(phones));
  for (const role of [...roles, ...roles, ...roles, ...roles]) {
    await phones[role].advanceTime(30_000);
  }

  for (const lostMove of lostMoves) {
    expect(pickRecoveredFields(await restored.loadMove(lostMove.id))).toEqual(
      pickRecoveredFields(lostMove),
    );
  }
  expect(await restored.hasFile(dispatcher, attachment.photoIds[0])).toBe(true);
  for (const role of roles) {
    expect(phones[role].getState()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  }
});

test('resends lost reports before a new departure that would lock them out', async () => {
  const { phone, move, moveId } = await startAssignedDriver(server);
  const restoreBackup = await backUpServer();
  await phone.submitItems(buildVisitItems(move, PICKUP_STOP_ID).slice(0, -1));

  const restored = await restoreBackup([phone]);
  await phone.submitItems([buildDepartureItem({ moveId })]);

  expect(await restored.loadMove(moveId)).toMatchObject({
    stops: [{ status: 'departed' }, { status: 'pending' }],
    conditionReports: [{ isConflict: false }],
  });
});

test('recovers an image whose upload was the only change since the backup', async () => {
  const { phone, moveId, dispatcher } = await startAssignedDriver(server);
  const attachment = await phone.capturePhotos(1);
  phone.interceptRequests('/files', dropRequest);
  await phone.submitItems([buildExceptionItem({ moveId, ...attachment })]);
  const restoreBackup = await backUpServer();
  phone.clearInterceptors();
  await phone.syncNow();

  const restored = await restoreBackup([phone]);
  await phone.syncNow();

  expect(await restored.hasFile(dispatcher, attachment.photoIds[0])).toBe(true);
});

test('shows a record as failed if its move is not resent within 7 days', async () => {
  const { phone, dispatcher, driver } = await startAssignedDriver(server);
  const restoreBackup = await backUpServer();
  const { id: moveId } = await createTestMove(dispatcher, { driverId: driver.id });
  await phone.syncNow();
  await phone.submitItems([buildExceptionItem({ moveId })]);

  await restoreBackup([phone]);
  await phone.syncNow();
  expect(phone.getState()).toMatchObject({ pendingCount: 1, failedCount: 0 });

  await phone.advanceTime(RETENTION_MS + 1);
  expect(phone.getState()).toMatchObject({ pendingCount: 0, failedCount: 1 });
  expect(phone.getMove(moveId).exceptions).toHaveLength(1);
});

test('completes a full pull of several pages', async () => {
  const { dispatcher, move } = await startAssignedDriver(server);
  await dispatcher.applyItems(times(MOVE_PAGE_SIZE, buildDraftItem));
  const phone = await startTestPhone(server, dispatcher);
  const restoreBackup = await backUpServer();
  await phone.submitItems([buildEditItem(move, { notes: 'Gate 4' })]);

  const restored = await restoreBackup([phone]);
  await phone.syncNow();

  expect((await restored.loadMove(move.id)).notes).toBe('Gate 4');
  expect(phone.getState().moves).toHaveLength(MOVE_PAGE_SIZE + 1);
});
