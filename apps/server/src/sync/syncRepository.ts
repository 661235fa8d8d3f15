import type { Message, Move, Organisation, User } from '@tiedown/domain';

import type { FileClaim } from '../files/fileRepository';
import type { JobRequest } from '../jobs/jobQueue';
import type { ServerEvent } from '../realtime/serverEvents';
import type { ChangeSet } from './changeSet';
import type { RowPosition, Version } from './cursor';

/** A user, their organisation and its latest version. */
export interface SyncHead {
  user: User;
  lastSyncAt: string | null;
  organisation: Organisation;
  version: Version;
}

/** Selects an organisation's rows, or with `driverId` only those that this driver may see. */
export interface SyncScope {
  orgId: string;
  driverId: string | undefined;
  /** Excludes the moves that were closed before this time. */
  closedSince: string;
}

export interface PageRange {
  after: RowPosition;
  limit: number;
}

/** The `load` methods omit unknown ids, and return the rows of every organisation. */
export interface SyncReader {
  getHead(userId: string): Promise<SyncHead>;
  isVersionIssued(orgId: string, version: Version): Promise<boolean>;
  /**
   * Returns whether `version` was issued, and no row that the driver sees has changed after it. That
   * includes the moves that were ever assigned to the driver.
   */
  isDriverUpToDate(driver: User, version: Version): Promise<boolean>;
  /** `expectsPush` is a hint that the moves will be needed again soon. */
  loadMoves(moveIds: string[], hints?: { expectsPush: boolean }): Promise<Move[]>;
  loadMessages(messageIds: string[]): Promise<Message[]>;
  loadUsers(userIds: string[]): Promise<User[]>;
  loadFileClaims(fileIds: string[]): Promise<FileClaim[]>;
  /** Lists those of `itemIds` that have an idempotency record. */
  listAppliedItemIds(userId: string, itemIds: string[]): Promise<string[]>;
  listMoveIds(scope: SyncScope): Promise<string[]>;
  listMovePositions(scope: SyncScope, range: PageRange): Promise<RowPosition[]>;
  listMessagePositions(scope: SyncScope, range: PageRange): Promise<RowPosition[]>;
  /** Returns the position of the message that precedes the `count` most recently changed ones. */
  findMessageCutoff(scope: SyncScope, count: number): Promise<RowPosition | undefined>;
  /** In a driver's scope, lists only the users who can dispatch or once could. */
  listChangedUsers(scope: SyncScope, afterChangeCounter: number): Promise<User[]>;
}

/** Writes that take effect together, when the transaction commits. */
export interface SyncTransaction extends SyncReader {
  /** Adds `count` to the organisation's number of moves, and returns the number before that. */
  increaseMoveCount(count: number): Promise<number>;
  saveChanges(changes: ChangeSet): Promise<void>;
  /** Leaves a file id that is already claimed as it is. */
  saveFileClaims(claims: FileClaim[]): Promise<void>;
  saveAppliedItemIds(userId: string, itemIds: string[]): Promise<void>;
  enqueueJobs(jobs: JobRequest[]): Promise<void>;
  publishEvents(events: ServerEvent[]): Promise<void>;
}

export interface SyncRepository extends SyncReader {
  runInSnapshot<Result>(read: (snapshot: SyncReader) => Promise<Result>): Promise<Result>;
  /** Runs `write` as the organisation's only writer, under its next version. */
  runInTransaction<Result>(
    orgId: string,
    write: (transaction: SyncTransaction) => Promise<Result>,
  ): Promise<Result>;
  saveLastSyncTime(userId: string, lastSyncAt: string): Promise<void>;
}
