import {
  type Actor,
  type ApiErrorBody,
  getItemMoveId,
  isMoveItem,
  type MoveEdit,
  type OutboxItem,
} from '@tiedown/domain';

/** An outbox item with its delivery state. `id` is the item's id. */
export interface OutboxEntry {
  id: string;
  item: OutboxItem;
  /** The plan that a move edit replaces, with which a refused edit is merged into a newer move. */
  basePlan?: MoveEdit;
  /** Shared by the items of one user action. */
  changeId: string;
  /** The id of the move, message or organisation that the item changes. */
  targetId: string;
  fileIds: string[];
  createdAt: string;
  /**
   * - `pending`: the server has not acknowledged it.
   * - `applied`: acknowledged, but the snapshots may not show its effect yet.
   * - `reconciled`: the snapshots show its effect. It is retained in case the server loses it.
   * - `failed`: refused, until the user retries or discards it.
   */
  status: 'pending' | 'applied' | 'reconciled' | 'failed';
  /** How many times the server has answered for this item. */
  attempts: number;
  lastError: ApiErrorBody | null;
  reconciledAt: string | null;
  /** Set while the item may depend on work that a restored server has yet to get back. */
  resendStartedAt: string | null;
}

/** An image file in the upload queue. `id` is the file's id. */
export interface Upload {
  id: string;
  moveId: string;
  status: 'pending' | 'uploaded' | 'failed';
  lastError: ApiErrorBody | null;
}

export function getTargetId(item: OutboxItem, actor: Actor): string {
  if (isMoveItem(item)) return getItemMoveId(item);

  return item.entity === 'message' ? item.payload.id : actor.orgId;
}

/** True if the item holds something that a driver captured, and that cannot be typed again later. */
export function isEvidence(item: OutboxItem): boolean {
  const isRecord = isMoveItem(item) && item.entity !== 'move' && item.entity !== 'conflict';
  const isDispatcherDecision = 'status' in item.payload;

  return isRecord && item.op !== 'delete' && !isDispatcherDecision;
}

export function isMoveEdit(item: OutboxItem) {
  return item.entity === 'move' && item.op === 'update';
}

export function isUnreconciled(entry: OutboxEntry): boolean {
  return entry.status !== 'reconciled';
}

export function requeueUpload(upload: Upload): Upload {
  return { ...upload, status: 'pending', lastError: null };
}

export function requeueEntry(entry: OutboxEntry): OutboxEntry {
  return { ...entry, status: 'pending', lastError: null, reconciledAt: null };
}
