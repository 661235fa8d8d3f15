// SQLite's, POSIX's and Foundation's messages. Expo's native modules pass on no error number.
const STORAGE_FULL_PATTERN = /database or disk is full|no space left on device|enough space/i;

/** A write failed for lack of space, and changed nothing. */
export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';
}

/** Rethrows `error`, as a `StorageFullError` if it reports a full disk. */
export function rethrowStorageError(error: unknown): never {
  if (!STORAGE_FULL_PATTERN.test(String(error))) throw error;

  throw new StorageFullError('device storage is full', { cause: error });
}
