import { PICKUP_STOP_ID } from '@tiedown/dev/builders';
import {
  createDrivenMove,
  type DrivenMoveOptions,
} from '@tiedown/dev/testing/backend/createDrivenMove';
import type { Move } from '@tiedown/domain';

import { defineScene, type Scene } from '../scene';
import { THREE_STOP_PLAN } from './driverMoves';

export const CHECKED_IN = { nextEntity: 'scan' } as const;
export const READY_TO_DEPART = { nextEntity: 'departure' } as const;

type StopOptions = Partial<DrivenMoveOptions> & { stopId?: string };

/** Starts on the Stop screen, by default at the pending pick-up of `THREE_STOP_PLAN`. */
export function defineStopScene(
  name: string,
  { stopId = PICKUP_STOP_ID, ...options }: StopOptions,
  runSteps?: Scene<Move>['runSteps'],
) {
  return defineScene({
    name,
    role: 'driver',
    createData: (carrier) =>
      createDrivenMove(carrier, { plan: THREE_STOP_PLAN, stopId, ...options }),
    async runSteps(context, move) {
      await context.navigate('Stop', { moveId: move.id, stopId });
      await context.page.getByRole('heading', { name: 'Vehicles' }).waitFor();
      await runSteps?.(context, move);
    },
  });
}
