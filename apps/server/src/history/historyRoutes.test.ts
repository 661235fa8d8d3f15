import {
  ACCORD,
  buildCancelItem,
  buildCheckInItem,
  buildDepartureItem,
  buildDraftItem,
  buildEditItem,
  buildExceptionItem,
  buildExpenseItem,
  ODYSSEY,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import { createTestMove, createTestOrganisation } from '@tiedown/dev/testing/server';
import { getOutcome } from '@tiedown/dev/testing/server/outcomes';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { parse } from 'csv-parse/sync';
import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, test } from 'vitest';

const RANGE = { from: '2027-02-01', to: '2027-02-28' };

const server = setUpServerWithoutJobs();
let dispatcher, driver, move;

// Each test has a new organisation with the same move, so a leak between them fails these tests.
beforeEach(async () => {
  ({ dispatcher, driver } = await createTestOrganisation(server));
  move = await createTestMove(dispatcher, {
    driverId: driver.id,
    customerName: 'José Muñoz 100% Autos',
    externalReference: 'PO_7731',
    plannedDate: '2027-02-28',
    vehicles: [{ ...ACCORD, stockNumber: '00452' }, ODYSSEY],
  });
});

function sendQuery(path, query, user = dispatcher) {
  return user.sendRequest('GET', `${path}?${new URLSearchParams(query)}`);
}

test.each(['/moves/search', '/exports', '/exports/expenses'])(
  'refuses %s to a driver',
  async (path) => {
    expect(getOutcome(await sendQuery(path, { q: 'a', ...RANGE }, driver))).toBe('403 forbidden');
  },
);

describe('search', () => {
  async function searchIds(q, query = {}) {
    return (await sendQuery('/moves/search', { q, ...query })).json().moves.map(({ id }) => id);
  }

  test.each([
    'TD-1001',
    'td 1001',
    '1001',
    'PO_77',
    'jos',
    'MUNOZ 100%',
    '00452',
    '004352',
    '3a004352',
    ACCORD.identifier,
  ])('finds a move by %s', async (q) => {
    expect(await searchIds(q)).toEqual([move.id]);
  });

  test.each(['%', '_', 'jos%z', 'j_s', '00435_', '\\', '-', '04352'])(
    'finds nothing for %s',
    async (q) => {
      expect(await searchIds(q)).toEqual([]);
    },
  );

  test('follows an edit', async () => {
    await dispatcher.applyItems([buildEditItem(move, { customerName: 'Bayview' })]);

    expect([await searchIds('jose'), await searchIds('bayview')]).toEqual([[], [move.id]]);
  });

  test('limits results to the moves closed before a time', async () => {
    await createTestMove(dispatcher);
    await dispatcher.applyItems([buildCancelItem(move.id)]);

    expect(await searchIds('004352', { closedBefore: '2999-01-01T00:00:00Z' })).toEqual([move.id]);
  });

  test('pages through every match', async () => {
    await dispatcher.applyItems(times(24, buildDraftItem));

    const { moves, nextOffset } = (await sendQuery('/moves/search', { q: '004352' })).json();
    const laterIds = await searchIds('004352', { offset: nextOffset });

    expect(new Set([...moves.map(({ id }) => id), ...laterIds]).size).toBe(25);
  });
});

