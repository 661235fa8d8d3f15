import { randomUUID } from 'node:crypto';

import {
  buildCapturedPhoto,
  buildCheckInItem,
  buildExceptionItem,
  buildExpenseItem,
  buildMovePlan,
  buildReportItem,
  buildScanItem,
  buildServiceRecordItem,
  buildSignatureItem,
  NOW,
  VEHICLE_ID,
} from '@tiedown/dev/builders';
import type { Move } from '@tiedown/domain';
import isMatch from 'lodash/isMatch.js';

import { addOtherMove, loadMove } from './resources';
import type { SampleBuilder, SampleRequest } from './sampleRequest';
import { addReassignedMove, type Scenario } from './scenario';

interface SampleItem extends Pick<SampleRequest, 'isStored'> {
  payload: object;
}

type Samples = Record<string, SampleBuilder<SampleItem>>;
type RecordList = 'scans' | 'exceptions' | 'expenses' | 'stopEvents';

function buildPhotoFields(id: string = randomUUID()) {
  const photo = buildCapturedPhoto({
    id,
    annotationJson: {
      aspectRatio: 1.5,
      shapes: [
        { type: 'text', colour: '#FF2D20', start: [0.1, 0.2], text: 'Dent' },
        { type: 'freehand', colour: '#FF2D20', points: [[0.3, 0.4]] },
      ],
    },
  });

  return { photoIds: [id], photos: [photo] };
}

function buildMessage(toUserId: string, channel: string) {
  return { payload: { id: randomUUID(), toUserId, channel, body: 'Use gate 4', sentAt: NOW } };
}

async function buildEdit(scenario: Scenario) {
  const { revision } = await loadMove(scenario, scenario.moveId);

  return { ...scenario.plan, revision };
}

/** Adds `fields` to the payload. They count as stored if the row has any one of them. */
function addForbiddenFields(
  payload: object,
  fields: object,
  loadRow: () => Promise<object | undefined>,
): SampleItem {
  async function isStored() {
    const row = (await loadRow()) ?? {};

    return Object.entries(fields).some(([name, value]: [string, unknown]) =>
      isMatch(row, { [name]: value }),
    );
  }

  return { payload: { ...payload, ...fields }, isStored };
}

function addRecordFields(
  scenario: Scenario,
  list: RecordList,
  { payload }: { payload: { id: string } },
  fields: object,
) {
  return addForbiddenFields(payload, fields, async () =>
    (await loadMove(scenario, scenario.moveId))[list].find(({ id }) => id === payload.id),
  );
}

const PLAIN_SAMPLES: Samples = {
  'move create': () => ({ payload: buildMovePlan({ id: randomUUID(), driverId: null }) }),
  'move update': async (scenario) => ({ payload: await buildEdit(scenario) }),
  'move delete': ({ moveId }) => ({ payload: { id: moveId } }),
  'move delete: before the first check-in': async (scenario) => ({
    payload: { id: (await addReassignedMove(scenario)).id },
  }),
  'stop_event create': ({ moveId }) => buildCheckInItem({ moveId, lat: 32.7, lon: -96.8 }),
  'stop_event delete': ({ moveId, items }) => ({
    payload: { id: items.checkIn.payload.id, moveId },
  }),
  'scan create': ({ moveId }) => buildScanItem({ moveId }),
  'condition_report create': ({ moveId }) =>
    buildReportItem({ moveId, marks: [{ zone: 'hood', type: 'dent' }], ...buildPhotoFields() }),
  'condition_report update': ({ items }) => items.report,
  'service_record create': ({ moveId }) => buildServiceRecordItem({ moveId }),
  'service_record update': ({ items }) => items.serviceRecord,
  'exception create': ({ moveId }) => buildExceptionItem({ moveId }),
  'exception update': ({ moveId, items }) => ({
    payload: {
      id: items.exception.payload.id,
      moveId,
      status: 'resolved',
      resolutionNote: 'Called',
    },
  }),
  'signature create': ({ moveId }) => buildSignatureItem({ moveId }),
  'expense create': ({ moveId }) => buildExpenseItem({ moveId }),
  'expense update': ({ items }) => items.expense,
  'expense update: approves it': ({ moveId, items }) => ({
    payload: { id: items.expense.payload.id, moveId, status: 'approved' },
  }),
  'expense delete': async ({ moveId, driver }) => {
    const expense = buildExpenseItem({ moveId });
    await driver.applyItems([expense]);
    return { payload: { id: expense.payload.id, moveId } };
  },
  'conflict update': ({ moveId, pastAssignee }) => ({
    payload: { moveId, authorId: pastAssignee.id, returnToAuthor: true },
  }),
  'conflict delete': async ({ moveId, pastAssignee }) => {
    const scan = buildScanItem({ moveId });
    await pastAssignee.applyItems([scan]);
    return { payload: { moveId, recordIds: [scan.payload.id] } };
  },
  'follow_up delete': ({ moveId }) => ({ payload: { moveId, vehicleIds: [VEHICLE_ID] } }),
  'message create': ({ driver }) => buildMessage(driver.id, 'push'),
  'message create: a reply to the dispatcher': ({ dispatcher }) =>
    buildMessage(dispatcher.id, 'in_app'),
  'message create: a reply to the driver': ({ driver }) => buildMessage(driver.id, 'in_app'),
  'message update': ({ items }) => ({ payload: { id: items.message.payload.id, readAt: NOW } }),
  'message update: retries the delivery': ({ items }) => ({
    payload: { id: items.message.payload.id, deliveryStatus: 'queued' },
  }),
  'organisation update': () => ({
    payload: {
      name: 'Red River',
      trackingIntervalSec: 90,
      expenseCategories: ['Fuel'],
      defaultCurrency: 'CAD',
      truckHeightM: 4.1,
    },
  }),
};

