import { expect, test } from 'vitest';

import { timestampSchema } from './fields';

test.each(['2999-12-31T23:00:00-06:00', '1900-01-01T00:00:00+06:00'])(
  'refuses %s, whose year in UTC no phone would accept in a pull',
  (timestamp) => {
    expect(() => timestampSchema.parse(timestamp)).toThrow('year must be from 1900 to 2999');
  },
);