describe('export', () => {
  async function exportRows(kind, query = RANGE) {
    return parse((await sendQuery(`/exports/${kind}`, query)).body, { bom: true, columns: true });
  }

  async function addExpenses(...changes) {
    const items = changes.map((change) =>
      buildExpenseItem({ moveId: move.id, date: RANGE.from, ...change }),
    );

    for (const batch of chunk(items, 500)) await driver.applyItems(batch);
  }

  test.each([
    ['starts with a byte order mark', /^\uFEFFDate,Move,/],
    ['ends lines with CRLF', /^.*\r\n$/],
  ])('%s', async (_description, expectedPattern) => {
    const { rawPayload } = await sendQuery('/exports/expenses', RANGE);

    expect(rawPayload.toString()).toMatch(expectedPattern);
  });

  test('writes each currency with its own decimals', async () => {
    await addExpenses(
      { amountMinor: 123450, currency: 'USD' },
      { amountMinor: 900, currency: 'JPY', date: RANGE.to },
    );

    expect(await exportRows('expenses')).toMatchObject([
      { Amount: '1234.50', Currency: 'USD', Driver: driver.displayName },
      { Amount: '900', Currency: 'JPY', Customer: move.customerName },
    ]);
  });

  test('includes both ends of the range and nothing else', async () => {
    await addExpenses(
      ...['2027-01-31', RANGE.from, RANGE.to, '2027-03-01'].map((date) => ({ date })),
    );

    expect((await exportRows('expenses')).map((row) => row.Date)).toEqual([RANGE.from, RANGE.to]);
  });

  test('writes each expense once across batches', async () => {
    await addExpenses(...times(501, (index) => ({ note: `note ${index}` })));

    const notes = (await exportRows('expenses')).map((row) => row.Note);

    expect([notes.length, new Set(notes).size]).toEqual([501, 501]);
  });

  test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '＝1+1'])(
    'keeps %s from becoming a formula',
    async (note) => {
      await addExpenses({ note });

      expect(await exportRows('expenses')).toMatchObject([{ Note: `'${note}` }]);
    },
  );

  test('quotes a text with a line break', async () => {
    await addExpenses({ note: 'fuel\n=1+1' });

    expect((await sendQuery('/exports/expenses', RANGE)).body).toContain('"fuel\n=1+1"');
  });

  test('writes a row for each vehicle of a move', async () => {
    expect(await exportRows('moves')).toMatchObject([
      {
        Move: 'TD-1001',
        Status: 'Assigned',
        Identifier: ACCORD.identifier,
        'Stock number': "'00452",
      },
      {
        Move: 'TD-1001',
        Identifier: ODYSSEY.identifier,
        'Drop-off address': move.stops[1].address,
      },
    ]);
  });

  describe('of a move with nothing to load', () => {
    beforeEach(async () => {
      await driver.applyItems([buildCheckInItem({ moveId: move.id })]);
    });

    test('writes the vehicles of the edit that emptied the move', async () => {
      await dispatcher.applyItems([buildEditItem(move, { vehicles: [ODYSSEY] })]);
      await dispatcher.applyItems([
        buildEditItem({ ...move, revision: move.revision + 1 }, { vehicles: [] }),
      ]);

      expect(await exportRows('moves')).toMatchObject([
        { Status: 'In progress', Identifier: ODYSSEY.identifier, 'Vehicle status': 'Not loaded' },
      ]);
    });

    test('omits a vehicle that was removed before the other proved unavailable', async () => {
      await dispatcher.applyItems([buildEditItem(move, { vehicles: [ODYSSEY] })]);
      await driver.applyItems([
        buildExceptionItem({
          moveId: move.id,
          stopId: PICKUP_STOP_ID,
          vehicleId: ODYSSEY.id,
          reasonCode: 'vehicle_unavailable',
        }),
      ]);

      expect(await exportRows('moves')).toMatchObject([
        { Identifier: ODYSSEY.identifier, 'Vehicle status': 'Not loaded' },
      ]);
    });

    test('writes a dry run that a dispatcher closed under its driver', async () => {
      await dispatcher.applyItems([
        buildEditItem(move, { vehicles: [] }),
        buildDepartureItem({ moveId: move.id }),
      ]);

      const expectedRow = { Status: 'Dry run', Driver: driver.displayName, 'Picked up': '' };
      expect(await exportRows('moves')).toMatchObject([expectedRow, expectedRow]);
    });
  });

  test('dates an unplanned move by its creation in the given time zone', async () => {
    const changes = { plannedDate: null, createdAt: '2027-03-01T03:00:00Z' };
    await server.database.updateTable('moves').set(changes).where('id', '=', move.id).execute();

    const [row] = await exportRows('moves', { ...RANGE, timeZone: 'America/Chicago' });

    expect(row.Created).toBe('2027-02-28 21:00');
  });

  test('counts the expenses and moves of a range', async () => {
    await addExpenses({}, {});

    expect((await sendQuery('/exports', RANGE)).json()).toEqual({ expenses: 2, moves: 1 });
  });

  test('refuses a reversed range', async () => {
    expect(getOutcome(await sendQuery('/exports/moves', { from: RANGE.to, to: RANGE.from }))).toBe(
      '400 invalid_request',
    );
  });
});
