import { type PullResponse, pullResponseSchema } from '@tiedown/domain';
import once from 'lodash/once';
import { z } from 'zod';

import { parseResponse } from '@/api/ApiError';
import { runWithProgressTimeout } from '@/api/runWithProgressTimeout';

import { buildRetentionPatch } from '../retention';
import type { SyncContext } from '../syncContext';
import { buildPagePatch } from './buildPagePatch';
import { buildResetPatch } from './buildResetPatch';

// Compiled at the first pull, so that it does not delay the first screen.
const getPageSchema = once(() => z.compile(pullResponseSchema));

async function fetchPage(context: SyncContext): Promise<PullResponse> {
  const { cursor, checkpoint } = context.store.getState().account;

  const response = await runWithProgressTimeout(context, ({ signal, reportDownload }) =>
    context.api.get<unknown>('/sync/pull', {
      params: { since: cursor, checkpoint: checkpoint === cursor ? null : checkpoint },
      signal,
      timeout: 0,
      onDownloadProgress: reportDownload,
    }),
  );

  return parseResponse(getPageSchema(), response.data);
}

/** Pulls and stores every page. `isResendNeeded` means that the server was restored from a backup. */
export async function pullChanges(context: SyncContext): Promise<{ isResendNeeded: boolean }> {
  const { store, clock, createId } = context;
  let isResendNeeded = false;
  let hasMore = true;

  while (hasMore) {
    const page = await fetchPage(context);
    const now = clock.now().toISOString();

    if (page.resetReason) {
      await store.commitPatch(({ replica }) => buildResetPatch(replica, page, now));
    }
    await store.commitPatch((state) => buildPagePatch(state, page, { now, createId }));

    isResendNeeded ||= page.resetReason === 'unknown_cursor';
    hasMore = page.hasMore;
  }

  await store.commitPatch(({ replica }) => buildRetentionPatch(replica, clock.now().toISOString()));

  return { isResendNeeded };
}
