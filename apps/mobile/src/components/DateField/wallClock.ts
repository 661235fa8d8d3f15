import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

/** Returns a date whose fields on the phone read as `instant` does in `timeZone`. */
export function toWallClock(instant: Date, timeZone: string | null | undefined): Date {
  return timeZone ? toZonedTime(instant, timeZone) : instant;
}

/** Returns the instant at which clocks in `timeZone` show the fields of `wallClock`. */
export function fromWallClock(wallClock: Date, timeZone: string | null | undefined): Date {
  return timeZone ? fromZonedTime(wallClock, timeZone) : wallClock;
}
