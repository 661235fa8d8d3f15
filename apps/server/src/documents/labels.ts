// The wording that documents, their emails and the customer page share.
import type { IdKind, ReasonCode, StopKind, VehicleOutcome } from '@tiedown/domain';

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info';

export const DOCUMENT_TITLES: Record<StopKind, string> = {
  pickup: 'Bill of lading',
  dropoff: 'Proof of delivery',
};

export const PHASE_LABELS: Record<StopKind, string> = { pickup: 'Pick-up', dropoff: 'Delivery' };

export const ID_KIND_LABELS: Record<IdKind, string> = {
  vin: 'VIN',
  hull: 'Hull no.',
  tail: 'Tail no.',
  other: 'ID',
};

export const OUTCOME_CHIPS: Record<VehicleOutcome, { label: string; tone: Tone }> = {
  due: { label: 'Awaiting pick-up', tone: 'info' },
  picked_up: { label: 'Picked up', tone: 'primary' },
  not_picked_up: { label: 'Not picked up', tone: 'warning' },
  delivered: { label: 'Delivered', tone: 'success' },
  refused: { label: 'Refused', tone: 'danger' },
  not_delivered: { label: 'Not delivered', tone: 'warning' },
};

export const REASON_LABELS: Record<ReasonCode, string> = {
  vehicle_unavailable: 'Vehicle unavailable at the pick-up',
  delivery_refused: 'Delivery refused',
  after_hours: 'After hours',
  nobody_authorised: 'Nobody authorised to sign',
  refused_to_sign: 'Customer refused to sign',
};
