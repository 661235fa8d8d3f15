import { randomUUID } from 'node:crypto';

import {
  buildCancelItem,
  buildDraftItem,
  buildEditItem,
  buildExpenseItem,
  buildInAppMessageItem,
} from '@tiedown/dev/builders';
import { createTestMove, createTestOrganisation } from '@tiedown/dev/testing/server';
import { SERVER_IMPLEMENTATIONS } from '@tiedown/dev/testing/server/memoryTestServer';
import { CLOSED_MOVE_RETENTION_DAYS, pullResponseSchema } from '@tiedown/domain';
import { millisecondsInDay } from 'date-fns/constants';
import times from 'lodash/times.js';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { MESSAGE_PAGE_SIZE, MOVE_PAGE_SIZE } from './pullPage';

const listIds = (rows) => rows.map((row) => row.id);

describe.each(SERVER_IMPLEMENTATIONS)('GET /sync/pull on $name', ({ startServer }) => {
  let server, organisation, admin, dispatcher, driver, otherDriver, move;

  beforeAll(async () => {
    server = await startServer();
    return server.close;
  });

  beforeEach(async () => {
    ({ organisation, admin, dispatcher, driver, otherDriver } =
      await createTestOrganisation(server));
    move = await createTestMove(dispatcher, { driverId: driver.id });
  });

  test('sends exactly the fields of the response schema', async () => {
    await dispatcher.applyItems([buildInAppMessageItem(driver.id)]);

    const page = await dispatcher.pullChanges();

    expect(page).toEqual(pullResponseSchema.parse(page));
  });

  test("sends a dispatcher their organisation's rows and no other's", async () => {
    const otherOrganisation = await createTestOrganisation(server);
    await otherOrganisation.dispatcher.applyItems([
      buildDraftItem(),
      buildInAppMessageItem(otherOrganisation.driver.id),
    ]);

    const page = await dispatcher.pullChanges();

    expect(page).toMatchObject({ organisation, moves: [{ id: move.id }], messages: [] });
    expect(page.visibleMoveIds).toEqual([move.id]);
    expect(page.users).toHaveLength(4);
  });

  test("sends a driver none of another driver's moves and messages", async () => {
    await dispatcher.applyItems([buildInAppMessageItem(driver.id)]);

    const page = await otherDriver.pullChanges();

    expect(page).toMatchObject({ moves: [], visibleMoveIds: [], messages: [] });
  });

  test("shares no page between two drivers' concurrent pulls", async () => {
    const pages = await Promise.all([driver.pullChanges(), otherDriver.pullChanges()]);

    expect(pages.map((page) => listIds(page.moves))).toEqual([[move.id], []]);
  });

  test('sends a driver their own user with its contact details', async () => {
    const [ownUser] = (await driver.pullChanges()).users;

    expect(ownUser).toMatchObject({ id: driver.id, email: driver.email });
  });

  test('sends a driver the dispatchers without their contact details', async () => {
    const [, ...otherUsers] = (await driver.pullChanges()).users;

    expect(listIds(otherUsers).sort()).toEqual([admin.id, dispatcher.id].sort());
    expect(otherUsers.filter((user) => 'email' in user || 'phone' in user)).toEqual([]);
  });

  test("omits the previous driver's expenses", async () => {
    await driver.applyItems([buildExpenseItem({ moveId: move.id, receiptPhotoId: randomUUID() })]);
    await dispatcher.applyItems([buildEditItem(move, { driverId: otherDriver.id })]);

    expect(await otherDriver.pullMove(move.id)).toMatchObject({ expenses: [], photos: [] });
  });

  test('sends only the requesting user when nothing has changed', async () => {
    const { cursor } = await dispatcher.pullChanges();

    expect(await dispatcher.pullChanges(cursor)).toEqual({
      cursor,
      hasMore: false,
      moves: [],
      users: [expect.objectContaining({ id: dispatcher.id })],
      messages: [],
      organisation,
    });
  });

  test('sends only the moves that changed since the cursor', async () => {
    const { cursor } = await dispatcher.pullChanges();
    const newMove = await createTestMove(dispatcher);

    const page = await dispatcher.pullChanges(cursor);

    expect(listIds(page.moves)).toEqual([newMove.id]);
  });

  test("omits visibleMoveIds from a dispatcher's second pull of a day", async () => {
    const { cursor } = await dispatcher.pullChanges();
    await createTestMove(dispatcher);

    expect((await dispatcher.pullChanges(cursor)).visibleMoveIds).toBeUndefined();
  });

  test("advances a driver's cursor past another driver's change", async () => {
    const { cursor } = await otherDriver.pullChanges();
    await driver.applyItems([buildExpenseItem({ moveId: move.id })]);

    const page = await otherDriver.pullChanges(cursor);

    expect(page).toMatchObject({ moves: [], cursor: (await otherDriver.pullChanges()).cursor });
  });

  test("omits visibleMoveIds after only another driver's change", async () => {
    const { cursor } = await otherDriver.pullChanges();
    await driver.applyItems([buildExpenseItem({ moveId: move.id })]);

    expect((await otherDriver.pullChanges(cursor)).visibleMoveIds).toBeUndefined();
  });

  test('sends a driver a message that is the only change', async () => {
    const { cursor } = await driver.pullChanges();
    await dispatcher.applyItems([buildInAppMessageItem(driver.id)]);

    expect((await driver.pullChanges(cursor)).messages).toHaveLength(1);
  });

  test('tells a past assignee to drop the move', async () => {
    const { cursor } = await driver.pullChanges();
    await dispatcher.applyItems([buildEditItem(move, { driverId: otherDriver.id })]);

    expect(await driver.pullChanges(cursor)).toMatchObject({ moves: [], visibleMoveIds: [] });
  });

  test.each([
    [CLOSED_MOVE_RETENTION_DAYS - 1, 1],
    [CLOSED_MOVE_RETENTION_DAYS + 1, 0],
  ])('%i days after a move closed, lists %i visible moves', async (dayCount, expectedCount) => {
    await dispatcher.applyItems([buildCancelItem(move.id)]);
    const { cursor } = await dispatcher.pullChanges();

    server.clock.advanceTime(dayCount * millisecondsInDay);

    expect((await dispatcher.pullChanges(cursor)).visibleMoveIds).toHaveLength(expectedCount);
  });

  test('pages through the moves of one transaction, each once', async () => {
    await dispatcher.applyItems(times(MOVE_PAGE_SIZE + 4, buildDraftItem));

    const firstPage = await dispatcher.pullChanges();
    const lastPage = await dispatcher.pullChanges(firstPage.cursor);

    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
    expect(firstPage.visibleMoveIds).toBeUndefined();
    expect(lastPage.visibleMoveIds).toHaveLength(MOVE_PAGE_SIZE + 5);
    expect(listIds([...firstPage.moves, ...lastPage.moves]).sort()).toEqual(
      lastPage.visibleMoveIds.sort(),
    );
  });

  test('sends a move again if it changes between two pages', async () => {
    await dispatcher.applyItems(times(MOVE_PAGE_SIZE, buildDraftItem));
    const firstPage = await dispatcher.pullChanges();

    await dispatcher.applyItems([buildEditItem(move, { notes: 'Edited meanwhile' })]);
    const lastPage = await dispatcher.pullChanges(firstPage.cursor);

    expect(listIds(firstPage.moves)).toContain(move.id);
    expect(lastPage.moves.at(-1)).toMatchObject({ id: move.id, notes: 'Edited meanwhile' });
  });

  test('pages through messages without repeating the moves', async () => {
    await dispatcher.applyItems(times(MESSAGE_PAGE_SIZE, () => buildInAppMessageItem(driver.id)));
    await driver.applyItems([buildInAppMessageItem(dispatcher.id)]);

    const firstPage = await driver.pullChanges();
    const lastPage = await driver.pullChanges(firstPage.cursor);

    expect(firstPage.messages).toHaveLength(MESSAGE_PAGE_SIZE);
    expect(lastPage).toMatchObject({ moves: [], messages: [{ fromUserId: driver.id }] });
  });

  test('reads a snapshot that a concurrent commit does not change', async () => {
    const [snapshotMove] = await server.syncRepository.runInSnapshot(async (snapshot) => {
      await snapshot.getHead(dispatcher.id);
      await dispatcher.applyItems([buildCancelItem(move.id)]);

      return snapshot.loadMoves([move.id]);
    });

    expect(snapshotMove.status).toBe('assigned');
  });

  test('restarts from the beginning after a malformed cursor', async () => {
    const page = await driver.pullChanges('%00malformed');

    expect(page).toMatchObject({ resetReason: 'unknown_cursor', moves: [{ id: move.id }] });
  });

  test('restarts from the beginning if only the checkpoint is unknown', async () => {
    const { cursor } = await driver.pullChanges();

    const response = await driver.sendRequest('GET', `/sync/pull?since=${cursor}&checkpoint=e30`);

    expect(response.json()).toMatchObject({
      resetReason: 'unknown_cursor',
      moves: [{ id: move.id }],
    });
  });
});
