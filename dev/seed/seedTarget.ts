import type { Actor, Organisation, OutboxItem } from '@tiedown/domain';
import type { AuthRepository } from '@tiedown/server/src/auth/authRepository';
import type { FileDependencies } from '@tiedown/server/src/files/imageStorage';
import { pushItems } from '@tiedown/server/src/sync/pushItems';
import type { SyncDependencies } from '@tiedown/server/src/sync/syncDependencies';

import type { NewUser } from '../testing/server/insertOrganisation';

/** The storage of a server, on PostgreSQL or in memory. */
export interface SeedTarget extends SyncDependencies, FileDependencies {
  authRepository: AuthRepository;
  insertOrganisation: (organisation: Organisation, users: NewUser[]) => Promise<void>;
}

/** Applies `items` as if the server had received them at `time`. */
export async function pushAtTime(
  target: SeedTarget,
  time: Date,
  actor: Actor,
  items: OutboxItem[],
): Promise<void> {
  const { results } = await pushItems(
    { ...target, clock: { getCurrentTime: () => time } },
    actor,
    items,
  );

  const rejection = results.find((result) => result.status === 'rejected');
  if (rejection) {
    throw new Error(`seed item ${rejection.id} was rejected: ${rejection.error.message}`);
  }
}
