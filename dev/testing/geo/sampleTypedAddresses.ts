// The typing styles are model-written, and use none of the search's own normalization.
import type { GeoSearchResult } from '@tiedown/domain';
import { readOsmBlocks } from '@tiedown/server/src/geo/extracts/readOsmBlocks';
import fc from 'fast-check';

const POSTAL_ABBREVIATIONS: Record<string, string> = {
  Avenue: 'Ave',
  Boulevard: 'Blvd',
  Circle: 'Cir',
  Court: 'Ct',
  Drive: 'Dr',
  Lane: 'Ln',
  Parkway: 'Pkwy',
  Place: 'Pl',
  Road: 'Rd',
  Street: 'St',
  Terrace: 'Ter',
  North: 'N',
  Northeast: 'NE',
  Northwest: 'NW',
  Southeast: 'SE',
  Southwest: 'SW',
};

interface Address {
  /** As OpenStreetMap spells it: "1600 Pennsylvania Avenue Northwest". */
  streetLine: string;
  town: string;
  zipCode: string;
}

function abbreviateLine(line: string): string {
  return line.replace(/\w+/g, (word) => POSTAL_ABBREVIATIONS[word] ?? word);
}

const TYPING_STYLES: Record<string, (address: Address) => string> = {
  'spelled out': ({ streetLine }) => streetLine,
  abbreviated: ({ streetLine }) => abbreviateLine(streetLine).toLowerCase(),
  pasted: ({ streetLine, town, zipCode }) =>
    `${abbreviateLine(streetLine)}, ${town} ${zipCode}, USA`,
  'no commas': ({ streetLine, town }) =>
    `${abbreviateLine(streetLine)} ${town}`.replace(',', '').toLowerCase(),
  'dots and suite': ({ streetLine }) =>
    `${abbreviateLine(streetLine).replace(/ ([NS])([EW])$/, '. $1.$2.')} Suite 200`,
  'no quadrant': ({ streetLine }) => abbreviateLine(streetLine).replace(/ [NS][EW]$/, ''),
  unfinished: ({ streetLine }) => streetLine.replace(/\w{3} \w+$/, ''),
  'swapped letters': ({ streetLine }) => streetLine.replace(/([A-Z][a-z])([a-z])([a-z])/, '$1$3$2'),
  'missing letter': ({ streetLine }) =>
    abbreviateLine(streetLine.replace(/([A-Z][a-z]{2})[a-z](?=[a-z])/, '$1')),
  'wrong letter': ({ streetLine }) =>
    abbreviateLine(streetLine.replace(/([A-Z][a-z])[a-z](?=[a-z]{2})/, '$1k')),
};

async function readAddresses(pbfPath: string): Promise<Address[]> {
  const addressesByLine = new Map<string, Address>();

  for await (const { nodes, ways } of readOsmBlocks(pbfPath)) {
    for (const { tags = {} } of [...nodes, ...ways]) {
      const { 'addr:housenumber': houseNumber, 'addr:street': street } = tags;
      if (!houseNumber || !street) continue;

      const streetLine = `${houseNumber} ${street}`;
      const town = tags['addr:city']
        ? [tags['addr:city'], tags['addr:state']].join(', ')
        : 'Washington, DC';
      addressesByLine.set(streetLine, { streetLine, town, zipCode: tags['addr:postcode'] ?? '' });
    }
  }

  return [...addressesByLine.values()];
}

/** Draws addresses from the Washington extract, and types each in one of the styles in turn. */
export async function sampleTypedAddresses(pbfPath: string, sampleSize: number) {
  const addresses = await readAddresses(pbfPath);
  const [sample = []] = fc.sample(
    fc.shuffledSubarray(addresses, { minLength: sampleSize, maxLength: sampleSize }),
    { seed: 1, numRuns: 1 },
  );

  return Object.entries(TYPING_STYLES).flatMap(([style, typeAddress], styleIndex, styles) =>
    sample
      .filter((_address, index) => index % styles.length === styleIndex)
      .map((address) => ({
        style,
        typedText: typeAddress(address),
        streetLine: address.streetLine,
      })),
  );
}

/** Returns whether one of the first three results is the address, with an exact position. */
export function isInTopThree(results: GeoSearchResult[], streetLine: string): boolean {
  const expectedPrefix = abbreviateLine(streetLine).toLowerCase();

  return results
    .slice(0, 3)
    .filter((result) => result.coordinatePrecision === 'exact')
    .some((result) => abbreviateLine(result.address).toLowerCase().startsWith(expectedPrefix));
}
