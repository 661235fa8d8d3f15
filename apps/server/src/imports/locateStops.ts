import { type ImportAddress, type ImportChoices, STOP_KINDS, type StopKind } from '@tiedown/domain';
import compact from 'lodash/compact.js';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';

import type { Database } from '../database/database';
import { geocodeAddresses } from '../geo/search/geocodeAddresses';
import type { Line } from './lines/readLines';
import type { LineStop } from './lines/readStop';
import { mapInBatches } from './mapInBatches';

// An earlier stop's contact is not copied: it would be sent documents without anyone having seen it.
const POSITION_FIELDS = ['address', 'lat', 'lon', 'coordinatePrecision', 'timeZone'] as const;

export type LocatedStop = ImportAddress & Omit<LineStop, 'addressText'> & { kind: StopKind };

export interface LocatedLine extends Line {
  /** A stop is null while its address is missing or not found. */
  stops: Record<StopKind, LocatedStop | null>;
}

/** Geocodes each line's stops, and reports the addresses that give no single position. */
export async function locateStops(
  database: Database,
  orgId: string,
  lines: Line[],
  choices: ImportChoices,
): Promise<LocatedLine[]> {
  const texts = uniq(
    compact(lines.flatMap((line) => STOP_KINDS.map((kind) => line[kind].addressText))),
  );
  const outcomes = await geocodeAddresses(database, orgId, texts);
  const outcomesByText = new Map(texts.map((text, index) => [text, outcomes[index]]));
  const correctionsByText = new Map(
    choices.addressCorrections.map(({ text, address }) => [text, address]),
  );

  function findAddress(
    { reportProblem }: Line,
    kind: StopKind,
    value: string,
  ): ImportAddress | null {
    const outcome = outcomesByText.get(value);
    if (outcome?.status === 'found') return outcome.result;

    return outcome?.status === 'ambiguous'
      ? reportProblem('address_ambiguous', `${kind}Address`, {
          value,
          detail: outcome.candidates.join('\n'),
        })
      : reportProblem('address_not_found', `${kind}Address`, { value });
  }

  function locateStop(line: Line, kind: StopKind): LocatedStop | null {
    const { addressText, ...details } = line[kind];
    const address = addressText
      ? (correctionsByText.get(addressText) ?? findAddress(line, kind, addressText))
      : choices[kind];

    return (
      address && {
        ...details,
        ...pick(address, POSITION_FIELDS),
        kind,
        name: details.name ?? address.name,
      }
    );
  }

  return mapInBatches(lines, (line) => ({
    ...line,
    stops: { pickup: locateStop(line, 'pickup'), dropoff: locateStop(line, 'dropoff') },
  }));
}
