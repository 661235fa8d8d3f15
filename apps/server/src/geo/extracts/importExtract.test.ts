import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  EAST_OF_BRIDGE,
  LOW_BRIDGE_PBF_PATH,
  WEST_OF_BRIDGE,
} from '@tiedown/dev/testing/geo/lowBridge';
import { importTestExtract } from '@tiedown/dev/testing/geo/testExtracts';
import { createTestOrganisation, startTestServer } from '@tiedown/dev/testing/server';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { findCurrentExtract, getExtractGraphDirectory } from './currentExtract';

const BRIDGE_STOPS = [WEST_OF_BRIDGE, EAST_OF_BRIDGE];
const DIRECT_DISTANCE_M = 3_440;
const DETOUR_DISTANCE_M = 5_660;

let server;
let dispatcher;

beforeAll(async () => {
  server = await startTestServer();
  ({ dispatcher } = await createTestOrganisation(server));
  await importTestExtract(server, LOW_BRIDGE_PBF_PATH);
  return server.close;
});

async function requestRoute(user, coordinates = BRIDGE_STOPS) {
  return (await user.sendRequest('POST', '/geo/route', { coordinates })).json();
}

describe('routing on an extract', () => {
  test('takes a truck that fits under the low bridge', async () => {
    const { driver } = await createTestOrganisation(server, {
      truckHeightM: 4.1,
      truckWeightKg: 29_000,
    });

    expect(await requestRoute(driver)).toMatchObject({
      routeSource: 'imported',
      distanceM: expect.closeTo(DIRECT_DISTANCE_M, -2),
    });
  });

  test.each([{ truckHeightM: 4.3 }, { truckWeightKg: 36_000 }])(
    'detours around the low bridge for %o',
    async (truck) => {
      const { driver } = await createTestOrganisation(server, truck);

      expect(await requestRoute(driver)).toMatchObject({
        routeSource: 'imported',
        distanceM: expect.closeTo(DETOUR_DISTANCE_M, -2),
      });
    },
  );

  test('counts the detour in the duration matrix', async () => {
    const directMatrix = await server.routingEngine.calculateMatrix(BRIDGE_STOPS, {
      truckHeightM: 4.1,
    });
    const detourMatrix = await server.routingEngine.calculateMatrix(BRIDGE_STOPS, {
      truckHeightM: 4.3,
    });

    expect(detourMatrix.routeSource).toBe('imported');
    expect(detourMatrix.durationsS[0][1]).toBeGreaterThan(directMatrix.durationsS[0][1] * 1.5);
  });

  test('uses the default network only for the leg that leaves the extract', async () => {
    const route = await requestRoute(dispatcher, [...BRIDGE_STOPS, { lat: 33.749, lon: -84.388 }]);

    expect(route.routeSource).toBe('default_network');
    expect(route.legs[0].distanceM).toBeCloseTo(DIRECT_DISTANCE_M, -2);
  });
});

describe('street tiles', () => {
  test('cover the bounds of the extract', async () => {
    const { extract } = (await dispatcher.sendRequest('GET', '/geo/coverage')).json();

    expect(extract.bounds).toEqual({ south: 32.33, west: -96.65, north: 32.34, east: -96.61 });
  });

  test('hold the roads with their class', async () => {
    const response = await dispatcher.sendRequest('GET', '/geo/tiles/12/948/1658');

    expect(response.body).toMatch(/edges.*road_class/s);
  });

  test.each([
    ['12/0/0', 204],
    ['3/1/1', 400],
    ['12/4096/0', 400],
  ])('answer %s with %d', async (address, statusCode) => {
    expect(await dispatcher.sendRequest('GET', `/geo/tiles/${address}`)).toMatchObject({
      statusCode,
    });
  });
});

describe('importExtract', () => {
  async function startEmptyServer() {
    const emptyServer = await startTestServer();
    onTestFinished(emptyServer.close);

    return { emptyServer, ...(await createTestOrganisation(emptyServer)) };
  }

  test('takes effect in a running server', async () => {
    const { emptyServer, driver } = await startEmptyServer();
    const earlierRoute = await requestRoute(driver);

    await importTestExtract(emptyServer, LOW_BRIDGE_PBF_PATH);

    expect(earlierRoute.routeSource).toBe('default_network');
    expect((await requestRoute(driver)).routeSource).toBe('imported');
  });

  test('leaves routing in service on a machine that lacks the graph', async () => {
    const { emptyServer, driver } = await startEmptyServer();
    await importTestExtract(emptyServer, LOW_BRIDGE_PBF_PATH);
    const { id } = await findCurrentExtract(emptyServer.database);

    await rm(getExtractGraphDirectory(emptyServer.config.dataDirectory, id), { recursive: true });

    expect((await requestRoute(driver)).routeSource).toBe('default_network');
  });

  test.each([
    ['empty', () => ''],
    ['not a PBF file', () => '<html>404</html>'],
    ['truncated', (bytes) => bytes.subarray(0, -20)],
  ])('keeps the earlier data when the file is %s', async (_description, corruptBytes) => {
    const earlierExtract = await findCurrentExtract(server.database);
    const pbfPath = path.join(server.config.dataDirectory, 'bad.osm.pbf');
    await writeFile(pbfPath, corruptBytes(await readFile(LOW_BRIDGE_PBF_PATH)));

    await expect(importTestExtract(server, pbfPath)).rejects.toThrow(
      `Cannot build a road graph from ${pbfPath}`,
    );

    expect(await findCurrentExtract(server.database)).toEqual(earlierExtract);
    expect((await requestRoute(dispatcher)).routeSource).toBe('imported');
  });

  test('refuses a second import while one runs', async () => {
    const outcomes = await Promise.allSettled(
      [1, 2].map(() => importTestExtract(server, LOW_BRIDGE_PBF_PATH)),
    );

    expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
      'Another import is running on this database',
    ]);
  });

  test('keeps only the current and the previous graph', async () => {
    await importTestExtract(server, LOW_BRIDGE_PBF_PATH);
    await importTestExtract(server, LOW_BRIDGE_PBF_PATH);

    expect(await readdir(path.join(server.config.dataDirectory, 'imported-graphs'))).toHaveLength(
      2,
    );
  });
});
