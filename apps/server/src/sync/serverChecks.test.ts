import { randomUUID } from 'node:crypto';

import {
  buildDraftItem,
  buildEditItem,
  buildExceptionItem,
  buildExpenseItem,
  buildInAppMessageItem,
  buildItem,
  buildReportItem,
} from '@tiedown/dev/builders';
import { createTestMove, createTestOrganisation } from '@tiedown/dev/testing/server';
import { SERVER_IMPLEMENTATIONS } from '@tiedown/dev/testing/server/memoryTestServer';
import { listOutcomes } from '@tiedown/dev/testing/server/outcomes';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

describe.each(SERVER_IMPLEMENTATIONS)('a push on $name', ({ startServer }) => {
  let server, admin, dispatcher, driver, otherDriver, otherOrganisation, move;

  beforeAll(async () => {
    server = await startServer();
    ({ admin, dispatcher, driver, otherDriver } = await createTestOrganisation(server));
    otherOrganisation = await createTestOrganisation(server);

    return server.close;
  });

  beforeEach(async () => {
    move = await createTestMove(dispatcher, { driverId: driver.id });
  });

  test('refuses a dispatcher’s edit of a captured report', async () => {
    const report = buildReportItem({ moveId: move.id, marks: [{ zone: 'hood', type: 'dent' }] });
    await driver.applyItems([report]);

    const edit = buildItem('condition_report', 'update', { ...report.payload, marks: [] });

    expect(listOutcomes(await dispatcher.pushItems([edit]))).toEqual(['forbidden']);
    expect((await dispatcher.pullMove(move.id)).conditionReports[0].marks).toHaveLength(1);
  });

  test.each([
    ['a dispatcher', () => dispatcher.id],
    ['a driver of another organisation', () => otherOrganisation.driver.id],
    ['an unknown user', randomUUID],
  ])('rejects an assignment to %s', async (_, getDriverId) => {
    const results = await dispatcher.pushItems([buildEditItem(move, { driverId: getDriverId() })]);

    expect(listOutcomes(results)).toEqual(['driver_unavailable']);
  });

  test('hides a move from the items of another organisation', async () => {
    const results = await otherOrganisation.admin.pushItems([
      buildEditItem(move, { driverId: null }),
    ]);

    expect(listOutcomes(results)).toEqual(['move_not_found']);
  });

  test('gives a move id that two organisations race for to one of them', async () => {
    const item = buildDraftItem();

    const results = await Promise.all(
      [admin, otherOrganisation.admin].map((user) => user.pushItems([item])),
    );

    expect(listOutcomes(results.flat()).sort()).toEqual(['applied', 'duplicate_id']);
  });

  test("rejects a record that names another move's file", async () => {
    const receiptPhotoId = randomUUID();
    await driver.applyItems([buildExpenseItem({ moveId: move.id, receiptPhotoId })]);
    const otherMove = await createTestMove(dispatcher, { driverId: otherDriver.id });

    const results = await otherDriver.pushItems([
      buildExceptionItem({ moveId: otherMove.id, photoIds: [receiptPhotoId] }),
    ]);

    expect(listOutcomes(results)).toEqual(['duplicate_id']);
  });

  test.each([
    ['a dispatcher to a driver', () => [dispatcher, driver], 'applied'],
    ['a driver to a dispatcher', () => [driver, dispatcher], 'applied'],
    ['a driver to a driver', () => [driver, otherDriver], 'recipient_unavailable'],
    [
      'one organisation to another',
      () => [dispatcher, otherOrganisation.driver],
      'recipient_unavailable',
    ],
  ])('checks the recipient of a message from %s', async (_, getUsers, expectedOutcome) => {
    const [sender, recipient] = getUsers();

    const results = await sender.pushItems([buildInAppMessageItem(recipient.id)]);

    expect(listOutcomes(results)).toEqual([expectedOutcome]);
  });
});
