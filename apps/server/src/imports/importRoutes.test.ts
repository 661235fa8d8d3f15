import { readSample } from '@tiedown/dev/testing/imports/samples';
import { createTestOrganisation } from '@tiedown/dev/testing/server';
import { getOutcome } from '@tiedown/dev/testing/server/outcomes';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { MAX_SPREADSHEET_BYTES } from '@tiedown/domain';
import { beforeEach, expect, test } from 'vitest';

const BROKER = readSample('broker.csv');

const server = setUpServerWithoutJobs();
let dispatcher, driver;

beforeEach(async () => {
  ({ dispatcher, driver } = await createTestOrganisation(server));
});

function postFile(url, content, user = dispatcher) {
  return user.sendRequest('POST', url, {
    source: { type: 'file', base64: content.toString('base64') },
  });
}

test('previews a broker’s file', async () => {
  expect((await postFile('/imports/preview', BROKER)).json()).toMatchObject({
    questions: [],
    problems: [],
    moves: [
      {
        externalReference: 'L-100',
        plannedDate: '2027-02-15',
        stops: [
          { kind: 'pickup', address: '100 Auction Way, Dallas, TX 75236' },
          { kind: 'dropoff', address: '200 Dealer Dr, Atlanta, GA 30341' },
          { kind: 'dropoff', address: '300 Frontage Rd, Jackson, MS 39211' },
        ],
        vehicles: [
          { model: 'Accord', isInoperable: false },
          { model: 'Civic', isInoperable: false },
        ],
      },
      {
        externalReference: 'L-101',
        customerName: 'Bayview Motors, Inc.',
        plannedDate: '2027-02-17',
        stops: [{ kind: 'pickup' }, { kind: 'dropoff' }],
        vehicles: [{ isInoperable: true }],
      },
    ],
  });
});

test('imports drafts with each vehicle on its own drop-off', async () => {
  await postFile('/imports', BROKER);

  const { moves } = await dispatcher.pullChanges();
  const { status, stops, vehicles } = moves.find((move) => move.externalReference === 'L-100');
  expect(status).toBe('draft');
  expect(vehicles.map((vehicle) => vehicle.dropoffStopId)).toEqual([stops[1].id, stops[2].id]);
});

test('refuses a file over the size limit', async () => {
  const response = await postFile('/imports/preview', Buffer.alloc(MAX_SPREADSHEET_BYTES + 1));

  expect(response.json()).toMatchObject({ code: 'payload_too_large', reason: 'file_too_large' });
});

test.each(['/imports/preview', '/imports'])('refuses %s to a driver', async (url) => {
  expect(getOutcome(await postFile(url, BROKER, driver))).toBe('403 forbidden');
});
