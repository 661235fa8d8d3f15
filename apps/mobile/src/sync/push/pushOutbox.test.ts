import { randomUUID } from 'node:crypto';

import {
  buildCheckInItem,
  buildEditItem,
  buildExceptionItem,
  buildExpenseItem,
  buildItem,
  buildScanItem,
} from '@tiedown/dev/builders';
import {
  loseResponse,
  respondWith,
  startAssignedDriver,
  startSyncServer,
  startTestPhone,
} from '@tiedown/dev/testing/phone';
import { createTestOrganisation, startTestServer, waitForJobs } from '@tiedown/dev/testing/server';
import { MAX_BODY_BYTES, MAX_PUSH_ITEM_COUNT, MAX_TEXT_LENGTH } from '@tiedown/domain';
import times from 'lodash/times';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

const REFUSAL = { code: 'forbidden', message: 'refused' };

let server;

beforeAll(async () => {
  server = await startSyncServer();
  return server.close;
});

describe('submit', () => {
  test('shows a record at once while offline, and sends it on reconnecting', async () => {
    const { phone, moveId, pullServerMove } = await startAssignedDriver(server);
    await phone.setConnected(false);

    await phone.submitItems([buildCheckInItem({ moveId })]);
    expect(phone.getMove(moveId).status).toBe('in_progress');
    expect(phone.getState().pendingCount).toBe(1);

    await phone.setConnected(true);
    expect((await pullServerMove()).status).toBe('in_progress');
    expect(phone.getState().pendingCount).toBe(0);
  });

  test('rejects an invalid payload and names the field', async () => {
    const { phone, moveId } = await startAssignedDriver(server);
    const payload = { ...buildExpenseItem({ moveId }).payload, amountMinor: 0 };

    const saving = phone.getRuntime().outbox.submit('expense', 'create', payload);

    await expect(saving).rejects.toThrow(/amountMinor/);
  });

  test('saves none of several items if a rule refuses one', async () => {
    const { phone, moveId } = await startAssignedDriver(server);
    const items = [
      buildCheckInItem({ moveId }),
      buildScanItem({ moveId, vehicleId: randomUUID() }),
    ];

    const saving = phone.getRuntime().outbox.submitAll(items);

    await expect(saving).rejects.toMatchObject({
      name: 'RejectionError',
      code: 'record_not_found',
    });
    expect(phone.getMove(moveId).stopEvents).toEqual([]);
  });

  test('keeps the pending changes, in order, when the process is killed', async () => {
    const { phone, moveId } = await startAssignedDriver(server);
    await phone.setConnected(false);
    await phone.submitItems(
      times(12, (index) => buildExpenseItem({ moveId, note: `"${index}" 🚛` })),
    );
    const { expenses } = phone.getMove(moveId);

    await phone.killAndRelaunch();

    expect(phone.getState().pendingCount).toBe(12);
    expect(phone.getMove(moveId).expenses).toEqual(expenses);
  });
});

describe('a rejected item', () => {
  test('shows as failed while the other four of its batch sync', async () => {
    const { phone, moveId, dispatcher, pullServerMove } = await startAssignedDriver(server);
    const expense = buildExpenseItem({ moveId });
    await phone.submitItems([expense]);
    await phone.setConnected(false);
    await dispatcher.applyItems([
      buildItem('expense', 'update', { id: expense.payload.id, moveId, status: 'approved' }),
    ]);
    const [first, ...others] = times(4, () => buildExceptionItem({ moveId }));
    const lateEdit = buildItem('expense', 'update', { ...expense.payload, amountMinor: 1 });
    await phone.submitItems([first, lateEdit, ...others]);

    await phone.setConnected(true);

    expect(phone.listChanges('failed')).toMatchObject([{ error: { code: 'expense_reviewed' } }]);
    expect((await pullServerMove()).exceptions).toHaveLength(4);
  });

  async function startWithFailedException() {
    const context = await startAssignedDriver(server);
    context.phone.interceptRequests('/sync/push', respondWith(403, REFUSAL));
    await context.phone.submitItems([buildExceptionItem({ moveId: context.moveId })]);
    context.phone.clearInterceptors();

    return context;
  }

  test('stays visible on its move if it is evidence', async () => {
    const { phone, moveId } = await startWithFailedException();

    await phone.syncNow();

    expect(phone.listChanges('failed')).toMatchObject([{ moveId, isEvidence: true }]);
    expect(phone.getMove(moveId).exceptions).toHaveLength(1);
  });

  test('is sent again by Retry', async () => {
    const { phone, pullServerMove } = await startWithFailedException();

    await phone.getRuntime().outbox.retryChange(phone.listChanges('failed')[0]);
    await phone.waitUntilIdle();

    expect(phone.getState().failedCount).toBe(0);
    expect((await pullServerMove()).exceptions).toHaveLength(1);
  });

  test('leaves its move on Discard', async () => {
    const { phone, moveId } = await startWithFailedException();

    await phone.getRuntime().outbox.discardChange(phone.listChanges('failed')[0]);

    expect(phone.getState().failedCount).toBe(0);
    expect(phone.getMove(moveId).exceptions).toEqual([]);
  });

  test('stays in its thread as failed if it is a message', async () => {
    const { phone, otherDriver } = await startAssignedDriver(server);
    const payload = { id: randomUUID(), toUserId: otherDriver.id, channel: 'in_app', body: 'Hi' };

    await phone.submitItems([buildItem('message', 'create', payload)]);

    expect(phone.getState().messages).toMatchObject([{ body: 'Hi', deliveryStatus: 'failed' }]);
  });

  test("fails the edits based on it, which would overwrite another dispatcher's", async () => {
    const { move, dispatcher, admin, pullServerMove } = await startAssignedDriver(server);
    const phone = await startTestPhone(server, dispatcher);
    await phone.setConnected(false);
    await phone.submitItems([buildEditItem(move, { notes: 'First' })]);
    await phone.submitItems([buildEditItem(phone.getMove(move.id), { notes: 'Second' })]);
    await admin.applyItems([buildEditItem(move, { notes: 'From the other dispatcher' })]);

    await phone.setConnected(true);

    expect((await pullServerMove()).notes).toBe('From the other dispatcher');
    expect(phone.getMove(move.id).notes).toBe('From the other dispatcher');
    expect(phone.getState().failedCount).toBe(2);
  });
});

