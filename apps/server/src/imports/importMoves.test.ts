import {
  ACCORD,
  ATLANTA_DROPOFF,
  buildCancelItem,
  buildLoad,
  ODYSSEY,
} from '@tiedown/dev/builders';
import { readSample } from '@tiedown/dev/testing/imports/samples';
import { createTestMove, createTestOrganisation } from '@tiedown/dev/testing/server';
import { setUpServerWithoutJobs } from '@tiedown/dev/testing/server/serverWithoutJobs';
import { importChoicesSchema, importPreviewSchema } from '@tiedown/domain';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { importMoves } from './importMoves';
import { planImport } from './planImport';
import { readSpreadsheet } from './reading/readSpreadsheet';

const BROKER = readSample('broker.csv');
const AUCTION = readSample('auction.tsv');
const AUCTION_CHOICES = { customerName: 'Harbor Salvage', dropoff: ATLANTA_DROPOFF };

const server = setUpServerWithoutJobs();
let dispatcher, admin;

beforeEach(async () => {
  ({ dispatcher, admin } = await createTestOrganisation(server));
});

/** Builds pasted rows from changes to one valid row. */
function buildText(...changes) {
  const row = {
    Order: 'L-1',
    Customer: 'Acme',
    VIN: ACCORD.identifier,
    Origin: 'Dallas, TX',
    Destination: 'Atlanta, GA',
  };
  const rows = changes.map((change) => ({ ...row, ...change }));

  return [Object.keys(rows[0]), ...rows.map(Object.values)]
    .map((cells) => cells.join('\t'))
    .join('\n');
}

// These two skip the routes' worker process, which is slow to start from TypeScript sources.
async function previewContent(content, choices = {}, { orgId } = dispatcher) {
  const spreadsheet = await readSpreadsheet({ content, sheetIndex: null });

  return importPreviewSchema.parse(
    await planImport(server, orgId, spreadsheet, importChoicesSchema.parse(choices)),
  );
}

async function importContent(content, choices = {}, user = dispatcher) {
  const spreadsheet = await readSpreadsheet({ content, sheetIndex: null });

  return importMoves(server, user, spreadsheet, importChoicesSchema.parse(choices));
}

async function listMoves() {
  return (await dispatcher.pullChanges()).moves;
}

describe('preview', () => {
  test('saves nothing', async () => {
    await previewContent(BROKER);

    expect(await listMoves()).toEqual([]);
  });

  test('reads a spreadsheet program’s export like the clean file', async () => {
    const { moves } = await previewContent(BROKER);

    const preview = await previewContent(readSample('broker-spreadsheet-export.csv'));

    expect(preview).toMatchObject({ moves, questions: [] });
  });

  test('asks for what an auction’s file lacks', async () => {
    expect(await previewContent(AUCTION)).toMatchObject({
      questions: ['customerName', 'dropoff'],
      problems: [{ line: 3, code: 'vin_forbidden_letter', value: '1HGCM82633A00435O' }],
      moves: [{ stops: [{ name: 'MA - Boston', address: expect.stringContaining('MA 02128') }] }],
    });
  });

  test('applies a corrected cell', async () => {
    const corrections = [{ line: 3, field: 'identifier', value: ACCORD.identifier }];

    expect(await previewContent(AUCTION, { corrections })).toMatchObject({
      problems: [],
      moveCount: 1,
      vehicleCount: 2,
    });
  });

  test.each([
    ['Xqzzt Yard', 'address_not_found'],
    ['Springfield', 'address_ambiguous'],
  ])('reports the address %s', async (value, code) => {
    const { problems } = await previewContent(buildText({ Origin: value }));

    expect(problems).toMatchObject([{ line: 2, code, value }]);
  });

  test('applies a corrected address to every line that has it', async () => {
    const text = buildText(
      { Destination: 'Xqzzt' },
      { Destination: 'Xqzzt', VIN: ODYSSEY.identifier },
    );

    const preview = await previewContent(text, {
      addressCorrections: [{ text: 'Xqzzt', address: ATLANTA_DROPOFF }],
    });

    expect(preview).toMatchObject({ problems: [], vehicleCount: 2 });
  });

  test('fills an order’s blank cells from its earlier line', async () => {
    const text = buildText(
      {},
      { VIN: ODYSSEY.identifier, Customer: '', Origin: '', Destination: '' },
    );

    expect(await previewContent(text)).toMatchObject({
      questions: [],
      moveCount: 1,
      vehicleCount: 2,
    });
  });

  test('gives two contacts at one address a stop each', async () => {
    const text = buildText(
      { 'Delivery email': 'ann@example.com' },
      { VIN: ODYSSEY.identifier, 'Delivery email': 'bo@example.com' },
    );

    expect((await previewContent(text)).moves[0].stops).toHaveLength(3);
  });

  test.each([
    ['the same order', {}, 'identifier_repeated'],
    ['another order', { Order: 'L-2' }, 'on_other_line'],
  ])('reports a vehicle repeated in %s', async (_case, change, code) => {
    expect((await previewContent(buildText({}, change))).problems).toMatchObject([
      { line: 3, code, detail: '2' },
    ]);
  });

  test('warns of a vehicle on another open move', async () => {
    const move = await createTestMove(dispatcher, { externalReference: 'L-0' });

    expect((await previewContent(buildText({}))).problems).toMatchObject([
      { code: 'on_open_move', detail: move.reference },
    ]);
  });

  test('warns of a new vehicle in an imported order', async () => {
    await importContent(buildText({}));

    const { problems } = await previewContent(buildText({}, { VIN: ODYSSEY.identifier }));

    expect(problems).toMatchObject([{ line: 3, code: 'reference_in_use' }]);
  });
});

