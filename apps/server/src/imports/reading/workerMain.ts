// The worker thread of readInWorker. The modules that it loads import single files of the domain
// package, because loading the whole package would take longer than reading most spreadsheets.
import { parentPort, workerData } from 'node:worker_threads';

import { readSpreadsheet, type SpreadsheetInput } from './readSpreadsheet';
import { SpreadsheetError } from './SpreadsheetError';

try {
  parentPort?.postMessage(await readSpreadsheet(workerData as SpreadsheetInput));
} catch (error) {
  if (!(error instanceof SpreadsheetError)) throw error;
  parentPort?.postMessage(error.refusal);
}
