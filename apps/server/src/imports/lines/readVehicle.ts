import {
  DEFAULT_ID_KINDS,
  findMake,
  type IdKind,
  normalizeIdentifier,
  type PreviewVehicle,
  suggestVehicleDetails,
  validateIdentifier,
  type VehicleClass,
} from '@tiedown/domain';

import type { LineReader } from './lineReader';
import {
  CLASS_KEYWORDS,
  ID_KIND_KEYWORDS,
  INOPERABLE_KEYWORDS,
  matchKeyword,
} from './vehicleKeywords';

const YEAR_PATTERN = /^(19|20)\d\d$/;

function readClass({ readName, reportProblem }: LineReader): VehicleClass {
  const vehicleClass = matchKeyword(CLASS_KEYWORDS, readName('class') ?? 'car');
  if (!vehicleClass) reportProblem('class_unknown', 'class');

  return vehicleClass ?? 'car';
}

function readIdKind({ readName, reportProblem }: LineReader, defaultIdKind: IdKind): IdKind {
  const idKind = matchKeyword(ID_KIND_KEYWORDS, readName('idKind') ?? defaultIdKind);
  if (!idKind) reportProblem('id_kind_unknown', 'idKind');

  return idKind ?? defaultIdKind;
}

function readIdentifier({ getCell, readCode, reportProblem }: LineReader, idKind: IdKind): string {
  if (!getCell('identifier')) reportProblem('identifier_missing', 'identifier');

  const text = readCode('identifier');
  if (text === null) return '';

  const spelling = normalizeIdentifier(text.normalize('NFKC'));
  const identifier = idKind === 'vin' ? spelling.replace(/[ .-]/g, '') : spelling;
  const validation = validateIdentifier(identifier, idKind);
  if (validation.status !== 'valid') reportProblem(validation.reason, 'identifier');

  return identifier;
}

function readYear({ readCode, reportProblem }: LineReader): number | null {
  const text = readCode('year');
  if (text === null) return null;

  return YEAR_PATTERN.test(text) ? Number(text) : reportProblem('year_invalid', 'year');
}

function readIsInoperable({ readCode, reportProblem }: LineReader): boolean {
  const answers = (['isInoperable', 'isOperable'] as const).map((field) => {
    const text = readCode(field);

    return (
      text &&
      (matchKeyword(INOPERABLE_KEYWORDS[field], text) ?? reportProblem('boolean_invalid', field))
    );
  });

  return answers.includes(true);
}

/** Splits "2019 Land Rover Discovery". Words that are no year or known make are the model. */
function splitDescription(description: string) {
  const allWords = description.split(' ');
  const year = YEAR_PATTERN.test(allWords[0] ?? '') ? Number(allWords[0]) : null;
  const words = allWords.slice(year ? 1 : 0);
  const makeWordCount = [2, 1].find((count) => findMake(words.slice(0, count).join(' '))) ?? 0;

  return {
    year,
    make: words.slice(0, makeWordCount).join(' ') || null,
    model: words.slice(makeWordCount).join(' ') || null,
  };
}

/** A year or make that the line lacks is taken from the VIN. */
export function readVehicle(reader: LineReader, currentYear: number): PreviewVehicle {
  const vehicleClass = readClass(reader);
  const idKind = readIdKind(reader, DEFAULT_ID_KINDS[vehicleClass]);
  const identifier = readIdentifier(reader, idKind);

  const described = splitDescription(reader.readName('description') ?? '');
  const suggested = idKind === 'vin' ? suggestVehicleDetails(identifier, currentYear) : null;
  const make = reader.readName('make') ?? described.make ?? suggested?.make ?? null;

  return {
    identifier,
    idKind,
    class: vehicleClass,
    year: readYear(reader) ?? described.year ?? suggested?.year ?? null,
    make: make && (findMake(make.normalize('NFKC')) ?? make),
    model: reader.readName('model') ?? described.model,
    colour: reader.readName('colour'),
    stockNumber: reader.readCode('stockNumber'),
    isInoperable: readIsInoperable(reader),
  };
}
