// What a stop's contact may see of a move. Documents, their emails and the customer page are
// rendered from this projection, which has no other stop's vehicles, no instructions and no expenses.
import uniqBy from 'lodash/uniqBy.js';

import type { ConditionReport, DamageMark } from '../model/conditionReport';
import type { Exception } from '../model/exception';
import type { Move } from '../model/move';
import type { Photo } from '../model/photo';
import type { Signature } from '../model/signature';
import type { Stop } from '../model/stop';
import type { VehiclePlan } from '../model/vehicle';

export type VehicleOutcome =
  'due' | 'picked_up' | 'not_picked_up' | 'delivered' | 'refused' | 'not_delivered';

/** A vehicle's origin or destination. Without a business name, `name` is its contact's. */
export interface Site extends Pick<Stop, 'id' | 'kind' | 'name' | 'address'> {
  timeZone: string;
}

export interface Handover extends Pick<Stop, 'arrivedAt' | 'departedAt'> {
  site: Site;
  signatures: Signature[];
  /** Present if the customer was unavailable and did not sign: "Subject to inspection". */
  absence: Pick<Exception, 'reasonCode'> | undefined;
}

export interface Inspection {
  site: Site;
  report: ConditionReport;
  /** The elements of `report.marks` that the pick-up report lacks. */
  newMarks: DamageMark[];
  photos: Photo[];
}

/** An exception without the fields that are for dispatch alone. */
export interface Remark extends Pick<Exception, 'id' | 'type' | 'reasonCode' | 'description'> {
  photos: Photo[];
}

export interface VehicleRecord {
  vehicle: Omit<VehiclePlan, 'pickupStopId' | 'dropoffStopId'>;
  outcome: VehicleOutcome;
  origin: Site;
  destination: Site;
  /** The pick-up inspection and, at a drop-off, that stop's inspection. */
  inspections: Inspection[];
  remarks: Remark[];
}

export interface StopRecord
  extends
    Handover,
    Pick<Move, 'reference' | 'customerName' | 'externalReference'>,
    Pick<Stop, 'contactName' | 'contactPhone'> {
  vehicles: VehicleRecord[];
  /** At a drop-off, the pick-ups of its vehicles. */
  pickups: Handover[];
  /** Those that concern no single vehicle. */
  remarks: Remark[];
}

export function listSites(vehicles: VehicleRecord[], end: 'origin' | 'destination'): Site[] {
  return uniqBy(
    vehicles.map((vehicle) => vehicle[end]),
    (site) => site.id,
  );
}

export function countNewMarks({ inspections }: VehicleRecord): number {
  return inspections.flatMap((inspection) => inspection.newMarks).length;
}

export function listStopRecordPhotos({ vehicles, remarks }: StopRecord): Photo[] {
  const vehicleRecords = vehicles.flatMap((vehicle) => [
    ...vehicle.inspections,
    ...vehicle.remarks,
  ]);

  return [...vehicleRecords, ...remarks].flatMap((record) => record.photos);
}

/** Lists the images of the stop's document. It draws annotations itself, so needs no flattened one. */
export function listDocumentFileIds(record: StopRecord): string[] {
  const signatures = [...record.pickups, record].flatMap((handover) => handover.signatures);

  return [
    ...listStopRecordPhotos(record).map((photo) => photo.id),
    ...signatures.map((signature) => signature.imageFileId),
  ];
}
