import { ACCORD, PICKUP_STOP_ID } from '@tiedown/dev/builders';
import type { Move } from '@tiedown/domain';

import { defineScene, type Scene } from '../scene';

/** Starts with a check-in, a scan and a condition report that were saved offline. */
export function defineUnsyncedScene(name: string, runSteps: Required<Scene<Move>>['runSteps']) {
  return defineScene({
    name,
    role: 'driver',
    createData: ({ createMove }) => createMove(),
    async runSteps(context, move) {
      const { page, navigate, setNetworkState, showBarcode } = context;

      await setNetworkState('offline');
      await navigate('Stop', { moveId: move.id, stopId: PICKUP_STOP_ID });
      await page.getByRole('button', { name: 'Check in' }).click();
      await page.getByRole('button', { name: 'Scan next vehicle' }).click();
      await page.getByText('Point at the door label').waitFor();
      await showBarcode(ACCORD.identifier);
      await page.getByRole('button', { name: 'Save condition' }).click();
      await page.getByText('Swipe to depart').waitFor();

      await runSteps(context, move);
    },
  });
}
