import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildEditItem,
  buildExceptionItem,
  buildItem,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { createSplitLoad } from '@tiedown/dev/testing/documents/createSplitLoad';
import { driveSampleMove } from '@tiedown/dev/testing/documents/driveSampleMove';
import { readPdfText } from '@tiedown/dev/testing/documents/readPdfText';
import { SAMPLE_CARRIER, SAMPLE_MOVES } from '@tiedown/dev/testing/documents/sampleMoves';
import {
  createTestImage,
  createTestOrganisation,
  startTestServer,
  waitForJobs,
} from '@tiedown/dev/testing/server';
import { createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { buildDocumentKey } from './documentStorage';
import { issueDocuments } from './issueDocuments';
import { issueJobPlanner } from './issueJob';

let server;

beforeAll(async () => {
  server = await startTestServer({ overrides: { jobPlanners: [issueJobPlanner] } });

  return server.close;
});

async function downloadDocument(user, { id }) {
  return (await user.sendRequest('GET', `/documents/${id}`)).rawPayload;
}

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

  test('issues nothing from conflicting records until they are accepted', async () => {
    const load = await createSplitLoad(server);
    const { dispatcher, driver, otherDriver, move, pickupEmail } = load;
    await dispatcher.applyItems([buildEditItem(move, { driverId: otherDriver.id })]);

    await load.completeStop(PICKUP_STOP_ID);
    expect((await issuePickupDocument(load)).statusCode).toBe(404);
    expect(server.smtp.listMail(pickupEmail)).toEqual([]);

    await dispatcher.applyItems([
      buildItem('conflict', 'update', {
        moveId: move.id,
        authorId: driver.id,
        returnToAuthor: false,
      }),
    ]);
    await waitForJobs(server);
    expect(server.smtp.listMail(pickupEmail)).toHaveLength(1);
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

  test('adds a complete version when the photos arrive, and keeps the first unchanged', async () => {
    const load = await departWithoutPhotos();
    const [firstVersion] = (await issuePickupDocument(load)).json().versions;
    const firstContent = await downloadDocument(load.dispatcher, firstVersion);

    await load.uploadFiles(load.fileIds);

    expect((await load.getDocuments(PICKUP_STOP_ID)).versions).toMatchObject([
      { version: 2, omittedFileCount: 0 },
      { version: 1, omittedFileCount: 2 },
    ]);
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

describe('email', () => {
  async function issueWhileSmtpIsDown() {
    const load = await createSplitLoad(server);
    server.smtp.setAvailable(false);
    const { document } = await load.completeStop(PICKUP_STOP_ID);
    server.smtp.setAvailable(true);

    return { ...load, document };
  }

  function requestEmail(dispatcher, { id }, recipient) {
    return dispatcher.sendRequest('POST', `/documents/${id}/email`, { recipient });
  }

  test('shows that the mail server is unavailable', async () => {
    const { document } = await issueWhileSmtpIsDown();

    expect(document).toMatchObject({
      emailStatus: 'failed',
      emailFailureReason: 'email_unavailable',
    });
  });

  test('is retried without the dispatcher', async () => {
    const { pickupEmail } = await issueWhileSmtpIsDown();

    await waitForJobs(server, { includeDelayed: true });

    expect(server.smtp.listMail(pickupEmail)).toHaveLength(1);
  });

  test("is sent once for the dispatcher's retries and the automatic one", async () => {
    const { dispatcher, document, pickupEmail } = await issueWhileSmtpIsDown();

    await requestEmail(dispatcher, document, pickupEmail);
    await requestEmail(dispatcher, document, pickupEmail);
    await waitForJobs(server, { includeDelayed: true });

    expect(server.smtp.listMail(pickupEmail)).toHaveLength(1);
  });

  test('is not retried after a permanent rejection', async () => {
    const { completeStop, getDocuments } = await createSplitLoad(server);
    await waitForJobs(server, { includeDelayed: true });
    const sendMail = vi.spyOn(server.mailer, 'sendMail');
    onTestFinished(() => sendMail.mockRestore());
    sendMail.mockRejectedValueOnce({ code: 'EENVELOPE', responseCode: 550 });

    await completeStop(PICKUP_STOP_ID);
    await waitForJobs(server, { includeDelayed: true });

    const { versions } = await getDocuments(PICKUP_STOP_ID);
    expect(versions).toMatchObject([
      { emailStatus: 'failed', emailFailureReason: 'email_rejected' },
    ]);
  });

  test("goes to the move's customer if the stop has no address", async () => {
    const customerEmail = createUniqueEmail('Customer');
    const { completeStop } = await createSplitLoad(server, { customerEmail });

    await completeStop(DROPOFF_STOP_ID);

    expect(server.smtp.listMail(customerEmail)).toHaveLength(1);
  });

  test('goes to an address that the dispatcher supplies later', async () => {
    const { completeStop, dispatcher } = await createSplitLoad(server);
    const { document } = await completeStop(DROPOFF_STOP_ID);
    const recipient = createUniqueEmail('Receiving');

    await requestEmail(dispatcher, document, recipient);

    expect((await server.smtp.takeMail(recipient)).attachments).toMatchObject([
      { filename: 'TD-1001-proof-of-delivery-v1.pdf' },
    ]);
  });

  test('links to a document that is too large to attach', async () => {
    const { completeStop, dispatcher, move } = await createSplitLoad(server);
    const { document } = await completeStop(DROPOFF_STOP_ID);
    const recipient = createUniqueEmail('Receiving');
    const key = buildDocumentKey({ ...document, moveId: move.id });
    await server.fileStore.writeFile(key, Buffer.alloc(15 * 1024 * 1024));

    await requestEmail(dispatcher, document, recipient);

    const { text, attachments } = await server.smtp.takeMail(recipient);
    const page = await server.app.inject(text.match(/\/track\/\S+/)[0]);
    expect(attachments).toEqual([]);
    expect(page.body).toContain(`/documents/${document.id}`);
  });
});

describe('access', () => {
  let load, document;

  beforeAll(async () => {
    load = await createSplitLoad(server);
    load.outsider = (await createTestOrganisation(server)).admin;
    await load.completeStop(PICKUP_STOP_ID);
    ({ document } = await load.completeStop(DROPOFF_STOP_ID));
  });

  test('shows a drop-off only its own vehicles', async () => {
    const text = await readPdfText(await downloadDocument(load.driver, document));

    expect(text).toContain(ACCORD.identifier);
    expect(text).not.toMatch(new RegExp(`${ODYSSEY.identifier}|Odyssey|Tampa|Bayview`));
  });

  test.each(['otherDriver', 'outsider'])('hides documents from the %s', async (userName) => {
    const { sendRequest } = load[userName];

    expect((await sendRequest('GET', `/documents/${document.id}`)).statusCode).toBe(404);
    expect((await sendRequest('GET', `/moves/${load.move.id}/documents`)).statusCode).toBe(404);
  });

  test('lets no driver issue a document', async () => {
    expect((await issuePickupDocument(load, load.driver)).statusCode).toBe(403);
  });
});

describe.each([
  {
    sampleName: 'oneCar',
    expectedTexts: [
      'USDOT 3128841',
      'CONSIGNOR North Dallas Auction',
      `CONSIGNEE Lakeside Atlanta ${ATLANTA_DROPOFF.address}`,
      'VEHICLES DELIVERED 1 of 1',
      'Left rear door: dent, moderate · New damage',
      /Odometer 1,832 mi.*Odometer 1,833 mi/,
      /José Peña [^·]+ C[SD]T/,
      /Дмитрий Ковалёв [^·]+ E[SD]T/,
      /Delivery · Front [^·]+ E[SD]T 33.74900, -84.38800/,
      'Page 2 of 2',
    ],
  },
  {
    sampleName: 'boat',
    expectedTexts: ['Subject to inspection: After hours', 'Hull no. SERV4821E122', 'Hours 212.4 h'],
  },
  {
    sampleName: 'longContent',
    expectedTexts: [
      '1 vehicle refused',
      '1 vehicle not picked up',
      'Delivery refused Wrong trim level.',
      '200 Left rear door',
    ],
  },
])('the proof of delivery of $sampleName', ({ sampleName, expectedTexts }) => {
  let text;

  beforeAll(async () => {
    const users = await createTestOrganisation(server, SAMPLE_CARRIER);
    const move = await driveSampleMove(users, SAMPLE_MOVES[sampleName], {
      renderImage: () => createTestImage(),
    });
    await waitForJobs(server);

    const [, { versions }] = (
      await users.driver.sendRequest('GET', `/moves/${move.id}/documents`)
    ).json();
    text = await readPdfText(await downloadDocument(users.driver, versions[0]));
  });

  test.each(expectedTexts)('prints %s', (expectedText) => {
    expect(text).toMatch(expectedText);
  });
});
