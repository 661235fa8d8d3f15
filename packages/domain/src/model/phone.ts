import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js';

import { describeIssue, shortTextSchema } from './fields';

/** Canada shares the calling code, so its numbers need none either. */
const PARSE_OPTIONS = { defaultCountry: 'US', extract: false } as const;
const DEFAULT_CALLING_CODE = '1';

function parsePhone(text: string): PhoneNumber | undefined {
  const phone = parsePhoneNumberFromString(text, PARSE_OPTIONS);

  // `isValid` also checks the area code, against a list that ages. Only an assumed country needs that.
  const isComplete = text.startsWith('+') ? phone?.isPossible() : phone?.isValid();

  return isComplete ? phone : undefined;
}

function isMobilePhone(text: string): boolean {
  const phone = parsePhone(text);

  return phone !== undefined && phone.ext === undefined;
}

/** Accepts a number as people write it, and yields E.164. */
export const mobilePhoneSchema = shortTextSchema
  .refine(
    isMobilePhone,
    describeIssue('phone_format', 'phone must be a complete number, such as +12145550142'),
  )
  .overwrite((text) => parsePhone(text)?.number ?? text);

/** Returns "(214) 555-0142" or "+52 55 1234 5678". Text that is not just a number is unchanged. */
export function formatPhone(text: string | null | undefined): string {
  const phone = text ? parsePhone(text) : undefined;
  if (!phone) return text ?? '';

  return phone.countryCallingCode === DEFAULT_CALLING_CODE
    ? phone.formatNational()
    : phone.formatInternational();
}
