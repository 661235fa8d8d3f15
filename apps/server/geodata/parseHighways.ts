import type { Coordinates } from '@tiedown/domain';

import type { Locality } from '../src/geo/gazetteer/gazetteerFile';
import { formatTown, getLocalityKey } from '../src/geo/gazetteer/localities';

const HEADING_PATTERN = /^(motorway|trunk) (.+)$/;
const TOWN_LIST_PATTERN = /^ +([A-Z]{2}): (.+)$/;
const EXPLICIT_POSITION_PATTERN = /^(.+) \(([\d.]+) (-[\d.]+)\)$/;

export interface Waypoint extends Coordinates {
  /** Such as "Dallas, TX". Highways that share a label are joined there. */
  label: string;
}

export interface Highway {
  name: string;
  /** The value of OpenStreetMap's `highway` tag. */
  roadClass: 'motorway' | 'trunk';
  waypoints: Waypoint[];
}

type TownReference = Locality | Pick<Locality, 'name' | 'region'>;
type HighwayDefinition = Omit<Highway, 'waypoints'> & { towns: TownReference[] };

function parseTownReference(text: string, region: string): TownReference {
  const [, name, lat, lon] = EXPLICIT_POSITION_PATTERN.exec(text) ?? [];

  return name ? { name, region, lat: Number(lat), lon: Number(lon) } : { name: text, region };
}

function parseDefinitions(text: string): HighwayDefinition[] {
  const definitions: HighwayDefinition[] = [];

  for (const line of text.split(/\r?\n/)) {
    const [, roadClass, name] = HEADING_PATTERN.exec(line) ?? [];
    const [, region, townList] = TOWN_LIST_PATTERN.exec(line) ?? [];
    const current = definitions.at(-1);

    if (name) {
      definitions.push({ name, roadClass: roadClass as Highway['roadClass'], towns: [] });
    } else if (current && region && townList) {
      current.towns.push(...townList.split(', ').map((town) => parseTownReference(town, region)));
    } else if (line !== '' && !line.startsWith('#')) {
      throw new SyntaxError(`Expected a highway heading or a town list, received "${line}"`);
    }
  }

  return definitions;
}

/** @throws {Error} Names every town that is not in `towns` and has no explicit position. */
export function parseHighways(text: string, towns: Locality[]): Highway[] {
  const definitions = parseDefinitions(text);
  const explicitTowns = definitions
    .flatMap((definition) => definition.towns)
    .filter((town) => 'lat' in town);
  const townsByKey = new Map(
    [...towns, ...explicitTowns].map((town) => [getLocalityKey(town), town]),
  );
  const unknownLabels = new Set<string>();

  function resolveTown(reference: TownReference): Waypoint[] {
    const town = townsByKey.get(getLocalityKey(reference));
    if (town) return [{ label: formatTown(town), lat: town.lat, lon: town.lon }];

    unknownLabels.add(formatTown(reference));
    return [];
  }

  const highways = definitions.map(({ towns: references, ...highway }) => ({
    ...highway,
    waypoints: references.flatMap(resolveTown),
  }));
  if (unknownLabels.size > 0) throw new Error(`Unknown towns: ${[...unknownLabels].join('; ')}`);

  return highways;
}
