import { CURRENCIES } from '@tiedown/domain';

export const CURRENCY_OPTIONS = CURRENCIES.map((currency) => ({
  value: currency,
  label: currency,
}));
