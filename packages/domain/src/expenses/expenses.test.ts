import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getCurrencyDecimalPlaces } from '../model/currency';
import { getMaxAmountMinor } from '../model/expense';
import { formatDecimalAmount, parseAmount } from './amounts';
import { calculateExpenseTotals } from './totals';

const PROPERTY_OPTIONS = { seed: 20270108 };

const moneyArbitrary = fc.constantFrom('USD', 'JPY', 'KWD').chain((currency) =>
  fc.record({
    currency: fc.constant(currency),
    amountMinor: fc.integer({ min: 1, max: getMaxAmountMinor(currency) }),
  }),
);

describe('parseAmount', () => {
  test.each([
    ['1,234.50', 'USD', 123450],
    ['$40', 'USD', 4000],
    ['25,50', 'USD', 2550],
    ['19.99', 'USD', 1999],
    ['1.15', 'USD', 115],
    ['.5', 'USD', 50],
    ['40.', 'USD', 4000],
    [' 40 usd ', 'USD', 4000],
    ['1,000,000.00', 'USD', 100_000_000],
    ['$ 30', 'CAD', 3000],
    ['1.234,50 €', 'EUR', 123450],
    ['1\u202F234,5', 'EUR', 123450],
    ['1,234', 'JPY', 1234],
    ['0.125', 'KWD', 125],
  ])('reads "%s" in %s as %d minor units', (text, currency, amountMinor) => {
    expect(parseAmount(text, currency)).toEqual({ status: 'valid', amountMinor });
  });

  test.each([
    [' ', 'USD', 'amount_empty'],
    ['0', 'USD', 'amount_not_positive'],
    ['0.00', 'USD', 'amount_not_positive'],
    ['-5', 'USD', 'amount_not_positive'],
    ['$-5', 'USD', 'amount_not_positive'],
    ['1,000,000.01', 'USD', 'amount_too_large'],
    ['99999999999999999999999', 'USD', 'amount_too_large'],
    ['12.3456', 'USD', 'amount_too_many_decimals'],
    ['0.125', 'USD', 'amount_too_many_decimals'],
    ['12.5', 'JPY', 'amount_too_many_decimals'],
    ['1,234', 'USD', 'amount_ambiguous'],
    ['1.234', 'EUR', 'amount_ambiguous'],
    ['1,234', 'KWD', 'amount_ambiguous'],
    ['€40', 'USD', 'amount_other_currency'],
    ['40 CAD', 'USD', 'amount_other_currency'],
    ['forty', 'USD', 'amount_malformed'],
    ['1e3', 'USD', 'amount_malformed'],
    ['1,23,4', 'USD', 'amount_malformed'],
    ['25 50', 'USD', 'amount_malformed'],
    ['.', 'USD', 'amount_malformed'],
  ])('refuses "%s" in %s as %s', (text, currency, reason) => {
    expect(parseAmount(text, currency)).toEqual({ status: 'refused', reason });
  });

  test('reads back every amount that formatDecimalAmount writes', () => {
    const property = fc.property(moneyArbitrary, ({ amountMinor, currency }) => {
      const text = formatDecimalAmount(amountMinor, currency);

      expect(parseAmount(text, currency)).toEqual({ status: 'valid', amountMinor });
    });

    fc.assert(property, {
      ...PROPERTY_OPTIONS,
      examples: [[{ amountMinor: 1250, currency: 'KWD' }]],
    });
  });

  test.each(['en-US', 'de-DE', 'fr-FR'])('never misreads an amount written for %s', (locale) => {
    const property = fc.property(moneyArbitrary, ({ amountMinor, currency }) => {
      const minimumFractionDigits = getCurrencyDecimalPlaces(currency);
      const text = new Intl.NumberFormat(locale, { minimumFractionDigits }).format(
        formatDecimalAmount(amountMinor, currency),
      );

      expect(parseAmount(text, currency)).toBeOneOf([
        { status: 'valid', amountMinor },
        { status: 'refused', reason: 'amount_ambiguous' },
      ]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('accepts only whole minor units within the limit, whatever is typed', () => {
    const property = fc.property(fc.stringMatching(/^[\d,. $-]{0,12}$/), (text) => {
      const { status, amountMinor } = parseAmount(text, 'USD');
      fc.pre(status === 'valid');

      expect(Number.isInteger(amountMinor)).toBe(true);
      expect(amountMinor).toBeGreaterThan(0);
      expect(amountMinor).toBeLessThanOrEqual(getMaxAmountMinor('USD'));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('calculateExpenseTotals', () => {
  test('sums each currency separately', () => {
    const totals = calculateExpenseTotals([
      { amountMinor: 4000, currency: 'USD', status: 'submitted' },
      { amountMinor: 3000, currency: 'CAD', status: 'submitted' },
      { amountMinor: 2550, currency: 'USD', status: 'approved' },
    ]);

    expect(totals).toEqual([
      { amountMinor: 6550, currency: 'USD' },
      { amountMinor: 3000, currency: 'CAD' },
    ]);
  });

  test('leaves out rejected expenses', () => {
    const totals = calculateExpenseTotals([
      { amountMinor: 4000, currency: 'USD', status: 'submitted' },
      { amountMinor: 2550, currency: 'USD', status: 'rejected' },
      { amountMinor: 3000, currency: 'CAD', status: 'rejected' },
    ]);

    expect(totals).toEqual([{ amountMinor: 4000, currency: 'USD' }]);
  });
});
