// Outbox items for the move of `buildMovePlan`. Each builder takes the payload fields that matter.
import { randomUUID } from 'node:crypto';

import {
  type CapturedPhoto,
  capturedPhotoSchema,
  listConflicts,
  type Move,
  type MoveEdit,
  type MovePlan,
  type OutboxItem,
  type OutboxItemInput,
  parseOutboxItem,
  toMoveEdit,
} from '@tiedown/domain';

import { DROPOFF_STOP_ID, MOVE_ID, NOW, PICKUP_STOP_ID, VEHICLE_ID } from './ids';
import { ACCORD, buildMovePlan } from './plans';

type PayloadInput<Entity, Op> = Extract<OutboxItemInput, { entity: Entity; op: Op }>['payload'];
type Overrides<Entity> = Partial<PayloadInput<Entity, 'create'>>;

export function buildItem<Entity extends OutboxItem['entity'], Op extends OutboxItem['op']>(
  entity: Entity,
  op: Op,
  payload: PayloadInput<Entity, Op>,
) {
  const item = parseOutboxItem({ id: randomUUID(), entity, op, payload });

  return item as Extract<OutboxItem, { entity: Entity; op: Op }>;
}

function buildRecordKey() {
  return { id: randomUUID(), moveId: MOVE_ID };
}

export function buildCapturedPhoto(overrides: Partial<CapturedPhoto> = {}): CapturedPhoto {
  return capturedPhotoSchema.parse({ id: randomUUID(), takenAt: NOW, ...overrides });
}

export function buildMoveItem(overrides: Partial<MovePlan> = {}) {
  return buildItem('move', 'create', buildMovePlan(overrides));
}

/** Builds an unassigned move with a new id. */
export function buildDraftItem() {
  return buildMoveItem({ id: randomUUID(), driverId: null });
}

export function buildEditItem(move: Move, changes: Partial<MoveEdit> = {}) {
  return buildItem('move', 'update', { ...toMoveEdit(move), ...changes });
}

export function buildCancelItem(moveId = MOVE_ID) {
  return buildItem('move', 'delete', { id: moveId });
}

export function buildDismissalItem(move: Move) {
  const recordIds = listConflicts(move, 'open').map((record) => record.id);

  return buildItem('conflict', 'delete', { moveId: move.id, recordIds });
}

export function buildCheckInItem(overrides: Overrides<'stop_event'> = {}) {
  return buildItem('stop_event', 'create', {
    ...buildRecordKey(),
    stopId: PICKUP_STOP_ID,
    type: 'check_in',
    at: NOW,
    ...overrides,
  });
}

export function buildDepartureItem(overrides: Overrides<'stop_event'> = {}) {
  return buildCheckInItem({ type: 'departure', ...overrides });
}

export function buildScanItem(overrides: Overrides<'scan'> = {}) {
  return buildItem('scan', 'create', {
    ...buildRecordKey(),
    vehicleId: VEHICLE_ID,
    stopId: PICKUP_STOP_ID,
    rawValue: ACCORD.identifier,
    inputMethod: 'camera',
    scannedAt: NOW,
    ...overrides,
  });
}

export function buildReportItem(overrides: Overrides<'condition_report'> = {}) {
  const stopId = overrides.stopId ?? PICKUP_STOP_ID;

  return buildItem('condition_report', 'create', {
    ...buildRecordKey(),
    vehicleId: VEHICLE_ID,
    stopId,
    phase: stopId === PICKUP_STOP_ID ? 'pickup' : 'dropoff',
    createdAt: NOW,
    ...overrides,
  });
}

export function buildSignatureItem(overrides: Overrides<'signature'> = {}) {
  return buildItem('signature', 'create', {
    ...buildRecordKey(),
    stopId: DROPOFF_STOP_ID,
    signerName: 'Dana Whitfield',
    signerRole: 'customer',
    imageFileId: randomUUID(),
    signedAt: NOW,
    ...overrides,
  });
}

export function buildExceptionItem(overrides: Overrides<'exception'> = {}) {
  return buildItem('exception', 'create', {
    ...buildRecordKey(),
    type: 'other',
    description: 'Reported at the gate',
    createdAt: NOW,
    ...overrides,
  });
}

export function buildServiceRecordItem(overrides: Overrides<'service_record'> = {}) {
  return buildItem('service_record', 'create', {
    ...buildRecordKey(),
    vehicleId: VEHICLE_ID,
    type: 'maintenance',
    description: 'Charged the battery',
    confirmed: false,
    ...overrides,
  });
}

export function buildExpenseItem(overrides: Overrides<'expense'> = {}) {
  return buildItem('expense', 'create', {
    ...buildRecordKey(),
    category: 'Fuel',
    amountMinor: 4000,
    currency: 'USD',
    date: '2027-01-08',
    ...overrides,
  });
}
