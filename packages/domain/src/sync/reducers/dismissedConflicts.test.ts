import {
  acceptConflict,
  applyEdit,
  applyItems,
  applyVisit,
  buildCheckInItem,
  buildDepartureItem,
  buildExceptionItem,
  buildMove,
  buildScanItem,
  dismissConflicts,
  DRIVER,
  NOW,
  OTHER_DRIVER,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

import { listAttentionItems } from '../../moves/attention';
import { listCapturedRecords, listConflictAuthorIds } from '../../moves/conflicts';
import { listFollowUpVehicles } from '../../moves/itinerary';

const reassignedMove = applyEdit(buildMove(), { driverId: OTHER_DRIVER.id });
const conflictMove = applyVisit(reassignedMove, PICKUP_STOP_ID);
const dismissedMove = dismissConflicts(conflictMove);

test('a dismissed conflict needs no attention', () => {
  const items = listAttentionItems(dismissedMove, { moves: [], isPastWindow: false });

  expect(items.map((item) => item.type)).not.toContain('conflict');
});

test('dismissed records stay stored as they were', () => {
  expect(listCapturedRecords(dismissedMove)).toEqual(listCapturedRecords(conflictMove));
});

test('dismissed records can still be accepted', () => {
  expect(acceptConflict(dismissedMove).vehicles).toMatchObject([{ pickedUpAt: NOW }]);
});

test('a later record of the same driver reopens the conflict', () => {
  const move = applyItems(dismissedMove, [buildExceptionItem()]);

  expect(listConflictAuthorIds(move, 'open')).toEqual([DRIVER.id]);
});

test('dismissing the only scan at a departed pick-up leaves its vehicle for a follow-up', () => {
  const scannedMove = applyItems(reassignedMove, [buildCheckInItem(), buildScanItem()]);
  const returnedMove = applyEdit(scannedMove, { driverId: DRIVER.id });
  const departedMove = applyItems(returnedMove, [buildDepartureItem({ moveRevision: 1 })]);

  expect(listFollowUpVehicles(dismissConflicts(departedMove))).toHaveLength(1);
});
