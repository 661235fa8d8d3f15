import { expect, test } from 'vitest';

import { formatPhone, mobilePhoneSchema } from './phone';

test.each([
  ['(214) 555-0111', '+12145550111'],
  ['2145550111', '+12145550111'],
  ['1 214.555.0111', '+12145550111'],
  ['416-555-0111', '+14165550111'],
  ['+52 55 1234 5678', '+525512345678'],
  ['+44 (0)20 7946 0958', '+442079460958'],
])('stores the mobile number %s as %s', (text, expectedPhone) => {
  expect(mobilePhoneSchema.parse(text)).toBe(expectedPhone);
});

test.each(['555-0111', '+1 214 555', '06 12 34 56 78', '214 555 0111 ext. 4', 'Ana 2145550111'])(
  'refuses %s as a mobile number',
  (text) => {
    expect(() => mobilePhoneSchema.parse(text)).toThrow('phone must be a complete number');
  },
);

test.each([
  ['+12145550111', '(214) 555-0111'],
  ['214.555.0111 x12', '(214) 555-0111 ext. 12'],
  ['+525512345678', '+52 55 1234 5678'],
])('formats %s as %s', (text, expectedText) => {
  expect(formatPhone(text)).toBe(expectedText);
});

test.each(['2145550111 (ask for Ana)', '214 555 0111 / 214 555 0112', '020 7946 0958'])(
  'leaves %s as it was written',
  (text) => {
    expect(formatPhone(text)).toBe(text);
  },
);
