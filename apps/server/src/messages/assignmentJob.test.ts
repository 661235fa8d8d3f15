import { randomUUID } from 'node:crypto';

import { buildCheckInItem, buildEditItem, buildMoveItem } from '@tiedown/dev/builders';
import {
  createTestMove,
  createTestOrganisation,
  startTestServer,
  waitForJobs,
} from '@tiedown/dev/testing/server';
import { startSmsListener } from '@tiedown/dev/testing/server/smsListener';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

let server, sms, dispatcher, driver, otherDriver;

beforeAll(async () => {
  sms = await startSmsListener();
  server = await startTestServer({ environment: { SMS_GATEWAY_URL: sms.url } });

  return () => Promise.all([server.close(), sms.close()]);
});

beforeEach(async () => {
  await runDelayedJobs();
  sms.resetState();
  ({ dispatcher, driver, otherDriver } = await createTestOrganisation(server));
});

const runDelayedJobs = () => waitForJobs(server, { includeDelayed: true });

function acknowledgeAssignment(user, { id, assignedAt }) {
  const assignments = [{ moveId: id, assignedAt }];

  return user.sendRequest('POST', '/acknowledgements', { messageIds: [], assignments });
}

async function reassignMove(moveId, driverId) {
  await dispatcher.applyItems([buildEditItem(await dispatcher.pullMove(moveId), { driverId })]);
}

describe('an assignment', () => {
  test('falls back to one SMS, also if the move is edited', async () => {
    const move = await createTestMove(dispatcher, { driverId: driver.id });
    await dispatcher.applyItems([buildEditItem(move, { notes: 'Keys in the office' })]);

    await runDelayedJobs();

    expect(sms.acceptedQueries).toMatchObject([
      { text: expect.stringContaining(`New move ${move.reference} for ${move.customerName}`) },
    ]);
  });

  test('of several moves at once falls back to one SMS', async () => {
    const moveIds = [randomUUID(), randomUUID(), randomUUID()];
    await dispatcher.applyItems(moveIds.map((id) => buildMoveItem({ id, driverId: driver.id })));

    await runDelayedJobs();

    expect(sms.acceptedQueries).toMatchObject([
      { text: expect.stringContaining('Other new moves: 2') },
    ]);
  });

  test('has no fallback once it is acknowledged', async () => {
    await acknowledgeAssignment(driver, await createTestMove(dispatcher, { driverId: driver.id }));

    await runDelayedJobs();

    expect(sms.acceptedQueries).toEqual([]);
  });

  test('of a move in progress tells the new driver to open the app', async () => {
    const move = await createTestMove(dispatcher, { driverId: otherDriver.id });
    await otherDriver.applyItems([buildCheckInItem({ moveId: move.id })]);
    await reassignMove(move.id, driver.id);

    await runDelayedJobs();

    expect(sms.acceptedQueries).toMatchObject([
      { text: expect.stringContaining('Open Tiedown now to start sharing your location') },
    ]);
  });

  test('falls back only to the latest driver', async () => {
    const move = await createTestMove(dispatcher, { driverId: driver.id });
    await reassignMove(move.id, otherDriver.id);

    await runDelayedJobs();

    expect(sms.acceptedQueries).toEqual([]);
    expect(server.smtp.listMail(otherDriver.email)).toHaveLength(1);
  });

  test('is not covered by the acknowledgement of an earlier one', async () => {
    const move = await createTestMove(dispatcher, { driverId: driver.id });
    await reassignMove(move.id, otherDriver.id);
    await reassignMove(move.id, driver.id);

    await acknowledgeAssignment(driver, move);

    expect(await dispatcher.pullMove(move.id)).toMatchObject({ assignmentAcknowledgedAt: null });
  });

  test('cannot be acknowledged by another driver', async () => {
    const move = await createTestMove(dispatcher, { driverId: driver.id });

    await acknowledgeAssignment(otherDriver, move);

    expect(await dispatcher.pullMove(move.id)).toMatchObject({ assignmentAcknowledgedAt: null });
  });
});
