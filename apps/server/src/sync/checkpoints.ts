import { decodeCheckpoint } from './cursor';
import type { SyncReader } from './syncRepository';

/**
 * Returns whether `checkpoint`, or a cursor, names a version that this database never had. The
 * database was then restored from a backup that is older than what the phone has seen.
 */
export async function isCheckpointUnknown(
  reader: SyncReader,
  orgId: string,
  checkpoint: string | null | undefined,
): Promise<boolean> {
  if (!checkpoint) return false;

  const version = decodeCheckpoint(checkpoint);

  return version === undefined || !(await reader.isVersionIssued(orgId, version));
}
