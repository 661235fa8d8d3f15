import {
  GUIDED_PHOTO_ANGLES,
  type MovePlan,
  type ReasonCode,
  SIGNER_ROLES,
  type StopPlan,
  type VehiclePlan,
} from '@tiedown/domain';
import { addMinutes } from 'date-fns/addMinutes';

import {
  buildCapturedPhoto,
  buildCheckInItem,
  buildDepartureItem,
  buildExceptionItem,
  buildReportItem,
  buildScanItem,
  buildSignatureItem,
} from '../../builders';
import { drawPhoto } from '../../photos/drawPhoto';
import { SIGNATURE_SVG } from '../../seed/images';
import type { Capture } from '../../seed/visits';
import { SAMPLE_SHAPES, type SampleMove } from './sampleMoves';

const ARRIVAL_OFFSET_MINUTES = { pickup: -1_200, dropoff: -60 };

interface Visit {
  sample: SampleMove;
  plan: MovePlan;
  stop: StopPlan;
}

/** Returns the position and time under the field name of every kind of record. */
function getRecordFields({ plan, stop }: Visit, minutesAfterArrival: number) {
  const at = addMinutes(
    new Date(),
    ARRIVAL_OFFSET_MINUTES[stop.kind] + minutesAfterArrival,
  ).toISOString();
  const timeFields = { at, createdAt: at, scannedAt: at, signedAt: at, takenAt: at };

  return { moveId: plan.id, stopId: stop.id, lat: stop.lat, lon: stop.lon, ...timeFields };
}

function buildException(
  visit: Visit,
  reasonCode: ReasonCode,
  description: string,
  vehicleId?: string,
): Capture {
  const type = vehicleId ? 'other' : 'customer_unavailable';

  return {
    item: buildExceptionItem({
      ...getRecordFields(visit, 20),
      type,
      reasonCode,
      description,
      vehicleId,
    }),
  };
}

function buildReport(visit: Visit, vehicle: VehiclePlan, isFirst: boolean): Capture {
  const { sample, stop } = visit;
  const fields = getRecordFields(visit, 12);
  const isCar = vehicle.idKind === 'vin';
  const newMarks = isFirst && stop.kind === 'dropoff' ? sample.marks.dropoff : [];
  const annotation = newMarks.length > 0 ? { aspectRatio: 4 / 3, shapes: SAMPLE_SHAPES } : null;

  const photos = (isCar ? GUIDED_PHOTO_ANGLES : []).map((angle) => ({
    ...buildCapturedPhoto({
      ...fields,
      angle,
      annotationJson: angle === 'left' ? annotation : null,
    }),
    svg: drawPhoto(angle, vehicle.colour ?? undefined),
  }));
  const item = buildReportItem({
    ...fields,
    ...(isFirst && { marks: [...sample.marks.pickup, ...newMarks], notes: sample.notes }),
    vehicleId: vehicle.id,
    photoIds: photos.map((photo) => photo.id),
    photos,
    meterReading: isCar ? Number(vehicle.identifier.slice(-5)) + stop.seq : 212.4,
    meterUnit: isCar ? 'mi' : 'h',
    fuelPct: 25,
  });

  return { item, images: photos };
}

function buildVehicleCaptures(visit: Visit, vehicle: VehiclePlan, index: number): Capture[] {
  const reasonCode = visit.sample.reasonCodesByVehicleIndex?.[index];
  const isPickup = visit.stop.kind === 'pickup';

  if (reasonCode === 'vehicle_unavailable') {
    return isPickup
      ? [buildException(visit, reasonCode, 'Sold before we arrived.', vehicle.id)]
      : [];
  }

  return [
    { item: buildScanItem({ ...getRecordFields(visit, 5), vehicleId: vehicle.id }) },
    buildReport(visit, vehicle, index === 0),
    ...(reasonCode && !isPickup
      ? [buildException(visit, reasonCode, 'Wrong trim level.', vehicle.id)]
      : []),
  ];
}

function buildHandover(visit: Visit): Capture[] {
  const { sample, plan, stop } = visit;
  if (sample.isAfterHours && stop.kind === 'dropoff') {
    return [buildException(visit, 'after_hours', 'Keys are in the night drop box.')];
  }

  return SIGNER_ROLES.map((signerRole) => {
    const signerName =
      signerRole === 'driver' ? 'Luis Ortega' : (stop.contactName ?? plan.customerName);
    const item = buildSignatureItem({ ...getRecordFields(visit, 31), signerRole, signerName });

    return { item, images: [{ id: item.payload.imageFileId, svg: SIGNATURE_SVG }] };
  });
}

export function buildSampleVisit(visit: Visit): Capture[] {
  return [
    { item: buildCheckInItem(getRecordFields(visit, 0)) },
    ...visit.plan.vehicles.flatMap((vehicle, index) => buildVehicleCaptures(visit, vehicle, index)),
    ...buildHandover(visit),
    { item: buildDepartureItem(getRecordFields(visit, 38)) },
  ];
}
