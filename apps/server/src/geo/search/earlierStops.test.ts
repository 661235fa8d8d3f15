import { ATLANTA_DROPOFF, buildEditItem, DALLAS_PICKUP } from '@tiedown/dev/builders';
import {
  createTestMove,
  createTestOrganisation,
  startTestServer,
  waitForJobs,
} from '@tiedown/dev/testing/server';
import { beforeAll, beforeEach, expect, test } from 'vitest';

let server, dispatcher, driver;

beforeAll(async () => {
  server = await startTestServer();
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

const CONTACT = {
  contactName: 'Rita Vance',
  contactPhone: '214-555-0100',
  contactEmail: 'rita@example.com',
};

test.each(['dallas', 'north dal', 'Nort Dalas Auction', '100 Auction Way, Dallas, Texas, USA'])(
  'an earlier stop ranks first for "%s", with the name and contact',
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

test('an earlier stop is hidden from another organisation', async () => {
  await savePickupStop(CONTACT);
  const otherOrganisation = await createTestOrganisation(server);

  expect(await searchText('North Dallas Auction', otherOrganisation.dispatcher)).toEqual([]);
});

test('an earlier stop is hidden from a driver', async () => {
  expect(await searchText('dallas', driver)).toMatchObject({ code: 'forbidden' });
});

test('an earlier stop appears once per address, with the latest contact', async () => {
  await savePickupStop(CONTACT);
  await savePickupStop({ address: '100 AUCTION WAY Dallas TX 75236', contactName: 'Omar Reyes' });

  expect(await searchText('100 auction')).toMatchObject([
    { contactName: 'Omar Reyes', contactEmail: null },
  ]);
});

test('an earlier stop keeps its contact when a later move names none', async () => {
  await savePickupStop(CONTACT);
  await savePickupStop({});

  expect(await findFirstResult('100 auction')).toMatchObject(CONTACT);
});

test('an earlier stop follows an edit of the move', async () => {
  const move = await savePickupStop({});
  const stops = [{ ...DALLAS_PICKUP, name: 'Trinity Remarketing' }, ATLANTA_DROPOFF];

  await dispatcher.applyItems([buildEditItem(move, { stops })]);
  await waitForJobs(server);

  expect(await findFirstResult('100 auction')).toMatchObject({ name: 'Trinity Remarketing' });
});

test('an earlier stop keeps a saved check-in position over later approximate ones', async () => {
  const position = { address: DALLAS_PICKUP.address, lat: 32.7, lon: -96.9 };
  await savePickupStop({ coordinatePrecision: 'town' });

  await dispatcher.sendRequest('PUT', '/geo/address-position', position);
  await savePickupStop({ coordinatePrecision: 'postal_code' });

  expect(await findFirstResult('100 auction')).toMatchObject({
    ...position,
    coordinatePrecision: 'exact',
  });
});
