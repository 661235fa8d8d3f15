import { act, screen, waitFor } from '@testing-library/react-native';

import { PICKUP_STOP_ID } from '../../builders';
import { createCarrier } from '../backend/backendClient';
import { createDrivenMove, type DrivenMoveOptions } from '../backend/createDrivenMove';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

/** Starts a driver's app on the Stop screen of a new move, by default at its pick-up. */
export async function openStop({
  stopId = PICKUP_STOP_ID,
  ...options
}: Partial<DrivenMoveOptions> & { stopId?: string } = {}) {
  const carrier = await createCarrier();
  const move = await createDrivenMove(carrier, { ...options, stopId });
  const app = await renderApp(carrier.driver);
  await app.navigate('Stop', { moveId: move.id, stopId });

  return {
    ...app,
    carrier,
    move,

    async openCamera() {
      await pressButton('Scan next vehicle');
      await waitFor(() => {
        screen.getByText('Point at the door label or windshield');
        if (!app.services.camera.isActive()) throw new Error('The BarcodeView is not mounted');
      });
    },

    /** Delivers camera frames with no pause between them. */
    showFrames: (payloads: string[]) =>
      act(() => {
        payloads.forEach((payload) => app.services.camera.showBarcode(payload));
        return Promise.resolve();
      }),

    /** Syncs, and returns the move as the dispatcher receives it. */
    async getSyncedMove() {
      await app.syncNow();

      return carrier.dispatcher.getMove(move.id);
    },
  };
}
