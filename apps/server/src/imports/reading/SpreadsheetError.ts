import type { SpreadsheetRefusal } from '@tiedown/domain';

const MAX_VALUE_LENGTH = 60;

/** A file that is refused as a whole. */
export class SpreadsheetError extends Error {
  override readonly name = 'SpreadsheetError';
  readonly refusal: SpreadsheetRefusal;

  constructor(reason: SpreadsheetRefusal['reason'], line?: number, value?: string) {
    super(reason);
    this.refusal = { reason, line, value: value?.slice(0, MAX_VALUE_LENGTH) };
  }
}