const FOREIGN_ID_SAMPLES: Samples = {
  "move create: with the move's id": ({ plan }) => ({ payload: { ...plan, driverId: null } }),
  'move create: for the driver': ({ driver }) => ({
    payload: buildMovePlan({ id: randomUUID(), driverId: driver.id }),
  }),
  "move update: for another organisation's driver": async (scenario) => ({
    payload: { ...(await buildEdit(scenario)), driverId: scenario.foreignDriver.id },
  }),
  "stop_event create: at another move's stop": async (scenario) =>
    buildCheckInItem({ moveId: scenario.moveId, stopId: (await addOtherMove(scenario)).stopId }),
  "scan create: of another move's vehicle": async (scenario) =>
    buildScanItem({ moveId: scenario.moveId, vehicleId: (await addOtherMove(scenario)).vehicleId }),
  "condition_report create: with another move's file": async (scenario) =>
    buildReportItem({
      moveId: scenario.moveId,
      ...buildPhotoFields((await addOtherMove(scenario)).fileId),
    }),
  "signature create: with another move's file": async (scenario) =>
    buildSignatureItem({
      moveId: scenario.moveId,
      imageFileId: (await addOtherMove(scenario)).fileId,
    }),
  "expense create: with another move's file": async (scenario) =>
    buildExpenseItem({
      moveId: scenario.moveId,
      receiptPhotoId: (await addOtherMove(scenario)).fileId,
    }),
  "expense create: with the id of the driver's expense": ({ items }) => items.expense,
  "conflict update: for another organisation's driver": ({ moveId, foreignDriver }) => ({
    payload: { moveId, authorId: foreignDriver.id, returnToAuthor: true },
  }),
  'conflict delete: for a record that is not on the move': ({ moveId }) => ({
    payload: { moveId, recordIds: [randomUUID()] },
  }),
};

const FORBIDDEN_FIELD_SAMPLES: Samples = {
  'move create: sets orgId, status, reference, createdBy': ({ server, driver }) => {
    const plan = buildMovePlan({ id: randomUUID(), driverId: null });
    const fields: Partial<Move> = {
      orgId: randomUUID(),
      status: 'completed',
      reference: 'TD-1',
      createdBy: driver.id,
    };
    return addForbiddenFields(
      plan,
      fields,
      async () => (await server.syncRepository.loadMoves([plan.id]))[0],
    );
  },
  'move update: sets orgId, status, assigneeIds': async (scenario) => {
    const { moveId, foreignDriver, otherDriver } = scenario;
    const fields: Partial<Move> = {
      orgId: foreignDriver.orgId,
      status: 'completed',
      assigneeIds: [otherDriver.id],
    };
    return addForbiddenFields(await buildEdit(scenario), fields, () => loadMove(scenario, moveId));
  },
  'stop_event create: sets isOffSite, distanceM': (scenario) => {
    const farCheckIn = buildCheckInItem({ moveId: scenario.moveId, lat: 0, lon: 0 });
    return addRecordFields(scenario, 'stopEvents', farCheckIn, { isOffSite: false, distanceM: 0 });
  },
  'scan create: sets authorId': (scenario) => {
    const { moveId, otherDriver } = scenario;
    return addRecordFields(scenario, 'scans', buildScanItem({ moveId }), {
      authorId: otherDriver.id,
    });
  },
  'scan create: sets isConflict to false': (scenario) =>
    addRecordFields(scenario, 'scans', buildScanItem({ moveId: scenario.moveId }), {
      isConflict: false,
    }),
  'exception create: sets status': (scenario) =>
    addRecordFields(scenario, 'exceptions', buildExceptionItem({ moveId: scenario.moveId }), {
      status: 'resolved',
    }),
  'expense create: sets status, driverId': (scenario) => {
    const { moveId, otherDriver } = scenario;
    const fields = { status: 'approved', driverId: otherDriver.id };
    return addRecordFields(scenario, 'expenses', buildExpenseItem({ moveId }), fields);
  },
  'message create: sets fromUserId, readAt': ({ server, dispatcher, foreignDriver }) => {
    const { payload } = buildMessage(dispatcher.id, 'in_app');
    const loadMessage = async () => (await server.syncRepository.loadMessages([payload.id]))[0];
    return addForbiddenFields(payload, { fromUserId: foreignDriver.id, readAt: NOW }, loadMessage);
  },
  "organisation update: renames the move's organisation by id": ({ server, admin }) => {
    const loadOrganisation = async () =>
      (await server.syncRepository.getHead(admin.id)).organisation;
    return addForbiddenFields({ id: admin.orgId }, { name: randomUUID() }, loadOrganisation);
  },
};

/** By `entity op`, or by `entity op: case`. */
export const ITEM_SAMPLES = { ...PLAIN_SAMPLES, ...FOREIGN_ID_SAMPLES, ...FORBIDDEN_FIELD_SAMPLES };