describe('the response to a push', () => {
  test.each([
    ['408', respondWith(408, REFUSAL)],
    ['429', respondWith(429, REFUSAL)],
    ['500', respondWith(500, REFUSAL)],
    ["a captive portal's 200", respondWith(200, '<html>Sign in to Wi-Fi</html>')],
    ["a captive portal's 401", respondWith(401, '<html>Sign in to Wi-Fi</html>')],
    ["a captive portal's 403", respondWith(403, '<html>Sign in to Wi-Fi</html>')],
    ['a 200 without its result', respondWith(200, { results: [] })],
  ])('keeps the item pending after %s', async (_name, interceptor) => {
    const { phone, moveId } = await startAssignedDriver(server);
    phone.interceptRequests('/sync/push', interceptor);

    await phone.submitItems([buildExpenseItem({ moveId })]);

    expect(phone.getState()).toMatchObject({ pendingCount: 1, failedCount: 0 });
  });

  test.each([400, 403, 404, 413, 422])('fails a single item after %i', async (status) => {
    const { phone, moveId } = await startAssignedDriver(server);
    phone.interceptRequests('/sync/push', respondWith(status, REFUSAL));

    await phone.submitItems([buildExpenseItem({ moveId })]);

    expect(phone.listChanges('failed')).toMatchObject([{ error: REFUSAL }]);
  });

  test("splits the batch after a proxy's 413, and keeps the order", async () => {
    const { phone, moveId, pullServerMove } = await startAssignedDriver(server);
    phone.interceptRequests('/sync/push', (request, forward) =>
      JSON.parse(request.data).items.length > 2 ? respondWith(413, '<html>')(request) : forward(),
    );
    const notes = times(7, String);

    await phone
      .getRuntime()
      .outbox.submitAll(notes.map((note) => buildExpenseItem({ moveId, note })));
    await phone.waitUntilIdle();

    expect((await pullServerMove()).expenses.map(({ note }) => note)).toEqual(notes);
  });

  test('stores one record and one file when it is lost after the commit', async () => {
    const { phone, moveId, pullServerMove } = await startAssignedDriver(server);
    phone.interceptRequests('/sync/push', loseResponse);
    await phone.submitItems([buildExceptionItem({ moveId, ...(await phone.capturePhotos(1)) })]);
    phone.clearInterceptors();
    phone.interceptRequests('/files', loseResponse);
    await phone.syncNow();

    phone.clearInterceptors();
    await phone.syncNow();

    const files = server.database.selectFrom('files').select('sha256').where('moveId', '=', moveId);
    expect(await files.execute()).toEqual([{ sha256: expect.any(String) }]);
    expect((await pullServerMove()).exceptions).toHaveLength(1);
    expect(phone.getState()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });

  test('sends one email when it is lost after the commit', async () => {
    const serverWithJobs = await startTestServer();
    onTestFinished(serverWithJobs.close);
    const { dispatcher, driver } = await createTestOrganisation(serverWithJobs);
    const phone = await startTestPhone(serverWithJobs, dispatcher);
    const payload = { id: randomUUID(), toUserId: driver.id, channel: 'email', body: 'Call me' };
    phone.interceptRequests('/sync/push', loseResponse);
    await phone.submitItems([buildItem('message', 'create', payload)]);

    phone.clearInterceptors();
    await phone.syncNow();
    await waitForJobs(serverWithJobs);

    expect(serverWithJobs.smtp.listMail(driver.email)).toHaveLength(1);
  });
});

describe('a large outbox', () => {
  async function recordPushBodies(phone, items) {
    const bodies = [];
    phone.interceptRequests('/sync/push', (request, forward) => {
      bodies.push(request.data);
      return forward();
    });

    await phone.getRuntime().outbox.submitAll(items);
    await phone.waitUntilIdle();

    return bodies;
  }

  test('is sent within the item limit', async () => {
    const { admin } = await startAssignedDriver(server);
    const phone = await startTestPhone(server, admin);
    const item = buildItem('organisation', 'update', { name: 'Renamed' });

    const bodies = await recordPushBodies(
      phone,
      times(MAX_PUSH_ITEM_COUNT + 1, () => item),
    );

    expect(bodies.map((body) => JSON.parse(body).items.length)).toEqual([MAX_PUSH_ITEM_COUNT, 1]);
  });

  test('is sent within the byte limit', async () => {
    const { phone, moveId } = await startAssignedDriver(server);
    const description = '傷'.repeat(MAX_TEXT_LENGTH);

    const bodies = await recordPushBodies(
      phone,
      times(150, () => buildExceptionItem({ moveId, description })),
    );

    expect(Math.max(...bodies.map((body) => Buffer.byteLength(body)))).toBeLessThan(MAX_BODY_BYTES);
    expect(phone.getState()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });
});
