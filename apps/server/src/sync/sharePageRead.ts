import type { PullResponse } from '@tiedown/domain';
import uniqBy from 'lodash/uniqBy.js';

import { decodeCheckpoint } from './cursor';
import type { SyncHead } from './syncRepository';

/** The keys have a change token, which is unique to one state of one organisation. */
const runningReads = new Map<string, Promise<PullResponse>>();

/**
 * An invalidation makes every dispatcher request the same page at once. Those with the same role
 * and `query` therefore wait for the read that is already running. Never use it for a driver.
 */
export async function sharePageRead(
  { user, version }: SyncHead,
  query: object,
  readPage: () => Promise<PullResponse>,
): Promise<PullResponse> {
  const key = JSON.stringify([version.changeToken, user.role, query]);
  const runningRead = runningReads.get(key);

  if (!runningRead) {
    const read = readPage().finally(() => runningReads.delete(key));
    runningReads.set(key, read);

    return read;
  }

  // In a later version, `user` may have lost the role.
  const page = await runningRead;
  if (decodeCheckpoint(page.cursor)?.changeToken !== version.changeToken) return readPage();

  return { ...page, users: uniqBy([user, ...page.users], (member) => member.id) };
}
