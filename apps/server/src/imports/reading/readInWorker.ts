import { fork } from 'node:child_process';

import {
  type ImportRequest,
  MAX_SPREADSHEET_BYTES,
  MAX_SPREADSHEET_COLUMN_COUNT,
  MAX_SPREADSHEET_ROW_COUNT,
  MAX_UNPACKED_SPREADSHEET_BYTES,
  type SpreadsheetRefusal,
} from '@tiedown/domain';
import pLimit from 'p-limit';

import { ApiError, type ErrorCode } from '../../errors';
import type { Spreadsheet, SpreadsheetInput } from './readSpreadsheet';

const WORKER_URL = new URL('./spreadsheetWorker.js', import.meta.url);
const MAX_HEAP_MB = 256;
const TIMEOUT_MS = 30_000;

const limitWorkerCount = pLimit(2);

const API_ERRORS: Record<SpreadsheetRefusal['reason'], [ErrorCode, string]> = {
  file_too_large: ['payload_too_large', `must be at most ${MAX_SPREADSHEET_BYTES} bytes`],
  unpacked_too_large: [
    'payload_too_large',
    `must unpack to at most ${MAX_UNPACKED_SPREADSHEET_BYTES} bytes`,
  ],
  too_many_rows: ['payload_too_large', `must have at most ${MAX_SPREADSHEET_ROW_COUNT} rows`],
  too_many_columns: [
    'payload_too_large',
    `must have at most ${MAX_SPREADSHEET_COLUMN_COUNT} columns`,
  ],
  unsupported_format: ['unsupported_media_type', 'must be CSV, TSV or an intact xlsx workbook'],
  macintosh_csv: ['unsupported_media_type', 'is CSV (Macintosh), and must be CSV UTF-8 or xlsx'],
  unclosed_quote: ['invalid_request', 'has a quoted cell that is not closed'],
  no_rows: ['invalid_request', 'has no rows of data'],
};

type WorkerResult = Spreadsheet | SpreadsheetRefusal;

/** The worker is a process, because a thread that exhausts its heap can abort the whole server. */
function runWorker(input: SpreadsheetInput): Promise<WorkerResult> {
  const worker = fork(WORKER_URL, {
    execArgv: [`--max-old-space-size=${MAX_HEAP_MB}`],
    timeout: TIMEOUT_MS,
    serialization: 'advanced',
    silent: true,
    env: { NODE_ENV: 'production' },
  });
  let errorOutput = '';
  worker.stderr?.setEncoding('utf8').on('data', (text: string) => (errorOutput += text));

  return new Promise<WorkerResult>((resolve, reject) => {
    worker.on('message', resolve).on('error', reject);
    worker.on('close', (exitCode, signal) => {
      // The heap limit and the timeout both end the process with a signal.
      if (signal) {
        resolve({ reason: 'unpacked_too_large' });
      } else {
        reject(
          new Error(`spreadsheet worker exited with code ${String(exitCode)}: ${errorOutput}`),
        );
      }
    });
    worker.send(input);
  }).finally(() => worker.kill());
}

/** Reads a spreadsheet in a process with bounded memory and time, so that no file stalls the server. */
export async function readInWorker({ source, choices }: ImportRequest): Promise<Spreadsheet> {
  const content = source.type === 'text' ? source.text : Buffer.from(source.base64, 'base64');
  const result: WorkerResult =
    Buffer.byteLength(content) > MAX_SPREADSHEET_BYTES
      ? { reason: 'file_too_large' }
      : await limitWorkerCount(runWorker, { content, sheetIndex: choices.sheetIndex });
  if (!('reason' in result)) return result;

  const [code, message] = API_ERRORS[result.reason];
  throw new ApiError(code, `source ${message}`, { details: result });
}
