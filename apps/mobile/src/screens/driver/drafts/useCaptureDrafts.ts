import { type CapturedPhoto, capturedPhotoSchema, damageMarkSchema } from '@tiedown/domain';
import compact from 'lodash/compact';
import { useMemo } from 'react';
import { z } from 'zod';

import { listRows } from '@/database/documentTable';
import { formatMarkDetails } from '@/formatting';
import { useDataState } from '@/hooks/useDataState';

import { type DraftRoute, parseDraftKey } from './draftRoute';

/** The fields that hold evidence, across all capture forms. */
const draftContentSchema = z.object({
  moveId: z.string().optional(),
  photos: z.array(capturedPhotoSchema),
  marks: z.array(damageMarkSchema).default([]),
  money: z.object({ amount: z.string(), currency: z.string() }).optional(),
  description: z.string().optional(),
  notes: z.string().optional(),
  note: z.string().optional(),
});

export interface CaptureDraft {
  key: string;
  route: DraftRoute;
  moveId: string | undefined;
  photos: CapturedPhoto[];
  /** The marks, the amount and the typed text, in the user's words. */
  lines: string[];
}

function parseDraft(key: string, value: unknown): CaptureDraft | undefined {
  const route = parseDraftKey(key);
  const content = route && draftContentSchema.safeParse(value).data;
  if (!content) return undefined;

  const { photos, marks, money, description, notes, note } = content;
  const amount = money?.amount && `${money.amount} ${money.currency}`;
  const lines = compact([...marks.map(formatMarkDetails), amount, description, notes, note]);

  return { key, route, moveId: content.moveId ?? route.params.moveId, photos, lines };
}

/** Lists the unsaved capture forms that hold a photo, a mark, an amount or text. */
export function useCaptureDrafts(): CaptureDraft[] {
  const drafts = useDataState(({ replica }) => replica.drafts);

  return useMemo(
    () =>
      listRows(drafts)
        .flatMap(({ id, value }) => parseDraft(id, value) ?? [])
        .filter(({ photos, lines }) => photos.length > 0 || lines.length > 0),
    [drafts],
  );
}
