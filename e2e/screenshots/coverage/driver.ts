import type { InapplicableStates } from './screenStates';

export const INAPPLICABLE_DRIVER_STATES: InapplicableStates = {
  Today: [],
  MyMoves: [],
  ActiveMove: [],
  MoveDetail: [],
  Stop: [],
  Scan: [],
  Condition: [],
  Signature: [],
  Exception: [],
  ServiceRecord: [],
  Expense: [],
  Expenses: [],
  Documents: [],
  PhotoViewer: [],
};
