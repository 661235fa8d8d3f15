import { type ApiErrorBody, type PushResponse, pushResponseSchema } from '@tiedown/domain';
import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';

import { ApiError, hasErrorCode, isRefusal, parseResponse } from '@/api/ApiError';
import { runWithProgressTimeout } from '@/api/runWithProgressTimeout';
import { listIds } from '@/database/documentTable';

import type { OutboxEntry } from '../outboxEntry';
import type { SyncContext } from '../syncContext';
import { selectBatch } from './selectBatch';
import { settleEntry } from './settleEntry';

/** True if the server was restored from a backup, and applies nothing until the phone has pulled. */
function isUnknownCheckpoint(error: unknown): boolean {
  return hasErrorCode(error, 'unknown_cursor');
}

async function sendBatch(context: SyncContext, batch: OutboxEntry[]): Promise<PushResponse> {
  const { checkpoint } = context.store.getState().account;
  const body = { items: batch.map((entry) => entry.item), checkpoint };

  const { data } = await runWithProgressTimeout(context, ({ signal, reportUpload }) =>
    context.api.post<unknown>('/sync/push', body, {
      signal,
      timeout: 0,
      onUploadProgress: ({ loaded }) => reportUpload(loaded),
    }),
  );

  const response = parseResponse(pushResponseSchema, data);
  if (!isEqual(listIds(response.results), listIds(batch))) {
    throw new ApiError('unreachable', 'push results do not match the ids of the batch');
  }

  return response;
}

/** @param errors One per entry of `batch`: null if it was applied. */
function storeResults(
  { store, clock }: SyncContext,
  batch: OutboxEntry[],
  errors: (ApiErrorBody | null)[],
  checkpoint?: string,
): Promise<void> {
  const now = clock.now().toISOString();

  return store.commitPatch((state) => ({
    outbox: {
      upserts: batch.flatMap((entry, index) =>
        settleEntry(state, entry, errors[index] ?? null, now),
      ),
    },
    accounts: { upserts: checkpoint ? [{ ...state.account, checkpoint }] : [] },
  }));
}

async function pushBatch(context: SyncContext, batch: OutboxEntry[]): Promise<void> {
  try {
    const { results, checkpoint } = await sendBatch(context, batch);
    const errors = results.map((result) => (result.status === 'rejected' ? result.error : null));

    await storeResults(context, batch, errors, checkpoint);
  } catch (error) {
    if (!isRefusal(error) || isUnknownCheckpoint(error)) throw error;

    if (batch.length === 1) {
      await storeResults(context, batch, [{ code: error.code, message: error.message }]);
      return;
    }

    // The request as a whole was refused. Halving it finds a size that fits, or the item at fault.
    for (const half of chunk(batch, Math.ceil(batch.length / 2))) await pushBatch(context, half);
  }
}

/**
 * Pushes pending items in order until each has a result, or waits behind one that has.
 *
 * @param onBatchSettled Called after the results of each batch are stored.
 */
export async function pushOutbox(
  context: SyncContext,
  onBatchSettled: (batch: OutboxEntry[]) => void,
): Promise<void> {
  const getReplica = () => context.store.getState().replica;
  const waitingTargetIds = new Set<string>();
  const selectNextBatch = () => selectBatch(getReplica(), waitingTargetIds, context.clock.now());
  let batch = selectNextBatch();

  while (batch.length > 0) {
    try {
      await pushBatch(context, batch);
    } catch (error) {
      if (isUnknownCheckpoint(error)) return;
      throw error;
    }
    onBatchSettled(batch);

    for (const { id, targetId } of batch) {
      if (getReplica().outbox.get(id)?.status === 'pending') waitingTargetIds.add(targetId);
    }
    batch = selectNextBatch();
  }
}
