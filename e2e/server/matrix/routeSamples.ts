import { randomUUID } from 'node:crypto';

import {
  ATLANTA_DROPOFF,
  buildMessageItem,
  buildMoveItem,
  buildPing,
  DALLAS_PICKUP,
  NOW,
  ODYSSEY,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { createTestImage } from '@tiedown/dev/testing/server';
import { createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';

import { ACCOUNT_SAMPLES } from './accountSamples';
import {
  addDocument,
  addLink,
  addOtherMove,
  addOtherMoveLink,
  addPastAssigneeReceipt,
  addPing,
  addReportPhoto,
  loadMove,
} from './resources';
import type { RouteSamples, SampleBuilder } from './sampleRequest';
import { PRIVATE_TEXT, type Scenario } from './scenario';

const COORDINATES = [DALLAS_PICKUP, ATLANTA_DROPOFF].map(({ lat, lon }) => ({ lat, lon }));
const DATE_RANGE = { from: '2000-01-01', to: '2999-01-01', timeZone: 'America/Chicago' };
const IMPORT_BODY = {
  source: {
    type: 'text',
    text: `VIN,Customer,Origin,Destination\n${ODYSSEY.identifier},Acme,75236,30341`,
  },
  choices: {
    sheetIndex: 0,
    corrections: [{ line: 2, field: 'customerName', value: 'Bayview' }],
    skippedLines: [3],
  },
};

const buildMoveRequest = ({ moveId }: Scenario) => ({ params: { id: moveId } });
const buildStopRequest = ({ moveId }: Scenario) => ({
  params: { id: moveId, stopId: PICKUP_STOP_ID },
});

const SYNC_SAMPLES: RouteSamples = {
  'POST /sync/push': () => ({ body: { items: [], checkpoint: null } }),
  'GET /sync/pull': () => ({ query: { since: '', checkpoint: '' } }),
  "GET /sync/pull: with a dispatcher's cursor": async ({ dispatcher, driver }) => {
    const { cursor } = await dispatcher.pullChanges();
    await dispatcher.applyItems([buildMessageItem({ toUserId: driver.id, body: PRIVATE_TEXT })]);
    return { query: { since: cursor } };
  },
  'POST /acknowledgements': ({ items, moveId }) => ({
    body: { messageIds: [items.message.payload.id], assignments: [{ moveId, assignedAt: NOW }] },
  }),
  "POST /acknowledgements: of the driver's message": async ({ server, dispatcher, driver }) => {
    const id = randomUUID();
    await dispatcher.applyItems([buildMessageItem({ id, toUserId: driver.id })]);
    return {
      body: { messageIds: [id], assignments: [] },
      isStored: async () =>
        (await server.syncRepository.loadMessages([id]))[0]?.deliveryStatus === 'sent',
    };
  },
  "POST /acknowledgements: of the driver's assignment": async (scenario) => {
    const moveId = randomUUID();
    await scenario.dispatcher.applyItems([
      buildMoveItem({ id: moveId, driverId: scenario.driver.id }),
    ]);
    const { assignedAt } = await loadMove(scenario, moveId);
    return {
      body: { messageIds: [], assignments: [{ moveId, assignedAt }] },
      isStored: async () => (await loadMove(scenario, moveId)).assignmentAcknowledgedAt !== null,
    };
  },
  'POST /files': async ({ moveId }) => ({
    form: { id: randomUUID(), moveId, file: await createTestImage() },
  }),
  "POST /files: with the id of another move's file": async (scenario) => {
    const { fileId } = await addOtherMove(scenario);
    return { form: { id: fileId, moveId: scenario.moveId, file: await createTestImage() } };
  },
  'GET /files/:id': async (scenario) => ({
    params: { id: await addReportPhoto(scenario) },
    query: { size: 'thumbnail' },
  }),
  "GET /files/:id: the past assignee's receipt": async (scenario) => ({
    params: { id: await addPastAssigneeReceipt(scenario) },
  }),
};

const TRACKING_SAMPLES: RouteSamples = {
  'POST /locations': ({ moveId }) => ({
    body: { trackingMode: 'background', pings: [buildPing({ moveId })] },
  }),
  'POST /locations: sets moveId': ({ server, moveId }) => {
    const ping = buildPing({ moveId });
    const storedPings = server.database
      .selectFrom('locationPings')
      .select('id')
      .where((where) => where.and({ id: ping.id, moveId }));
    return {
      body: { trackingMode: 'background', pings: [ping] },
      isStored: async () => (await storedPings.execute()).length > 0,
    };
  },
  'GET /positions': async (scenario) => {
    await addPing(scenario);
    return {};
  },
  'GET /events': ({ moveId }) => ({
    query: { moveId, type: 'exception', cursor: `2999-01-01T00:00:00.000Z_${moveId}_${moveId}` },
  }),
  'GET /moves/:id': buildMoveRequest,
  'GET /moves/:id/trail': buildMoveRequest,
  'GET /moves/search': () => ({ query: { q: PRIVATE_TEXT.toLowerCase(), offset: 0 } }),
};

const PLANNING_SAMPLES: RouteSamples = {
  'GET /geo/search': async ({ dispatcher }) => {
    await dispatcher.sendRequest('PUT', '/geo/address-position', {
      ...COORDINATES[0],
      address: `1 ${PRIVATE_TEXT} Way`,
    });
    return { query: { q: '1 confid' } };
  },
  'PUT /geo/address-position': () => ({
    body: { ...COORDINATES[0], address: DALLAS_PICKUP.address },
  }),
  'POST /geo/route': () => ({ body: { coordinates: COORDINATES } }),
  'POST /geo/matrix': () => ({ body: { coordinates: COORDINATES } }),
  'GET /geo/tiles/:z/:x/:y': () => ({ params: { z: 12, x: 946, y: 1652 } }),
  'POST /imports/preview': () => ({ body: IMPORT_BODY }),
  'POST /imports': () => ({ body: IMPORT_BODY }),
  'GET /exports': () => ({ query: DATE_RANGE }),
  'GET /exports/:kind': () => ({ params: { kind: 'moves' }, query: DATE_RANGE }),
  'GET /exports/:kind: expenses': () => ({ params: { kind: 'expenses' }, query: DATE_RANGE }),
};

const DOCUMENT_SAMPLES: RouteSamples = {
  'GET /moves/:id/documents': buildMoveRequest,
  'POST /moves/:id/stops/:stopId/documents': async (scenario) => {
    await addDocument(scenario);
    return buildStopRequest(scenario);
  },
  'GET /documents/:id': async (scenario) => ({ params: { id: await addDocument(scenario) } }),
  'POST /documents/:id/email': async (scenario) => ({
    params: { id: await addDocument(scenario) },
    body: { recipient: createUniqueEmail() },
  }),
  'DELETE /documents/:id/email': async (scenario) => ({
    params: { id: await addDocument(scenario) },
  }),
  'GET /moves/:id/links': buildMoveRequest,
  'POST /moves/:id/stops/:stopId/links': buildStopRequest,
  'DELETE /links/:id': async (scenario) => ({ params: { id: (await addLink(scenario)).id } }),
  'GET /track/:token': async (scenario) => ({ params: { token: (await addLink(scenario)).token } }),
  'GET /track/:token: an unknown token': () => ({ params: { token: randomUUID() } }),
  'GET /track/:token/photos/:id': (scenario) =>
    buildLinkedRequest(scenario, addLink, addReportPhoto),
  "GET /track/:token/photos/:id: with another move's link": (scenario) =>
    buildLinkedRequest(scenario, addOtherMoveLink, addReportPhoto),
  'GET /track/:token/photos/:id: a receipt': (scenario) =>
    buildLinkedRequest(scenario, addLink, addPastAssigneeReceipt),
  'GET /track/:token/documents/:id': (scenario) =>
    buildLinkedRequest(scenario, addLink, addDocument),
  "GET /track/:token/documents/:id: with another move's link": (scenario) =>
    buildLinkedRequest(scenario, addOtherMoveLink, addDocument),
};

/** Builds the request for a resource of the departed pick-up, through a customer link. */
async function buildLinkedRequest(
  scenario: Scenario,
  getLink: typeof addLink,
  getResourceId: SampleBuilder<unknown>,
) {
  const id = await getResourceId(scenario);
  await addDocument(scenario);

  return { params: { token: (await getLink(scenario)).token, id } };
}

/** A route that takes no input has no entry. */
export const ROUTE_SAMPLES = {
  ...ACCOUNT_SAMPLES,
  ...SYNC_SAMPLES,
  ...TRACKING_SAMPLES,
  ...PLANNING_SAMPLES,
  ...DOCUMENT_SAMPLES,
};
