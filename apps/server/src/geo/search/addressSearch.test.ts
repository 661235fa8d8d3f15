import {
  EAST_OF_BRIDGE,
  LOW_BRIDGE_PBF_PATH,
  WEST_OF_BRIDGE,
} from '@tiedown/dev/testing/geo/lowBridge';
import { importTestExtract } from '@tiedown/dev/testing/geo/testExtracts';
import { createTestOrganisation, startTestServer } from '@tiedown/dev/testing/server';
import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

let server, dispatcher;

beforeAll(async () => {
  server = await startTestServer();
  await importTestExtract(server, LOW_BRIDGE_PBF_PATH);
  return server.close;
});

beforeEach(async () => {
  ({ dispatcher } = await createTestOrganisation(server));
});

async function searchText(q) {
  return (await dispatcher.sendRequest('GET', `/geo/search?${new URLSearchParams({ q })}`)).json();
}

async function findFirstResult(text) {
  return (await searchText(text))[0];
}

describe('towns and ZIP codes', () => {
  test.each([
    ['dallas', 'Dallas, TX'],
    ['Dallas GA', 'Dallas, GA'],
    ['Portland, Maine', 'Portland, ME'],
    ['Portland, Mai', 'Portland, ME'],
    ['Charleston West Virginia', 'Charleston, WV'],
    ['albuq', 'Albuquerque, NM'],
    ['san ant', 'San Antonio, TX'],
    ['Pheonix', 'Phoenix, AZ'],
    ['Cincinatti OH', 'Cincinnati, OH'],
    ['Ft. Worth', 'Fort Worth, TX'],
    ['saint louis', 'St. Louis, MO'],
    ['new york', 'New York, NY'],
    ['Washington, D.C.', 'Washington, DC'],
    ['montreal qc', 'Montréal, QC'],
    ['London, ON N6A 4L9, Canada', 'London, ON'],
    ['New York City', 'New York, NY'],
    ['Tampa, FL 336', 'Tampa, FL'],
    ['7520', 'Dallas, TX 75201'],
    ['75201', 'Dallas, TX 75201'],
    ['75201-1234', 'Dallas, TX 75201'],
    ['Boston, MA 2110', 'Boston, MA 02110'],
  ])('finds "%s" as %s', async (text, address) => {
    expect(await findFirstResult(text)).toMatchObject({ address, matchedArea: null });
  });

  test.each([
    ['5333 W Kiest Blvd, Dallas, TX 75236, USA', 'Dallas, TX 75236', 'postal_code'],
    ['10001 Dealer Way Tulsa OK', 'Tulsa, OK', 'town'],
    ['12 Lake St West, Chicago, IL', 'Chicago, IL', 'town'],
    ['77 Yard Rd, Sacramneto, CA', 'Sacramento, CA', 'town'],
  ])(
    'keeps the typed address "%s" when only %s matches',
    async (address, matchedArea, coordinatePrecision) => {
      expect(await findFirstResult(address)).toMatchObject({
        address,
        matchedArea,
        coordinatePrecision,
      });
    },
  );

  test('returns the time zone', async () => {
    expect(await findFirstResult('El Paso, TX')).toMatchObject({ timeZone: 'America/Denver' });
  });

  test.each(['', '12 Bristol Ct', '12 Oak Lane', 'Xyzzyville, CA'])(
    'finds no town in "%s"',
    async (text) => {
      expect(await searchText(text)).toEqual([]);
    },
  );
});

describe('imported addresses', () => {
  test.each([
    '120 West Magnolia Avenue',
    '120 w. magnolia ave',
    '120 magn',
    '120 W Mangolia Ave',
    '120 W Magnolia Avenu',
    '120 W Magnolia Ave Enn',
    '120 W Magnolia Ave Ennis Texas',
    'Acme Towing\n120 W Magnolia Ave\nEnnis, TX 75119-1234\nUnited States',
  ])('finds the house for %j', async (text) => {
    expect(await findFirstResult(text)).toMatchObject({
      address: '120 West Magnolia Avenue, Ennis, TX 75119',
      coordinatePrecision: 'exact',
      ...WEST_OF_BRIDGE,
    });
  });

  test.each(['pena mot', 'Peña Motors Ennis', '900 NE Fifth St'])(
    'finds the business for "%s"',
    async (text) => {
      expect(await searchText(text)).toContainEqual(
        expect.objectContaining({
          name: 'Peña Motors',
          address: '900 Northeast 5th Street, Ennis, TX',
          lon: expect.closeTo(EAST_OF_BRIDGE.lon, 5),
        }),
      );
    },
  );

  test('keeps the typed suite', async () => {
    const { address } = await findFirstResult('480 W Magnolia Ave, Suite 12, Ennis, TX');

    expect(address).toBe('480 West Magnolia Avenue Suite 12, Ennis, TX');
  });

  test('puts an unknown house number at the nearest known one, with street precision', async () => {
    expect(await findFirstResult('150 W Magnolia Ave')).toMatchObject({
      address: expect.stringMatching(/^150 West Magnolia Avenue/),
      coordinatePrecision: 'street',
      ...WEST_OF_BRIDGE,
    });
  });

  test('does not offer a house for the same address in a distant town', async () => {
    const results = await searchText('120 W Magnolia Ave, Tulsa, OK');

    expect(results.map((result) => result.source)).toEqual(['town']);
  });
});

describe('the search text', () => {
  test('may be coordinates', async () => {
    expect(await searchText('32.5 N, 96.5 W')).toMatchObject([
      { source: 'coordinates', lat: 32.5, lon: -96.5 },
    ]);
  });

  test('is refused over 200 characters', async () => {
    expect(await searchText('a'.repeat(201))).toMatchObject({ code: 'invalid_request' });
  });

  test('never causes an error', async () => {
    const unit = fc.constantFrom(
      ...`'\\:*&|!()<%#, \0é𠮷`,
      '12',
      '99999999999',
      'ave',
      'TX',
      'constructor',
    );

    const property = fc.asyncProperty(fc.string({ unit }), async (text) => {
      expect(await searchText(text)).toBeInstanceOf(Array);
    });

    await fc.assert(property, { seed: 1 });
  });
});
