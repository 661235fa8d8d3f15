// A way lists only the ids of its nodes, and a state has too many nodes to hold in memory. So the
// first pass notes in PostgreSQL which nodes are needed, and the second stores their positions
// before it reaches the ways. Memory use is that of one block, whatever the size of the file.
import type { Coordinates, GeoBounds } from '@tiedown/domain';
import { sql } from 'kysely';
import meanBy from 'lodash/meanBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { insertRows } from '../../database/batchQueries';
import type { Database } from '../../database/database';
import { loadGazetteer } from '../gazetteer/gazetteer';
import {
  addSearchTerms,
  buildAddressRows,
  isSearchable,
  type TaggedPosition,
} from './buildAddressRows';
import { type OsmNode, type OsmWay, readOsmBlocks } from './readOsmBlocks';

/** Returns the nodes whose mean is the way's position: opposite corners of an area, or a midpoint. */
function listAnchorIds({ refs }: OsmWay): number[] {
  const middleIndex = Math.floor((refs.length - 1) / 2);
  const isArea = refs[0] === refs.at(-1);

  return refs.filter((_id, index) => index === middleIndex || (isArea && index === 0));
}

function listSearchableWays(ways: OsmWay[]): OsmWay[] {
  return ways.filter((way) => isSearchable(way.tags));
}

async function insertAnchorIds(database: Database, ways: OsmWay[]): Promise<void> {
  const rows = ways.flatMap(listAnchorIds).map((id) => ({ id }));

  await insertRows(database, 'geoStaging.anchorIds', rows, { skipsExisting: true });
}

async function insertAnchors(database: Database, nodes: OsmNode[]): Promise<void> {
  const rows = await database
    .selectFrom('geoStaging.anchorIds')
    .select('id')
    .where((builder) => builder.between('id', nodes[0]?.id ?? 0, nodes.at(-1)?.id ?? 0))
    .execute();
  const anchorIds = new Set(rows.map((row) => row.id));

  const anchors = nodes
    .filter((node) => anchorIds.has(node.id))
    .map(({ id, lat, lon }) => ({ id, lat, lon }));
  await insertRows(database, 'geoStaging.anchors', anchors);
}

/** Leaves out a way whose anchors were cut off at the edge of the extract. */
async function locateWays(database: Database, ways: OsmWay[]): Promise<TaggedPosition[]> {
  const anchors = await database
    .selectFrom('geoStaging.anchors')
    .selectAll()
    .where('id', '=', sql<number>`ANY(${ways.flatMap(listAnchorIds)}::bigint[])`)
    .execute();
  const anchorsById = new Map(anchors.map((anchor) => [anchor.id, anchor]));

  return ways.flatMap((way) => {
    const points = listAnchorIds(way).flatMap((id) => anchorsById.get(id) ?? []);
    if (points.length === 0) return [];

    return [{ lat: meanBy(points, 'lat'), lon: meanBy(points, 'lon'), tags: way.tags ?? {} }];
  });
}

async function insertAddressRows(database: Database, objects: TaggedPosition[]): Promise<void> {
  const gazetteer = await loadGazetteer();
  const rows = objects.map((object) => buildAddressRows(gazetteer, object));

  const features = uniqBy(
    rows.flatMap((row) => row.features),
    'key',
  ).map(addSearchTerms);
  await insertRows(database, 'geoStaging.features', features, { skipsExisting: true });

  // Each unit of a building can have its own node with the same address.
  const houses = uniqBy(
    rows.flatMap((row) => row.houses),
    (house) =>
      [house.houseNumber, house.streetKey, house.lat.toFixed(3), house.lon.toFixed(3)].join(),
  );
  await insertRows(database, 'geoStaging.houses', houses);
}

function extendBounds(bounds: GeoBounds, { lat, lon }: Coordinates): GeoBounds {
  return {
    south: Math.min(bounds.south, lat),
    west: Math.min(bounds.west, lon),
    north: Math.max(bounds.north, lat),
    east: Math.max(bounds.east, lon),
  };
}

/** Fills the staging schema with the file's streets, houses and businesses, and returns its bounds. */
export async function indexAddresses(
  database: Database,
  pbfPath: string,
  reportProgress: (line: string) => void,
): Promise<GeoBounds> {
  const readBlocks = (step: string) =>
    readOsmBlocks(pbfPath, (percent) => reportProgress(`${step}: ${percent}%`));
  let bounds = { south: 90, west: 180, north: -90, east: -180 };

  for await (const { ways } of readBlocks('Finding buildings and streets')) {
    await insertAnchorIds(database, listSearchableWays(ways));
  }

  for await (const { nodes, ways } of readBlocks('Indexing addresses')) {
    bounds = nodes.reduce(extendBounds, bounds);
    await insertAnchors(database, nodes);

    const searchableNodes = nodes.filter((node): node is Required<OsmNode> =>
      isSearchable(node.tags),
    );
    const locatedWays = await locateWays(database, listSearchableWays(ways));
    await insertAddressRows(database, [...searchableNodes, ...locatedWays]);
  }

  return bounds;
}
