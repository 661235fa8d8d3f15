import type { Message, Move, Organisation } from '@tiedown/domain';

export interface Change<Row> {
  /** Undefined if the row is new. */
  previous: Row | undefined;
  current: Row;
}

/** The net effect of one transaction: a row that several items changed occurs once. */
export interface ChangeSet {
  moves: Change<Move>[];
  messages: Change<Message>[];
  /** Present if the settings changed. */
  organisation?: Organisation;
}
