import {
  applyItems,
  buildCheckInItem,
  buildExceptionItem,
  buildId,
  buildMove,
  DRIVER,
  NOW,
} from '@tiedown/dev/builders';
import { describe, expect, test } from 'vitest';

import { getFeedEventKey, mergeFeed } from './feed';
import { indexTrackedMoves, isFixStale, selectEtaFix } from './positions';

const STALE_FIX = { recordedAt: '2027-01-08T11:49:59.999Z' };

function buildStartedMove(hour) {
  const moveId = buildId(1_000 + hour);
  const checkIn = buildCheckInItem({ moveId, at: `2027-01-07T${hour}:00:00.000Z` });

  return applyItems(buildMove({ id: moveId }), [checkIn]);
}

test('a fix is stale after 10 minutes', () => {
  expect(isFixStale(STALE_FIX, NOW)).toBe(true);
});

test('a fix is not stale at exactly 10 minutes', () => {
  expect(isFixStale({ recordedAt: '2027-01-08T11:50:00.000Z' }, NOW)).toBe(false);
});

test('a stale fix does not count for the ETA before the move starts', () => {
  expect(selectEtaFix(buildMove(), STALE_FIX, NOW)).toBeNull();
});

test('a stale fix counts for the ETA of a move in progress', () => {
  expect(selectEtaFix(buildStartedMove(10), STALE_FIX, NOW)).toBe(STALE_FIX);
});

test("tracks the move in progress with the driver's latest stop event", () => {
  const moves = [buildStartedMove(11), buildStartedMove(10), buildMove()];

  expect([...indexTrackedMoves(moves)]).toEqual([[DRIVER.id, moves[0]]]);
});

describe('mergeFeed', () => {
  const [oldMove, serverMove, newMove] = [10, 11, 12].map(buildStartedMove);
  const events = mergeFeed([serverMove], [], {});

  test('interleaves local and server events, newest first', () => {
    const feed = mergeFeed([oldMove, newMove], [{ events, nextCursor: null }], {});

    expect(feed.map((event) => event.moveId)).toEqual([newMove.id, serverMove.id, oldMove.id]);
  });

  test('omits local events that are older than the loaded pages', () => {
    const page = { events, nextCursor: getFeedEventKey(events[0]) };

    const feed = mergeFeed([oldMove, newMove], [page], {});

    expect(feed.map((event) => event.moveId)).toEqual([newMove.id, serverMove.id]);
  });

  test("replaces a page's events with those of the same move on the phone", () => {
    const localMove = applyItems(serverMove, [buildExceptionItem({ moveId: serverMove.id })]);

    const feed = mergeFeed([localMove], [{ events, nextCursor: null }], {});

    expect(feed.map((event) => event.type)).toEqual(['exception', 'check_in']);
  });
});
