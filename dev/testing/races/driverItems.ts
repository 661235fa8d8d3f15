import {
  addVehicleIdentifier,
  findNextStop,
  findVehicle,
  findVehicleReason,
  getCheckInEligibility,
  isMoveOpen,
  listDepartureBlockers,
  type Move,
  type MoveOutboxItem,
  type Stop,
} from '@tiedown/domain';

import {
  buildCheckInItem,
  buildDepartureItem,
  buildExceptionItem,
  buildReportItem,
  buildScanItem,
  buildSignatureItem,
} from '../../builders';
import type { PickOption } from './planEdits';

function buildArrivalItem(move: Move): MoveOutboxItem | undefined {
  const stop = move.stops.find(({ id }) =>
    ['allowed', 'out_of_order'].includes(getCheckInEligibility(move, id).status),
  );

  return stop && buildCheckInItem({ stopId: stop.id, moveRevision: move.revision });
}

function buildStopItem(move: Move, { id: stopId, kind }: Stop, now: string): MoveOutboxItem {
  const [blocker] = listDepartureBlockers(move, stopId);
  if (!blocker) return buildDepartureItem({ stopId, moveRevision: move.revision });
  if (!('vehicleId' in blocker)) return buildSignatureItem({ stopId });

  const { vehicleId } = blocker;
  const rawValue = findVehicle(move, vehicleId)?.identifier;

  return blocker.type === 'scan_missing'
    ? buildScanItem({ stopId, vehicleId, rawValue, scannedAt: now })
    : addVehicleIdentifier(buildReportItem({ stopId, vehicleId, phase: kind }), move);
}

/** Builds what the app asks for next on `move`, if the driver can do anything. */
export function buildNextItem(move: Move, now: string): MoveOutboxItem | undefined {
  const stop = findNextStop(move);
  if (!stop || !isMoveOpen(move)) return undefined;

  return stop.status === 'pending' ? buildArrivalItem(move) : buildStopItem(move, stop, now);
}

/** Builds the report of a missing or refused vehicle, if the driver is at a stop. */
export function buildVehicleException(move: Move, now: string, pickOption: PickOption) {
  const stopId = findNextStop(move)?.id ?? null;
  const reason = findVehicleReason(move, stopId);
  if (!reason) return undefined;

  const { reasonCode, vehicles } = reason;
  const vehicleId = pickOption(vehicles).id;

  return addVehicleIdentifier(
    buildExceptionItem({ stopId, reasonCode, vehicleId, createdAt: now }),
    move,
  );
}
