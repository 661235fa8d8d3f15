import { startTestServer } from '@tiedown/dev/testing/server';
import { pullResponseSchema } from '@tiedown/domain';
import { createLogger } from '@tiedown/server/src/logger';
import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep.js';
import get from 'lodash/get.js';
import isPlainObject from 'lodash/isPlainObject.js';
import set from 'lodash/set.js';
import { beforeAll, expect, test } from 'vitest';

import { ITEM_ROWS, ROUTE_ROWS } from './matrix/matrixRows';
import { ROUTE_SAMPLES } from './matrix/routeSamples';
import { sendSampleRequest } from './matrix/sampleRequest';
import { createScenario } from './matrix/scenario';
import { mutationArbitrary } from './mutations';

const RUN_COUNT = Number(process.env.MUTATION_COUNT ?? 5);

/** One row for each route that takes input, and for each outbox entity and op. */
const ROWS = [...ROUTE_ROWS.filter(({ name }) => name in ROUTE_SAMPLES), ...ITEM_ROWS].filter(
  ({ name, subject }) => name === subject,
);

const loggedErrors = [];
let server;

beforeAll(async () => {
  const logger = createLogger('error', { write: (line) => loggedErrors.push(line) });
  server = await startTestServer({ overrides: { logger, jobPlanners: [] } });

  return server.close;
});

/** Lists the path of every value inside `value`, at any depth. */
function listPaths(value) {
  if (!Array.isArray(value) && !isPlainObject(value)) return [];

  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function mutateRequest(request, pathIndex, { mutateValue }) {
  const paths = listPaths(request).filter((path) => path.length > 1 || path[0] === 'body');
  const path = paths[pathIndex % paths.length];

  return set(cloneDeep(request), path, mutateValue(get(request, path)));
}

test.each(ROWS.map((row, index) => [row.name, row, index]))(
  '%s answers no mutated request with a 5xx',
  { timeout: RUN_COUNT * 12_000 },
  async (_, row, seed) => {
    const scenario = await createScenario(server);
    const actor = /^2|applied/.test(row.outcomes.Admin) ? scenario.admin : scenario.driver;

    const property = fc.asyncProperty(
      fc.noBias(fc.nat()),
      mutationArbitrary,
      async (pathIndex, mutation) => {
        const request = mutateRequest(await row.buildRequest(scenario), pathIndex, mutation);

        const response = await sendSampleRequest(scenario, row.route, request, actor.token);

        expect(loggedErrors.splice(0), JSON.stringify(request)).toEqual([]);
        expect(response.statusCode).toBeLessThan(500);
      },
    );
    await fc.assert(property, { seed, numRuns: RUN_COUNT, endOnFailure: true });

    // An accepted value that a phone cannot parse would stop that phone's sync.
    expect(
      pullResponseSchema.safeParse(await scenario.dispatcher.pullChanges()).error,
    ).toBeUndefined();
  },
);
