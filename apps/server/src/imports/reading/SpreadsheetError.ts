import type { SpreadsheetRefusal } from '@tiedown/domain';

/** A file that is refused as a whole. */
export class SpreadsheetError extends Error {
  override readonly name = 'SpreadsheetError';
  readonly refusal: SpreadsheetRefusal;

  constructor(reason: SpreadsheetRefusal['reason'], line?: number) {
    super(reason);
    this.refusal = { reason, line };
  }
}
