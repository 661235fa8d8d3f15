import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { z } from 'zod';

import { defaultToNull, nameSchema, textSchema } from '../model/fields';
import { MAX_SPREADSHEET_COLUMN_COUNT, MAX_SPREADSHEET_ROW_COUNT } from '../model/limits';
import { stopPlanSchema } from '../model/stop';
import { IMPORT_FIELDS } from './fields';

export const DATE_ORDERS = ['month_first', 'day_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const importSourceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('file'), base64: z.string() }),
  z.object({ type: z.literal('text'), text: z.string() }),
]);
export type ImportSource = z.infer<typeof importSourceSchema>;

/** The field of each column, or null for a column that is not imported. */
const columnMappingSchema = z
  .array(z.enum(IMPORT_FIELDS).nullable())
  .max(MAX_SPREADSHEET_COLUMN_COUNT)
  .refine(
    (fields) => uniq(compact(fields)).length === compact(fields).length,
    'must name each field at most once',
  );
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

const importAddressSchema = stopPlanSchema.pick({
  address: true,
  lat: true,
  lon: true,
  coordinatePrecision: true,
  timeZone: true,
  name: true,
});
export type ImportAddress = z.infer<typeof importAddressSchema>;

function buildListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.array(itemSchema).max(MAX_SPREADSHEET_ROW_COUNT).default([]);
}

/** The dispatcher's answers to a preview. */
export const importChoicesSchema = z.object({
  sheetIndex: defaultToNull(z.int32().min(0)),
  mapping: defaultToNull(columnMappingSchema),
  dateOrder: defaultToNull(z.enum(DATE_ORDERS)),
  /** These three apply to the lines that lack their own. */
  customerName: defaultToNull(nameSchema),
  pickup: defaultToNull(importAddressSchema),
  dropoff: defaultToNull(importAddressSchema),
  /** Each replaces one cell. The last correction of a cell applies. */
  corrections: buildListSchema(
    z.object({ line: z.int32(), field: z.enum(IMPORT_FIELDS), value: textSchema }),
  ),
  /** Each applies to every line whose address is `text`. */
  addressCorrections: buildListSchema(z.object({ text: textSchema, address: importAddressSchema })),
  skippedLines: buildListSchema(z.int32()),
});
export type ImportChoices = z.infer<typeof importChoicesSchema>;

/** The body of `POST /imports/preview` and `POST /imports`. */
export const importRequestSchema = z.object({
  source: importSourceSchema,
  choices: importChoicesSchema.prefault({}),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;
