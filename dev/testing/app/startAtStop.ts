import { expect } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import type { MoveOutboxItem, MovePlan } from '@tiedown/domain';

import {
  buildCheckInItem,
  buildReportItem,
  buildScanItem,
  buildVisitItems,
  DROPOFF_STOP_ID,
  PICKUP_STOP_ID,
  VEHICLE_ID,
} from '../../builders';
import { createCarrier } from '../backend/backendClient';
import { renderApp, type RenderAppOptions } from './renderApp';

interface StopOptions extends RenderAppOptions {
  plan?: Partial<MovePlan>;
  /** Builds what the driver has recorded at the stop after the scan. */
  buildItems?: (ids: { moveId: string; stopId: string; vehicleId: string }) => MoveOutboxItem[];
}

export const HOOD_SCRATCH = { zone: 'hood', type: 'scratch' } as const;
export const ROOF_DENT = { zone: 'roof', type: 'dent' } as const;

export const WITH_TWO_MARKS: StopOptions = {
  buildItems: (ids) => [buildReportItem({ ...ids, marks: [HOOD_SCRATCH, ROOF_DENT] })],
};

/** Checks the driver in at a stop. At the drop-off, the car was picked up with a scratched hood. */
export async function startAtStop(
  stopId: string,
  { plan, buildItems = () => [], ...appOptions }: StopOptions = {},
) {
  const carrier = await createCarrier();
  const move = await carrier.createMove(plan);
  const ids = { moveId: move.id, stopId, vehicleId: VEHICLE_ID };

  const pickupItems = buildVisitItems(move, PICKUP_STOP_ID).map((item) =>
    item.entity === 'condition_report'
      ? buildReportItem({
          ...item.payload,
          marks: [HOOD_SCRATCH],
          meterReading: 84211,
          meterUnit: 'mi',
        })
      : item,
  );
  await carrier.driver.applyItems([
    ...(stopId === DROPOFF_STOP_ID ? pickupItems : []),
    buildCheckInItem(ids),
    buildScanItem(ids),
    ...buildItems(ids),
  ]);

  const phone = await renderApp(carrier.driver, appOptions);

  /** Waits until the form has closed and its changes are sent, and returns the server's move. */
  async function getSavedMove() {
    await waitFor(() => expect(phone.getRoute()?.name).toBe('Today'));
    await waitFor(() => expect(phone.getRuntime()?.store.getState().pendingCount).toBe(0));

    return carrier.dispatcher.getMove(move.id);
  }

  return {
    ...carrier,
    phone,
    ids,
    getSavedMove,
    openScreen: (name: Parameters<typeof phone.navigate>[0], params?: object) =>
      phone.navigate(name, { ...ids, ...params }),
  };
}
