import type { InapplicableStates } from './screenStates';

export const INAPPLICABLE_DISPATCH_STATES: InapplicableStates = {
  Board: ['denied', 'saving', 'validation'],
  // Its `denied` is a driver's location permission.
  LiveMap: ['saving', 'validation'],
  Events: ['denied', 'validation'],
  MoveForm: [],
  MoveReview: ['denied'],
  // The system's file picker needs no permission.
  ImportMoves: ['denied'],
  // It shows no text that a user wrote.
  Export: ['denied', 'long'],
  Documents: ['denied', 'saving', 'validation'],
};
