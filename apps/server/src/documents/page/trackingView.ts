import {
  buildStopRecord,
  type Coordinates,
  findStop,
  listStopEtas,
  listStopRecordPhotos,
  type Move,
  type Photo,
  type Stop,
} from '@tiedown/domain';
import round from 'lodash/round.js';

import type { Database } from '../../database/database';
import { ApiError } from '../../errors';
import type { DocumentDependencies } from '../documentDependencies';
import { listStopVersions, loadMoveEvidence } from '../moveEvidence';

/** A hundredth of a degree is about 1 km. */
const POSITION_DECIMAL_COUNT = 2;

export interface RoundedPosition extends Coordinates {
  recordedAt: string;
}

export type Stage = 'cancelled' | 'scheduled' | 'en_route' | 'arrived' | 'departed';

/** All that the holder of a link can see. The page and its downloads have no other source. */
export type TrackingView = Awaited<ReturnType<typeof loadTrackingView>>;

async function findRoundedPosition(
  database: Database,
  move: Move,
): Promise<RoundedPosition | undefined> {
  const row = await database
    .selectFrom('driverPositions')
    .select('fix')
    .where('orgId', '=', move.orgId)
    .where('driverId', '=', move.driverId)
    .executeTakeFirst();
  if (row?.fix?.moveId !== move.id) return undefined;

  const { lat, lon, recordedAt } = row.fix;
  return {
    lat: round(lat, POSITION_DECIMAL_COUNT),
    lon: round(lon, POSITION_DECIMAL_COUNT),
    recordedAt,
  };
}

function deriveStage(move: Move, stop: Stop): Stage {
  if (stop.status === 'departed') return 'departed';
  if (move.status === 'cancelled' || stop.removedAt) return 'cancelled';
  if (stop.status === 'arrived') return 'arrived';

  return move.status === 'in_progress' ? 'en_route' : 'scheduled';
}

export async function loadTrackingView(
  { clock, database }: Pick<DocumentDependencies, 'clock' | 'database'>,
  { moveId, stopId }: { moveId: string; stopId: string },
) {
  const now = clock.getCurrentTime().toISOString();
  const evidence = await loadMoveEvidence(database, moveId);
  const { move, carrier, uploadedFilesById } = evidence;
  const stop = findStop(move, stopId);
  if (!stop) throw new ApiError('not_found', `stop ${stopId} does not exist`);

  const record = buildStopRecord(move, stop);
  const stage = deriveStage(move, stop);
  const position = stage === 'en_route' ? await findRoundedPosition(database, move) : undefined;

  const findPhotoFile = ({ id, flattenedFileId }: Photo) =>
    uploadedFilesById.get(flattenedFileId ?? id) ?? uploadedFilesById.get(id);
  // Until departure the driver can still replace a photo.
  const photos = stage === 'departed' ? listStopRecordPhotos(record) : [];

  return {
    now,
    carrier,
    record,
    stage,
    position,
    stopPosition: { lat: stop.lat, lon: stop.lon },
    eta: listStopEtas(move, { now, position }).find((stopEta) => stopEta.stopId === stopId)?.eta,
    plannedDate: move.plannedDate,
    documents: listStopVersions(evidence, stopId),
    filesByPhotoId: new Map(photos.map((photo) => [photo.id, findPhotoFile(photo)])),
  };
}
