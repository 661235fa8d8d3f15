import { expect, test } from 'vitest';

import { listUnmetPasswordRequirements, newPasswordSchema } from './password';

test.each([
  ['blue truck', []],
  ['camión rápido 7', []],
  ['грузовик едет', []],
  ['bluetruck', ['min_length']],
  ['abababababab', ['distinct_characters']],
  ['Password123!', ['not_common']],
  ['2027tiedown', ['not_common']],
  ['1234567890', ['not_common']],
  ['', ['min_length', 'distinct_characters', 'not_common']],
])('password %j has the unmet requirements %j', (password, expectedRequirements) => {
  expect(listUnmetPasswordRequirements(password)).toEqual(expectedRequirements);
});

test('keeps the spaces around a password', () => {
  expect(newPasswordSchema.parse(' blue truck ')).toBe(' blue truck ');
});

test('refuses an oversized password without checking its requirements', () => {
  const { error } = newPasswordSchema.safeParse('1'.repeat(201));

  expect(error.issues.map((issue) => issue.code)).toEqual(['too_big']);
});
