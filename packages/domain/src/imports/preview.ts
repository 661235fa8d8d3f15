import { z } from 'zod';

import { stopPlanSchema } from '../model/stop';
import { vehicleSchema } from '../model/vehicle';
import { IMPORT_FIELDS } from './fields';
import { importProblemSchema } from './problems';
import type { ImportChoices } from './request';

const importQuestionSchema = z.enum(['customerName', 'pickup', 'dropoff', 'dateOrder']);
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

const previewVehicleSchema = vehicleSchema.pick({
  identifier: true,
  idKind: true,
  class: true,
  year: true,
  make: true,
  model: true,
  colour: true,
  stockNumber: true,
  isInoperable: true,
});
export type PreviewVehicle = z.infer<typeof previewVehicleSchema>;

const previewMoveSchema = z.object({
  externalReference: z.string().nullable(),
  customerName: z.string().nullable(),
  plannedDate: z.string().nullable(),
  stops: z.array(stopPlanSchema.pick({ kind: true, name: true, address: true })),
  vehicles: z.array(previewVehicleSchema),
});
export type PreviewMove = z.infer<typeof previewMoveSchema>;

export const importResultSchema = z.object({ moveCount: z.int(), vehicleCount: z.int() });

export const completedImportSchema = importResultSchema.extend({
  /** The `move` payload of each created move. Validated when saved, and not again when sent. */
  plans: z.array(z.looseObject({})),
});
export type CompletedImport = z.infer<typeof completedImportSchema>;

export const importPreviewSchema = importResultSchema.extend({
  /** The sheets that have rows. Text has one, with an empty name. */
  sheetNames: z.array(z.string()),
  sheetIndex: z.int(),
  columns: z.array(
    z.object({ name: z.string(), sample: z.string(), field: z.enum(IMPORT_FIELDS).nullable() }),
  ),
  /** The choices that the file leaves open, whether or not the request has answered them. */
  questions: z.array(importQuestionSchema),
  /** In line order. */
  problems: z.array(importProblemSchema),
  /** The lines that are left out because the move `reference` has their vehicle. */
  duplicates: z.array(z.object({ line: z.int(), identifier: z.string(), reference: z.string() })),
  /** The first of the `moveCount` moves. */
  moves: z.array(previewMoveSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export function findOpenQuestion(
  { questions }: Pick<ImportPreview, 'questions'>,
  choices: ImportChoices,
): ImportQuestion | undefined {
  return questions.find((question) => choices[question] === null);
}
