import { CLOSED_MOVE_RETENTION_DAYS, type FailedEmail } from '@tiedown/domain';
import { subDays } from 'date-fns/subDays';

import type { DocumentDependencies } from './documentDependencies';

/** Covers the moves on the Board. A later version of a document supersedes its failed email. */
export function listFailedEmails(
  { clock, database }: DocumentDependencies,
  orgId: string,
): Promise<FailedEmail[]> {
  const closedSince = subDays(clock.getCurrentTime(), CLOSED_MOVE_RETENTION_DAYS).toISOString();

  return database
    .selectFrom('documents')
    .innerJoin('moves', 'moves.id', 'documents.moveId')
    .select(['documents.moveId', 'documents.stopId'])
    .where('moves.orgId', '=', orgId)
    .where((where) => where('closedAt', 'is', null).or('closedAt', '>=', closedSince))
    .where('emailStatus', '=', 'failed')
    .where((where) =>
      where.not(
        where.exists(
          where
            .selectFrom('documents as later')
            .select('later.id')
            .whereRef('later.moveId', '=', 'documents.moveId')
            .whereRef('later.stopId', '=', 'documents.stopId')
            .whereRef('later.version', '>', 'documents.version'),
        ),
      ),
    )
    .execute();
}
