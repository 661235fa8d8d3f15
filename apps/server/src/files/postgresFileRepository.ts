import type { Database } from '../database/database';
import { loadMoves } from '../moves/loadMoves';
import type { FileRepository } from './fileRepository';

export function createPostgresFileRepository(database: Database): FileRepository {
  return {
    findFile: (fileId) =>
      database.selectFrom('files').selectAll().where('id', '=', fileId).executeTakeFirst(),

    async saveFileOnce(file) {
      await database
        .insertInto('files')
        .values(file)
        .onConflict((conflict) =>
          conflict
            .column('id')
            .doUpdateSet({ sha256: file.sha256, contentType: file.contentType })
            .where('files.sha256', 'is', null)
            .where('files.moveId', '=', file.moveId)
            .where('files.authorId', '=', file.authorId),
        )
        .execute();
    },

    findMoveAccess: (moveId) =>
      database
        .selectFrom('moves')
        .select(['orgId', 'driverId', 'assigneeIds'])
        .where('id', '=', moveId)
        .executeTakeFirst(),

    async findMove(moveId) {
      const [move] = await loadMoves(database, [moveId]);

      return move;
    },
  };
}
