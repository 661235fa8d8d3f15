import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildExceptionItem,
  buildExpenseItem,
  buildId,
  buildMoveItem,
  buildReportItem,
  buildScanItem,
  DALLAS_PICKUP,
  ODYSSEY,
} from '@tiedown/dev/builders';
import { describe, expect, test } from 'vitest';

import { parseOutboxItem } from './outboxItem';

test('names an unknown entity', () => {
  expect(() => parseOutboxItem({ id: buildId(1), entity: 'invoice', op: 'create' })).toThrow(
    /^entity:/,
  );
});

test('drops fields that the server derives', () => {
  expect(buildMoveItem({ status: 'completed' }).payload).not.toHaveProperty('status');
});

test('keeps text that has a NUL or a lone surrogate, in a form that PostgreSQL stores', () => {
  expect(buildReportItem({ notes: 'a\0b\uD800 🚗' }).payload.notes).toBe('ab\uFFFD 🚗');
});

test('converts a timestamp with an offset to UTC', () => {
  const { payload } = buildScanItem({ scannedAt: '2027-01-08T06:00:00-06:00' });

  expect(payload.scannedAt).toBe('2027-01-08T12:00:00.000Z');
});

test('names a malformed timestamp', () => {
  expect(() => buildScanItem({ scannedAt: 'yesterday' })).toThrow(/^payload.scannedAt:/);
});

test('refuses a 21st photo', () => {
  const photoIds = Array.from({ length: 21 }, (_, index) => buildId(index));

  expect(() => buildReportItem({ photoIds })).toThrow(/photoIds.*20/);
});

test('refuses a missing-vehicle exception that names no vehicle', () => {
  expect(() => buildExceptionItem({ reasonCode: 'vehicle_unavailable' })).toThrow(/vehicleId/);
});

describe('a move', () => {
  test('is refused with a VIN that contains O', () => {
    const vehicles = [{ ...ACCORD, identifier: '1HGCM82633A00435O' }];

    expect(() => buildMoveItem({ vehicles })).toThrow(/vehicles.0.identifier.*forbidden_letter/);
  });

  test('is refused with the same identifier twice', () => {
    const vehicles = [ACCORD, { ...ODYSSEY, identifier: ACCORD.identifier.toLowerCase() }];

    expect(() => buildMoveItem({ vehicles })).toThrow(/vehicles.1.identifier.*more than once/);
  });

  test('is refused with a drop-off before its pick-up', () => {
    const stops = [{ ...DALLAS_PICKUP, seq: 3 }, ATLANTA_DROPOFF];

    expect(() => buildMoveItem({ stops })).toThrow(/dropoffStopId.*before pickup/);
  });

  test('is refused with a vehicle whose stop is not on it', () => {
    const vehicles = [{ ...ACCORD, pickupStopId: buildId(999) }];

    expect(() => buildMoveItem({ vehicles })).toThrow(/pickupStopId/);
  });

  test('is refused with 61 stops', () => {
    const stops = Array.from({ length: 61 }, (_, seq) => ({
      ...DALLAS_PICKUP,
      id: buildId(seq),
      seq,
    }));

    expect(() => buildMoveItem({ stops })).toThrow(/stops.*60/);
  });
});

describe('an expense', () => {
  test.each([
    [1, 'USD'],
    [100_000_000, 'USD'],
    [1_000_000, 'JPY'],
  ])('of %i minor units of %s is accepted', (amountMinor, currency) => {
    expect(buildExpenseItem({ amountMinor, currency }).payload.amountMinor).toBe(amountMinor);
  });

  test.each([
    [0, 'USD'],
    [10.5, 'USD'],
    [100_000_001, 'USD'],
    [1_000_001, 'JPY'],
  ])('of %d minor units of %s is refused', (amountMinor, currency) => {
    expect(() => buildExpenseItem({ amountMinor, currency })).toThrow(/^payload.amountMinor:/);
  });

  test('in an unknown currency is refused', () => {
    expect(() => buildExpenseItem({ currency: 'ZZZ' })).toThrow(/^payload.currency:/);
  });
});
