import { PICKUP_STOP_ID } from '../../builders';
import { createCarrier } from '../backend/backendClient';
import { createDrivenMove } from '../backend/createDrivenMove';
import { renderApp } from './renderApp';

/** Starts a driver's app, and then assigns it a move whose next stop is `stopId`. */
export async function openToday({ stopId = PICKUP_STOP_ID, settings = {}, plan = {} } = {}) {
  const carrier = await createCarrier(settings);
  const phone = await renderApp(carrier.driver);
  const move = await createDrivenMove(carrier, { stopId, plan });
  await phone.syncNow();

  return { ...phone, carrier, move };
}
