import { z } from 'zod';

import { authorshipSchema, recordKeySchema, vehicleIdentifierSchema } from './capturedRecord';
import { defaultToNull, idSchema, nameSchema, textSchema, timestampSchema } from './fields';
import { MAX_MARK_COUNT } from './limits';
import { capturedPhotosSchema, fractionSchema, photoIdsSchema } from './photo';
import { STOP_KINDS } from './stop';

export const DAMAGE_TYPES = ['scratch', 'dent', 'crack', 'missing', 'other'] as const;
export type DamageType = (typeof DAMAGE_TYPES)[number];

export const DAMAGE_SEVERITIES = ['minor', 'moderate', 'severe'] as const;
export type DamageSeverity = (typeof DAMAGE_SEVERITIES)[number];

export const METER_UNITS = ['mi', 'km', 'h'] as const;
export type MeterUnit = (typeof METER_UNITS)[number];

export const damageMarkSchema = z.object({
  zone: nameSchema,
  type: z.enum(DAMAGE_TYPES),
  note: textSchema.default(''),
  severity: defaultToNull(z.enum(DAMAGE_SEVERITIES)),
  /** `x` and `y` are fractions of the outline's width and height. Null means the zone's centre. */
  x: defaultToNull(fractionSchema),
  y: defaultToNull(fractionSchema),
});
export type DamageMark = z.infer<typeof damageMarkSchema>;

export const conditionReportPayloadSchema = recordKeySchema.extend({
  vehicleId: idSchema,
  vehicleIdentifier: vehicleIdentifierSchema,
  stopId: idSchema,
  phase: z.enum(STOP_KINDS),
  /** All damage at this stop: a drop-off report repeats the pick-up marks. */
  marks: z.array(damageMarkSchema).max(MAX_MARK_COUNT).default([]),
  photoIds: photoIdsSchema,
  photos: capturedPhotosSchema,
  meterReading: defaultToNull(z.number().min(0).max(9_999_999)),
  meterUnit: defaultToNull(z.enum(METER_UNITS)),
  fuelPct: defaultToNull(z.int().min(0).max(100)),
  notes: textSchema.default(''),
  createdAt: timestampSchema,
});

export const conditionReportSchema = conditionReportPayloadSchema
  .omit({ photos: true })
  .extend(authorshipSchema.shape);
export type ConditionReport = z.infer<typeof conditionReportSchema>;
