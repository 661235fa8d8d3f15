import type { Organisation, User } from '@tiedown/domain';
import type { Generated } from 'kysely';

/** The column of every row that phones pull. */
export interface SyncedRow {
  /** What `incrementChangeCounter` returned in the transaction that last wrote the row. */
  changeCounter: number;
}

interface OrganisationTable extends Organisation {
  changeCounter: Generated<number>;
  changeToken: Generated<string>;
  moveCount: Generated<number>;
}

interface UserTable extends User, SyncedRow {
  passwordHash: string | null;
  /** Set on demotion to driver, so that the drivers who knew the user as a dispatcher pull it. */
  wasDispatcher: Generated<boolean>;
  lastSyncAt: string | null;
  createdAt: Generated<string>;
}

interface ChangeTokenTable {
  orgId: string;
  changeCounter: number;
  changeToken: string;
  createdAt: Generated<string>;
}

export interface OrganisationTables {
  organisations: OrganisationTable;
  users: UserTable;
  changeTokens: ChangeTokenTable;
}
