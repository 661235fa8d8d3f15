export const ID_KINDS = ['vin', 'hull', 'tail', 'other'] as const;
export type IdKind = (typeof ID_KINDS)[number];

export const VIN_LENGTH = 17;
const MIN_IDENTIFIER_LENGTH = 3;
const MAX_IDENTIFIER_LENGTH = 30;

// 49 CFR 565.15: a character's value is its index in this string, modulo 10.
const VIN_TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const VIN_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const CHECK_DIGITS = '0123456789X';
const CHECK_DIGIT_INDEX = 8;

type IdentifierValidation =
  | { status: 'valid' }
  | { status: 'check_digit_warning'; reason: 'vin_check_digit' }
  | {
      status: 'format_error';
      reason: 'vin_length' | 'vin_forbidden_letter' | 'vin_character' | 'identifier_length';
    };

export function normalizeIdentifier(identifier: string): string {
  return identifier.trim().toUpperCase();
}

export function calculateVinCheckDigit(vin: string): string {
  const weightedSum = VIN_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (VIN_TRANSLITERATION.indexOf(vin.charAt(index)) % 10),
    0,
  );

  return CHECK_DIGITS.charAt(weightedSum % CHECK_DIGITS.length);
}

function validateVin(vin: string): IdentifierValidation {
  if (/[IOQ]/.test(vin)) return { status: 'format_error', reason: 'vin_forbidden_letter' };
  if (/[^A-Z0-9]/.test(vin)) return { status: 'format_error', reason: 'vin_character' };
  if (vin.length !== VIN_LENGTH) return { status: 'format_error', reason: 'vin_length' };

  // A VIN from outside North America need not have a check digit.
  if (vin.charAt(CHECK_DIGIT_INDEX) !== calculateVinCheckDigit(vin)) {
    return { status: 'check_digit_warning', reason: 'vin_check_digit' };
  }

  return { status: 'valid' };
}

export function validateIdentifier(identifier: string, idKind: IdKind): IdentifierValidation {
  const normalized = normalizeIdentifier(identifier);
  if (idKind === 'vin') return validateVin(normalized);

  if (normalized.length < MIN_IDENTIFIER_LENGTH || normalized.length > MAX_IDENTIFIER_LENGTH) {
    return { status: 'format_error', reason: 'identifier_length' };
  }

  return { status: 'valid' };
}
