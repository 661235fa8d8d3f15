import fc from 'fast-check';

/** Text that breaks encoders, SQL patterns, URLs, headers, markup and property lookups. */
const SPECIAL_TEXTS = [
  '',
  ' ',
  '\0',
  '\uD800',
  '\uDFFF\uD800',
  '\u202E',
  '🚚',
  'İß',
  '\r\nBcc: a@example.com',
  '%',
  '_',
  '\\',
  "'",
  '"',
  '{"}',
  ':* & !',
  '<b>',
  '../..',
  '__proto__',
  'constructor',
  'x'.repeat(190),
  'é'.repeat(4_900),
];

const SPECIAL_NUMBERS = [
  0,
  -1,
  0.5,
  90,
  -180,
  5e-324,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53,
  1e308,
];

/** Values that one of JavaScript and PostgreSQL accepts, and the other may not. */
const SPECIAL_TIMES = [
  '0000-01-01',
  '1900-01-01',
  '2027-02-30',
  '9999-12-31',
  '1900-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59-23:59',
  '2027-01-01T23:59:60Z',
  '+05:30',
  'US/Pacific-New',
  'SystemV/AST4',
  'infinity',
];

const textArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...SPECIAL_TEXTS), weight: 3 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);

const replacementArbitrary = fc
  .oneof(
    textArbitrary,
    fc.constantFrom(...SPECIAL_NUMBERS),
    fc.constantFrom(...SPECIAL_TIMES),
    fc.constantFrom(undefined, null, [], {}),
    fc.jsonValue(),
    fc.uuid(),
  )
  .map((replacement) => ({ replacement, mutateValue: () => replacement }));

const suffixArbitrary = textArbitrary.map((suffix) => ({
  suffix,
  mutateValue: (value: unknown) => (typeof value === 'string' ? value + suffix : [value, suffix]),
}));

const truncationArbitrary = fc.nat(99).map((keptPercent) => ({
  keptPercent,
  mutateValue(value: unknown) {
    const content = Buffer.isBuffer(value) ? value : Buffer.from(String(value));
    const truncated = content.subarray(0, (content.length * keptPercent) / 100);

    return Buffer.isBuffer(value) ? truncated : truncated.toString();
  },
}));

/** A change to one value of a valid request. Its other field describes it in a failure report. */
export const mutationArbitrary = fc.noBias(
  fc.oneof(
    { arbitrary: replacementArbitrary, weight: 5 },
    { arbitrary: suffixArbitrary, weight: 3 },
    { arbitrary: truncationArbitrary, weight: 1 },
  ),
);
