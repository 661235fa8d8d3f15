import { randomUUID } from 'node:crypto';

import {
  ACCORD,
  buildCheckInItem,
  buildEditItem,
  buildExceptionItem,
  buildExpenseItem,
  buildItem,
  buildReportItem,
  buildScanItem,
} from '@tiedown/dev/builders';
import { refuseRequest, startAssignedDriver, startTestPhone } from '@tiedown/dev/testing/phone';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import times from 'lodash/times';
import { describe, expect, test } from 'vitest';

const server = setUpServerWithoutJobs();

describe('submit', () => {
  test('shows a record at once while offline', async () => {
    const { phone, moveId } = await startAssignedDriver(server);
    await phone.setConnected(false);

    await phone.submitItems([buildCheckInItem({ moveId })]);

    expect(phone.getMove(moveId).status).toBe('in_progress');
    expect(phone.getState().pendingCount).toBe(1);
  });

  test('sends the identifier that the phone showed for the vehicle of a record', async () => {
    const { phone, moveId, pullServerMove } = await startAssignedDriver(server);

    await phone.submitItems([buildReportItem({ moveId })]);

    expect((await pullServerMove()).conditionReports).toMatchObject([
      { vehicleIdentifier: ACCORD.identifier },
    ]);
  });

  test('sends an offline record on reconnecting', async () => {
    const { phone, moveId, pullServerMove } = await startAssignedDriver(server);
    await phone.setConnected(false);
    await phone.submitItems([buildCheckInItem({ moveId })]);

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
    context.phone.interceptRequests('/sync/push', refuseRequest);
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
