import { randomUUID } from 'node:crypto';

import kebabCase from 'lodash/kebabCase.js';

import type { DocumentRow } from '../database/tables/documents';
import { readStoredImage } from '../files/imageStorage';
import type { DocumentDependencies } from './documentDependencies';
import { type DocumentDraft, listDrafts } from './documentDraft';
import { buildDocumentKey } from './documentStorage';
import { queueDocumentEmail } from './emailJob';
import { DOCUMENT_TITLES } from './labels';
import { loadMoveEvidence, type MoveEvidence } from './moveEvidence';
import { renderDocument } from './pdf/renderDocument';

function buildDocumentRow(moveId: string, draft: DocumentDraft, now: Date): DocumentRow {
  const { reference, site } = draft.content.record;
  const version = draft.versions.length + 1;

  return {
    id: randomUUID(),
    moveId,
    stopId: draft.stopId,
    version,
    fileName: [reference, kebabCase(DOCUMENT_TITLES[site.kind]), `v${version}.pdf`].join('-'),
    issuedAt: now.toISOString(),
    omittedFileCount: draft.missingFileCount,
    evidenceHash: draft.evidenceHash,
    contentHash: draft.contentHash,
    recipient: null,
    emailId: null,
    emailStatus: null,
    emailFailureReason: null,
  };
}

/** Resolves to false if another job or request stored this version first. */
async function issueVersion(
  { clock, database, fileStore, jobQueue }: DocumentDependencies,
  { move, uploadedFilesById }: MoveEvidence,
  draft: DocumentDraft,
): Promise<boolean> {
  async function readImage(fileId: string) {
    const file = uploadedFilesById.get(fileId);

    return file && (await readStoredImage(fileStore, file, 'thumbnail'))?.content;
  }

  const document = buildDocumentRow(move.id, draft, clock.getCurrentTime());
  const content = await renderDocument({ ...draft.content, ...document, readImage });

  // The bytes are durable before the row says that they exist.
  await fileStore.writeFile(buildDocumentKey(document), content);

  return database.transaction().execute(async (transaction) => {
    const insertedRow = await transaction
      .insertInto('documents')
      .values(document)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedRow) return false;

    if (draft.recipient) {
      await queueDocumentEmail(jobQueue, transaction, document.id, draft.recipient);
    }
    return true;
  });
}

/** Issues the next version of each selected stop, and queues its email. */
export async function issueDocuments(
  dependencies: DocumentDependencies,
  moveId: string,
  isSelected: (draft: DocumentDraft) => boolean,
): Promise<void> {
  const evidence = await loadMoveEvidence(dependencies.database, moveId);

  for (const draft of listDrafts(evidence).filter(isSelected)) {
    const isStored = await issueVersion(dependencies, evidence, draft);

    // The version that was stored instead may be from older evidence, so compare again.
    if (!isStored) return issueDocuments(dependencies, moveId, isSelected);
  }
}
