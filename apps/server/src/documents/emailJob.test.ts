import { DROPOFF_STOP_ID, PICKUP_STOP_ID } from '@tiedown/dev/builders';
import { createSplitLoad } from '@tiedown/dev/testing/documents/createSplitLoad';
import { startTestServer, waitForJobs } from '@tiedown/dev/testing/server';
import { createUniqueEmail } from '@tiedown/dev/testing/server/oneTimeCodes';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { buildDocumentKey } from './documentStorage';
import { issueJobPlanner } from './issueJob';

let server;

beforeAll(async () => {
  server = await startTestServer({ overrides: { jobPlanners: [issueJobPlanner] } });

  return server.close;
});

describe("a document's email", () => {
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

  async function listFailedEmails(dispatcher) {
    return (await dispatcher.sendRequest('GET', '/documents/failed-emails')).json();
  }

  test('is listed as failed for the Board', async () => {
    const { dispatcher, move } = await issueWhileSmtpIsDown();

    expect(await listFailedEmails(dispatcher)).toEqual([
      { moveId: move.id, stopId: PICKUP_STOP_ID },
    ]);
  });

  test('is not listed as failed for another organisation', async () => {
    await issueWhileSmtpIsDown();
    const { dispatcher } = await createSplitLoad(server);

    expect(await listFailedEmails(dispatcher)).toEqual([]);
  });

  test('is no longer listed as failed once it is sent', async () => {
    const { dispatcher } = await issueWhileSmtpIsDown();

    await waitForJobs(server, { includeDelayed: true });

    expect(await listFailedEmails(dispatcher)).toEqual([]);
  });

  function dismissEmail(dispatcher, { id }) {
    return dispatcher.sendRequest('DELETE', `/documents/${id}/email`);
  }

  test('is no longer listed as failed once it is dismissed', async () => {
    const { dispatcher, document } = await issueWhileSmtpIsDown();

    await dismissEmail(dispatcher, document);

    expect(await listFailedEmails(dispatcher)).toEqual([]);
  });

  test('is not retried once it is dismissed', async () => {
    const { dispatcher, document, pickupEmail } = await issueWhileSmtpIsDown();

    await dismissEmail(dispatcher, document);
    await waitForJobs(server, { includeDelayed: true });

    expect(server.smtp.listMail(pickupEmail)).toEqual([]);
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
