import type { LocationPing } from '@tiedown/domain';

import type { SqlDatabase } from '@/device/database/types';

const MAX_BUFFERED_PING_COUNT = 5_000;

function parsePing(document: string): LocationPing {
  return JSON.parse(document) as LocationPing;
}

export async function readTrackingState(database: SqlDatabase) {
  const [row] = await database.selectRows<{ is_enabled: number; latest_ping: string | null }>(
    'SELECT is_enabled, latest_ping FROM tracking_state',
  );

  return {
    isEnabled: row?.is_enabled === 1,
    latestPing: row?.latest_ping ? parsePing(row.latest_ping) : null,
  };
}

export function writeIsEnabled(database: SqlDatabase, isEnabled: boolean): Promise<void> {
  return database.runStatement('UPDATE tracking_state SET is_enabled = ?', [Number(isEnabled)]);
}

/** Appends `pings`, which are oldest first, and drops the oldest beyond the buffer's capacity. */
export function appendPings(database: SqlDatabase, pings: LocationPing[]): Promise<void> {
  return database.runInTransaction(async ({ runStatement }) => {
    await runStatement('INSERT INTO pings (document) SELECT value FROM json_each(?)', [
      JSON.stringify(pings),
    ]);
    await runStatement(
      `DELETE FROM pings
       WHERE sequence <= (SELECT sequence FROM pings ORDER BY sequence DESC LIMIT 1 OFFSET ?)`,
      [MAX_BUFFERED_PING_COUNT],
    );
    await runStatement('UPDATE tracking_state SET latest_ping = ?', [JSON.stringify(pings.at(-1))]);
  });
}

/** Returns up to `maxCount` pings, newest first, and the function that deletes exactly those. */
export async function readNewestPings(database: SqlDatabase, maxCount: number) {
  const rows = await database.selectRows<{ sequence: number; document: string }>(
    'SELECT sequence, document FROM pings ORDER BY sequence DESC LIMIT ?',
    [maxCount],
  );

  const deletePings = () =>
    database.runStatement('DELETE FROM pings WHERE sequence IN (SELECT value FROM json_each(?))', [
      JSON.stringify(rows.map((row) => row.sequence)),
    ]);

  return { pings: rows.map((row) => parsePing(row.document)), deletePings };
}