describe('import', () => {
  test('refuses while a question is open', async () => {
    await expect(importContent(AUCTION)).rejects.toThrow('body.choices.customerName is required');
  });

  test('leaves out a line with an error', async () => {
    await importContent(AUCTION, AUCTION_CHOICES);

    expect(await listMoves()).toMatchObject([
      { customerName: 'Harbor Salvage', vehicles: [{ stockNumber: '40112233' }] },
    ]);
  });

  test('leaves out a skipped line', async () => {
    expect(await importContent(BROKER, { skippedLines: [4] })).toMatchObject({
      moveCount: 1,
      vehicleCount: 2,
    });
  });

  test('splits an order that is over the vehicle limit', async () => {
    const text = buildText(...buildLoad(101).map(({ identifier }) => ({ VIN: identifier })));

    expect(await importContent(text)).toMatchObject({ moveCount: 2, vehicleCount: 101 });
  });

  test.each([
    ['order numbers', BROKER],
    ['no order numbers', AUCTION],
  ])('creates nothing from a repeated file with %s', async (_case, content) => {
    await importContent(content, AUCTION_CHOICES);

    expect(await importContent(content, AUCTION_CHOICES)).toEqual({
      moveCount: 0,
      vehicleCount: 0,
      plans: [],
    });
  });

  test('creates each move once under concurrent imports', async () => {
    await Promise.all(
      times(12, (index) => importContent(BROKER, {}, index % 2 ? admin : dispatcher)),
    );

    expect(await listMoves()).toHaveLength(2);
  });

  test('imports a cancelled order again', async () => {
    await importContent(buildText({}));
    await dispatcher.applyItems([buildCancelItem((await listMoves())[0].id)]);

    expect(await importContent(buildText({}))).toMatchObject({ moveCount: 1 });
  });

  test('ignores another organisation’s moves', async () => {
    await importContent(buildText({}), {}, (await createTestOrganisation(server)).dispatcher);

    expect(await previewContent(buildText({}))).toMatchObject({ problems: [], moveCount: 1 });
  });

  test('remembers a corrected mapping for the same header', async () => {
    const mapping = [
      'externalReference',
      'customerName',
      'identifier',
      'pickupAddress',
      'dropoffAddress',
      'colour',
    ];
    await importContent(buildText({ Paint: 'Red' }), { mapping });

    const { moves } = await previewContent(buildText({ Order: 'L-2', Paint: 'Blue' }));

    expect(moves[0].vehicles).toMatchObject([{ colour: 'Blue' }]);
  });
});
