import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH, type StopKind } from '@tiedown/domain';
import compact from 'lodash/compact.js';

import type { LineReader } from './lineReader';

/** Restores the leading zeros that a spreadsheet drops from a ZIP or ZIP+4 code. */
function padZipCode(text: string): string {
  if (/^\d{3,4}$/.test(text)) return text.padStart(5, '0');

  return /^\d{7,9}$/.test(text) ? text.padStart(9, '0').replace(/\d{4}$/, '-$&') : text;
}

function readAddressText(
  { readText, readName, readCode, reportProblem }: LineReader,
  kind: StopKind,
) {
  const street = readText(`${kind}Address`, MAX_NAME_LENGTH)?.replace(/,?\n/g, ', ');
  const zipCode = padZipCode(readCode(`${kind}Zip`) ?? '');
  const region = compact([readName(`${kind}State`), zipCode]).join(' ');
  const text = compact([street, readName(`${kind}Unit`), readName(`${kind}City`), region]).join(
    ', ',
  );

  return text.length > MAX_NAME_LENGTH
    ? reportProblem('text_too_long', `${kind}Address`, { detail: String(MAX_NAME_LENGTH) })
    : text || null;
}

export type LineStop = ReturnType<typeof readStop>;

export function readStop(reader: LineReader, kind: StopKind) {
  return {
    addressText: readAddressText(reader, kind),
    name: reader.readName(`${kind}Name`),
    contactName: reader.readName(`${kind}ContactName`),
    contactPhone: reader.readCode(`${kind}ContactPhone`),
    contactEmail: reader.readEmail(`${kind}ContactEmail`),
    instructions: reader.readText(`${kind}Instructions`, MAX_TEXT_LENGTH),
  };
}
