import type { Actor, DriverPosition, LocationPing, TrackingMode } from '@tiedown/domain';
import flatMap from 'lodash/flatMap.js';
import maxBy from 'lodash/maxBy.js';

import { executePrepared } from '../database/textStatements';
import type { AppDependencies } from '../dependencies';

/** The valid content of one `POST /locations`. */
export interface LocationReport {
  driver: Pick<Actor, 'id' | 'orgId'>;
  trackingMode: TrackingMode;
  pings: LocationPing[];
  sentAt?: string;
}

export type PositionRow = DriverPosition & { orgId: string };

/** A smaller difference between `sentAt` and the arrival is the request's latency. */
const MIN_CLOCK_OFFSET_MS = 60_000;

const CLOCK_TOLERANCE = `interval '5 minutes'`;
const NEW_PHONE_TIME = `(excluded.fix ->> 'phoneTime')::timestamptz`;
const STORED_PHONE_TIME = `(stored.fix ->> 'phoneTime')::timestamptz`;
const STORED_TIME = `(stored.fix ->> 'recordedAt')::timestamptz`;

// Fixes are ordered by `phoneTime`, and shown with `recordedAt`, which is capped at their arrival.
// A fix from the future would block all others once the phone's clock is set back. So it yields
// to a fix with a plausible time at once, and to one that is still ahead after the tolerance.
const IS_NEWER_FIX = `
  stored.fix IS NULL
  OR ${NEW_PHONE_TIME} > ${STORED_PHONE_TIME}
  OR (
    ${STORED_PHONE_TIME} > $1 + ${CLOCK_TOLERANCE}
    AND ${NEW_PHONE_TIME} >= ${STORED_TIME}
    AND (${NEW_PHONE_TIME} <= $1 + ${CLOCK_TOLERANCE} OR ${STORED_TIME} < $1 - ${CLOCK_TOLERANCE})
  )`;

/** Null for a move that was never assigned to the driver. */
const ASSIGNED_MOVE_ID = `
  (SELECT moves.id FROM moves WHERE moves.id = "moveId" AND "driverId" = ANY (assignee_ids))`;

// $1: the time of arrival, $2: one row per driver, $3 to $9: the pings, as one array per column.
const SAVE_REPORTS = `
  WITH inserted_pings AS (
    INSERT INTO location_pings
      (id, driver_id, move_id, lat, lon, accuracy_m, recorded_at, received_at)
    SELECT id, "driverId", ${ASSIGNED_MOVE_ID}, lat, lon, "accuracyM", "recordedAt", $1::timestamptz
    FROM unnest(
      -- The subquery hides the row count, for which PostgreSQL would plan each call anew.
      (SELECT $3::uuid[]),
      $4::uuid[], $5::uuid[], $6::float8[], $7::float8[], $8::float8[], $9::timestamptz[]
    ) ping ("driverId", id, "moveId", lat, lon, "accuracyM", "recordedAt")
    ON CONFLICT DO NOTHING
  )
  INSERT INTO driver_positions AS stored (driver_id, org_id, tracking_mode, fix)
  SELECT "driverId", "orgId", "trackingMode", fix || jsonb_build_object('moveId', ${ASSIGNED_MOVE_ID})
  FROM jsonb_to_recordset($2) latest (
    "driverId" uuid, "orgId" uuid, "moveId" uuid, "trackingMode" text, fix jsonb
  )
  -- A fixed lock order prevents a deadlock between server processes.
  ORDER BY "driverId"
  ON CONFLICT (org_id, driver_id) DO UPDATE SET
    tracking_mode = excluded.tracking_mode,
    fix = CASE WHEN ${IS_NEWER_FIX} THEN excluded.fix ELSE stored.fix END
  RETURNING driver_id, org_id, tracking_mode, fix - 'phoneTime' AS fix`;

/** Lists the report's pings with their times on the server's clock. */
function listCorrectedPings({ pings, sentAt }: LocationReport, now: string): LocationPing[] {
  const offsetMs = Date.parse(now) - Date.parse(sentAt ?? now);
  if (Math.abs(offsetMs) < MIN_CLOCK_OFFSET_MS) return pings;

  return pings.map((ping) => ({
    ...ping,
    recordedAt: new Date(Date.parse(ping.recordedAt) + offsetMs).toISOString(),
  }));
}

function buildFix({ lat, lon, accuracyM, recordedAt }: LocationPing, now: string) {
  const cappedTime = recordedAt < now ? recordedAt : now;

  return { lat, lon, accuracyM, recordedAt: cappedTime, phoneTime: recordedAt };
}

/** Returns one row per driver, because a statement cannot update a row twice. */
function listLatestRows(reports: LocationReport[], now: string) {
  const newestPings = new Map<string, LocationPing | undefined>();
  const rows = new Map<string, object>();

  for (const report of reports) {
    const { id: driverId, orgId } = report.driver;
    const candidates = [newestPings.get(driverId), ...listCorrectedPings(report, now)];
    const ping = maxBy(candidates, (candidate) => candidate?.recordedAt);

    newestPings.set(driverId, ping);
    rows.set(driverId, {
      driverId,
      orgId,
      trackingMode: report.trackingMode,
      moveId: ping?.moveId,
      fix: ping && buildFix(ping, now),
    });
  }

  return [...rows.values()];
}

/** Validated ids, numbers and timestamps need none of the quoting that pg would spend time on. */
function formatArray(values: (string | number)[]): string {
  return `{${values.join()}}`;
}

/** Stores `reports` in one statement, and returns the resulting position of each driver. */
export function saveReports(
  { database, clock }: Pick<AppDependencies, 'database' | 'clock'>,
  reports: LocationReport[],
): Promise<PositionRow[]> {
  const now = clock.getCurrentTime().toISOString();
  const pings = flatMap(reports, (report) => report.pings);
  const driverIds = flatMap(reports, (report) => report.pings.map(() => report.driver.id));

  return executePrepared<PositionRow>(database, SAVE_REPORTS, [
    now,
    JSON.stringify(listLatestRows(reports, now)),
    formatArray(driverIds),
    formatArray(pings.map((ping) => ping.id)),
    formatArray(pings.map((ping) => ping.moveId ?? 'NULL')),
    formatArray(pings.map((ping) => ping.lat)),
    formatArray(pings.map((ping) => ping.lon)),
    formatArray(pings.map((ping) => ping.accuracyM)),
    formatArray(pings.map((ping) => ping.recordedAt)),
  ]);
}
