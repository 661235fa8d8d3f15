import {
  addVehicleIdentifier,
  isMoveItem,
  listItemFileIds,
  type OutboxItem,
  type OutboxItemInput,
  parseOutboxItem,
  toMoveEdit,
} from '@tiedown/domain';
import groupBy from 'lodash/groupBy';

import { listIds } from '@/database/documentTable';
import type { DataServices } from '@/session/dataServices';
import type { DataState } from '@/stores/dataState';
import type { DataStore } from '@/stores/openDataStore';
import { listTargetEntries } from '@/stores/replays';

import type { Change } from './changes';
import {
  getTargetId,
  isMoveEdit,
  type OutboxEntry,
  requeueEntry,
  requeueUpload,
  type Upload,
} from './outboxEntry';
import { applyMessageEntry, applyMoveEntry, applyOrganisationEntry } from './replay';
import type { Replica, ReplicaPatch } from './replica';
import { buildEntryDeletionPatch } from './retention';

type WithoutId<Item> = Item extends unknown ? Omit<Item, 'id'> : never;

/** An outbox item before it has an id. */
export type Submission = WithoutId<OutboxItemInput>;

interface SubmitOptions {
  /** The draft to delete in the same transaction. */
  draftKey?: string;
}

export interface Outbox {
  /**
   * Saves one write, and resolves once it is durable and visible.
   *
   * @throws {RejectionError} If the payload is invalid or a rule refuses it. Nothing is saved.
   * @throws {StorageFullError} If the phone has no space. Nothing is saved.
   */
  submit: <Entity extends Submission['entity'], Op extends Submission['op']>(
    entity: Entity,
    op: Op,
    payload: Extract<Submission, { entity: Entity; op: Op }>['payload'],
    options?: SubmitOptions,
  ) => Promise<void>;
  /** Like `submit`, for several writes that are saved together and count as one change. */
  submitAll: (submissions: Submission[], options?: SubmitOptions) => Promise<void>;
  retryChange: (change: Change) => Promise<void>;
  /** Deletes the failed items and failed uploads of the change. */
  discardChange: (change: Change) => Promise<void>;
}

interface OutboxOptions extends Pick<DataServices, 'clock' | 'createId'> {
  store: DataStore;
  hasLocalFile: (fileId: string) => boolean;
  onQueued: () => void;
}

function buildEntry(
  { user, replays, movesById }: DataState,
  item: OutboxItem,
  change: Pick<OutboxEntry, 'changeId' | 'createdAt'>,
): OutboxEntry {
  const targetId = getTargetId(item, user);
  const move = movesById.get(targetId);

  // An item behind one that waits for a resend may depend on the same lost work.
  const precedingEntry = listTargetEntries(replays, targetId).findLast(
    (entry) => entry.status === 'pending',
  );

  return {
    ...change,
    id: item.id,
    item: move ? addVehicleIdentifier(item, move) : item,
    ...(move && isMoveEdit(item) && { basePlan: toMoveEdit(move) }),
    targetId,
    fileIds: listItemFileIds(item),
    status: 'pending',
    attempts: 0,
    lastError: null,
    reconciledAt: null,
    resendStartedAt: precedingEntry?.resendStartedAt ?? null,
  };
}

/** @throws {RejectionError} If a reducer refuses one of `entries`, applied in order. */
function assertApplicable(state: DataState, entries: OutboxEntry[]): void {
  const { user, organisation, movesById, messages } = state;

  for (const [targetId, targetEntries] of Object.entries(groupBy(entries, 'targetId'))) {
    let move = movesById.get(targetId);
    let message = messages.find(({ id }) => id === targetId);

    for (const entry of targetEntries) {
      if (isMoveItem(entry.item)) move = applyMoveEntry(move, entry, user);
      else if (entry.item.entity === 'message') message = applyMessageEntry(message, entry, user);
      else applyOrganisationEntry(organisation ?? undefined, entry, user);
    }
  }
}

function listFailedRows({ outbox, uploads }: Replica, change: Change) {
  const isFailed = (row: OutboxEntry | Upload) => row.status === 'failed';

  return {
    entries: change.items.flatMap(({ id }) => outbox.get(id) ?? []).filter(isFailed),
    uploads: change.fileIds.flatMap((id) => uploads.get(id) ?? []).filter(isFailed),
  };
}

function buildRetryPatch(replica: Replica, change: Change): ReplicaPatch {
  const { entries, uploads } = listFailedRows(replica, change);

  return {
    outbox: { upserts: entries.map(requeueEntry) },
    uploads: { upserts: uploads.map(requeueUpload) },
  };
}

function buildDiscardPatch(replica: Replica, change: Change): ReplicaPatch {
  const { entries, uploads } = listFailedRows(replica, change);
  const patch = buildEntryDeletionPatch(replica, entries);

  return { ...patch, uploads: { deletedIds: [...patch.uploads.deletedIds, ...listIds(uploads)] } };
}

export function createOutbox(options: OutboxOptions): Outbox {
  const { store, clock, createId, hasLocalFile, onQueued } = options;

  // An edited record also lists photos that are already queued, or that only the server still has.
  function listNewUploads({ uploads }: Replica, { fileIds, targetId }: OutboxEntry): Upload[] {
    return fileIds
      .filter((id) => !uploads.has(id) && hasLocalFile(id))
      .map((id) => ({ id, moveId: targetId, status: 'pending', lastError: null }));
  }

  async function submitAll(submissions: object[], { draftKey }: SubmitOptions = {}) {
    const items = submissions.map((input) => parseOutboxItem({ ...input, id: createId() }));
    const change = { changeId: createId(), createdAt: clock.now().toISOString() };

    await store.commitPatch((state) => {
      const entries = items.map((item) => buildEntry(state, item, change));
      assertApplicable(state, entries);

      return {
        outbox: { upserts: entries },
        uploads: { upserts: entries.flatMap((entry) => listNewUploads(state.replica, entry)) },
        drafts: { deletedIds: draftKey === undefined ? [] : [draftKey] },
      };
    });
    onQueued();
  }

  return {
    submitAll,
    submit: (entity, op, payload, submitOptions) =>
      submitAll([{ entity, op, payload }], submitOptions),

    async retryChange(change) {
      await store.commitPatch(({ replica }) => buildRetryPatch(replica, change));
      onQueued();
    },

    discardChange: (change) =>
      store.commitPatch(({ replica }) => buildDiscardPatch(replica, change)),
  };
}
