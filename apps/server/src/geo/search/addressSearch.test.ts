import { ATLANTA_DROPOFF, buildEditItem, DALLAS_PICKUP } from '@tiedown/dev/builders';
import {
  EAST_OF_BRIDGE,
  LOW_BRIDGE_PBF_PATH,
  WEST_OF_BRIDGE,
} from '@tiedown/dev/testing/geo/lowBridge';
import { importTestExtract } from '@tiedown/dev/testing/geo/testExtracts';
import {
  createTestMove,
  createTestOrganisation,
  startTestServer,
  waitForJobs,
} from '@tiedown/dev/testing/server';
import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

let server, dispatcher, driver;

beforeAll(async () => {
  server = await startTestServer();
  await importTestExtract(server, LOW_BRIDGE_PBF_PATH);
  return server.close;
});

beforeEach(async () => {
  ({ dispatcher, driver } = await createTestOrganisation(server));
});

async function searchText(q, user = dispatcher) {
  return (await user.sendRequest('GET', `/geo/search?${new URLSearchParams({ q })}`)).json();
}

async function findFirstResult(text) {
  return (await searchText(text))[0];
}

async function savePickupStop(fields) {
  const move = await createTestMove(dispatcher, {
    stops: [{ ...DALLAS_PICKUP, ...fields }, ATLANTA_DROPOFF],
  });
  await waitForJobs(server);

  return move;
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

describe('earlier stops', () => {
  const CONTACT = {
    contactName: 'Rita Vance',
    contactPhone: '214-555-0100',
    contactEmail: 'rita@example.com',
  };

  test.each(['dallas', 'north dal', 'Nort Dalas Auction', '100 Auction Way, Dallas, Texas, USA'])(
    'ranks first for "%s", with the name and contact',
    async (text) => {
      await savePickupStop(CONTACT);

      expect(await findFirstResult(text)).toMatchObject({
        source: 'earlier_stop',
        name: DALLAS_PICKUP.name,
        address: DALLAS_PICKUP.address,
        ...CONTACT,
      });
    },
  );

  test('are hidden from another organisation', async () => {
    await savePickupStop(CONTACT);
    const other = await createTestOrganisation(server);

    expect(await searchText('North Dallas Auction', other.dispatcher)).toEqual([]);
  });

  test('are hidden from a driver', async () => {
    expect(await searchText('dallas', driver)).toMatchObject({ code: 'forbidden' });
  });

  test('appear once per address, with the latest contact', async () => {
    await savePickupStop(CONTACT);
    await savePickupStop({ address: '100 AUCTION WAY Dallas TX 75236', contactName: 'Omar Reyes' });

    expect(await searchText('100 auction')).toMatchObject([
      { contactName: 'Omar Reyes', contactEmail: null },
    ]);
  });

  test('keep their contact when a later move names none', async () => {
    await savePickupStop(CONTACT);
    await savePickupStop({});

    expect(await findFirstResult('100 auction')).toMatchObject(CONTACT);
  });

  test('follow an edit of the move', async () => {
    const move = await savePickupStop({});
    const stops = [{ ...DALLAS_PICKUP, name: 'Trinity Remarketing' }, ATLANTA_DROPOFF];

    await dispatcher.applyItems([buildEditItem(move, { stops })]);
    await waitForJobs(server);

    expect(await findFirstResult('100 auction')).toMatchObject({ name: 'Trinity Remarketing' });
  });

  test('keep a saved check-in position over later approximate ones', async () => {
    const position = { address: DALLAS_PICKUP.address, lat: 32.7, lon: -96.9 };
    await savePickupStop({ coordinatePrecision: 'town' });

    await dispatcher.sendRequest('PUT', '/geo/address-position', position);
    await savePickupStop({ coordinatePrecision: 'postal_code' });

    expect(await findFirstResult('100 auction')).toMatchObject({
      ...position,
      coordinatePrecision: 'exact',
    });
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
