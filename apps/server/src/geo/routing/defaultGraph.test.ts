import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ATLANTA_DROPOFF, DALLAS_PICKUP } from '@tiedown/dev/builders';
import { LOW_BRIDGE_PBF_PATH } from '@tiedown/dev/testing/geo/lowBridge';
import { startTestServer } from '@tiedown/dev/testing/server';
import { shareDefaultGraphs } from '@tiedown/dev/testing/server/shareDefaultGraphs';
import { beforeAll, describe, expect, test } from 'vitest';

import { getDefaultGraphsDirectory, prepareDefaultGraph } from './defaultGraph';
import { createValhallaEngine } from './valhallaEngine';

let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

describe('the default graph', () => {
  const createDataDirectory = () => mkdtemp(path.join(server.config.dataDirectory, 'engine-'));

  test('is installed once by two concurrent builds in one data directory', async () => {
    const dataDirectory = await createDataDirectory();
    const prepareGraph = () => prepareDefaultGraph(dataDirectory, LOW_BRIDGE_PBF_PATH);

    const [firstDirectory, secondDirectory] = await Promise.all([prepareGraph(), prepareGraph()]);

    expect(secondDirectory).toBe(firstDirectory);
    expect(await readdir(path.dirname(firstDirectory))).toEqual([path.basename(firstDirectory)]);
  });

  test('is prepared again after a failure', async () => {
    const dataDirectory = await createDataDirectory();
    const engine = createValhallaEngine({ ...server, dataDirectory });
    await writeFile(getDefaultGraphsDirectory(dataDirectory), 'not a directory');
    await expect(engine.calculateRoute([DALLAS_PICKUP, ATLANTA_DROPOFF], {})).rejects.toThrow(
      'EEXIST',
    );

    await rm(getDefaultGraphsDirectory(dataDirectory));
    await shareDefaultGraphs(dataDirectory);

    expect(await engine.calculateRoute([DALLAS_PICKUP, ATLANTA_DROPOFF], {})).toMatchObject({
      routeSource: 'default_network',
    });
  });
});
