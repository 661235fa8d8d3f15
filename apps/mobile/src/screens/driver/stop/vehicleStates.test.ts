import {
  ACCORD,
  applyItems,
  buildCheckInItem,
  buildMove,
  buildReportItem,
  buildScanItem,
  ODYSSEY,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { expect, test } from 'vitest';

import { listVehicleStates } from './vehicleStates';

test('lists the vehicles that need work first', () => {
  const move = applyItems(buildMove({ vehicles: [ACCORD, ODYSSEY] }), [
    buildCheckInItem(),
    buildScanItem(),
    buildReportItem(),
  ]);

  expect(listVehicleStates(move, PICKUP_STOP_ID)).toMatchObject([
    { vehicle: { id: ODYSSEY.id }, state: 'unscanned' },
    { vehicle: { id: ACCORD.id }, state: 'ready' },
  ]);
});
