import { randomUUID } from 'node:crypto';

import { buildExceptionItem, buildExpenseItem, buildItem } from '@tiedown/dev/builders';
import {
  loseResponse,
  respondWith,
  startAssignedDriver,
  startTestPhone,
} from '@tiedown/dev/testing/phone';
import { createTestOrganisation, startTestServer, waitForJobs } from '@tiedown/dev/testing/server';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { MAX_BODY_BYTES, MAX_PUSH_ITEM_COUNT, MAX_TEXT_LENGTH } from '@tiedown/domain';
import times from 'lodash/times';
import { describe, expect, onTestFinished, test } from 'vitest';

const REFUSAL = { code: 'forbidden', message: 'refused' };

const server = setUpServerWithoutJobs();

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
