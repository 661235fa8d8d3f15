// Adds to a scenario what only some rows of the matrix need.
import { randomUUID } from 'node:crypto';

import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildCapturedPhoto,
  buildDepartureItem,
  buildExpenseItem,
  buildItem,
  buildMoveItem,
  buildPing,
  buildScanItem,
  DALLAS_PICKUP,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { createTestImage, type TestUser } from '@tiedown/dev/testing/server';
import { createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';
import {
  createdCustomerLinkSchema,
  type Invitation,
  type Move,
  stopDocumentsSchema,
} from '@tiedown/domain';
import memoize from 'lodash/memoize.js';

import { PRIVATE_TEXT, type Scenario } from './scenario';

export async function loadMove({ admin }: Scenario, moveId: string): Promise<Move> {
  return (await admin.sendRequest('GET', `/moves/${moveId}`)).json<Move>();
}

async function uploadPhoto(author: TestUser, moveId: string) {
  const photo = buildCapturedPhoto();
  await author.uploadFile({ id: photo.id, moveId, content: await createTestImage() });

  return photo;
}

export const addReportPhoto = memoize(async ({ driver, moveId, items }: Scenario) => {
  const photo = await uploadPhoto(driver, moveId);
  const payload = { ...items.report.payload, photoIds: [photo.id], photos: [photo] };
  await driver.applyItems([buildItem('condition_report', 'update', payload)]);

  return photo.id;
});

export const addPastAssigneeReceipt = memoize(async ({ pastAssignee, moveId }: Scenario) => {
  const photo = await uploadPhoto(pastAssignee, moveId);
  await pastAssignee.applyItems([
    buildExpenseItem({ moveId, receiptPhotoId: photo.id, photos: [photo] }),
  ]);

  return photo.id;
});

/** Adds a second move of the same driver, and returns the ids of its parts. */
export const addOtherMove = memoize(async ({ dispatcher, driver }: Scenario) => {
  const [moveId, stopId, vehicleId] = [randomUUID(), randomUUID(), randomUUID()];
  const stops = [{ ...DALLAS_PICKUP, id: stopId }, ATLANTA_DROPOFF];
  const vehicles = [{ ...ACCORD, id: vehicleId, pickupStopId: stopId }];
  await dispatcher.applyItems([
    buildMoveItem({ id: moveId, driverId: driver.id, stops, vehicles }),
  ]);

  return { moveId, stopId, vehicleId, fileId: (await uploadPhoto(driver, moveId)).id };
});

export const addPing = memoize(async ({ driver, moveId }: Scenario) => {
  await driver.sendRequest('POST', '/locations', {
    trackingMode: 'background',
    pings: [buildPing({ moveId })],
  });
});

/** Departs from the pick-up, and returns the id of its bill of lading. */
export const addDocument = memoize(async ({ dispatcher, driver, moveId }: Scenario) => {
  await driver.applyItems([buildScanItem({ moveId }), buildDepartureItem({ moveId })]);
  const response = await dispatcher.sendRequest(
    'POST',
    `/moves/${moveId}/stops/${PICKUP_STOP_ID}/documents`,
  );

  return stopDocumentsSchema.parse(response.json()).versions[0]?.id;
});

async function createLink(
  dispatcher: TestUser,
  { moveId, stopId }: { moveId: string; stopId: string },
) {
  const response = await dispatcher.sendRequest('POST', `/moves/${moveId}/stops/${stopId}/links`);
  const { id, url } = createdCustomerLinkSchema.parse(response.json());

  return { id, token: url.split('/').at(-1) };
}

export const addLink = memoize(({ dispatcher, moveId }: Scenario) =>
  createLink(dispatcher, { moveId, stopId: PICKUP_STOP_ID }),
);

export const addOtherMoveLink = memoize(async (scenario: Scenario) =>
  createLink(scenario.dispatcher, await addOtherMove(scenario)),
);

export async function addInvitation({ admin }: Scenario): Promise<string> {
  const invitation = { email: createUniqueEmail(), role: 'driver', displayName: PRIVATE_TEXT };

  return (await admin.sendRequest('POST', '/invitations', invitation)).json<Invitation>().id;
}
