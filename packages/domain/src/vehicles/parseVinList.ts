import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';

import { extractIdentifier, stripScannerFraming } from '../identifiers/extractIdentifier';
import { validateIdentifier } from '../identifiers/validateIdentifier';

/** A word of this length with a digit is taken for a VIN, though perhaps a mistyped one. */
const MIN_CANDIDATE_LENGTH = 14;

function listCandidates(line: string): string[] {
  const candidates = line
    .split(/\s+/)
    .flatMap((field) => stripScannerFraming(field).split(/[^\p{L}\p{N}]+/u))
    .filter((word) => word.length >= MIN_CANDIDATE_LENGTH && /\d/.test(word));

  return candidates.length > 0 ? candidates.map(extractIdentifier) : [line.trim()];
}

/** Finds the distinct VINs in pasted or scanned text. A line without one is an invalid entry. */
export function parseVinList(text: string): { vins: string[]; invalidEntries: string[] } {
  const lines = text.split(/[\r\n]+/).filter((line) => line.trim() !== '');
  const [invalidEntries, vins] = partition(
    uniq(lines.flatMap(listCandidates)),
    (candidate) => validateIdentifier(candidate, 'vin').status === 'format_error',
  );

  return { vins, invalidEntries };
}
