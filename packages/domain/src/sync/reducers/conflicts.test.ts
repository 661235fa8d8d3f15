import {
  applyEdit,
  applyItems,
  applyVisit,
  buildCancelItem,
  buildItem,
  buildMove,
  buildScanItem,
  DISPATCHER,
  DRIVER,
  MOVE_ID,
  NOW,
  OTHER_DRIVER,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { describe, expect, test } from 'vitest';

import { listConflictAuthorIds } from '../../moves/records';

function acceptRecords(move, { returnToAuthor }) {
  const item = buildItem('conflict', 'update', {
    moveId: MOVE_ID,
    authorId: DRIVER.id,
    returnToAuthor,
  });

  return applyItems(move, [item], DISPATCHER);
}

test('a driver who was never assigned cannot tell that the move exists', () => {
  expect(() => applyItems(buildMove(), [buildScanItem()], OTHER_DRIVER)).toThrow('does not exist');
});

describe('records that arrive after a reassignment', () => {
  const move = applyVisit(applyEdit(buildMove(), { driverId: OTHER_DRIVER.id }), PICKUP_STOP_ID);

  test('are stored as a conflict', () => {
    expect(listConflictAuthorIds(move)).toEqual([DRIVER.id]);
  });

  test('change no status', () => {
    expect(move).toMatchObject({ status: 'assigned', vehicles: [{ pickedUpAt: null }] });
  });

  test('count once a dispatcher accepts them, and the assignment stands', () => {
    expect(acceptRecords(move, { returnToAuthor: false })).toMatchObject({
      status: 'in_progress',
      driverId: OTHER_DRIVER.id,
      vehicles: [{ pickedUpAt: NOW }],
    });
  });

  test('can return the move to their author', () => {
    expect(acceptRecords(move, { returnToAuthor: true }).driverId).toBe(DRIVER.id);
  });
});

describe('records that arrive after a cancellation', () => {
  const move = applyVisit(applyItems(buildMove(), [buildCancelItem()], DISPATCHER), PICKUP_STOP_ID);

  test('leave the move cancelled', () => {
    expect(move).toMatchObject({ status: 'cancelled', scans: [{ isConflict: true }] });
  });

  test('reopen the move when it is returned to their author', () => {
    expect(acceptRecords(move, { returnToAuthor: true })).toMatchObject({
      status: 'in_progress',
      closedAt: null,
    });
  });
});
