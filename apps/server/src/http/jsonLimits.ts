import { MAX_SPREADSHEET_ROW_COUNT } from '@tiedown/domain';
import type { FastifyInstance } from 'fastify';

import { ApiError } from '../errors';

// Any one outbox item that fits a body is within these, and a phone splits a batch on a 413.
const MAX_JSON_DEPTH = 32;
const MAX_JSON_ARRAY_LENGTH = MAX_SPREADSHEET_ROW_COUNT;
const MAX_JSON_OBJECT_COUNT = 25_000;
const MAX_JSON_VALUE_COUNT = 200_000;

/** Returns the index of the quote that ends the string which starts at `startIndex`. */
function findStringEnd(json: string, startIndex: number): number {
  const quoteIndex = json.indexOf('"', startIndex + 1);
  if (quoteIndex !== -1 && json[quoteIndex - 1] !== '\\') return quoteIndex;

  let index = startIndex + 1;
  while (index < json.length && json[index] !== '"') index += json[index] === '\\' ? 2 : 1;

  return index;
}

/** Describes the first limit that `json` exceeds. It builds no value and checks no syntax. */
function findExceededLimit(json: string): string | undefined {
  const enclosingLengths: number[] = [];
  let length = 1;
  let valueCount = 1;
  let objectCount = 0;

  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];

    if (character === '"') {
      index = findStringEnd(json, index);
    } else if (character === '[' || character === '{') {
      enclosingLengths.push(length);
      length = 1;
      valueCount += 1;
      if (character === '{') objectCount += 1;
    } else if (character === ']' || character === '}') {
      length = enclosingLengths.pop() ?? 1;
    } else if (character === ',') {
      length += 1;
      valueCount += 1;
    }

    if (enclosingLengths.length > MAX_JSON_DEPTH) return `${MAX_JSON_DEPTH} levels of nesting`;
    if (length > MAX_JSON_ARRAY_LENGTH) {
      return `${MAX_JSON_ARRAY_LENGTH} values per array or object`;
    }
    if (objectCount > MAX_JSON_OBJECT_COUNT) return `${MAX_JSON_OBJECT_COUNT} objects`;
    if (valueCount > MAX_JSON_VALUE_COUNT) return `${MAX_JSON_VALUE_COUNT} values`;
  }

  return undefined;
}

/**
 * Refuses a JSON body by its structure before parsing it. The body limit alone admits a million
 * values, which take a second and hundreds of megabytes to parse and to report as invalid.
 */
export function limitJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');

  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      const exceededLimit = findExceededLimit(json);
      if (!exceededLimit) return parseJson(request, json, done);

      done(new ApiError('payload_too_large', `body must have at most ${exceededLimit}`));
    },
  );
}
