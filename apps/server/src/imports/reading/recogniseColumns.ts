import type { ColumnMapping, ImportField } from '@tiedown/domain';
import compact from 'lodash/compact.js';
import minBy from 'lodash/minBy.js';

import { foldText } from '../../foldText';
import { FIELD_NAMES, STOP_KIND_NAMES, STOP_PART_NAMES } from './columnNames';

function toNameKey(name: string): string {
  return foldText(name)
    .replace(/\([^()]*\)|\bde\b|\b(no|nr|num|nbr)\.?$/g, '')
    .replace(/[^a-z0-9]/g, '')
    .replace(/number$/, '');
}

function listStopFieldNames(): [string, string[]][] {
  return Object.entries(STOP_KIND_NAMES).flatMap(([kind, kindNames]) =>
    Object.entries(STOP_PART_NAMES).map(([part, partNames]): [string, string[]] => [
      kind + part,
      partNames
        .split(',')
        .flatMap((partName) =>
          kindNames.split(',').flatMap((name) => [`${name} ${partName}`, `${partName} ${name}`]),
        ),
    ]),
  );
}

function indexColumnNames() {
  const fieldNames = Object.entries(FIELD_NAMES).map(
    ([field, names]) => [field, names.split(',')] as const,
  );

  return new Map(
    [...listStopFieldNames(), ...fieldNames].flatMap(([field, names]) =>
      names.map((name, rank) => [toNameKey(name), { field: field as ImportField, rank }] as const),
    ),
  );
}

const MATCHES_BY_NAME_KEY = indexColumnNames();

function getStopKind(field = ''): string {
  return /^(pickup|dropoff)/.exec(field)?.[0] ?? '';
}

function matchName(name: string) {
  return MATCHES_BY_NAME_KEY.get(toNameKey(name));
}

/**
 * Maps columns to fields by their names.
 *
 * @param groupNames The row above the names, which can say "Pickup" over "City" and "State".
 */
export function recogniseColumns(names: string[], groupNames: string[] = []): ColumnMapping {
  // A bare "City" belongs to the stop that its group or the column before it names.
  let stopKind = '';

  const matches = names.map((name, columnIndex) => {
    const groupName = groupNames[columnIndex];
    if (groupName) stopKind = getStopKind(matchName(groupName)?.field);

    const match = toNameKey(name)
      ? (matchName(name) ?? matchName(`${stopKind} ${name}`))
      : undefined;
    stopKind = getStopKind(match?.field);

    return match && { ...match, columnIndex };
  });

  return matches.map((match) => {
    const sameFieldMatches = compact(matches).filter(({ field }) => field === match?.field);

    return match && minBy(sameFieldMatches, 'rank') === match ? match.field : null;
  });
}

export function countRecognisedColumns(names: string[]): number {
  return names.filter(matchName).length;
}
