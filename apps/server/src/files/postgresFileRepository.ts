import type { Database } from '../database/database';
import { loadMoves } from '../moves/loadMoves';
import { findMoveAccess } from '../moves/moveAccess';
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

    findMoveAccess: (moveId) => findMoveAccess(database, moveId),

    async findMove(moveId) {
      const [move] = await loadMoves(database, [moveId]);

      return move;
    },
  };
}
