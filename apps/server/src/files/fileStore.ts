/**
 * Stores bytes under keys of the form `segment/segment/name`. The server builds every key: none
 * comes from a request.
 */
export interface FileStore {
  /** Resolves once `content` is durable. A reader sees all of it or none of it. */
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves to undefined if nothing is stored under `key`. */
  readFile(key: string): Promise<Buffer | undefined>;
  /** Deletes the temporary files of killed processes. Absent in a store that has none. */
  deleteAbandonedWrites?(): Promise<void>;
}

/** The two-character prefix bounds the number of entries per directory. */
export function buildMoveFileKey(moveId: string, fileName: string): string {
  return `${moveId.slice(0, 2)}/${moveId}/${fileName}`;
}
