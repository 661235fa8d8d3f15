import { type ExportQuery, findStop, isDryRun, type Move, type Vehicle } from '@tiedown/domain';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { sql, type SqlBool } from 'kysely';
import capitalize from 'lodash/capitalize.js';
import chunk from 'lodash/chunk.js';
import max from 'lodash/max.js';

import { matchAnyId } from '../database/batchQueries';
import { type Database, runInSnapshot } from '../database/database';
import { loadList } from '../moves/loadMoves';
import { formatCsv, protectCode } from './formatCsv';

const BATCH_SIZE = 100;

/** A move's date is its planned date, or without one the day of its creation. */
export function selectExportedMoves(
  database: Database,
  orgId: string,
  { from, to, timeZone }: ExportQuery,
) {
  const startTime = fromZonedTime(`${from}T00:00:00.000`, timeZone);
  const endTime = fromZonedTime(`${to}T23:59:59.999`, timeZone);

  return database.selectFrom('moves').where('orgId', '=', orgId).where(sql<SqlBool>`(
    planned_date BETWEEN ${from} AND ${to}
    OR planned_date IS NULL AND created_at BETWEEN ${startTime} AND ${endTime}
  )`);
}

/** Omits the vehicles that edits removed, except the last ones of a move that would have no row. */
function listExportedVehicles({ vehicles }: Pick<Move, 'vehicles'>): Vehicle[] {
  const plannedVehicles = vehicles.filter(({ removalReason }) => removalReason !== 'edited');
  if (plannedVehicles.length > 0) return plannedVehicles;

  const lastRemovedAt = max(vehicles.map(({ removedAt }) => removedAt));

  return vehicles.filter(({ removedAt }) => removedAt === lastRemovedAt);
}

async function loadVehicleRows(snapshot: Database, moveIds: string[]) {
  const stops = await loadList(snapshot, 'stops', moveIds);
  const vehicles = await loadList(snapshot, 'vehicles', moveIds);
  const moves = await snapshot
    .selectFrom('moves')
    .leftJoin('users', 'users.id', 'moves.driverId')
    .select(['moves.id', 'moves.createdAt', 'reference', 'externalReference', 'status', 'notes'])
    .select(['customerName', 'plannedDate', 'displayName'])
    .where(matchAnyId('moves.id', moveIds))
    .orderBy(sql`array_position(${moveIds}::uuid[], moves.id)`)
    .execute();

  return moves.flatMap((row) => {
    const move = { ...row, stops: stops[row.id] ?? [], vehicles: vehicles[row.id] ?? [] };

    return listExportedVehicles(move).map((vehicle) => ({
      move,
      vehicle,
      pickup: findStop(move, vehicle.pickupStopId),
      dropoff: findStop(move, vehicle.dropoffStopId),
    }));
  });
}

async function* readVehicleRows(database: Database, orgId: string, query: ExportQuery) {
  const moves = await selectExportedMoves(database, orgId, query)
    .select('id')
    .orderBy(sql`length(reference)`)
    .orderBy('reference')
    .execute();

  for (const batch of chunk(moves, BATCH_SIZE)) {
    const moveIds = batch.map(({ id }) => id);

    yield await runInSnapshot(database, (snapshot) => loadVehicleRows(snapshot, moveIds));
  }
}

function describeMoveStatus(move: Pick<Move, 'status' | 'vehicles'>): string {
  return isDryRun(move) ? 'Dry run' : capitalize(move.status.replace('_', ' '));
}

function describeVehicleStatus({ removedAt, pickedUpAt, deliveredAt }: Vehicle): string {
  if (removedAt) return 'Not loaded';
  if (deliveredAt) return 'Delivered';

  return pickedUpAt ? 'Picked up' : 'Not picked up';
}

/** Writes one row per vehicle, under column names that the import recognises. */
export function exportMoves(database: Database, orgId: string, query: ExportQuery) {
  const formatTime = (timestamp: string | null) =>
    timestamp && formatInTimeZone(timestamp, query.timeZone, 'yyyy-MM-dd HH:mm');

  return formatCsv(readVehicleRows(database, orgId, query), {
    Move: ({ move }) => move.reference,
    'Order number': ({ move }) => protectCode(move.externalReference),
    Status: ({ move }) => describeMoveStatus(move),
    Customer: ({ move }) => move.customerName,
    Driver: ({ move }) => move.displayName,
    'Planned date': ({ move }) => move.plannedDate,
    Created: ({ move }) => formatTime(move.createdAt),
    Identifier: ({ vehicle }) => protectCode(vehicle.identifier),
    'Vehicle type': ({ vehicle }) => capitalize(vehicle.class),
    Year: ({ vehicle }) => vehicle.year,
    Make: ({ vehicle }) => vehicle.make,
    Model: ({ vehicle }) => protectCode(vehicle.model),
    Colour: ({ vehicle }) => vehicle.colour,
    'Stock number': ({ vehicle }) => protectCode(vehicle.stockNumber),
    Inoperable: ({ vehicle }) => (vehicle.isInoperable ? 'Yes' : 'No'),
    'Vehicle status': ({ vehicle }) => describeVehicleStatus(vehicle),
    'Pick-up name': ({ pickup }) => pickup?.name ?? null,
    'Pick-up address': ({ pickup }) => pickup?.address ?? null,
    'Picked up': ({ vehicle }) => formatTime(vehicle.pickedUpAt),
    'Drop-off name': ({ dropoff }) => dropoff?.name ?? null,
    'Drop-off address': ({ dropoff }) => dropoff?.address ?? null,
    Delivered: ({ vehicle }) => formatTime(vehicle.deliveredAt),
    Notes: ({ move }) => move.notes,
  });
}
