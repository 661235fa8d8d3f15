import type { ApiErrorBody } from '@tiedown/domain';
import { HttpStatusCode } from 'axios';

import { hasStatus, isRefusal } from '@/api/ApiError';
import { listRows } from '@/database/documentTable';

import type { Upload } from '../outboxEntry';
import type { Replica } from '../replica';
import type { SyncContext } from '../syncContext';
import { sendFile } from './sendFile';

/** Answers that may concern one file only. The server sends 408 for a move that it does not know. */
const PER_FILE_STATUSES = [HttpStatusCode.RequestTimeout, HttpStatusCode.InternalServerError];

/**
 * A file follows its record. Records get a weak connection first, and the server knows the file's
 * move, also one that was created offline or lost in a restore.
 */
function listDueUploads({ outbox, uploads }: Replica): Upload[] {
  const settledEntries = listRows(outbox).filter((entry) => entry.status !== 'pending');
  const dueFileIds = new Set(settledEntries.flatMap((entry) => entry.fileIds));

  return listRows(uploads).filter(({ id, status }) => status === 'pending' && dueFileIds.has(id));
}

/** Resolves to null on success, or to the reason why no further attempt can succeed. */
async function attemptUpload(context: SyncContext, upload: Upload): Promise<ApiErrorBody | null> {
  const image = context.images.findImage(upload.id);
  if (!image) return { code: 'file_missing', message: `file ${upload.id} is not on this phone` };

  try {
    await sendFile(context, upload, image);

    return null;
  } catch (error) {
    if (!isRefusal(error)) throw error;

    return { code: error.code, message: error.message };
  }
}

async function uploadFile(context: SyncContext, upload: Upload): Promise<void> {
  const lastError = await attemptUpload(context, upload);
  const settledUpload: Upload = { ...upload, status: lastError ? 'failed' : 'uploaded', lastError };

  // If a resend queued the file again meanwhile, this answer may be from before the restore.
  await context.store.commitPatch(({ replica }) =>
    replica.uploads.get(upload.id) === upload ? { uploads: { upserts: [settledUpload] } } : {},
  );
}

/**
 * Uploads the due files, oldest first. A file on which the server fails holds up no other.
 *
 * @throws If a file has to be tried again later.
 */
export async function uploadFiles(context: SyncContext): Promise<void> {
  const serverErrors: unknown[] = [];

  for (const upload of listDueUploads(context.store.getState().replica)) {
    try {
      await uploadFile(context, upload);
    } catch (error) {
      if (!PER_FILE_STATUSES.some((status) => hasStatus(error, status))) throw error;

      serverErrors.push(error);
    }
  }

  if (serverErrors.length > 0) throw serverErrors[0];
}
