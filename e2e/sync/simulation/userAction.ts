import type { Move, OutboxItem, User } from '@tiedown/domain';

export interface ActionContext {
  users: User[];
  /** One of the moves that the phone shows. */
  move: Move;
  selectOption: <Option>(options: Option[]) => Option | undefined;
  /** Imports a new image, and resolves to its file id. */
  captureImage: () => Promise<string>;
}

/** Returns the items of one save, or none if the screen would not offer the action. */
export type UserAction = (context: ActionContext) => OutboxItem[] | Promise<OutboxItem[]>;
