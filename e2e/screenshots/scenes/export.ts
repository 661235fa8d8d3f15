import type { NetworkState } from '@tiedown/dev/fakes/createFakeNetwork';
import {
  chooseOption,
  pressButton,
  pressExactButton,
} from '@tiedown/dev/testing/browser/interactions';
import noop from 'lodash/noop.js';
import type { Page } from 'playwright-core';

import { defineScene } from '../scene';
import { scrollToText } from '../support/dispatchScene';

function defineExportScene(
  name: string,
  runSteps: (page: Page) => Promise<unknown>,
  networkState: NetworkState = 'online',
) {
  return defineScene({
    name,
    role: 'dispatcher',
    async runSteps({ page, navigate, setNetworkState }) {
      await setNetworkState(networkState);
      await navigate('Export');
      await runSteps(page);
    },
  });
}

export default [
  defineExportScene('export', (page) => page.getByText('in these dates').waitFor()),
  defineExportScene('export-loading', (page) => scrollToText(page, 'Dates'), 'stalled'),
  defineExportScene(
    'export-error',
    (page) => page.getByText('The server has a problem').waitFor(),
    'failing',
  ),
  defineExportScene(
    'export-offline',
    (page) => page.getByText('Exporting needs').waitFor(),
    'offline',
  ),
  {
    ...defineExportScene('export-empty', (page) => page.getByText('Nothing to export').waitFor()),
    createData: () => null,
  },
  defineExportScene('export-saving', async (page) => {
    await page.route('**/exports/moves*', noop);
    await chooseOption(page, 'Moves');
    await pressButton(page, 'Share CSV file');
  }),
  defineExportScene('export-validation', async (page) => {
    await pressExactButton(page, 'From');
    await page.getByLabel('date', { exact: true }).fill('2099-01-01');
    await pressExactButton(page, 'OK');
    await page.getByText('The end date can’t be before').scrollIntoViewIfNeeded();
  }),
];
