// A native picker uses the phone's current time zone, which a Date's local fields may not.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

import { getPhoneTimeZone } from '@/formatting';

/** Returns the instant at which a native picker shows the local fields of `date`. */
export function toNativeDate(date: Date): Date {
  return fromZonedTime(date, getPhoneTimeZone());
}

/** Returns a date whose local fields are those that a native picker shows at `instant`. */
export function fromNativeDate(instant: Date): Date {
  return toZonedTime(instant, getPhoneTimeZone());
}
