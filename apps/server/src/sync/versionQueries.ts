// Every sync cycle of every phone runs these statements, so they are written as text.
import { type Organisation, organisationSchema, type User } from '@tiedown/domain';
import pick from 'lodash/pick.js';

import type { Database } from '../database/database';
import { buildSelectList } from '../database/sqlNames';
import { executePrepared, executeText } from '../database/textStatements';
import type { Version } from './cursor';
import type { SyncHead } from './syncRepository';

const ORGANISATION_FIELDS = organisationSchema.keyof().options;
const USER_FIELDS = ['role', 'displayName', 'email', 'phone', 'active', 'lastSyncAt'];

const GET_HEAD = `
  SELECT ${buildSelectList('users', USER_FIELDS)},
    ${buildSelectList('organisations', [...ORGANISATION_FIELDS, 'changeCounter', 'changeToken'])}
  FROM users JOIN organisations ON organisations.id = users.org_id
  WHERE users.id = $1`;

// $1: the organisation, $2 and $3: the version.
const IS_VERSION_ISSUED = `SELECT FROM change_tokens WHERE org_id = $1 AND change_counter = $2 AND change_token = $3`;

// $4: the driver.
const IS_DRIVER_UP_TO_DATE = `
  ${IS_VERSION_ISSUED} AND NOT EXISTS (
    SELECT FROM moves WHERE org_id = $1 AND change_counter > $2 AND $4 = ANY (assignee_ids)
    UNION ALL
    SELECT FROM messages WHERE org_id = $1 AND change_counter > $2 AND $4 IN (from_user_id, to_user_id)
    UNION ALL
    SELECT FROM users WHERE org_id = $1 AND change_counter > $2 AND (role <> 'driver' OR was_dispatcher)
  )`;

type HeadRow = Organisation & Version & Omit<User, 'id' | 'orgId'> & Pick<SyncHead, 'lastSyncAt'>;

export async function getHead(database: Database, userId: string): Promise<SyncHead> {
  const [row] = await executePrepared<HeadRow>(database, GET_HEAD, [userId]);
  if (!row) throw new Error(`userId ${userId} does not exist`);

  const { role, displayName, email, phone, active, changeCounter, changeToken } = row;

  return {
    user: { id: userId, orgId: row.id, role, displayName, email, phone, active },
    lastSyncAt: row.lastSyncAt,
    organisation: pick(row, ORGANISATION_FIELDS),
    version: { changeCounter, changeToken },
  };
}

export async function isVersionIssued(
  database: Database,
  orgId: string,
  { changeCounter, changeToken }: Version,
): Promise<boolean> {
  const values = [orgId, changeCounter, changeToken];

  return (await executePrepared(database, IS_VERSION_ISSUED, values)).length > 0;
}

export async function isDriverUpToDate(
  database: Database,
  driver: User,
  { changeCounter, changeToken }: Version,
): Promise<boolean> {
  const values = [driver.orgId, changeCounter, changeToken, driver.id];

  return (await executeText(database, IS_DRIVER_UP_TO_DATE, values)).length > 0;
}
