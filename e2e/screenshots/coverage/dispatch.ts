import type { InapplicableStates } from './screenStates';

export const INAPPLICABLE_DISPATCH_STATES: InapplicableStates = {
  Board: [],
  LiveMap: [],
  Events: [],
  MoveForm: [],
  MoveReview: [],
  ImportMoves: [],
  Export: [],
};
