import { type Actor, type OutboxItem, RejectionError } from '@tiedown/domain';
import difference from 'lodash/difference.js';
import partition from 'lodash/partition.js';

import { ApiError } from '../errors';
import { listInvalidationEvents, listPushEvents } from './changeEvents';
import type { ChangeSet } from './changeSet';
import type { Version } from './cursor';
import { planJobs } from './jobPlanner';
import type { SyncDependencies } from './syncDependencies';
import type { SyncTransaction } from './syncRepository';
import { applyItem, buildChangeSet, listNewFileClaims, loadWorkingSet } from './workingSet';

const FIRST_REFERENCE_NUMBER = 1001;

export interface CommitResult {
  rejections: Map<OutboxItem, RejectionError>;
  /** The version that the commit created. Absent if there was no commit. */
  version?: Version;
}

async function assignReferences(
  transaction: SyncTransaction,
  changes: ChangeSet,
): Promise<ChangeSet> {
  const [updates, creations] = partition(changes.moves, ({ previous }) => previous !== undefined);
  if (creations.length === 0) return changes;

  const previousMoveCount = await transaction.increaseMoveCount(creations.length);
  const referencedCreations = creations.map(({ current }, index) => {
    const reference = `TD-${FIRST_REFERENCE_NUMBER + previousMoveCount + index}`;
    return { previous: undefined, current: { ...current, reference } };
  });

  return { ...changes, moves: [...updates, ...referencedCreations] };
}

/**
 * Applies `items` in order, and commits their effects, idempotency records, jobs and notifications
 * in one transaction. The number of queries does not depend on the number of items.
 */
export function commitItems(
  { syncRepository, jobPlanners, clock }: SyncDependencies,
  { id: userId, orgId }: Actor,
  items: OutboxItem[],
): Promise<CommitResult> {
  return syncRepository.runInTransaction(orgId, async (transaction) => {
    // The user may have been demoted or deactivated while this request waited for the lock.
    const { user: actor, organisation, version } = await transaction.getHead(userId);
    if (!actor.active) throw new ApiError('unauthorized', `user ${userId} is deactivated`);

    const itemIds = items.map((item) => item.id);
    const repeatedItemIds = await transaction.listAppliedItemIds(userId, itemIds);
    const workingSet = await loadWorkingSet(transaction, organisation, items);

    const context = { actor, now: clock.getCurrentTime().toISOString() };
    const appliedItemIds = new Set(repeatedItemIds);
    const rejections = new Map<OutboxItem, RejectionError>();

    for (const item of items) {
      try {
        if (!appliedItemIds.has(item.id)) applyItem(workingSet, item, context);
        appliedItemIds.add(item.id);
      } catch (error) {
        if (!(error instanceof RejectionError)) throw error;
        rejections.set(item, error);
      }
    }

    const changes = await assignReferences(transaction, buildChangeSet(workingSet));
    await transaction.saveChanges(changes);
    await transaction.saveFileClaims(listNewFileClaims(workingSet));
    await transaction.saveAppliedItemIds(userId, difference([...appliedItemIds], repeatedItemIds));
    await transaction.enqueueJobs(planJobs(jobPlanners, changes, actor));
    await transaction.publishEvents([
      ...listInvalidationEvents(orgId, changes),
      ...listPushEvents(changes, actor),
    ]);

    return { rejections, version };
  });
}
