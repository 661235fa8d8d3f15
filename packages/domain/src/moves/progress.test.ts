import {
  applyEdit,
  applyItems,
  applyVisit,
  buildCheckInItem,
  buildDepartureItem,
  buildMove,
  buildReportItem,
  buildScanItem,
  DRIVER,
  DROPOFF_STOP_ID,
  NOW,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { describe, expect, test } from 'vitest';

const loadedMove = applyVisit(buildMove(), PICKUP_STOP_ID);

describe('move status', () => {
  test('is draft without a driver', () => {
    expect(buildMove({ driverId: null }).status).toBe('draft');
  });

  test('becomes assigned when a driver is set', () => {
    const move = applyEdit(buildMove({ driverId: null }), { driverId: DRIVER.id });

    expect(move.status).toBe('assigned');
  });

  test('returns to draft when the driver is removed', () => {
    expect(applyEdit(buildMove(), { driverId: null }).status).toBe('draft');
  });

  test('becomes in_progress at the first check-in', () => {
    expect(applyItems(buildMove(), [buildCheckInItem()]).status).toBe('in_progress');
  });

  test('becomes completed when every stop is departed and every vehicle is delivered', () => {
    expect(applyVisit(loadedMove, DROPOFF_STOP_ID)).toMatchObject({
      status: 'completed',
      closedAt: NOW,
    });
  });

  test('stays in_progress when every stop is departed but a vehicle is not delivered', () => {
    const move = applyItems(loadedMove, [buildDepartureItem({ stopId: DROPOFF_STOP_ID })]);

    expect(move.status).toBe('in_progress');
  });
});

describe('vehicle progress', () => {
  const stopId = DROPOFF_STOP_ID;

  test('a scan at the pick-up sets pickedUpAt', () => {
    expect(applyItems(buildMove(), [buildScanItem()]).vehicles[0].pickedUpAt).toBe(NOW);
  });

  test('a scan at the drop-off alone does not set deliveredAt', () => {
    expect(applyItems(loadedMove, [buildScanItem({ stopId })]).vehicles[0].deliveredAt).toBeNull();
  });

  test('a scan and a condition report at the drop-off set deliveredAt', () => {
    const move = applyItems(loadedMove, [buildScanItem({ stopId }), buildReportItem({ stopId })]);

    expect(move.vehicles[0].deliveredAt).toBe(NOW);
  });
});
