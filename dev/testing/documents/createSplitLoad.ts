import {
  type CreatedCustomerLink,
  listItemFileIds,
  type MovePlan,
  type StopDocuments,
} from '@tiedown/domain';

import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildCapturedPhoto,
  buildVisitItems,
  DALLAS_PICKUP,
  ODYSSEY,
  TAMPA_DROPOFF,
} from '../../builders';
import {
  createTestImage,
  createTestMove,
  createTestOrganisation,
  type TestServer,
  waitForJobs,
} from '../server';
import { createUniqueEmail } from '../server/oneTimeCodes';

/** Creates a move from Dallas with an Accord for Atlanta and an Odyssey for Tampa. */
export async function createSplitLoad(server: TestServer, plan: Partial<MovePlan> = {}) {
  const users = await createTestOrganisation(server);
  const { dispatcher, driver } = users;
  const pickupEmail = createUniqueEmail('Gate');
  const move = await createTestMove(dispatcher, {
    driverId: driver.id,
    stops: [{ ...DALLAS_PICKUP, contactEmail: pickupEmail }, ATLANTA_DROPOFF, TAMPA_DROPOFF],
    vehicles: [ACCORD, { ...ODYSSEY, dropoffStopId: TAMPA_DROPOFF.id }],
    ...plan,
  });

  /** Builds a visit with one photo per vehicle. `fileIds` has the photos, then any signature. */
  function buildVisit(stopId: string) {
    const items = buildVisitItems(move, stopId);
    for (const { entity, payload } of items) {
      if (entity !== 'condition_report') continue;

      payload.photos = [buildCapturedPhoto()];
      payload.photoIds = payload.photos.map((photo) => photo.id);
    }

    return { items, fileIds: items.flatMap(listItemFileIds) };
  }

  async function uploadFiles(fileIds: string[]) {
    const content = await createTestImage();
    await Promise.all(fileIds.map((id) => driver.uploadFile({ id, moveId: move.id, content })));
  }

  /** Waits for the jobs first. */
  async function getDocuments(stopId: string) {
    await waitForJobs(server);
    const response = await dispatcher.sendRequest('GET', `/moves/${move.id}/documents`);

    return response.json<StopDocuments[]>().find((documents) => documents.stopId === stopId);
  }

  async function completeStop(stopId: string) {
    const visit = buildVisit(stopId);
    await uploadFiles(visit.fileIds);
    await driver.applyItems(visit.items);

    return { ...visit, document: (await getDocuments(stopId))?.versions[0] };
  }

  async function createLink(stopId: string) {
    const response = await dispatcher.sendRequest(
      'POST',
      `/moves/${move.id}/stops/${stopId}/links`,
    );
    const link = response.json<CreatedCustomerLink>();

    return { ...link, path: new URL(link.url).pathname };
  }

  return {
    ...users,
    move,
    pickupEmail,
    buildVisit,
    uploadFiles,
    getDocuments,
    completeStop,
    createLink,
  };
}
