import type { InapplicableStates } from './screenStates';

/** The screen has no form and needs no permission. */
const READ_ONLY = ['denied', 'saving', 'validation'] as const;

/** The screen opens from a move that is on the phone, and saves to the phone. */
const LOCAL = ['loading', 'offline'] as const;

export const INAPPLICABLE_DRIVER_STATES: InapplicableStates = {
  Today: [...READ_ONLY],
  MyMoves: [...READ_ONLY],
  ActiveMove: [...READ_ONLY],
  MoveDetail: [...READ_ONLY],
  Stop: ['loading'],
  Scan: [...LOCAL, 'empty'],
  Condition: ['offline'],
  Signature: [...LOCAL, 'denied'],
  Exception: [...LOCAL],
  ServiceRecord: [...LOCAL],
  Expense: [...LOCAL],
  Expenses: [...READ_ONLY],
  PhotoViewer: [...READ_ONLY, 'empty'],
};
