import { estimateRoadLeg, findTimeZone, type StopKind } from '@tiedown/domain';
import { addHours, addSeconds, max, min, startOfHour } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

import type { Scenario } from './scenarios';
import { type Site, SITES } from './sites';

// Local times at a site.
const OPENING_TIME = '08:00';
const FIRST_ARRIVAL_TIME = '08:12';
const LAST_ARRIVAL_TIME = '14:00';
const CLOSING_TIME = '17:00';
const AFTER_HOURS_ARRIVAL_TIME = '20:35';

const DWELL_HOURS = 1;
const MIN_WINDOW_HOURS = 3;

export interface ScheduledVisit {
  site: Site;
  arrivalTime: Date;
}

export function formatSiteDate(site: Site, time: Date): string {
  return formatInTimeZone(time, findTimeZone(site), 'yyyy-MM-dd');
}

/** Returns `localTime` on the day that it is at `site` at `time`. */
function setSiteTime(site: Site, time: Date, localTime: string): Date {
  return fromZonedTime(`${formatSiteDate(site, time)} ${localTime}`, findTimeZone(site));
}

function deferToOpeningHours(site: Site, time: Date): Date {
  const arrivalDay = time > setSiteTime(site, time, LAST_ARRIVAL_TIME) ? addHours(time, 12) : time;

  return max([time, setSiteTime(site, arrivalDay, FIRST_ARRIVAL_TIME)]);
}

/** The opening hours. A pick-up's are widened to include an arrival outside them. */
export function buildWindow({ site, arrivalTime }: ScheduledVisit, kind: StopKind) {
  const openingTime = setSiteTime(site, arrivalTime, OPENING_TIME);
  const closingTime = setSiteTime(site, arrivalTime, CLOSING_TIME);
  const arrivalHour = kind === 'pickup' ? startOfHour(arrivalTime) : openingTime;

  return {
    windowStart: min([openingTime, arrivalHour]).toISOString(),
    windowEnd: max([closingTime, addHours(arrivalHour, MIN_WINDOW_HOURS)]).toISOString(),
  };
}

/** A move in progress keeps its offset, so that its truck is on the road at any time of day. */
function schedulePickup(scenario: Scenario, site: Site, now: Date): Date {
  const time = addHours(now, scenario.startOffsetHours);

  return scenario.departedStopCount === 1 ? time : deferToOpeningHours(site, time);
}

function scheduleDropoff(scenario: Scenario, site: Site, previous: ScheduledVisit): Date {
  const departureTime = addHours(previous.arrivalTime, DWELL_HOURS);
  const { durationS } = estimateRoadLeg(previous.site, site);
  const time = deferToOpeningHours(site, addSeconds(departureTime, durationS));

  return scenario.isAfterHoursDelivery ? setSiteTime(site, time, AFTER_HOURS_ARRIVAL_TIME) : time;
}

/** Returns the pick-up, then the drop-offs. */
export function scheduleVisits(scenario: Scenario, now: Date) {
  const [pickupName, ...dropoffNames] = scenario.sites;
  let visit: ScheduledVisit = {
    site: SITES[pickupName],
    arrivalTime: schedulePickup(scenario, SITES[pickupName], now),
  };
  const visits: [ScheduledVisit, ...ScheduledVisit[]] = [visit];

  for (const site of dropoffNames.map((name) => SITES[name])) {
    visit = { site, arrivalTime: scheduleDropoff(scenario, site, visit) };
    visits.push(visit);
  }

  return visits;
}
