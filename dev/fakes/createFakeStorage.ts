import { StorageFullError } from '@/database/StorageFullError';
import type { OpenDatabase } from '@/device/database/types';

/** A `stalled` write waits for the next state. A write to `full` storage fails. */
type StorageState = 'available' | 'stalled' | 'full';

/** Puts one switch in front of the writes to every database that `openRealDatabase` opens. */
export function createFakeStorage(openRealDatabase: OpenDatabase) {
  const stalledWrites: (() => void)[] = [];
  let state: StorageState = 'available';

  async function runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    if (state === 'stalled') await new Promise<void>((resume) => stalledWrites.push(resume));
    if (state === 'full') throw new StorageFullError('The fake storage is full');

    return write();
  }

  const openDatabase: OpenDatabase = async (fileName) => {
    const database = await openRealDatabase(fileName);

    return {
      ...database,
      runStatement: (sql, parameters) => runWrite(() => database.runStatement(sql, parameters)),
      runInTransaction: (work) => runWrite(() => database.runInTransaction(work)),
    };
  };

  function setStorageState(nextState: StorageState): void {
    state = nextState;
    for (const resume of stalledWrites.splice(0)) resume();
  }

  return { openDatabase, setStorageState };
}
