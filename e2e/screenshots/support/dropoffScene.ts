import {
  ACCORD,
  buildCapturedPhoto,
  buildCheckInItem,
  buildReportItem,
  buildScanItem,
  buildServiceRecordItem,
  buildVisitItems,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
  VEHICLE_ID,
} from '@tiedown/dev/builders';
import { drawPhoto } from '@tiedown/dev/photos/drawPhoto';
import { renderJpeg } from '@tiedown/dev/seed/images';
import type { Carrier } from '@tiedown/dev/testing/browser';
import { GUIDED_PHOTO_ANGLES } from '@tiedown/domain';

import { defineScene, type Scene } from '../scene';

const HOOD_SCRATCH = { zone: 'hood', type: 'scratch', severity: 'minor' } as const;
const DOOR_DENT = { zone: 'left_rear_door', type: 'dent', note: 'Below the handle' } as const;

type Dropoff = Awaited<ReturnType<typeof createDropoff>>;

/** Checks the driver in at the drop-off of two inspected cars, one of which has a new dent. */
async function createDropoff({ createMove, driver }: Carrier) {
  const move = await createMove({ vehicles: [ACCORD, ODYSSEY] });
  const key = { moveId: move.id, stopId: DROPOFF_STOP_ID, vehicleId: VEHICLE_ID };
  const photos = GUIDED_PHOTO_ANGLES.map((angle) =>
    buildCapturedPhoto({ angle, lat: DALLAS_PICKUP.lat, lon: DALLAS_PICKUP.lon }),
  );
  const photoIds = photos.map(({ id }) => id);
  const pickupDetails = {
    marks: [HOOD_SCRATCH],
    photos,
    photoIds,
    meterReading: 84211,
    meterUnit: 'mi' as const,
    fuelPct: 25,
  };

  await driver.applyItems([
    ...buildVisitItems(move, PICKUP_STOP_ID).map((item) =>
      item.entity === 'condition_report' && item.payload.vehicleId === VEHICLE_ID
        ? buildReportItem({ ...item.payload, ...pickupDetails })
        : item,
    ),
    buildCheckInItem(key),
    buildScanItem(key),
    buildReportItem({ ...key, marks: [HOOD_SCRATCH, DOOR_DENT] }),
    buildReportItem({ ...key, vehicleId: ODYSSEY.id }),
    buildServiceRecordItem({ ...key, confirmed: true }),
  ]);
  for (const { id, angle } of photos) {
    await driver.uploadFile({
      id,
      moveId: move.id,
      content: await renderJpeg(drawPhoto(angle ?? 'front')),
    });
  }

  return { key, photoIds, driver };
}

export function defineDropoffScene(
  name: string,
  route: 'Condition' | 'Signature' | 'Exception' | 'ServiceRecord' | 'Expense',
  runSteps?: Scene<Dropoff>['runSteps'],
) {
  return defineScene({
    name,
    role: 'driver',
    createData: createDropoff,
    async runSteps(phone, dropoff) {
      await phone.navigate(route, dropoff.key);
      await runSteps?.(phone, dropoff);
    },
  });
}
