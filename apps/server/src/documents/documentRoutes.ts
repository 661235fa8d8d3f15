import {
  type Actor,
  documentEmailRequestSchema,
  failedEmailSchema,
  stopDocumentsSchema,
} from '@tiedown/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { DISPATCH_CONFIG } from '../auth/routeRoles';
import type { Database } from '../database/database';
import { ApiError } from '../errors';
import { idParamsSchema, stopParamsSchema } from '../http/paramsSchemas';
import { binarySchema } from '../http/uploads';
import { assertMoveVisible, isMoveVisible } from '../moves/moveAccess';
import type { DocumentDependencies } from './documentDependencies';
import { listDrafts } from './documentDraft';
import { PDF_CONTENT_TYPE, readDocument, setDocumentHeaders } from './documentStorage';
import { dismissFailedEmail, EMAIL_JOB, queueDocumentEmail, runEmailJob } from './emailJob';
import { issueDocuments } from './issueDocuments';
import { ISSUE_JOB } from './issueJob';
import { linkRoutes } from './links/linkRoutes';
import { listFailedEmails } from './listFailedEmails';
import { loadMoveEvidence } from './moveEvidence';
import { customerPageRoutes } from './page/customerPageRoutes';
import { loadFonts } from './pdf/fonts';

const listRoute = {
  schema: {
    summary: 'List the documents of each departed stop of a move',
    params: idParamsSchema,
    response: { 200: z.array(stopDocumentsSchema) },
  },
};

const issueRoute = {
  config: DISPATCH_CONFIG,
  schema: {
    summary: "Issue a departed stop's document now, unless its latest version is up to date",
    params: stopParamsSchema,
    response: { 200: stopDocumentsSchema },
  },
};

const downloadRoute = {
  schema: {
    summary: 'Download a version of a document',
    produces: [PDF_CONTENT_TYPE],
    params: idParamsSchema,
    response: { 200: binarySchema },
  },
};

const emailRoute = {
  config: DISPATCH_CONFIG,
  schema: {
    summary: 'Email a version of a document, unless its email is queued or sent',
    params: idParamsSchema,
    body: documentEmailRequestSchema,
  },
};

const dismissEmailRoute = {
  config: DISPATCH_CONFIG,
  schema: {
    summary: 'Dismiss the failed email of a document, which also stops its retries',
    params: idParamsSchema,
  },
};

const failedEmailsRoute = {
  config: DISPATCH_CONFIG,
  schema: {
    summary: 'List the stops of open and recent moves whose document could not be emailed',
    response: { 200: z.array(failedEmailSchema) },
  },
};

async function getVisibleDocument(database: Database, actor: Actor, documentId: string) {
  const document = await database
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', documentId)
    .executeTakeFirst();
  if (document && (await isMoveVisible(database, actor, document.moveId))) return document;

  throw new ApiError('not_found', `document ${documentId} does not exist`);
}

export const documentRoutes: FastifyPluginAsyncZod<DocumentDependencies> = async (
  app,
  dependencies,
) => {
  const { database, fileStore, jobQueue } = dependencies;

  loadFonts();
  await jobQueue.registerHandler(EMAIL_JOB, (data) => runEmailJob(dependencies, data));
  await jobQueue.registerHandler(ISSUE_JOB, ({ moveId }) =>
    issueDocuments(dependencies, moveId, (draft) => draft.isDue),
  );
  await app.register(linkRoutes, dependencies);
  await app.register(customerPageRoutes, dependencies);

  app.get('/moves/:id/documents', listRoute, async ({ actor, params }) => {
    await assertMoveVisible(database, actor, params.id);

    return listDrafts(await loadMoveEvidence(database, params.id));
  });

  app.post('/moves/:id/stops/:stopId/documents', issueRoute, async ({ actor, params }) => {
    const { id: moveId, stopId } = params;
    await assertMoveVisible(database, actor, moveId);

    await issueDocuments(
      dependencies,
      moveId,
      (draft) => draft.stopId === stopId && draft.canIssue,
    );

    const drafts = listDrafts(await loadMoveEvidence(database, moveId));
    const stopDraft = drafts.find((draft) => draft.stopId === stopId);
    if (!stopDraft) {
      throw new ApiError('not_found', `move ${moveId} has no departed stop ${stopId}`);
    }

    return stopDraft;
  });

  app.get('/documents/failed-emails', failedEmailsRoute, ({ actor }) =>
    listFailedEmails(dependencies, actor.orgId),
  );

  app.get('/documents/:id', downloadRoute, async ({ actor, params }, reply) => {
    const document = await getVisibleDocument(database, actor, params.id);
    const content = await readDocument(fileStore, document);

    setDocumentHeaders(reply, document);
    return content;
  });

  app.post('/documents/:id/email', emailRoute, async ({ actor, params, body }, reply) => {
    const { id } = await getVisibleDocument(database, actor, params.id);
    await database
      .transaction()
      .execute((transaction) => queueDocumentEmail(jobQueue, transaction, id, body.recipient));

    return reply.code(204).send();
  });

  app.delete('/documents/:id/email', dismissEmailRoute, async ({ actor, params }, reply) => {
    const { id } = await getVisibleDocument(database, actor, params.id);
    await dismissFailedEmail(database, id);

    return reply.code(204).send();
  });
};
