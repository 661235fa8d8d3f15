import { randomUUID } from 'node:crypto';

import { idSchema } from '@tiedown/domain';
import { z } from 'zod';

import type { Database, DatabaseTransaction } from '../database/database';
import { buildJob, type JobDefinition, type JobQueue } from '../jobs/jobQueue';
import { getEmailFailureReason } from '../mail/emailFailure';
import type { DocumentDependencies } from './documentDependencies';
import { sendDocumentEmail } from './sendDocumentEmail';

interface EmailJobData {
  documentId: string;
  emailId: string;
}

export const EMAIL_JOB: JobDefinition<EmailJobData> = {
  name: 'email_document',
  dataSchema: z.object({ documentId: idSchema, emailId: idSchema }),
  concurrency: 2,
};

/** Does nothing if the document's email is already queued or sent. */
export async function queueDocumentEmail(
  jobQueue: JobQueue,
  transaction: DatabaseTransaction,
  documentId: string,
  recipient: string,
): Promise<void> {
  const emailId = randomUUID();
  const { numUpdatedRows } = await transaction
    .updateTable('documents')
    .set({ recipient, emailId, emailStatus: 'queued', emailFailureReason: null })
    .where('id', '=', documentId)
    .where((where) => where('emailStatus', 'is', null).or('emailStatus', '=', 'failed'))
    .executeTakeFirstOrThrow();

  if (numUpdatedRows > 0) {
    await jobQueue.enqueueJobs(transaction, [buildJob(EMAIL_JOB, { documentId, emailId })]);
  }
}

/** Clears a failure. Without its `emailId`, a pending retry sends nothing. */
export async function dismissFailedEmail(database: Database, documentId: string): Promise<void> {
  await database
    .updateTable('documents')
    .set({ emailId: null, emailStatus: null, emailFailureReason: null })
    .where('id', '=', documentId)
    .where('emailStatus', '=', 'failed')
    .execute();
}

/** Records a failure at once for the dispatcher to see, and still retries unless it is permanent. */
export async function runEmailJob(
  dependencies: DocumentDependencies,
  { documentId, emailId }: EmailJobData,
): Promise<void> {
  const documentUpdate = dependencies.database
    .updateTable('documents')
    .where('id', '=', documentId)
    .where('emailId', '=', emailId);

  // While the status is `queued`, a dispatcher's Retry cannot start a second email.
  const document = await documentUpdate
    .set({ emailStatus: 'queued', emailFailureReason: null })
    .where('emailStatus', '!=', 'sent')
    .returningAll()
    .executeTakeFirst();
  if (!document?.recipient) return;

  try {
    await sendDocumentEmail(dependencies, document, document.recipient);
  } catch (error) {
    const emailFailureReason = getEmailFailureReason(error);
    await documentUpdate.set({ emailStatus: 'failed', emailFailureReason }).execute();
    if (emailFailureReason === 'email_unavailable') throw error;

    dependencies.logger.warn({ err: error, documentId }, 'Document email was rejected');
    return;
  }

  await documentUpdate.set({ emailStatus: 'sent' }).execute();
}
