import { Directory, File, Paths } from 'expo-file-system';

import type { Clock } from '../clock/types';
import type { OpenDatabase } from '../database/types';
import { type FileJournal, openFileJournal } from './openFileJournal';
import type { FileStore } from './types';

export function createExpoFileStore(openDatabase: OpenDatabase, clock: Clock): FileStore {
  let journalPromise: Promise<FileJournal> | undefined;

  /** Concurrent callers share one opening. After a failure, the next caller tries again. */
  function getJournal(): Promise<FileJournal> {
    journalPromise ??= openFileJournal(openDatabase, clock).catch((error: unknown) => {
      journalPromise = undefined;
      throw error;
    });

    return journalPromise;
  }

  return {
    async importFile(sourceUri, path) {
      const journal = await getJournal();
      const destination = new File(Paths.document, path);

      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).copy(destination);

      await journal.deleteExpiredCopies();
      await journal.addFile(path);
    },

    getUri: (path) => new File(Paths.document, path).uri,

    async listFileNames(directoryPath) {
      // Opening the journal restores what a power loss removed.
      await getJournal();

      const directory = new Directory(Paths.document, directoryPath);
      return directory.exists ? directory.list().map((file) => file.name) : [];
    },

    async deleteFile(path) {
      const journal = await getJournal();

      // The file goes first, because SQLite cannot write while the disk is full.
      new File(Paths.document, path).delete();
      await journal.deleteCopy(path);
    },
  };
}
