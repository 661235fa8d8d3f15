import type { Move, Organisation } from '@tiedown/domain';

import { matchAnyId } from '../database/batchQueries';
import { type Database, runInSnapshot } from '../database/database';
import type { DocumentRow } from '../database/tables/documents';
import { ApiError } from '../errors';
import type { FileRecord } from '../files/fileRepository';
import { loadMoves } from '../moves/loadMoves';

export type Carrier = Pick<Organisation, 'name' | 'address' | 'usdotNumber' | 'supportPhone'>;

/** All that a move's documents and customer pages are made from. */
export interface MoveEvidence {
  move: Move;
  carrier: Carrier;
  drivers: { id: string; displayName: string }[];
  uploadedFilesById: Map<string, FileRecord>;
  /** The newest version first. */
  documents: DocumentRow[];
}

/** Reads one snapshot, so that no document is newer than the move that it is compared with. */
export function loadMoveEvidence(database: Database, moveId: string): Promise<MoveEvidence> {
  return runInSnapshot(database, async (snapshot) => {
    const [move] = await loadMoves(snapshot, [moveId]);
    if (!move) throw new ApiError('not_found', `move ${moveId} does not exist`);

    const carrier = await snapshot
      .selectFrom('organisations')
      .select(['name', 'address', 'usdotNumber', 'supportPhone'])
      .where('id', '=', move.orgId)
      .executeTakeFirstOrThrow();
    const drivers = await snapshot
      .selectFrom('users')
      .select(['id', 'displayName'])
      .where(matchAnyId('id', move.assigneeIds))
      .execute();
    const files = await snapshot
      .selectFrom('files')
      .selectAll()
      .where('moveId', '=', moveId)
      .where('sha256', 'is not', null)
      .execute();
    const documents = await snapshot
      .selectFrom('documents')
      .selectAll()
      .where('moveId', '=', moveId)
      .orderBy('version', 'desc')
      .execute();

    const uploadedFilesById = new Map(files.map((file) => [file.id, file]));
    return { move, carrier, drivers, uploadedFilesById, documents };
  });
}

export function listStopVersions({ documents }: MoveEvidence, stopId: string): DocumentRow[] {
  return documents.filter((document) => document.stopId === stopId);
}
