import { isInTopThree, sampleTypedAddresses } from '@tiedown/dev/testing/geo/sampleTypedAddresses';
import { getExternalExtractPath, importTestExtract } from '@tiedown/dev/testing/geo/testExtracts';
import { createTestOrganisation, startTestServer } from '@tiedown/dev/testing/server';
import { calculateDistanceM } from '@tiedown/domain';
import { beforeAll, expect, test } from 'vitest';

import { searchAddresses } from './searchAddresses';

const PBF_PATH = getExternalExtractPath('washington-dc.osm.pbf');
const SAMPLE_SIZE = 500;

let server;
let organisation;

beforeAll(async () => {
  server = await startTestServer();
  ({ organisation } = await createTestOrganisation(server));
  await importTestExtract(server, PBF_PATH);
  return server.close;
});

const searchText = (text) => searchAddresses(server.database, organisation.id, text);

test('routes two street addresses along streets', async () => {
  const [from] = await searchText('3081 Cleveland Ave NW');
  const [to] = await searchText('819 5th St NE');

  const route = await server.routingEngine.calculateRoute([from, to], organisation);

  expect(route.routeSource).toBe('imported');
  expect(route.geometry.coordinates.length).toBeGreaterThan(15);
  expect(route.distanceM / calculateDistanceM(from, to)).toSatisfy(
    (ratio) => ratio > 1.05 && ratio < 1.8,
  );
});

test('has at least 95% of 500 typed addresses in the top three results', async ({ annotate }) => {
  const missedTexts = [];

  for (const { typedText, streetLine } of await sampleTypedAddresses(PBF_PATH, SAMPLE_SIZE)) {
    if (!isInTopThree(await searchText(typedText), streetLine)) missedTexts.push(typedText);
  }

  await annotate(`Missed ${missedTexts.length} of ${SAMPLE_SIZE}: ${missedTexts.join('; ')}`);
  expect(missedTexts.length).toBeLessThanOrEqual(SAMPLE_SIZE * 0.05);
});
