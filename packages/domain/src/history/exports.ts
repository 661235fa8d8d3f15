import { z } from 'zod';

import { dateSchema, describeIssue } from '../model/fields';
import { timeZoneSchema } from '../model/stop';

export const EXPORT_KINDS = ['expenses', 'moves'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

/** The query string of the export routes. The range includes both dates. */
export const exportQuerySchema = z
  .object({ from: dateSchema, to: dateSchema, timeZone: timeZoneSchema.default('UTC') })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    ...describeIssue('date_range_order', 'must not be before from'),
  });
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export const exportCountsSchema = z.record(z.enum(EXPORT_KINDS), z.int());

export function buildExportFileName(kind: ExportKind, { from, to }: ExportQuery): string {
  return `tiedown-${kind}-${from}-to-${to}.csv`;
}
