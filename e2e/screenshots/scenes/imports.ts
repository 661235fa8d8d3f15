import { ACCORD, ODYSSEY } from '@tiedown/dev/builders';
import type { BrowserPhone } from '@tiedown/dev/testing/browser';
import { readSample } from '@tiedown/dev/testing/imports/samples';

import { defineScene } from '../scene';

type RunSteps = (phone: BrowserPhone) => Promise<void>;

const FLAWED_ROWS = Buffer.from(
  `Order,Customer,VIN,Origin,Destination,Ship date
  L-99,Lakeside Auto Group,${ACCORD.identifier},75236,30341,3/4/2027
  L-102,Lakeside Auto Group,${ODYSSEY.identifier},Springfield,30341,3/4/2027`,
);

function defineImportScene(name: string, buffer: Buffer, runSteps: RunSteps) {
  return defineScene({
    name,
    role: 'dispatcher',
    createData: ({ createOldMove }) => createOldMove({ externalReference: 'L-99' }),
    async runSteps(phone) {
      await phone.navigate('ImportMoves');
      const fileChooser = phone.page.waitForEvent('filechooser');
      await phone.page.getByRole('button', { name: 'Choose a file' }).click();
      await (
        await fileChooser
      ).setFiles({ name: 'Weekly loads.csv', mimeType: 'text/csv', buffer });
      await runSteps(phone);
    },
  });
}

function definePasteScene(name: string, networkState: 'offline' | 'stalled') {
  return defineScene({
    name,
    role: 'dispatcher',
    async runSteps({ page, navigate, setNetworkState }) {
      await navigate('ImportMoves');
      await setNetworkState(networkState);
      await page.getByLabel('Pasted rows').fill(ACCORD.identifier);
      await page.getByRole('button', { name: 'Preview rows' }).click();
    },
  });
}

function defineVinListScene(name: string, runSteps: RunSteps) {
  return defineScene({
    name,
    role: 'dispatcher',
    createData: ({ createMove }) => createMove(),
    async runSteps(phone, move) {
      await phone.navigate('MoveForm', { duplicateOfMoveId: move.id });
      await phone.page.getByRole('button', { name: 'Scan or paste VINs' }).click();
      await runSteps(phone);
    },
  });
}

function defineSearchScene(name: string, networkState: 'online' | 'offline', expectedText: RegExp) {
  return defineScene({
    name,
    role: 'dispatcher',
    async createData({ createMove, createOldMove }) {
      await createOldMove({ externalReference: 'L-100' });
      await createOldMove({ vehicles: [ACCORD, ODYSSEY] });
      await createMove();
    },
    async runSteps({ page, setNetworkState }) {
      await setNetworkState(networkState);
      await page.getByLabel('VIN, reference or customer').fill('004352');
      await page.getByText(expectedText).waitFor();
    },
  });
}

export default [
  defineScene({
    name: 'import',
    role: 'dispatcher',
    runSteps: ({ navigate }) => navigate('ImportMoves'),
  }),
  definePasteScene('import-loading', 'stalled'),
  definePasteScene('import-offline', 'offline'),
  defineImportScene('import-preview', readSample('broker.csv'), ({ page }) =>
    page.getByText('Import 2 moves').waitFor(),
  ),
  defineImportScene('import-questions', readSample('auction.tsv'), ({ page }) =>
    page.getByText('Line 3').waitFor(),
  ),
  defineImportScene('import-columns', readSample('auction.tsv'), ({ page }) =>
    page.getByRole('button', { name: /Columns/ }).click(),
  ),
  defineImportScene('import-fix', readSample('auction.tsv'), ({ page }) =>
    page.getByRole('button', { name: 'Fix' }).click(),
  ),
  defineImportScene('import-problems', FLAWED_ROWS, async ({ page }) => {
    await page.getByRole('radio', { name: 'Month first' }).click();
    await page.getByRole('tab', { name: 'To check 1' }).waitFor();
  }),
  defineImportScene('import-duplicates', FLAWED_ROWS, async ({ page }) => {
    await page.getByRole('button', { name: 'Skip line' }).first().click();
    await page.getByRole('radio', { name: 'Month first' }).waitFor({ state: 'detached' });
  }),
  defineImportScene('import-refused', Buffer.from('%PDF-1.7'), ({ page }) =>
    page.getByText('This can’t be imported').waitFor(),
  ),
  defineVinListScene('vin-list', ({ page }) =>
    page
      .getByLabel('VINs', { exact: true })
      .fill([ACCORD.identifier, ODYSSEY.identifier, '1HGCM82633A00435O'].join('\n')),
  ),
  defineVinListScene('vin-list-camera', async ({ page, showBarcode }) => {
    await page.getByRole('radio', { name: 'Camera' }).click();
    await page.getByRole('button', { name: 'Turn torch on' }).waitFor();
    await showBarcode(ODYSSEY.identifier);
    await showBarcode(ODYSSEY.identifier);
    await page.getByText('Add 1 vehicle').waitFor();
  }),
  defineVinListScene('vin-list-denied', async ({ page, setPermission }) => {
    await setPermission('camera', 'denied');
    await page.getByRole('radio', { name: 'Camera' }).click();
  }),
  defineSearchScene('search-history', 'online', /TD-1001/),
  defineSearchScene('search-history-offline', 'offline', /only the moves on this phone/),
  defineScene({
    name: 'export',
    role: 'dispatcher',
    async runSteps({ page, navigate }) {
      await navigate('Export');
      await page.getByText(/in these dates/).waitFor();
    },
  }),
  defineScene({
    name: 'export-offline',
    role: 'dispatcher',
    async runSteps({ navigate, setNetworkState }) {
      await setNetworkState('offline');
      await navigate('Export');
    },
  }),
];
