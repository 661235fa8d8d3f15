// The replica is all that the phone stores for one user. Each key is a table of their database.
import type { Member, Message, Move, Organisation, User } from '@tiedown/domain';

import {
  applyTablePatch,
  readTable,
  type Table,
  type TablePatch,
  writeTablePatch,
} from '@/database/documentTable';
import type { SqlDatabase } from '@/device/database/types';

import type { Notice } from './notices';
import type { OutboxEntry, Upload } from './outboxEntry';

/** The database's owner and the progress of their sync. `id` is the user's id. */
export interface Account {
  id: string;
  user: User;
  organisation: Organisation | null;
  /** Where the next pull starts. */
  cursor: string | null;
  /** True while a pull has not reached its last page. */
  hasMore: boolean;
  /** The latest server state that this phone has seen, by push or by pull. */
  checkpoint: string | null;
  /** When a pull last reached its last page. */
  lastSyncedAt: string | null;
}

/** A move as the server last sent it, without the outbox's effects. */
export interface MoveSnapshot {
  id: string;
  move: Move;
  /**
   * - `synced`: pulls keep it current.
   * - `withdrawn`: no longer visible to the user, and kept until its items are reconciled.
   * - `fetched`: found by search, and kept until the next launch.
   */
  scope: 'synced' | 'withdrawn' | 'fetched';
}

/** The unsaved values of a form. `id` is the form's draft key. */
interface Draft {
  id: string;
  value: unknown;
}

interface ReplicaRows {
  accounts: Account;
  members: Member;
  moves: MoveSnapshot;
  messages: Message;
  outbox: OutboxEntry;
  uploads: Upload;
  drafts: Draft;
  notices: Notice;
}

export type Replica = { [Name in keyof ReplicaRows]: Table<ReplicaRows[Name]> };
export type ReplicaPatch = { [Name in keyof ReplicaRows]?: TablePatch<ReplicaRows[Name]> };

export async function readReplica(database: SqlDatabase): Promise<Replica> {
  return {
    accounts: await readTable(database, 'accounts'),
    members: await readTable(database, 'members'),
    moves: await readTable(database, 'moves'),
    messages: await readTable(database, 'messages'),
    outbox: await readTable(database, 'outbox'),
    uploads: await readTable(database, 'uploads'),
    drafts: await readTable(database, 'drafts'),
    notices: await readTable(database, 'notices'),
  };
}

export function writeReplicaPatch(database: SqlDatabase, patch: ReplicaPatch): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    for (const [tableName, tablePatch] of Object.entries(patch)) {
      await writeTablePatch(transaction, tableName, tablePatch);
    }
  });
}

export function applyReplicaPatch(replica: Replica, patch: ReplicaPatch): Replica {
  return {
    accounts: applyTablePatch(replica.accounts, patch.accounts),
    members: applyTablePatch(replica.members, patch.members),
    moves: applyTablePatch(replica.moves, patch.moves),
    messages: applyTablePatch(replica.messages, patch.messages),
    outbox: applyTablePatch(replica.outbox, patch.outbox),
    uploads: applyTablePatch(replica.uploads, patch.uploads),
    drafts: applyTablePatch(replica.drafts, patch.drafts),
    notices: applyTablePatch(replica.notices, patch.notices),
  };
}
