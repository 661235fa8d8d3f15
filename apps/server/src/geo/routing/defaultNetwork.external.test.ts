import { mkdtemp } from 'node:fs/promises';
import path from 'node:path';

import { getExternalExtractPath } from '@tiedown/dev/testing/geo/testExtracts';
import { startTestServer } from '@tiedown/dev/testing/server';
import { calculateDistanceM } from '@tiedown/domain';
import { Actor } from '@valhallajs/valhallajs';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { readGazetteerFile } from '../gazetteer/gazetteerFile';
import { buildGraph } from './buildGraph';
import valhallaConfig from './valhallaConfig.json';

const CITY_COUNT = 100;
const SAMPLE_SIZE = 200;

let server;
let cityPairs;

beforeAll(async () => {
  const { towns, zipAreas } = await readGazetteerFile();
  const states = new Set(zipAreas.map((area) => area.region));
  const cities = towns
    .filter(({ region }) => states.has(region) && region !== 'AK' && region !== 'HI')
    .slice(0, CITY_COUNT);
  cityPairs = cities.flatMap((from, index) => cities.slice(index + 1).map((to) => [from, to]));

  server = await startTestServer();
  return server.close;
});

/** The surveyed network is not imported, because the server would then route on it too. */
async function openReferenceActor() {
  const graphDirectory = await mkdtemp(path.join(server.config.dataDirectory, 'reference-'));
  await buildGraph(getExternalExtractPath('national-highways.osm.pbf'), graphDirectory, {});

  return new Actor({ ...valhallaConfig, mjolnir: { tile_dir: graphDirectory } });
}

test('routes every pair of the 100 largest cities of the contiguous US', async () => {
  const routes = await Promise.all(
    cityPairs.map((pair) => server.routingEngine.calculateRoute(pair, {})),
  );

  const unroutedPairs = cityPairs.filter(
    (_, index) => routes[index].routeSource !== 'default_network',
  );
  expect(unroutedPairs.map(([from, to]) => `${from.name} to ${to.name}`)).toEqual([]);
});

test('is within a median of 8% of the surveyed network on pairs over 600 km apart', async ({
  annotate,
}) => {
  const reference = await openReferenceActor();
  const distantPairs = cityPairs.filter((pair) => calculateDistanceM(...pair) > 600_000);
  const [sample] = fc.sample(
    fc.shuffledSubarray(distantPairs, { minLength: SAMPLE_SIZE, maxLength: SAMPLE_SIZE }),
    { seed: 1, numRuns: 1 },
  );

  const differences = [];
  for (const pair of sample) {
    const { distanceM } = await server.routingEngine.calculateRoute(pair, {});
    const { trip } = await reference.route({
      locations: pair,
      costing: 'truck',
      directions_type: 'none',
    });
    differences.push(100 * Math.abs(distanceM / 1000 / trip.summary.length - 1));
  }

  differences.sort((left, right) => left - right);
  const [median, p95] = [0.5, 0.95].map((quantile) => differences[SAMPLE_SIZE * quantile]);
  await annotate(`Difference in distance: median ${median.toFixed(1)}%, p95 ${p95.toFixed(1)}%`);
  expect(median).toBeLessThanOrEqual(8);
});
