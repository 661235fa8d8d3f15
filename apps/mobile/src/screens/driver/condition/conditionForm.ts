import {
  capturedPhotoSchema,
  conditionReportPayloadSchema,
  damageMarkSchema,
  METER_UNITS,
  parseMeterReading,
  textSchema,
} from '@tiedown/domain';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { getDraftKey } from '../drafts/draftRoute';

export const conditionDraftSchema = z.object({
  marks: z.array(damageMarkSchema),
  photos: z.array(capturedPhotoSchema),
  meterReading: z.string(),
  meterUnit: z.enum(METER_UNITS),
  fuelPct: z.number().nullable(),
  notes: z.string(),
});

export const conditionFormSchema = conditionDraftSchema.extend({
  meterReading: z
    .string()
    .transform((text) => (text.trim() === '' ? null : (parseMeterReading(text) ?? NaN)))
    .pipe(conditionReportPayloadSchema.shape.meterReading.unwrap()),
  notes: textSchema,
});

export type ConditionControl = Control<
  z.infer<typeof conditionDraftSchema>,
  unknown,
  z.infer<typeof conditionFormSchema>
>;

export function getConditionDraftKey(moveId: string, stopId: string, vehicleId: string): string {
  return getDraftKey({ name: 'Condition', params: { moveId, stopId, vehicleId } });
}
