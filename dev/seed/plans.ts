import { randomUUID } from 'node:crypto';

import { estimateRoadLeg, findTimeZone, type MovePlan, movePlanSchema } from '@tiedown/domain';
import { addHours, addSeconds, formatISO, startOfHour } from 'date-fns';

import type { Scenario } from './scenarios';
import { type Site, SITES } from './sites';

const DWELL_HOURS = 1;
const WINDOW_HOURS = 4;

function buildStops(sites: Site[], startTime: Date) {
  let arrivalTime = startTime;

  return sites.map((site, index) => {
    const previousSite = sites[index - 1];
    if (previousSite) {
      const { durationS } = estimateRoadLeg(previousSite, site);
      arrivalTime = addSeconds(addHours(arrivalTime, DWELL_HOURS), durationS);
    }
    const windowStart = startOfHour(arrivalTime);

    return {
      ...site,
      id: randomUUID(),
      seq: index + 1,
      kind: previousSite ? 'dropoff' : 'pickup',
      timeZone: findTimeZone(site),
      contactPhone: `+1 214 555 015${index}`,
      contactEmail: previousSite ? 'receiving@customer.test' : null,
      windowStart: windowStart.toISOString(),
      windowEnd: addHours(windowStart, WINDOW_HOURS).toISOString(),
    };
  });
}

export function buildScenarioPlan(
  scenario: Scenario,
  driverId: string | null,
  startTime: Date,
): MovePlan {
  const stops = buildStops(
    scenario.sites.map((siteName) => SITES[siteName]),
    startTime,
  );
  const [pickupStop, ...dropoffStops] = stops;

  return movePlanSchema.parse({
    id: randomUUID(),
    customerName: scenario.customerName,
    customerPhone: '+1 214 555 0142',
    plannedDate: formatISO(startTime, { representation: 'date' }),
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
