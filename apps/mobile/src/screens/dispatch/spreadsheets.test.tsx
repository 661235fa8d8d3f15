import { screen, waitFor } from '@testing-library/react-native';
import { ACCORD, ODYSSEY } from '@tiedown/dev/builders';
import {
  createCarrier,
  expectAccessibleControls,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@tiedown/dev/testing/app';
import { pickAddress } from '@tiedown/dev/testing/app/moveForm';
import { readSample } from '@tiedown/dev/testing/imports/samples';
import { MAX_SPREADSHEET_BYTES } from '@tiedown/domain';

let dispatcher, createMove, createOldMove, phone;

beforeEach(async () => {
  ({ dispatcher, createMove, createOldMove } = await createCarrier());
});

async function openScreen(name, params) {
  phone = await renderApp(dispatcher);
  await phone.navigate(name, params);
}

async function listDrafts() {
  await phone.syncNow();
  return (await dispatcher.pullChanges()).moves.filter(({ status }) => status === 'draft');
}

describe('Import moves', () => {
  async function chooseFile(bytes) {
    await openScreen('ImportMoves');
    phone.services.documentPicker.setDocument('loads.csv', bytes);
    await pressButton('Choose a file');
  }

  test('keeps a half-typed correction when its editor is closed', async () => {
    await chooseFile(readSample('auction.tsv'));
    await pressButton('Fix');
    await fillField('VIN or identifier', '1HGCM826');

    await pressButton('Close');
    await pressButton('Fix');

    expect(await screen.findByDisplayValue('1HGCM826')).toBeOnTheScreen();
  });

  test('imports a file once its questions are answered and its VIN is corrected', async () => {
    await chooseFile(readSample('auction.tsv'));

    await pressButton('Fix');
    await fillField('VIN or identifier', ACCORD.identifier);
    await pressButton('Apply');
    await fillField('Customer', 'Harbor Salvage');
    await pickAddress('Drop-off address', 'Atlanta, GA');
    expectAccessibleControls();
    await screen.findByRole('button', { name: 'Import 1 move', busy: false });
    await pressButton('Import 1 move');
    await screen.findByText('1 move imported as a draft');

    expect(await listDrafts()).toMatchObject([
      {
        customerName: 'Harbor Salvage',
        vehicles: [{ identifier: ODYSSEY.identifier }, { identifier: ACCORD.identifier }],
      },
    ]);
  });

  test('keeps imported moves in the outbox, to resend them after a restore', async () => {
    await chooseFile(readSample('broker.csv'));

    await pressButton('Import 2 moves');
    await screen.findByText(/^2 moves imported/);
    await phone.syncNow();

    const { outbox } = phone.getRuntime().store.getState().replica;
    const retainedEntry = { status: 'reconciled', item: { entity: 'move', op: 'create' } };
    expect([...outbox.values()]).toMatchObject([retainedEntry, retainedEntry]);
  });

  test('asks for the date order of pasted rows', async () => {
    await openScreen('ImportMoves');
    await fillField('Pasted rows', `VIN\tShip date\n${ACCORD.identifier}\t3/4/2027`);
    await pressButton('Preview rows');

    await pressControl('radio', 'Day first');

    expect(await screen.findByText(/Apr 3.* · 1 vehicle/)).toBeOnTheScreen();
  });

  test('names the line of a file that cannot be read', async () => {
    await chooseFile(Buffer.from(`VIN,Notes\n${ACCORD.identifier},"big`));

    expect(await screen.findByText(/^Line 2 opens a quotation mark/)).toBeOnTheScreen();
  });

  test('refuses an oversized file without uploading it', async () => {
    await chooseFile(new Uint8Array(MAX_SPREADSHEET_BYTES + 1));

    expect(await screen.findByText(/^The limit is 5 MB/)).toBeOnTheScreen();
    expect(phone.services.requests).not.toContain('POST /imports/preview');
  });
});

describe('Adding vehicles to a duplicated move', () => {
  beforeEach(async () => {
    await openScreen('MoveForm', { duplicateOfMoveId: (await createMove()).id });
  });

  test('adds pasted VINs with their year and make', async () => {
    await pressButton('Scan or paste VINs');
    await fillField('VINs', `2HGFG1B86BH501831, ${ODYSSEY.identifier}`);
    await pressButton('Add 2 vehicles');
    await pressButton('Save move');

    expect(await listDrafts()).toMatchObject([
      {
        vehicles: [
          { year: 2011, make: 'Honda' },
          { year: 2008, make: 'Honda' },
        ],
      },
    ]);
  });

  test('lists a scanned VIN after two frames', async () => {
    await phone.setPermission('camera', 'granted');
    await pressButton('Scan or paste VINs');
    await pressControl('radio', 'Camera');
    await screen.findByRole('button', { name: 'Turn torch on' });

    await phone.showBarcode(`I${ODYSSEY.identifier}`);
    await phone.showBarcode(`I${ODYSSEY.identifier}`);

    expect(await screen.findByText('2008 Honda')).toBeOnTheScreen();
  });

  test('suggests only the fields that were not typed', async () => {
    await pressButton('Add vehicle');
    await fillField('Make', 'Acura');

    await fillField('VIN', ODYSSEY.identifier);

    expect(screen.getByLabelText('Year')).toHaveDisplayValue('2008');
    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Acura');
  });

  test('warns of a VIN on another open move', async () => {
    await pressButton('Add vehicle');

    await fillField('VIN', ACCORD.identifier);

    expect(await screen.findByText(/^Also on an open move: TD-1001/)).toBeOnTheScreen();
  });
});

describe('Search', () => {
  beforeEach(async () => {
    await createOldMove({ customerName: 'Bayview Motors' });
    await createMove();
    phone = await renderApp(dispatcher);
  });

  test('opens a move that is not on the phone', async () => {
    await fillField('VIN, reference or customer', '004352');

    await pressButton(/TD-1001 · Bayview Motors/);

    await waitFor(() => expect(phone.getRoute().name).toBe('MoveReview'));
    expect(await screen.findByText('2003 Honda Accord · 004352')).toBeOnTheScreen();
  });

  test('searches only the phone while offline', async () => {
    await phone.setNetworkState('offline');

    await fillField('VIN, reference or customer', '004352');

    expect(await screen.findByText(/only the moves on this phone/)).toBeOnTheScreen();
    expect(screen.getByText(/TD-1002/)).toBeOnTheScreen();
  });
});

describe('Export', () => {
  test('shares this month’s moves', async () => {
    await createMove({ plannedDate: null });
    await openScreen('Export');

    await pressControl('radio', 'Moves');
    await screen.findByText('1 move in these dates');
    await pressButton('Share CSV file');

    const { sharedItems } = phone.services.sharing;
    await waitFor(() => expect(sharedItems).toHaveLength(1));
    expect(Buffer.from(sharedItems[0].bytes).toString()).toContain(ACCORD.identifier);
  });

  test('says when the dates have nothing to export', async () => {
    await openScreen('Export');

    expect(await screen.findByText('Nothing to export. Choose other dates.')).toBeOnTheScreen();
  });
});
