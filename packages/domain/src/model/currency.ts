import currencyCodes from 'currency-codes';
import { z } from 'zod';

import { describeIssue } from './fields';

const DECIMAL_PLACES_BY_CURRENCY = new Map(
  currencyCodes.data.map((currency) => [currency.code, currency.digits]),
);

/** The ISO 4217 codes, in alphabetical order. */
export const CURRENCIES = [...DECIMAL_PLACES_BY_CURRENCY.keys()];

export const currencySchema = z
  .string()
  .toUpperCase()
  .refine((currency) => DECIMAL_PLACES_BY_CURRENCY.has(currency), {
    ...describeIssue('currency_unknown', 'must be an ISO 4217 code'),
    abort: true,
  });

export function getCurrencyDecimalPlaces(currency: string): number {
  const decimalPlaces = DECIMAL_PLACES_BY_CURRENCY.get(currency);
  if (decimalPlaces === undefined) {
    throw new RangeError(`currency must be an ISO 4217 code, received ${currency}`);
  }

  return decimalPlaces;
}
