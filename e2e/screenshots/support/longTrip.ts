import {
  buildExceptionItem,
  buildPing,
  buildVisitItems,
  PICKUP_STOP_ID,
} from '@tiedown/dev/builders';
import type { Carrier } from '@tiedown/dev/testing/browser';

import { LONG_PLAN } from './driverMoves';

/** A driver with a 40-character name has left the first of 50 stops, and reported a delay. */
export async function createLongTrip({ admin, createMove, driver }: Carrier) {
  const move = await createMove(LONG_PLAN);
  const description = 'The gate is locked and nobody answers at the office. '.repeat(8);

  await admin.api.patch(`/users/${driver.id}`, {
    displayName: 'Maximiliano Fernández de Córdoba Ramírez',
  });
  await driver.applyItems([
    ...buildVisitItems(move, PICKUP_STOP_ID),
    buildExceptionItem({ moveId: move.id, type: 'delay', description }),
  ]);
  await driver.sendPings([buildPing({ moveId: move.id })]);
}
