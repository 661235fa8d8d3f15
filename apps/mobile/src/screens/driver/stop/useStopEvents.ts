import { findStopEvent, type StopEventType } from '@tiedown/domain';

import { useServices } from '@/context/ServicesContext';
import { useSubmit } from '@/hooks/useSubmit';

import type { MoveStop } from '../shared/useDriverMove';

/** Only a check-in is flagged by its position, so a departure waits less for one. */
const FIX_TIMEOUTS_MS: Record<StopEventType, number> = { check_in: 5_000, departure: 1_500 };

/** Returns the writes of a stop's events. Without a GPS fix an event is saved with no position. */
export function useStopEvents({ move, stop }: MoveStop) {
  const { location } = useServices();
  const { submit, createId, getTimestamp } = useSubmit();

  async function recordEvent(type: StopEventType): Promise<void> {
    const at = getTimestamp();
    const fix = await location.getCurrentFix(FIX_TIMEOUTS_MS[type]);

    await submit('stop_event', 'create', {
      id: createId(),
      moveId: move.id,
      moveRevision: move.revision,
      stopId: stop.id,
      type,
      at,
      lat: fix?.lat,
      lon: fix?.lon,
    });
  }

  async function checkIn(): Promise<void> {
    // A driver who took the move over, or opened the stop directly, has not passed Start move.
    await location.foregroundPermission.request();
    await recordEvent('check_in');
  }

  async function undoCheckIn(): Promise<void> {
    const event = findStopEvent(move, stop.id, 'check_in');
    if (event) await submit('stop_event', 'delete', { id: event.id, moveId: move.id });
  }

  return { checkIn, undoCheckIn, recordDeparture: () => recordEvent('departure') };
}
