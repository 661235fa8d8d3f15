import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';

import { findTimeZone } from '../geo/timeZone';
import { type Exception, isVehicleReasonCode } from '../model/exception';
import type { Move } from '../model/move';
import { SIGNER_ROLES } from '../model/signature';
import type { Stop } from '../model/stop';
import type { Vehicle } from '../model/vehicle';
import { listNewDamage } from '../moves/damage';
import { isStopOfVehicle } from '../moves/itinerary';
import {
  findConditionReport,
  findCustomerUnavailableException,
  findDeliveryRefusal,
  findSignature,
  listRecordPhotos,
} from '../moves/records';
import { toVehiclePlan } from '../moves/toMoveEdit';
import { requireById } from '../sync/reducers/collections';
import {
  type Handover,
  type Inspection,
  listSites,
  type Remark,
  type Site,
  type StopRecord,
  type VehicleOutcome,
  type VehicleRecord,
} from './stopRecord';

function toSite(stop: Stop): Site {
  const timeZone = stop.timeZone ?? findTimeZone(stop);

  return { ...pick(stop, 'id', 'kind', 'address'), name: stop.name ?? stop.contactName, timeZone };
}

function toRemark(move: Move, exception: Exception): Remark {
  const photos = listRecordPhotos(move, exception.id).filter(
    (photo) => photo.ownerType === 'exception',
  );

  return { ...pick(exception, 'id', 'type', 'reasonCode', 'description'), photos };
}

function findAbsence(move: Move, stopId: string): Exception | undefined {
  const isSigned = findSignature(move, stopId, 'customer') !== undefined;

  return isSigned ? undefined : findCustomerUnavailableException(move, stopId);
}

function buildHandover(move: Move, stopId: string): Handover {
  const stop = requireById(move.stops, stopId, 'stopId');
  const absence = findAbsence(move, stopId);

  return {
    ...pick(stop, 'arrivedAt', 'departedAt'),
    site: toSite(stop),
    signatures: SIGNER_ROLES.flatMap((role) => findSignature(move, stopId, role) ?? []),
    absence: absence && pick(absence, 'reasonCode'),
  };
}

/** A refused vehicle stays on the record of the stop that refused it, also once it is redirected. */
function isVehicleOnRecord(move: Move, vehicle: Vehicle, stopId: string): boolean {
  const isPlanned = vehicle.removedAt === null || vehicle.removalReason === 'unavailable';
  const isRefused = findDeliveryRefusal(move, vehicle.id, stopId) !== undefined;

  return isRefused || (isPlanned && isStopOfVehicle(vehicle, stopId));
}

function deriveOutcome(move: Move, vehicle: Vehicle, stop: Stop): VehicleOutcome {
  const isDeparted = stop.status === 'departed';

  if (findDeliveryRefusal(move, vehicle.id, stop.id)) return 'refused';
  if (stop.kind === 'dropoff' && vehicle.deliveredAt) return 'delivered';
  if (!vehicle.pickedUpAt) return isDeparted || vehicle.removedAt ? 'not_picked_up' : 'due';

  return stop.kind === 'dropoff' && isDeparted ? 'not_delivered' : 'picked_up';
}

/** Delays, access issues and other exceptions are between the driver and dispatch. */
function isVehicleFinding({ type, reasonCode }: Exception): boolean {
  return type === 'damage' || type === 'vehicle_mismatch' || isVehicleReasonCode(reasonCode);
}

function findInspection(move: Move, vehicle: Vehicle, site: Site): Inspection | undefined {
  const report = findConditionReport(move, vehicle.id, site.id);
  if (!report) return undefined;

  const photos = listRecordPhotos(move, report.id).filter(
    (photo) => photo.ownerType === 'condition_report',
  );

  return { site, report, newMarks: listNewDamage(move, vehicle, site.id), photos };
}

function buildVehicleRecord(move: Move, vehicle: Vehicle, stop: Stop): VehicleRecord {
  const isPickup = stop.kind === 'pickup';
  const getSite = (stopId: string) => toSite(requireById(move.stops, stopId, 'stopId'));
  const origin = getSite(vehicle.pickupStopId);
  const destination = getSite(isPickup ? vehicle.dropoffStopId : stop.id);

  const inspectedSites = isPickup ? [origin] : [origin, destination];
  const exceptions = move.exceptions.filter(
    ({ stopId, vehicleId, isConflict }) =>
      stopId === stop.id && vehicleId === vehicle.id && !isConflict,
  );

  return {
    vehicle: omit(toVehiclePlan(vehicle), 'pickupStopId', 'dropoffStopId'),
    outcome: deriveOutcome(move, vehicle, stop),
    origin,
    destination,
    inspections: inspectedSites.flatMap((site) => findInspection(move, vehicle, site) ?? []),
    remarks: exceptions.filter(isVehicleFinding).map((exception) => toRemark(move, exception)),
  };
}

export function buildStopRecord(move: Move, stop: Stop): StopRecord {
  const vehicles = move.vehicles
    .filter((vehicle) => isVehicleOnRecord(move, vehicle, stop.id))
    .map((vehicle) => buildVehicleRecord(move, vehicle, stop));
  const otherOrigins = listSites(vehicles, 'origin').filter(({ id }) => id !== stop.id);
  const absence = findAbsence(move, stop.id);

  return {
    ...pick(move, 'reference', 'customerName', 'externalReference'),
    ...pick(stop, 'contactName', 'contactPhone'),
    ...buildHandover(move, stop.id),
    vehicles,
    pickups: otherOrigins.map(({ id }) => buildHandover(move, id)),
    remarks: absence ? [toRemark(move, absence)] : [],
  };
}
