import {
  ACCORD,
  buildCheckInItem,
  buildDepartureItem,
  buildEditItem,
  buildExceptionItem,
  buildItem,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { createSplitLoad } from '@tiedown/dev/testing/documents/createSplitLoad';
import { downloadDocument } from '@tiedown/dev/testing/documents/downloadDocument';
import { readPdfText } from '@tiedown/dev/testing/documents/readPdfText';
import { createTestOrganisation, startTestServer, waitForJobs } from '@tiedown/dev/testing/server';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { issueDocuments } from './issueDocuments';
import { issueJobPlanner } from './issueJob';

let server;

beforeAll(async () => {
  server = await startTestServer({ overrides: { jobPlanners: [issueJobPlanner] } });

  return server.close;
});

function issuePickupDocument({ dispatcher, move }, user = dispatcher) {
  return user.sendRequest('POST', `/moves/${move.id}/stops/${PICKUP_STOP_ID}/documents`);
}

/** Departs from the pick-up before its two photos are uploaded. */
async function departWithoutPhotos() {
  const load = await createSplitLoad(server);
  const visit = load.buildVisit(PICKUP_STOP_ID);
  await load.driver.applyItems(visit.items);

  return { ...load, ...visit };
}

describe('issuing', () => {
  test('emails the stored document when the departure arrives last', async () => {
    const { completeStop, dispatcher, pickupEmail } = await createSplitLoad(server);

    const { document } = await completeStop(PICKUP_STOP_ID);

    const { subject, attachments } = await server.smtp.takeMail(pickupEmail);
    expect(subject).toBe('Bill of lading TD-1001 from Red River Auto Transport');
    expect(attachments[0].content.equals(await downloadDocument(dispatcher, document))).toBe(true);
    expect(document).toMatchObject({ version: 1, recipient: pickupEmail, emailStatus: 'sent' });
  });

  test('names the driver on a dry run that a dispatcher closed', async () => {
    const { dispatcher, driver, move, getDocuments } = await createSplitLoad(server);
    await driver.applyItems([buildCheckInItem({ moveId: move.id })]);

    await dispatcher.applyItems([
      buildEditItem(move, { vehicles: [] }),
      buildDepartureItem({ moveId: move.id }),
    ]);

    const [document] = (await getDocuments(PICKUP_STOP_ID)).versions;
    expect(await readPdfText(await downloadDocument(dispatcher, document))).toContain(
      driver.displayName,
    );
  });

  test('waits while a photo is missing', async () => {
    const { fileIds, uploadFiles, getDocuments } = await departWithoutPhotos();

    await uploadFiles(fileIds.slice(1));

    expect(await getDocuments(PICKUP_STOP_ID)).toMatchObject({ missingFileCount: 1, versions: [] });
  });

  test('issues when a photo arrives last', async () => {
    const { fileIds, uploadFiles, getDocuments } = await departWithoutPhotos();
    await waitForJobs(server);

    await uploadFiles(fileIds);

    expect((await getDocuments(PICKUP_STOP_ID)).versions).toMatchObject([{ omittedFileCount: 0 }]);
  });

  test('issues once when a phone repeats its requests after lost responses', async () => {
    const load = await createSplitLoad(server);
    const { items, fileIds } = await load.completeStop(PICKUP_STOP_ID);

    await load.driver.applyItems(items);
    await load.uploadFiles(fileIds);

    expect((await load.getDocuments(PICKUP_STOP_ID)).versions).toHaveLength(1);
    expect(server.smtp.listMail(load.pickupEmail)).toHaveLength(1);
  });

  test('issues once when two workers render at the same time', async () => {
    const load = await departWithoutPhotos();
    const runWorker = () => issueDocuments(server, load.move.id, (draft) => draft.canIssue);

    await Promise.all([runWorker(), runWorker()]);

    expect((await load.getDocuments(PICKUP_STOP_ID)).versions).toHaveLength(1);
    expect(server.smtp.listMail(load.pickupEmail)).toHaveLength(1);
  });

  describe('from the conflicting records of a past assignee', () => {
    let load;

    beforeEach(async () => {
      load = await createSplitLoad(server);
      const { dispatcher, otherDriver, move } = load;

      await dispatcher.applyItems([buildEditItem(move, { driverId: otherDriver.id })]);
      await load.completeStop(PICKUP_STOP_ID);
    });

    test('issues nothing', async () => {
      expect((await issuePickupDocument(load)).statusCode).toBe(404);
      expect(server.smtp.listMail(load.pickupEmail)).toEqual([]);
    });

    test('issues once they are accepted', async () => {
      const acceptance = { moveId: load.move.id, authorId: load.driver.id, returnToAuthor: false };

      await load.dispatcher.applyItems([buildItem('conflict', 'update', acceptance)]);
      await waitForJobs(server);

      expect(server.smtp.listMail(load.pickupEmail)).toHaveLength(1);
    });
  });

  test('says on a document that it was issued without its photos', async () => {
    const load = await departWithoutPhotos();

    const { versions } = (await issuePickupDocument(load)).json();

    const text = await readPdfText(await downloadDocument(load.dispatcher, versions[0]));
    expect(text).toContain('Issued without 2 images');
  });

  test("adds no version for a dispatcher's repeated request", async () => {
    const load = await departWithoutPhotos();
    await issuePickupDocument(load);

    expect((await issuePickupDocument(load)).json().versions).toHaveLength(1);
  });

  test('adds a complete version when the photos arrive', async () => {
    const load = await departWithoutPhotos();
    await issuePickupDocument(load);

    await load.uploadFiles(load.fileIds);

    expect((await load.getDocuments(PICKUP_STOP_ID)).versions).toMatchObject([
      { version: 2, omittedFileCount: 0 },
      { version: 1, omittedFileCount: 2 },
    ]);
  });

  test('keeps the first version unchanged when the photos arrive', async () => {
    const load = await departWithoutPhotos();
    const [firstVersion] = (await issuePickupDocument(load)).json().versions;
    const firstContent = await downloadDocument(load.dispatcher, firstVersion);

    await load.uploadFiles(load.fileIds);
    await waitForJobs(server);

    expect(firstContent.equals(await downloadDocument(load.dispatcher, firstVersion))).toBe(true);
  });

  test('adds a version for damage that is reported after departure', async () => {
    const { completeStop, getDocuments, driver, move } = await createSplitLoad(server);
    await completeStop(PICKUP_STOP_ID);

    await driver.applyItems([
      buildExceptionItem({
        moveId: move.id,
        stopId: PICKUP_STOP_ID,
        vehicleId: ACCORD.id,
        type: 'damage',
      }),
    ]);

    expect((await getDocuments(PICKUP_STOP_ID)).versions).toHaveLength(2);
  });

  test('leaves it to the dispatcher to issue a version for edited details', async () => {
    const { completeStop, getDocuments, dispatcher, move } = await createSplitLoad(server);
    await completeStop(PICKUP_STOP_ID);

    await dispatcher.applyItems([buildEditItem(move, { externalReference: 'PO-7' })]);
    await completeStop(DROPOFF_STOP_ID);

    expect(await getDocuments(PICKUP_STOP_ID)).toMatchObject({
      canIssue: true,
      versions: [{ version: 1 }],
    });
  });
});

describe('access', () => {
  let load, document;

  beforeAll(async () => {
    load = await createSplitLoad(server);
    load.otherOrganisationAdmin = (await createTestOrganisation(server)).admin;
    await load.completeStop(PICKUP_STOP_ID);
    ({ document } = await load.completeStop(DROPOFF_STOP_ID));
  });

  test('shows a drop-off only its own vehicles', async () => {
    const text = await readPdfText(await downloadDocument(load.driver, document));

    expect(text).toContain(ACCORD.identifier);
    expect(text).not.toMatch(new RegExp(`${ODYSSEY.identifier}|Odyssey|Tampa|Bayview`));
  });

  test.each(['otherDriver', 'otherOrganisationAdmin'])(
    'hides documents from the %s',
    async (userName) => {
      const { sendRequest } = load[userName];

      expect((await sendRequest('GET', `/documents/${document.id}`)).statusCode).toBe(404);
      expect((await sendRequest('GET', `/moves/${load.move.id}/documents`)).statusCode).toBe(404);
    },
  );

  test('lets no driver issue a document', async () => {
    expect((await issuePickupDocument(load, load.driver)).statusCode).toBe(403);
  });
});
