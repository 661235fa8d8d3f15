import type { Move } from '@tiedown/domain';

export type ImageContentType = 'image/jpeg' | 'image/png';

/** Binds a file id to one move and user. The first upload or record that names the id makes it. */
export interface FileClaim {
  id: string;
  moveId: string;
  authorId: string;
}

/** `sha256` and `contentType` are null until the file is uploaded. */
export interface FileRecord extends FileClaim {
  sha256: string | null;
  contentType: ImageContentType | null;
}

export interface FileRepository {
  findFile(fileId: string): Promise<FileRecord | undefined>;
  /** Atomically saves `file`, unless its id has another claim or already has content. */
  saveFileOnce(file: FileRecord): Promise<void>;
  findMoveAccess(
    moveId: string,
  ): Promise<Pick<Move, 'orgId' | 'driverId' | 'assigneeIds'> | undefined>;
  findMove(moveId: string): Promise<Move | undefined>;
}

export function isSameClaim(first: FileClaim, second: FileClaim): boolean {
  return first.moveId === second.moveId && first.authorId === second.authorId;
}
