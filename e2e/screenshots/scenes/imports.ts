import { ACCORD, buildLoad, ODYSSEY } from '@tiedown/dev/builders';
import type { NetworkState } from '@tiedown/dev/fakes/createFakeNetwork';
import { readSample } from '@tiedown/dev/testing/imports/samples';

import { defineScene } from '../scene';
import type { RunSteps } from '../support/dispatchScene';

const FLAWED_ROWS = Buffer.from(
  `Order,Customer,VIN,Origin,Destination,Ship date
  L-99,Lakeside Auto Group,${ACCORD.identifier},75236,30341,3/4/2027
  L-102,Lakeside Auto Group,${ODYSSEY.identifier},Springfield,30341,3/4/2027`,
);

const LONG_ROWS = Buffer.from(
  [
    'Order,Customer,VIN,Origin,Destination',
    ...buildLoad(50).map(
      ({ identifier }, index) =>
        `PO-2027-00${index % 5},Consolidated Southeastern Auto Exchanges,${identifier},75236,87901`,
    ),
  ].join('\n'),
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

function definePasteScene(name: string, networkState: NetworkState) {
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

function defineSubmitScene(name: string, networkState: NetworkState) {
  return defineImportScene(name, readSample('broker.csv'), async ({ page, setNetworkState }) => {
    await page.getByText('Import 2 moves').waitFor();
    await setNetworkState(networkState);
    await page.getByText('Import 2 moves').click();
  });
}

export default [
  defineScene({
    name: 'import-moves',
    role: 'dispatcher',
    runSteps: ({ navigate }) => navigate('ImportMoves'),
  }),
  definePasteScene('import-moves-loading', 'stalled'),
  definePasteScene('import-moves-offline', 'offline'),
  defineImportScene('import-moves-preview', readSample('broker.csv'), ({ page }) =>
    page.getByText('Import 2 moves').waitFor(),
  ),
  defineImportScene('import-moves-questions', readSample('auction.tsv'), ({ page }) =>
    page.getByText('Line 3').waitFor(),
  ),
  defineImportScene('import-moves-columns', readSample('auction.tsv'), ({ page }) =>
    page.getByRole('button', { name: /Columns/ }).click(),
  ),
  defineImportScene('import-moves-fix', readSample('auction.tsv'), ({ page }) =>
    page.getByRole('button', { name: 'Fix' }).click(),
  ),
  defineImportScene('import-moves-validation', FLAWED_ROWS, async ({ page }) => {
    await page.getByRole('radio', { name: 'Month first' }).click();
    await page.getByRole('tab', { name: 'To check 1' }).waitFor();
    await page.getByRole('button', { name: 'Skip line' }).scrollIntoViewIfNeeded();
  }),
  defineImportScene('import-moves-duplicates', FLAWED_ROWS, async ({ page }) => {
    await page.getByRole('button', { name: 'Skip line' }).first().click();
    await page.getByRole('radio', { name: 'Month first' }).waitFor({ state: 'detached' });
  }),
  defineImportScene('import-moves-error-format', Buffer.from('%PDF-1.7'), ({ page }) =>
    page.getByText('This can’t be imported').waitFor(),
  ),
  defineImportScene('import-moves-empty', Buffer.from('Order,Customer,VIN'), ({ page }) =>
    page.getByText('There are no rows').waitFor(),
  ),
  defineImportScene('import-moves-long', LONG_ROWS, ({ page }) =>
    page.getByText('Import 5 moves').waitFor(),
  ),
  defineSubmitScene('import-moves-saving', 'stalled'),
  defineSubmitScene('import-moves-error', 'failing'),
];
