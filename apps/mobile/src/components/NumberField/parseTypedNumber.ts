const GROUPED_NUMBER_PATTERN = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const PLAIN_NUMBER_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Returns null for empty `text` and NaN for anything but a decimal number. A comma groups
 * thousands in "84,212", and is the decimal separator of some keypads in "4,1".
 */
export function parseTypedNumber(text: string): number | null {
  const trimmedText = text.trim();

  if (trimmedText === '') return null;
  if (GROUPED_NUMBER_PATTERN.test(trimmedText)) return Number(trimmedText.replaceAll(',', ''));

  return PLAIN_NUMBER_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}
