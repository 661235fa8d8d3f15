import { expect, test } from 'vitest';

import { validateIdentifier } from './validateIdentifier';

test('accepts a VIN with a correct check digit', () => {
  expect(validateIdentifier('1HGCM82633A004352', 'vin')).toEqual({ status: 'valid' });
});

test('accepts X as a check digit', () => {
  expect(validateIdentifier('1HGCM826X3A004302', 'vin')).toEqual({ status: 'valid' });
});

test('ignores letter case and surrounding spaces', () => {
  expect(validateIdentifier(' 1hgcm82633a004352 ', 'vin')).toEqual({ status: 'valid' });
});

test('warns about a failed check digit without blocking', () => {
  expect(validateIdentifier('1HGCM82643A004352', 'vin').status).toBe('check_digit_warning');
});

test.each([
  ['1HGCM82633A00435I', 'vin_forbidden_letter'],
  ['1HGCM82633A00435O', 'vin_forbidden_letter'],
  ['1HGCM82633A00435Q', 'vin_forbidden_letter'],
  ['1HGCM826-3A004352', 'vin_character'],
  ['1HGCM82633A00435', 'vin_length'],
  ['1HGCM82633A0043521', 'vin_length'],
  ['', 'vin_length'],
])('rejects the VIN "%s" with reason %s', (vin, reason) => {
  expect(validateIdentifier(vin, 'vin')).toEqual({ status: 'format_error', reason });
});

test.each([
  [2, 'format_error'],
  [3, 'valid'],
  [30, 'valid'],
  [31, 'format_error'],
])('gives a hull number of %i characters the status %s', (length, expectedStatus) => {
  expect(validateIdentifier('O'.repeat(length), 'hull').status).toBe(expectedStatus);
});
