import { type Move, moveSchema } from '@tiedown/domain';

/** The lists of a move. Each is stored in the table of its name, after those that it refers to. */
export const MOVE_LISTS = [
  'stops',
  'vehicles',
  'stopEvents',
  'scans',
  'conditionReports',
  'serviceRecords',
  'exceptions',
  'signatures',
  'expenses',
  'photos',
] as const;
export type MoveList = (typeof MOVE_LISTS)[number];

function isMoveColumn(field: keyof Move): field is Exclude<keyof Move, MoveList> {
  return !MOVE_LISTS.some((list) => list === field);
}

/** The fields of a move that the `moves` table stores. */
export const MOVE_COLUMNS = moveSchema.keyof().options.filter(isMoveColumn);
