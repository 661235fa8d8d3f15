// Amounts are converted between text and minor units by moving digits, never by multiplying.
import { getCurrencyDecimalPlaces } from '../model/currency';
import { getMaxAmountMinor } from '../model/expense';
import { listNumberReadings } from '../numbers/numberReadings';

type AmountRefusal =
  | 'amount_empty'
  | 'amount_malformed'
  | 'amount_other_currency'
  | 'amount_ambiguous'
  | 'amount_too_many_decimals'
  | 'amount_not_positive'
  | 'amount_too_large';

type ParsedAmount =
  { status: 'valid'; amountMinor: number } | { status: 'refused'; reason: AmountRefusal };

/** A number with an optional minus sign, and an optional currency code or symbol on either side. */
const AMOUNT_PATTERN = /^(-?)([A-Z]{3}|[$€£¥])? ?(-?)([\d.,][\d., ]*?) ?([A-Z]{3}|[$€£¥])?$/;

const CURRENCIES_BY_SYMBOL: Record<string, string[]> = {
  $: ['USD', 'CAD', 'MXN', 'AUD', 'NZD', 'ARS', 'BRL', 'BSD', 'CLP', 'COP', 'DOP', 'HKD', 'SGD'],
  '€': ['EUR'],
  '£': ['GBP'],
  '¥': ['JPY', 'CNY'],
};

function refuseAmount(reason: AmountRefusal): ParsedAmount {
  return { status: 'refused', reason };
}

function isMarkerOf(currency: string, marker: string | undefined): boolean {
  return marker === undefined || (CURRENCIES_BY_SYMBOL[marker] ?? [marker]).includes(currency);
}

/** The currency can settle `1.234`: yen have no decimals, and dinars are always written with three. */
function listAmountReadings(numberText: string, decimalPlaces: number) {
  const readings = listNumberReadings(numberText);
  if (decimalPlaces === 0) return readings.slice(0, 1);

  return decimalPlaces === 3 && numberText.includes('.') ? readings.slice(-1) : readings;
}

/** Reads an amount as a person types it, such as `1,234.50`, `$40` or `25,50`. */
export function parseAmount(text: string, currency: string): ParsedAmount {
  const normalizedText = text.trim().replace(/\s+/g, ' ').toUpperCase();
  if (normalizedText === '') return refuseAmount('amount_empty');

  const [, outerSign, prefix, innerSign, numberText = '', suffix] =
    AMOUNT_PATTERN.exec(normalizedText) ?? [];
  const decimalPlaces = getCurrencyDecimalPlaces(currency);
  const [digits, otherDigits] = listAmountReadings(numberText, decimalPlaces);

  if (!digits) return refuseAmount('amount_malformed');
  if (!isMarkerOf(currency, prefix) || !isMarkerOf(currency, suffix)) {
    return refuseAmount('amount_other_currency');
  }
  if (otherDigits) return refuseAmount('amount_ambiguous');
  if (digits.fraction.length > decimalPlaces) return refuseAmount('amount_too_many_decimals');

  const amountMinor = Number(digits.whole + digits.fraction.padEnd(decimalPlaces, '0'));
  if (amountMinor === 0 || outerSign || innerSign) return refuseAmount('amount_not_positive');
  if (amountMinor > getMaxAmountMinor(currency)) return refuseAmount('amount_too_large');

  return { status: 'valid', amountMinor };
}

/** Formats minor units as a plain decimal number, such as `1234.50`. */
export function formatDecimalAmount(amountMinor: number, currency: string): string {
  const decimalPlaces = getCurrencyDecimalPlaces(currency);
  if (decimalPlaces === 0) return String(amountMinor);

  const digits = String(amountMinor).padStart(decimalPlaces + 1, '0');

  return `${digits.slice(0, -decimalPlaces)}.${digits.slice(-decimalPlaces)}`;
}
