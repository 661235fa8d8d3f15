import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from './limits';

// With the `u` flag a surrogate pair is one code point, so the range matches lone surrogates only.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** PostgreSQL stores neither NUL nor lone surrogates, and evidence is not refused over them. */
function toStorableText(text: string): string {
  return text.replaceAll('\0', '').replace(LONE_SURROGATE_PATTERN, REPLACEMENT_CHARACTER);
}

/** Builds the options of a custom zod issue. The app translates `reason`; the API sends `message`. */
export function describeIssue(reason: string, message: string) {
  return { message, params: { reason } };
}

/** Makes a field optional on input and `null` when absent on output. */
export function defaultToNull<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '3000';
}

const UNSUPPORTED_YEAR_ISSUE = describeIssue('year_range', 'year must be from 1900 to 2999');

export const idSchema = z.guid().toLowerCase();

export const shortTextSchema = z.string().overwrite(toStorableText).trim().max(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.min(1);
export const textSchema = z.string().overwrite(toStorableText).trim().max(MAX_TEXT_LENGTH);

export const emailSchema = shortTextSchema.toLowerCase().pipe(z.email());

export const dateSchema = z.iso.date().refine(hasSupportedYear, UNSUPPORTED_YEAR_ISSUE);

const UTC_MILLISECONDS_PATTERN = /\.\d{3}Z$/;

function toUtcTimestamp(timestamp: string): string {
  return UTC_MILLISECONDS_PATTERN.test(timestamp) ? timestamp : new Date(timestamp).toISOString();
}

/** Yields UTC with milliseconds, so that timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(toUtcTimestamp)
  .refine(hasSupportedYear, UNSUPPORTED_YEAR_ISSUE);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const coordinatesSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** The position of a captured record. Both fields are null without a GPS fix. */
export const optionalPositionFields = {
  lat: defaultToNull(latitudeSchema),
  lon: defaultToNull(longitudeSchema),
};
