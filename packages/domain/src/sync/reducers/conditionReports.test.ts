import {
  applyEdit,
  applyItems,
  buildCapturedPhoto,
  buildDepartureItem,
  buildExpenseItem,
  buildId,
  buildItem,
  buildMove,
  buildReportItem,
  buildSignatureItem,
  DISPATCHER,
  OTHER_DRIVER,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

const reportItem = buildReportItem({ notes: 'Original' });
const correctionItem = buildItem('condition_report', 'update', {
  ...reportItem.payload,
  notes: 'Corrected',
});
const reportedMove = applyItems(buildMove(), [reportItem]);
const signedMove = applyItems(reportedMove, [buildSignatureItem({ stopId: PICKUP_STOP_ID })]);

test('the author can correct a report', () => {
  expect(applyItems(reportedMove, [correctionItem]).conditionReports).toMatchObject([
    { notes: 'Corrected' },
  ]);
});

test('a dispatcher cannot edit a report', () => {
  expect(() => applyItems(reportedMove, [correctionItem], DISPATCHER)).toThrow(
    'was never assigned',
  );
});

test("a later driver cannot edit their predecessor's report", () => {
  const move = applyEdit(reportedMove, { driverId: OTHER_DRIVER.id });

  expect(() => applyItems(move, [correctionItem], OTHER_DRIVER)).toThrow('is not the author');
});

test("a customer's signature locks the stop's reports", () => {
  expect(() => applyItems(signedMove, [correctionItem])).toThrow('is signed for or departed');
});

test("departure locks the stop's reports", () => {
  expect(() => applyItems(reportedMove, [buildDepartureItem(), correctionItem])).toThrow(
    'is signed for or departed',
  );
});

test("a new report after its author's signature is refused, and the error says which came first", () => {
  expect(() => applyItems(signedMove, [buildReportItem()])).toThrow(/signature .* arrived first/);
});

test('a report under a signature that another driver collected is stored as a conflict', () => {
  const reassignedMove = applyEdit(signedMove, { driverId: OTHER_DRIVER.id });

  const move = applyItems(reassignedMove, [buildReportItem()], OTHER_DRIVER);

  expect(move.conditionReports).toMatchObject([{ isConflict: false }, { isConflict: true }]);
});

test("a report of another move's vehicle is refused", () => {
  const item = buildReportItem({ vehicleId: buildId(999) });

  expect(() => applyItems(buildMove(), [item])).toThrow(/vehicleId .* is not on this move/);
});

test('a photo keeps its time and position', () => {
  const photo = buildCapturedPhoto({ takenAt: '2027-01-08T11:59:00.000Z', lat: 32.7, lon: -96.8 });

  const move = applyItems(buildMove(), [
    buildReportItem({ photoIds: [photo.id], photos: [photo] }),
  ]);

  expect(move.photos).toMatchObject([photo]);
});

test('a report cannot take over the photo of another record', () => {
  const photoId = buildId(900);
  const items = [
    buildExpenseItem({ receiptPhotoId: photoId }),
    buildReportItem({ photoIds: [photoId] }),
  ];

  expect(() => applyItems(buildMove(), items)).toThrow('belongs to another record');
});
