import { randomUUID } from 'node:crypto';

import {
  ACCORD,
  buildCapturedPhoto,
  buildCheckInItem,
  buildDraftItem,
  buildEditItem,
  buildExceptionItem,
  buildExpenseItem,
  buildInAppMessageItem,
  buildItem,
  buildReportItem,
  buildScanItem,
  buildServiceRecordItem,
  buildVisitItems,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { createTestMove, createTestOrganisation } from '@tiedown/dev/testing/server';
import { SERVER_IMPLEMENTATIONS } from '@tiedown/dev/testing/server/memoryTestServer';
import { listOutcomes } from '@tiedown/dev/testing/server/outcomes';
import { applyOutboxItem, MAX_PUSH_ITEM_COUNT } from '@tiedown/domain';
import times from 'lodash/times.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

describe.each(SERVER_IMPLEMENTATIONS)('POST /sync/push on $name', ({ startServer }) => {
  let server, admin, dispatcher, driver, otherDriver, move, moveId, otherOrganisation;

  beforeAll(async () => {
    server = await startServer();
    otherOrganisation = await createTestOrganisation(server);
    return server.close;
  });

  beforeEach(async () => {
    ({ admin, dispatcher, driver, otherDriver } = await createTestOrganisation(server));
    move = await createTestMove(dispatcher, { driverId: driver.id, plannedDate: '2027-03-14' });
    moveId = move.id;
  });

  test('stores every kind of record exactly as the reducer returns it', async () => {
    const shapes = [{ type: 'arrow', colour: '#FF0000', start: [0.1, 0.2], end: [0.7, 0.9] }];
    const photo = buildCapturedPhoto({ annotationJson: { aspectRatio: 4 / 3, shapes } });
    const items = [
      buildReportItem({ moveId, marks: [{ zone: 'hood', type: 'dent' }], meterReading: 1234.5 }),
      ...buildVisitItems(move, PICKUP_STOP_ID),
      buildExceptionItem({ moveId, photoIds: [photo.id], photos: [photo] }),
      buildServiceRecordItem({ moveId, description: `"It's" {NULL}, \\ 🚚` }),
      buildExpenseItem({ moveId }),
      ...buildVisitItems(move, DROPOFF_STOP_ID),
    ];

    await driver.applyItems(items);

    const storedMove = await dispatcher.pullMove(moveId);
    const context = { actor: driver, now: storedMove.closedAt };
    expect(storedMove).toEqual({
      ...items.reduce((current, item) => applyOutboxItem(current, item, context), move),
      status: 'completed',
    });
  });

  test('keeps the order of a list that an edit changed', async () => {
    await dispatcher.applyItems([buildEditItem(move, { vehicles: [ODYSSEY, ACCORD] })]);

    const { vehicles } = await dispatcher.pullMove(moveId);
    expect(vehicles.map((vehicle) => vehicle.id)).toEqual([ODYSSEY.id, ACCORD.id]);
  });

  test('deletes an expense with its receipt', async () => {
    const expense = buildExpenseItem({ moveId, receiptPhotoId: randomUUID() });
    await driver.applyItems([expense]);

    await driver.applyItems([buildItem('expense', 'delete', { id: expense.payload.id, moveId })]);

    expect(await dispatcher.pullMove(moveId)).toMatchObject({ expenses: [], photos: [] });
  });

  test('stores text with NUL and a lone surrogate', async () => {
    const item = buildExceptionItem({ moveId });

    await driver.applyItems([{ ...item, payload: { ...item.payload, description: 'a\0b\ud800' } }]);

    expect((await dispatcher.pullMove(moveId)).exceptions[0].description).toBe('ab\ufffd');
  });

  function pushBatchWithInvalidSecondItem() {
    const items = times(5, () => buildExpenseItem({ moveId }));
    items[1].payload.amountMinor = 0;

    return driver.pushItems(items);
  }

  test('names the invalid field of a rejected item', async () => {
    const results = await pushBatchWithInvalidSecondItem();

    expect(results[1].error).toEqual({
      code: 'invalid_payload',
      message: expect.stringContaining('payload.amountMinor'),
    });
  });

  test('applies the other four items when the second of five is rejected', async () => {
    await pushBatchWithInvalidSecondItem();

    expect((await dispatcher.pullMove(moveId)).expenses).toHaveLength(4);
  });

  test('applies an item once when its response was lost', async () => {
    const edit = buildEditItem(move, { notes: 'Call ahead' });
    await dispatcher.applyItems([edit]);

    expect(listOutcomes(await dispatcher.pushItems([edit]))).toEqual(['applied']);
    expect((await dispatcher.pullMove(moveId)).revision).toBe(2);
  });

  test('applies an item once when concurrent batches each repeat it', async () => {
    const edit = buildEditItem(move, { notes: 'Call ahead' });

    await Promise.all(times(4, () => dispatcher.applyItems([edit, edit])));

    expect((await dispatcher.pullMove(moveId)).revision).toBe(2);
  });

  test('scopes an item id to its user', async () => {
    const checkIn = buildCheckInItem({ moveId });
    await dispatcher.applyItems([{ ...buildDraftItem(), id: checkIn.id }]);

    await driver.applyItems([checkIn]);

    expect((await dispatcher.pullMove(moveId)).stopEvents).toHaveLength(1);
  });

  test('applies a rejected item on retry once its cause is gone', async () => {
    const checkIn = buildCheckInItem({ moveId: randomUUID() });
    expect(listOutcomes(await driver.pushItems([checkIn]))).toEqual(['move_not_found']);

    await createTestMove(dispatcher, { id: checkIn.payload.moveId, driverId: driver.id });

    expect(listOutcomes(await driver.pushItems([checkIn]))).toEqual(['applied']);
  });

  test('numbers concurrently created moves without a gap or a repeat', async () => {
    await Promise.all(times(3, () => dispatcher.applyItems(times(2, buildDraftItem))));

    const { moves } = await dispatcher.pullChanges();
    expect(moves.map(({ reference }) => reference).sort()).toEqual(
      times(7, (index) => `TD-${1001 + index}`),
    );
  });

  test('loses no record of concurrent pushes to one move', async () => {
    await Promise.all(times(12, () => driver.applyItems([buildExpenseItem({ moveId })])));

    expect((await dispatcher.pullMove(moveId)).expenses).toHaveLength(12);
  });

  test('rejects one of two concurrent edits of the same revision', async () => {
    const results = await Promise.all(
      [admin, dispatcher].map((user) => user.pushItems([buildEditItem(move, { notes: user.id })])),
    );

    expect(listOutcomes(results.flat()).sort()).toEqual(['applied', 'revision_conflict']);
  });

  test('stores the record of a past assignee as a conflict', async () => {
    await dispatcher.applyItems([buildEditItem(move, { driverId: otherDriver.id })]);

    await driver.applyItems([buildScanItem({ moveId })]);

    const { scans } = await dispatcher.pullMove(moveId);
    expect(scans).toMatchObject([{ authorId: driver.id, isConflict: true }]);
  });

  test('marks a message as read', async () => {
    const message = buildInAppMessageItem(driver.id);
    const readAt = '2027-01-08T13:00:00.000Z';
    await dispatcher.applyItems([message]);

    await driver.applyItems([buildItem('message', 'update', { id: message.payload.id, readAt })]);

    expect((await dispatcher.pullChanges()).messages).toMatchObject([{ readAt }]);
  });

  test("saves an administrator's settings", async () => {
    const settings = { trackingIntervalSec: 120, expenseCategories: ['Fuel, diesel', 'Scales'] };

    await admin.applyItems([buildItem('organisation', 'update', settings)]);

    expect((await driver.pullChanges()).organisation).toMatchObject(settings);
  });

  test('applies nothing under a checkpoint that the server never issued', async () => {
    const { cursor: checkpoint } = await otherOrganisation.driver.pullChanges();
    const items = [buildCheckInItem({ moveId })];

    const response = await driver.sendRequest('POST', '/sync/push', { items, checkpoint });

    expect([response.statusCode, response.json().code]).toEqual([409, 'unknown_cursor']);
    expect((await dispatcher.pullMove(moveId)).stopEvents).toEqual([]);
  });

  test('returns a checkpoint that the next push may send', async () => {
    const sendPush = (checkpoint) =>
      driver.sendRequest('POST', '/sync/push', { items: [buildScanItem({ moveId })], checkpoint });

    const { checkpoint } = (await sendPush(null)).json();

    expect(checkpoint).toEqual(expect.any(String));
    expect((await sendPush(checkpoint)).statusCode).toBe(200);
  });

  test('names the limit of a batch with too many items', async () => {
    const items = times(MAX_PUSH_ITEM_COUNT + 1, () => ({ id: randomUUID() }));

    const response = await driver.sendRequest('POST', '/sync/push', { items });

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toMatch(/^body\.items: .*500/);
  });

  test('commits nothing of a transaction that fails', async () => {
    const current = { ...move, notes: 'Uncommitted' };

    const result = server.syncRepository.runInTransaction(move.orgId, async (transaction) => {
      await transaction.saveChanges({ moves: [{ previous: move, current }], messages: [] });
      throw new Error('Interrupted');
    });

    await expect(result).rejects.toThrow('Interrupted');
    expect((await dispatcher.pullMove(moveId)).notes).toBeNull();
  });
});
