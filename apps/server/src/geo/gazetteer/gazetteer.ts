import { setImmediate } from 'node:timers/promises';

import { calculateDistanceM, type Coordinates } from '@tiedown/domain';
import chunk from 'lodash/chunk.js';
import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';

import { splitWords, toTownKey } from '../text/words';
import { type Locality, readGazetteerFile, type Town, type ZipArea } from './gazetteerFile';

const INDEXING_BATCH_SIZE = 2_000;
const CELLS_PER_DEGREE = 10;
/** A search for the nearest locality widens through these radii, from about 10 km to 100 km. */
const CELL_RADII = [1, 3, 10];
/** The gazetteer has centres and no boundaries, so a centre almost as near is as plausible. */
const BOUNDARY_MARGIN_M = 2_500;

export interface Gazetteer {
  /** By `toTownKey`. Keys and towns are in descending order of population. */
  townsByKey: Map<string, Town[]>;
  zipAreasByCode: Map<string, ZipArea>;
  localitiesByCell: Map<string, Locality[]>;
}

function getCellKey({ lat, lon }: Coordinates, rowOffset = 0, columnOffset = 0): string {
  const row = Math.floor(lat * CELLS_PER_DEGREE) + rowOffset;
  const column = Math.floor(lon * CELLS_PER_DEGREE) + columnOffset;

  return `${row},${column}`;
}

/** Yields to the event loop between batches, so that the first search delays no other request. */
async function groupInBatches<Entry>(entries: Entry[], getKey: (entry: Entry) => string) {
  const groups = new Map<string, Entry[]>();

  for (const batch of chunk(entries, INDEXING_BATCH_SIZE)) {
    await setImmediate();

    for (const entry of batch) {
      const key = getKey(entry);
      groups.set(key, [...(groups.get(key) ?? []), entry]);
    }
  }

  return groups;
}

/** Loads the towns and ZIP codes on first use. They never change, so they stay in memory. */
export const loadGazetteer = once(async (): Promise<Gazetteer> => {
  const { towns, zipAreas } = await readGazetteerFile();

  // US towns include neighbourhoods, which no postal address names, so ZIP codes stand for them.
  const zipRegions = new Set(zipAreas.map((area) => area.region));
  const postalLocalities = [...zipAreas, ...towns.filter((town) => !zipRegions.has(town.region))];

  return {
    townsByKey: await groupInBatches(towns, (town) => toTownKey(splitWords(town.name))),
    zipAreasByCode: new Map(zipAreas.map((area) => [area.zipCode, area])),
    localitiesByCell: await groupInBatches<Locality>(postalLocalities, getCellKey),
  };
});

function listLocalitiesInCells(gazetteer: Gazetteer, position: Coordinates, radius: number) {
  const localities: Locality[] = [];

  for (let rowOffset = -radius; rowOffset <= radius; rowOffset++) {
    for (let columnOffset = -radius; columnOffset <= radius; columnOffset++) {
      localities.push(
        ...(gazetteer.localitiesByCell.get(getCellKey(position, rowOffset, columnOffset)) ?? []),
      );
    }
  }

  return localities;
}

/** Lists the localities that a position may be in, the nearest first. */
export function listNearbyLocalities(gazetteer: Gazetteer, position: Coordinates): Locality[] {
  for (const radius of CELL_RADII) {
    const candidates = listLocalitiesInCells(gazetteer, position, radius).map((locality) => ({
      locality,
      distanceM: calculateDistanceM(position, locality),
    }));
    if (candidates.length === 0) continue;

    const maxDistanceM =
      Math.min(...candidates.map(({ distanceM }) => distanceM)) + BOUNDARY_MARGIN_M;
    const nearby = candidates.filter(({ distanceM }) => distanceM <= maxDistanceM);
    return sortBy(nearby, 'distanceM').map(({ locality }) => locality);
  }

  return [];
}
