import { ATLANTA_DROPOFF, DALLAS_PICKUP } from '@tiedown/dev/builders';
import { LOW_BRIDGE_PBF_PATH } from '@tiedown/dev/testing/geo/lowBridge';
import { importTestExtract } from '@tiedown/dev/testing/geo/testExtracts';
import {
  createTestMove,
  createTestOrganisation,
  startTestServer,
  waitForJobs,
} from '@tiedown/dev/testing/server';
import { beforeAll, expect, test } from 'vitest';

import { geocodeAddresses } from './geocodeAddresses';

let server, dispatcher;

beforeAll(async () => {
  server = await startTestServer();
  ({ dispatcher } = await createTestOrganisation(server));
  await importTestExtract(server, LOW_BRIDGE_PBF_PATH);

  return server.close;
});

async function geocodeText(text) {
  return (await geocodeAddresses(server.database, dispatcher.orgId, [text]))[0];
}

test.each([
  ['120 W Magnolia Ave, Ennis, TX 75119', 'address'],
  ['480 W Magnolia Ave #2, Ennis, TX', 'address'],
  ['120 W Magnolia Ave, Waxahachie, TX', 'town'],
  ['1 Yard Rd, Ennis, TX 75119', 'postal_code'],
  ['1 Yard Rd, TX 75119', 'postal_code'],
  ['Houston', 'town'],
  ['32.5, -96.5', 'coordinates'],
])('locates "%s" by its %s', async (text, source) => {
  expect(await geocodeText(text)).toMatchObject({ status: 'found', result: { source } });
});

test('prefers an earlier stop at the same address', async () => {
  await createTestMove(dispatcher, { stops: [{ ...DALLAS_PICKUP, lat: 32.7 }, ATLANTA_DROPOFF] });
  await waitForJobs(server);

  expect(await geocodeText('100 auction way dallas tx 75236')).toMatchObject({
    result: { lat: 32.7 },
  });
});

test('reports a town name that several states have', async () => {
  expect(await geocodeText('Springfield')).toEqual({
    status: 'ambiguous',
    candidates: expect.arrayContaining(['Springfield, MO', 'Springfield, IL']),
  });
});

test('reports a ZIP code that contradicts the town', async () => {
  expect(await geocodeText('1 Yard Rd, Houston, TX 30341')).toEqual({
    status: 'ambiguous',
    candidates: ['Houston, TX', 'Atlanta, GA 30341'],
  });
});

test.each(['', 'Dalas, TX', 'Xyzzyville, New York', 'PO Box 75201', '120 W Magnolia Ave'])(
  'does not guess at "%s"',
  async (text) => {
    expect(await geocodeText(text)).toEqual({ status: 'not_found' });
  },
);

test.each(['Indiana', '12 North Houston', '1 Yard Rd, TX 30341'])(
  'asks to confirm "%s"',
  async (text) => {
    expect(await geocodeText(text)).toMatchObject({ status: 'ambiguous' });
  },
);

test('returns one outcome per text, in order', async () => {
  const texts = Array.from({ length: 450 }, (_, index) => `${index % 300} Yard Rd, Tulsa, OK`);

  const outcomes = await geocodeAddresses(server.database, dispatcher.orgId, texts);

  expect(outcomes.map(({ result }) => result.address)).toEqual(texts);
});
