import { randomUUID } from 'node:crypto';

import type { Message, Move, Organisation, User } from '@tiedown/domain';
import type { FileRecord } from '@tiedown/server/src/files/fileRepository';

type Synced<Row> = Row & { changeCounter: number };

type OrganisationRow = Synced<Organisation> & { changeToken: string; moveCount: number };
type UserRow = Synced<User> & {
  passwordHash: string | null;
  wasDispatcher: boolean;
  lastSyncAt?: string;
};

/** Creates the rows that the in-memory repositories share. Each map is keyed by the row's id. */
export function createMemoryState() {
  return {
    organisations: new Map<string, OrganisationRow>(),
    users: new Map<string, UserRow>(),
    moves: new Map<string, Synced<Move>>(),
    messages: new Map<string, Synced<Message>>(),
    files: new Map<string, FileRecord>(),
    changeTokens: new Map<string, Synced<{ orgId: string }>>(),
    appliedItemKeys: new Set<string>(),
  };
}

export type MemoryState = ReturnType<typeof createMemoryState>;

export function buildItemKey(userId: string, itemId: string): string {
  return `${userId}:${itemId}`;
}

export function getRow<Row>(rows: Map<string, Row>, id: string): Row {
  const row = rows.get(id);
  if (!row) throw new RangeError(`id ${id} is not the key of a row`);

  return row;
}

/** Returns the `changeCounter` value for the rows of one write. */
export function incrementChangeCounter(state: MemoryState, orgId: string): number {
  const organisation = getRow(state.organisations, orgId);
  const changeCounter = organisation.changeCounter + 1;
  const changeToken = randomUUID();

  state.organisations.set(orgId, { ...organisation, changeCounter, changeToken });
  state.changeTokens.set(changeToken, { orgId, changeCounter });

  return changeCounter;
}
