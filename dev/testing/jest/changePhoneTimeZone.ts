import { afterEach, beforeEach, jest } from '@jest/globals';

/**
 * Moves the phone to `timeZone` for each test of the enclosing block, as Hermes sees it: Intl
 * follows, and the local fields of a `Date` do not. Requires fake timers.
 */
export function changePhoneTimeZone(timeZone: string): void {
  const options = { ...new Intl.DateTimeFormat().resolvedOptions(), timeZone };
  const spyOnOptions = () => jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  const expireCachedTimeZone = () => jest.setSystemTime(Date.now() + 1_000);

  beforeEach(() => {
    spyOnOptions().mockReturnValue(options);
    expireCachedTimeZone();
  });

  afterEach(() => {
    spyOnOptions().mockRestore();
    expireCachedTimeZone();
  });
}
