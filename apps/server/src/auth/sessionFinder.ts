import type { Actor } from '@tiedown/domain';
import DataLoader from 'dataloader';
import keyBy from 'lodash/keyBy.js';

import type { Database } from '../database/database';
import { executePrepared } from '../database/textStatements';
import type { AuthRepository, Session } from './authRepository';

const FIND_SESSIONS = `
  SELECT session.*
  -- The subquery hides the array's length, for which PostgreSQL would plan each call anew.
  FROM unnest((SELECT $1::text[])) requested_hash, LATERAL (
    SELECT token_hash, users.id, org_id, role, sign_in_method, sessions.created_at, expires_at
    FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE token_hash = requested_hash AND active
    -- The limit keeps this an index lookup per hash. A plain join scans both tables while small.
    LIMIT 1
  ) session`;

type SessionRow = Actor & Omit<Session, 'actor'>;

/**
 * Requests that arrive in the same turn of the event loop share one query. Nothing is cached, so a
 * revocation applies to the next request in every server process.
 */
export function createSessionFinder(database: Database): AuthRepository['findSession'] {
  async function loadRows(tokenHashes: readonly string[]) {
    const rows = await executePrepared<SessionRow>(database, FIND_SESSIONS, [tokenHashes]);
    const rowsByHash = keyBy(rows, (row) => row.tokenHash);

    return tokenHashes.map((tokenHash) => rowsByHash[tokenHash]);
  }

  const loader = new DataLoader(loadRows, { cache: false, batchScheduleFn: setImmediate });

  return async (tokenHash, now) => {
    const row = await loader.load(tokenHash);
    if (!row || row.expiresAt <= now) return undefined;

    const { id, orgId, role, signInMethod, createdAt, expiresAt } = row;
    return { actor: { id, orgId, role }, tokenHash, signInMethod, createdAt, expiresAt };
  };
}
