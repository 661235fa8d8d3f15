// The child process of readInWorker. The modules that it loads import single files of the domain
// package, because loading the whole package would take longer than reading most spreadsheets.
import { once } from 'node:events';

import { readSpreadsheet, type SpreadsheetInput } from './readSpreadsheet';
import { SpreadsheetError } from './SpreadsheetError';

const [input] = (await once(process, 'message')) as [SpreadsheetInput];

try {
  process.send?.(await readSpreadsheet(input));
} catch (error) {
  if (!(error instanceof SpreadsheetError)) throw error;
  process.send?.(error.refusal);
}
