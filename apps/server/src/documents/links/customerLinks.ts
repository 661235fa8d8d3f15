import { randomUUID } from 'node:crypto';

import {
  type CreatedCustomerLink,
  CUSTOMER_LINK_VALIDITY_DAYS,
  type CustomerLink,
} from '@tiedown/domain';
import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';

import { createToken, hashToken } from '../../auth/tokens';
import type { CustomerLinkRow } from '../../database/tables/documents';
import { ApiError } from '../../errors';
import type { DocumentDependencies } from '../documentDependencies';

type LinkDependencies = Pick<DocumentDependencies, 'clock' | 'config' | 'database'>;

type LinkStatus = 'active' | 'expired' | 'revoked';

/** The validity counts from the move's planned date if that is still ahead. It checks no access. */
export async function createLink(
  { clock, config, database }: LinkDependencies,
  { moveId, stopId }: { moveId: string; stopId: string },
): Promise<CreatedCustomerLink> {
  const { orgId, plannedDate } = await database
    .selectFrom('stops')
    .innerJoin('moves', 'moves.id', 'stops.moveId')
    .select(['moves.orgId', 'plannedDate'])
    .where('moveId', '=', moveId)
    .where('stops.id', '=', stopId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `move ${moveId} has no stop ${stopId}`),
    );

  const now = clock.getCurrentTime();
  const expiresAt = addDays(max([now, plannedDate ?? now]), CUSTOMER_LINK_VALIDITY_DAYS);
  const link = {
    id: randomUUID(),
    stopId,
    createdAt: now.toISOString(),
    expiresAt: expiresAt.toISOString(),
  };
  const token = createToken();

  await database
    .insertInto('customerLinks')
    .values({ ...link, orgId, moveId, tokenHash: hashToken(token) })
    .execute();

  return { ...link, url: `${config.publicUrl}/track/${token}` };
}

export function listActiveLinks(
  { clock, database }: LinkDependencies,
  moveId: string,
): Promise<CustomerLink[]> {
  return database
    .selectFrom('customerLinks')
    .select(['id', 'stopId', 'createdAt', 'expiresAt'])
    .where('moveId', '=', moveId)
    .where('revokedAt', 'is', null)
    .where('expiresAt', '>', clock.getCurrentTime().toISOString())
    .orderBy('createdAt')
    .execute();
}

export async function revokeLink(
  { clock, database }: LinkDependencies,
  orgId: string,
  linkId: string,
): Promise<void> {
  await database
    .updateTable('customerLinks')
    .set({ revokedAt: clock.getCurrentTime().toISOString() })
    .where('id', '=', linkId)
    .where('orgId', '=', orgId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `link ${linkId} does not exist`));
}

function getLinkStatus(
  { expiresAt, revokedAt }: Pick<CustomerLinkRow, 'expiresAt' | 'revokedAt'>,
  now: Date,
): LinkStatus {
  if (revokedAt) return 'revoked';

  return expiresAt > now.toISOString() ? 'active' : 'expired';
}

export async function findLinkByToken({ clock, database }: LinkDependencies, token: string) {
  const link = await database
    .selectFrom('customerLinks')
    .innerJoin('organisations', 'organisations.id', 'customerLinks.orgId')
    .select(['moveId', 'stopId', 'expiresAt', 'revokedAt', 'name', 'supportPhone'])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!link) return undefined;

  const { moveId, stopId, expiresAt, revokedAt, ...carrier } = link;
  const status = getLinkStatus(link, clock.getCurrentTime());

  return { moveId, stopId, status, carrier };
}
