// expo-file-system cannot flush a file to disk, so a power loss can empty or remove a new one.
// SQLite flushes each commit. The journal keeps a copy of each new file there until the system has
// flushed the file itself.
import { File, Paths } from 'expo-file-system';
import noop from 'lodash/noop';

import { openMigratedDatabase } from '@/database/openMigratedDatabase';

import type { Clock } from '../clock/types';
import type { OpenDatabase } from '../database/types';

/** Android and iOS flush a file within about a minute. */
const RETENTION_MS = 5 * 60_000;

const MIGRATIONS = [
  `CREATE TABLE files (
    path TEXT PRIMARY KEY, written_at_ms INTEGER NOT NULL, md5 TEXT, content BLOB NOT NULL
  )`,
];

export type FileJournal = Awaited<ReturnType<typeof openFileJournal>>;

/** Opens the journal, and restores each file that differs from its copy. */
export async function openFileJournal(openDatabase: OpenDatabase, clock: Clock) {
  const database = await openMigratedDatabase(openDatabase, 'file-journal.db', MIGRATIONS);

  async function addFile(path: string): Promise<void> {
    const file = new File(Paths.document, path);
    const row = [path, clock.now().getTime(), file.md5, await file.bytes()];

    await database.runStatement('INSERT OR REPLACE INTO files VALUES (?, ?, ?, ?)', row);
  }

  async function restoreFile(path: string): Promise<void> {
    const [row] = await database.selectRows<{ content: Uint8Array }>(
      'SELECT content FROM files WHERE path = ?',
      [path],
    );
    if (!row) return;

    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(row.content);
    await addFile(path);
  }

  function deleteExpiredCopies(): Promise<void> {
    const cutoffMs = clock.now().getTime() - RETENTION_MS;

    return database.runStatement('DELETE FROM files WHERE written_at_ms < ?', [cutoffMs]);
  }

  const rows = await database.selectRows<{ path: string; md5: string }>(
    'SELECT path, md5 FROM files',
  );
  for (const { path, md5 } of rows) {
    if (new File(Paths.document, path).md5 !== md5) await restoreFile(path);
  }
  // A full disk must not stop the launch, and the next import deletes them.
  await deleteExpiredCopies().catch(noop);

  return {
    addFile,
    deleteExpiredCopies,
    deleteCopy: (path: string) => database.runStatement('DELETE FROM files WHERE path = ?', [path]),
  };
}
