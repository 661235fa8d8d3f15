import {
  applyEdit,
  applyItems,
  buildExpenseItem,
  buildId,
  buildMove,
  buildReportItem,
  buildScanItem,
  DISPATCHER,
  OTHER_DRIVER,
} from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

import { canViewMove, redactMove } from './visibility';

const capturedMove = applyItems(buildMove(), [
  buildReportItem(),
  buildExpenseItem({ receiptPhotoId: buildId(900) }),
]);
const reassignedMove = applyEdit(capturedMove, { driverId: OTHER_DRIVER.id });

test("a driver cannot view another driver's move", () => {
  expect(canViewMove(OTHER_DRIVER, buildMove())).toBe(false);
});

test("a dispatcher cannot view another organisation's move", () => {
  expect(canViewMove({ ...DISPATCHER, orgId: buildId(2) }, buildMove())).toBe(false);
});

test("hides the previous driver's expenses and receipts", () => {
  expect(redactMove(reassignedMove, OTHER_DRIVER)).toMatchObject({ expenses: [], photos: [] });
});

test("hides the previous driver's conflicting records", () => {
  const move = applyItems(reassignedMove, [buildScanItem()]);

  expect(redactMove(move, OTHER_DRIVER).scans).toEqual([]);
});

test("shows the previous driver's accepted condition reports", () => {
  expect(redactMove(reassignedMove, OTHER_DRIVER).conditionReports).toHaveLength(1);
});
