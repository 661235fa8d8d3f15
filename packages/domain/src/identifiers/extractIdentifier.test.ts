import fc from 'fast-check';
import { expect, test } from 'vitest';

import { extractIdentifier } from './extractIdentifier';

const VIN = '5FNRL38488B411196';

test.each([
  ['the import marker of a door label', `I${VIN}`],
  ['a Code 39 prefix', `]A0${VIN}`],
  ['a Code 128 prefix', `]C1${VIN}`],
  ['a Data Matrix prefix', `]d1${VIN}`],
  ['a QR prefix', `]Q1${VIN}`],
  ['a carriage return', `${VIN}\r`],
  ['a line feed', `${VIN}\n`],
  ['a tab', `${VIN}\t`],
  ['comma-separated fields', `${VIN},2008,ODYSSEY,NH700M`],
  ['lower case', VIN.toLowerCase()],
])('extracts the VIN from a payload with %s', (_description, payload) => {
  expect(extractIdentifier(payload)).toBe(VIN);
});

test('keeps the leading I of an identifier that is not a VIN', () => {
  expect(extractIdentifier('I-ABCD')).toBe('I-ABCD');
});

test('does not cut a VIN out of a longer identifier', () => {
  expect(extractIdentifier(`${VIN}77`)).toBe(`${VIN}77`);
});

test('extracts any VIN from any combination of framings', () => {
  const property = fc.property(
    fc.constantFrom('', ']A0', ']C1', ']d1', ']Q1'),
    fc.constantFrom('', 'I'),
    fc.stringMatching(/^[A-HJ-NPR-Z0-9]{17}$/),
    fc.constantFrom('', '\r\n', '\t', ',2008,SILVER'),
    (prefix, marker, vin, suffix) => {
      expect(extractIdentifier(prefix + marker + vin + suffix)).toBe(vin);
    },
  );

  fc.assert(property, { seed: 1 });
});

test('returns only text that the payload contains', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (payload) => {
    expect(payload.toUpperCase()).toContain(extractIdentifier(payload));
  });

  fc.assert(property, { seed: 1 });
});
