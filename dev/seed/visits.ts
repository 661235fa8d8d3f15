import {
  isStopOfVehicle,
  type MoveOutboxItem,
  type MovePlan,
  type StopPlan,
  type VehiclePlan,
} from '@tiedown/domain';
import { addMinutes } from 'date-fns';

import {
  buildCapturedPhoto,
  buildCheckInItem,
  buildDepartureItem,
  buildExceptionItem,
  buildReportItem,
  buildScanItem,
  buildSignatureItem,
} from '../builders';
import { drawPhoto } from '../photos/drawPhoto';
import { SIGNATURE_SVG } from './images';
import type { Scenario } from './scenarios';

const PHOTO_ANGLES = ['front', 'left', 'rear', 'right'] as const;
const OFF_SITE_LATITUDE_OFFSET = 0.012;
const PICKUP_MARK = { zone: 'hood', type: 'scratch', severity: 'minor' } as const;
const NEW_MARK = { zone: 'left_rear_door', type: 'dent', note: 'Size of a coin' } as const;

/** An outbox item with the drawings that stand in for its image files. */
export interface Capture {
  item: MoveOutboxItem;
  images?: { id: string; svg: string }[];
}

interface Visit {
  scenario: Scenario;
  plan: MovePlan;
  stop: StopPlan;
  arrivalTime: Date;
}

function getTimestamp({ arrivalTime }: Visit, minutesAfterArrival: number): string {
  return addMinutes(arrivalTime, minutesAfterArrival).toISOString();
}

function getRecordFields({ plan, stop }: Visit) {
  return { moveId: plan.id, stopId: stop.id, lat: stop.lat, lon: stop.lon };
}

function listMarks({ scenario, plan, stop }: Visit, vehicle: VehiclePlan) {
  if (vehicle !== plan.vehicles[0] || vehicle.class !== 'car') return [];

  return stop.kind === 'dropoff' && scenario.hasNewDamage ? [PICKUP_MARK, NEW_MARK] : [PICKUP_MARK];
}

function buildInspection(visit: Visit, vehicle: VehiclePlan, timestamp: string): Capture[] {
  const fields = { ...getRecordFields(visit), vehicleId: vehicle.id };
  const isRoadVehicle = vehicle.idKind === 'vin';
  const photos = (isRoadVehicle ? PHOTO_ANGLES : []).map((angle) => ({
    ...buildCapturedPhoto({ ...fields, angle, takenAt: timestamp }),
    svg: drawPhoto(angle, vehicle.colour ?? undefined),
  }));

  const scanItem = buildScanItem({ ...fields, rawValue: vehicle.identifier, scannedAt: timestamp });
  const reportItem = buildReportItem({
    ...fields,
    phase: visit.stop.kind,
    marks: listMarks(visit, vehicle),
    photoIds: photos.map((photo) => photo.id),
    photos,
    meterReading: isRoadVehicle ? Number(vehicle.identifier.slice(-5)) + visit.stop.seq : 212,
    meterUnit: isRoadVehicle ? 'mi' : 'h',
    fuelPct: 25,
    createdAt: timestamp,
  });

  return [{ item: scanItem }, { item: reportItem, images: photos }];
}

function buildHandover(visit: Visit, timestamp: string): Capture {
  const fields = getRecordFields(visit);

  if (visit.scenario.isAfterHoursDelivery) {
    const item = buildExceptionItem({
      ...fields,
      type: 'customer_unavailable',
      reasonCode: 'after_hours',
      description: 'Keys are in the night drop box.',
      createdAt: timestamp,
    });
    return { item };
  }

  const signerName = visit.stop.contactName ?? visit.plan.customerName;
  const item = buildSignatureItem({ ...fields, signerName, signedAt: timestamp });
  return { item, images: [{ id: item.payload.imageFileId, svg: SIGNATURE_SVG }] };
}

/** Builds all that the driver captured at the stop, from check-in to departure. */
export function buildVisitCaptures(visit: Visit): Capture[] {
  const { scenario, plan, stop } = visit;
  const fields = getRecordFields(visit);
  const lat = stop.lat + (scenario.isCheckInOffSite ? OFF_SITE_LATITUDE_OFFSET : 0);

  return [
    { item: buildCheckInItem({ ...fields, lat, at: getTimestamp(visit, 0) }) },
    ...plan.vehicles
      .filter((vehicle) => isStopOfVehicle(vehicle, stop.id))
      .flatMap((vehicle, index) =>
        buildInspection(visit, vehicle, getTimestamp(visit, 6 + index * 7)),
      ),
    ...(stop.kind === 'dropoff' ? [buildHandover(visit, getTimestamp(visit, 31))] : []),
    { item: buildDepartureItem({ ...fields, at: getTimestamp(visit, 38) }) },
  ];
}
