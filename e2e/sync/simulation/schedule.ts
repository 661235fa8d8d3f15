import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

export const PHONE_ROLES = ['driver', 'dispatcher', 'driver', 'dispatcher', 'driver'] as const;

const MAX_SKEW_MS = 30 * millisecondsInDay;
const MAX_STEP_COUNT = 30;

/**
 * - `dropped`: the request never arrives.
 * - `response_lost`: the server handles the request, and the phone gets an error.
 * - `repeated`: the phone gets its answer, and a copy of the request arrives later.
 * - `late`: the phone gets an error, and the request arrives later.
 * - `unavailable`: the server answers 503.
 * - `captive_portal`: a Wi-Fi sign-in page answers 200.
 */
const FAULTS = [
  'dropped',
  'response_lost',
  'repeated',
  'late',
  'unavailable',
  'captive_portal',
] as const;
export type Fault = (typeof FAULTS)[number];

/** A `choice` selects among whatever options exist when the step runs. */
export type Step = { phoneIndex: number } & (
  | { type: 'act'; choices: number[] }
  | { type: 'sync'; faults: (Fault | null)[] }
  | { type: 'deliver_late_request'; choice: number }
  | { type: 'kill'; afterWriteCount: number }
  | { type: 'skew_clock'; skewMs: number }
  | { type: 'time_out' | 'retry_failed' | 'sign_out' | 'revoke_token' }
);

function defineStep<const Type extends string, Fields>(
  weight: number,
  type: Type,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  const arbitrary = fc
    .tuple(fc.nat(PHONE_ROLES.length - 1), fc.record<Fields>(fields))
    .map(([phoneIndex, values]) => ({ type, phoneIndex, ...values }));

  return { weight, arbitrary };
}

const choiceArbitrary = fc.noBias(fc.nat(9_999));
const faultArbitrary = fc.option(fc.constantFrom(...FAULTS), { freq: 2 });

export const scheduleArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.oneof(
    defineStep(12, 'act', { choices: fc.array(choiceArbitrary, { minLength: 1, maxLength: 4 }) }),
    defineStep(12, 'sync', { faults: fc.array(faultArbitrary, { minLength: 1, maxLength: 4 }) }),
    defineStep(2, 'deliver_late_request', { choice: choiceArbitrary }),
    defineStep(3, 'kill', { afterWriteCount: fc.noBias(fc.nat(24)) }),
    defineStep(1, 'skew_clock', { skewMs: fc.integer({ min: -MAX_SKEW_MS, max: MAX_SKEW_MS }) }),
    defineStep(1, 'time_out', {}),
    defineStep(1, 'retry_failed', {}),
    defineStep(1, 'sign_out', {}),
    defineStep(1, 'revoke_token', {}),
  ),
  { maxLength: MAX_STEP_COUNT, size: 'max' },
);

/** Returns a function that makes successive selections from the digits of one `choice`. */
export function createSelector(initialChoice: number) {
  let remainder = initialChoice;

  return <Option>(options: Option[]): Option | undefined => {
    if (options.length === 0) return undefined;

    const option = options[remainder % options.length];
    remainder = Math.floor(remainder / options.length);

    return option;
  };
}
