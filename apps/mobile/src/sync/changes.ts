// A change is one user action: the outbox items that it wrote, and their files.
import { type ApiErrorBody, isMoveItem, type OutboxItem } from '@tiedown/domain';
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import { listRows, type Table } from '@/database/documentTable';

import { isEvidence, type OutboxEntry, type Upload } from './outboxEntry';
import type { Replica } from './replica';

type Queues = Pick<Replica, 'outbox' | 'uploads'>;

export interface Change extends Pick<OutboxEntry, 'basePlan'> {
  id: string;
  /** The first of `items`, which names the change. */
  item: OutboxItem;
  /** The action's items that have this `status`. */
  items: OutboxItem[];
  moveId: string | null;
  createdAt: string;
  status: 'pending' | 'failed';
  error: ApiErrorBody | null;
  fileIds: string[];
  /** How many of `fileIds` the server does not have. */
  pendingFileCount: number;
  /** True if discarding the change destroys something that a driver captured. */
  isEvidence: boolean;
}

/** An entry is `synced` once the server has both its item and its files. */
export function getSyncStatus(entry: OutboxEntry, uploads: Table<Upload>) {
  if (hasItemOrFileWithStatus(entry, uploads, 'failed')) return 'failed';

  return hasItemOrFileWithStatus(entry, uploads, 'pending') ? 'pending' : 'synced';
}

function hasItemOrFileWithStatus(
  entry: OutboxEntry,
  uploads: Table<Upload>,
  status: Change['status'],
): boolean {
  return entry.status === status || entry.fileIds.some((id) => uploads.get(id)?.status === status);
}

function listEntries({ outbox, uploads }: Queues, status: Change['status']): OutboxEntry[] {
  return listRows(outbox).filter((entry) => getSyncStatus(entry, uploads) === status);
}

export function countChanges(queues: Queues, status: Change['status']): number {
  return new Set(listEntries(queues, status).map((entry) => entry.changeId)).size;
}

/** Lists the changes that have `status`, oldest first. */
export function listChanges(queues: Queues, status: Change['status']): Change[] {
  const matchingEntries = listEntries(queues, status);
  const entriesByChangeId = groupBy(matchingEntries, 'changeId');

  return uniqBy(matchingEntries, 'changeId').map((firstEntry) => {
    const { changeId, item, basePlan, targetId, createdAt } = firstEntry;
    const entries = entriesByChangeId[changeId] ?? [];
    const items = entries.map((entry) => entry.item);
    const fileIds = entries.flatMap((entry) => entry.fileIds);
    const uploads = fileIds.flatMap((id) => queues.uploads.get(id) ?? []);

    return {
      id: changeId,
      item,
      basePlan,
      items,
      moveId: isMoveItem(item) ? targetId : null,
      createdAt,
      status,
      error: [...entries, ...uploads].find((row) => row.lastError)?.lastError ?? null,
      fileIds,
      pendingFileCount: uploads.filter((upload) => upload.status !== 'uploaded').length,
      isEvidence: items.some(isEvidence),
    };
  });
}
