/** Constructing an Intl formatter is slow on Hermes, and a list formats many times in one render. */
const CACHE_DURATION_MS = 1_000;

let cache: { timeZone: string; readAtMs: number } | undefined;

/**
 * Returns the phone's current IANA time zone. Drivers cross time zones with the app running, and on
 * Hermes the local fields of a `Date` stay in the time zone in which the process started.
 */
export function getPhoneTimeZone(): string {
  if (!cache || Math.abs(Date.now() - cache.readAtMs) >= CACHE_DURATION_MS) {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    cache = { timeZone, readAtMs: Date.now() };
  }

  return cache.timeZone;
}
