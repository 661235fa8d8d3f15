import type { Message, Move } from '@tiedown/domain';
import type { Generated } from 'kysely';

import type { FileRecord } from '../../files/fileRepository';
import type { MoveList } from '../../moves/moveLists';
import type { SyncedRow } from './organisations';

interface MoveTable extends Omit<Move, MoveList>, SyncedRow {
  reference: string;
}

type MoveListTables = {
  [List in MoveList]: Move[List][number] & { orgId: string; listIndex: number };
};

export interface MoveTables extends MoveListTables {
  moves: MoveTable;
  files: FileRecord;
  messages: Message & SyncedRow;
  appliedItems: { itemId: string; userId: string; appliedAt: Generated<string> };
}
