/**
 * Permanent files. A `path` is `directory/fileName`, relative to the document directory, whose
 * location can change between launches. A URI must therefore never be stored.
 */
export interface FileStore {
  /** Copies the file at `sourceUri` to `path` durably, and creates the directory if it is missing. */
  importFile: (sourceUri: string, path: string) => Promise<void>;
  getUri: (path: string) => string;
  /** Resolves to an empty list if `directory` is missing. */
  listFileNames: (directory: string) => Promise<string[]>;
  deleteFile: (path: string) => Promise<void>;
}
