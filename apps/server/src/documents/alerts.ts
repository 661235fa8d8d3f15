import { countNewMarks, type StopRecord, type VehicleOutcome } from '@tiedown/domain';

import { formatAbsenceReason, formatCount } from './formatting';
import { OUTCOME_CHIPS, type Tone } from './labels';

interface Alert {
  text: string;
  tone: Tone;
}

const IRREGULAR_OUTCOMES: VehicleOutcome[] = ['refused', 'not_picked_up', 'not_delivered'];

/** Lists what a reader must not miss: new damage, irregular outcomes and a missing signature. */
export function listAlerts({ vehicles, absence }: StopRecord): Alert[] {
  const damagedCount = vehicles.filter((vehicle) => countNewMarks(vehicle) > 0).length;
  const alerts: Alert[] = [];

  if (damagedCount > 0) {
    alerts.push({ text: `New damage on ${formatCount(damagedCount, 'vehicle')}`, tone: 'danger' });
  }

  for (const outcome of IRREGULAR_OUTCOMES) {
    const count = vehicles.filter((vehicle) => vehicle.outcome === outcome).length;
    const { label, tone } = OUTCOME_CHIPS[outcome];
    const text = `${formatCount(count, 'vehicle')} ${label.toLowerCase()}`;
    if (count > 0) alerts.push({ text, tone });
  }

  if (absence) {
    alerts.push({
      text: `Subject to inspection: ${formatAbsenceReason(absence)}`,
      tone: 'warning',
    });
  }

  return alerts;
}
