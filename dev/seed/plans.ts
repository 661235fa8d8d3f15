import { randomUUID } from 'node:crypto';

import { findTimeZone, type MovePlan, movePlanSchema } from '@tiedown/domain';

import { type Scenario, SCENARIOS } from './scenarios';
import { buildWindow, formatSiteDate, type ScheduledVisit, scheduleVisits } from './schedule';

function buildStop(visit: ScheduledVisit, index: number) {
  const kind = index === 0 ? 'pickup' : 'dropoff';

  return {
    ...visit.site,
    ...buildWindow(visit, kind),
    id: randomUUID(),
    seq: index + 1,
    kind,
    timeZone: findTimeZone(visit.site),
    contactPhone: `+1 214 555 015${index}`,
    contactEmail: kind === 'pickup' ? 'gate@customer.test' : 'receiving@customer.test',
  };
}

export function buildScenarioPlan(
  scenario: Scenario,
  driverId: string | null,
  now: Date,
): MovePlan {
  const visits = scheduleVisits(scenario, now);
  const stops = visits.map(buildStop);
  const [pickupStop, ...dropoffStops] = stops;
  const customerIndex = SCENARIOS.findIndex(
    ({ customerName }) => customerName === scenario.customerName,
  );

  return movePlanSchema.parse({
    id: randomUUID(),
    customerName: scenario.customerName,
    customerPhone: `+1 214 555 01${60 + customerIndex}`,
    plannedDate: formatSiteDate(visits[0].site, visits[0].arrivalTime),
    driverId,
    stops,
    vehicles: scenario.vehicles.map((vehicle, index) => ({
      ...vehicle,
      id: randomUUID(),
      stockNumber: `C-${vehicle.identifier.slice(-3)}`,
      pickupStopId: pickupStop?.id,
      dropoffStopId: dropoffStops[index % dropoffStops.length]?.id,
    })),
  });
}
