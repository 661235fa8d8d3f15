import {
  calculatePathLength,
  findConditionReport,
  listDueVehicles,
  type Move,
  nameSchema,
  type Point,
} from '@tiedown/domain';
import sumBy from 'lodash/sumBy';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

/** Less ink, as a fraction of the pad, is a raindrop or an accidental touch. */
const MIN_INK_LENGTH = 0.1;

export function hasSignatureInk(strokes: Point[][]): boolean {
  return sumBy(strokes, calculatePathLength) >= MIN_INK_LENGTH;
}

/** Changes whenever the vehicles or the reports that a signer reviews at the stop change. */
export function getReviewKey(move: Move, stopId: string): string {
  return listDueVehicles(move, stopId)
    .map(({ id }) => `${id}@${findConditionReport(move, id, stopId)?.createdAt ?? ''}`)
    .join();
}

export const signatureDraftSchema = z.object({
  signerName: z.string(),
  strokes: z.array(z.array(z.tuple([z.number(), z.number()]))),
  /** The `getReviewKey` of what was on screen when `strokes` were drawn. */
  reviewKey: z.string(),
});

export const signatureFormSchema = z.object({ signerName: nameSchema });

export type SignatureControl = Control<
  z.infer<typeof signatureDraftSchema>,
  unknown,
  z.infer<typeof signatureFormSchema>
>;
