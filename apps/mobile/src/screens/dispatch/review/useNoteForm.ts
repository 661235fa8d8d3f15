import { textSchema } from '@tiedown/domain';
import { z } from 'zod';

import { useInlineForm } from '@/hooks/useInlineForm';

const noteDraftSchema = z.object({ note: z.string() });
const optionalNoteSchema = z.object({ note: textSchema });
const requiredNoteSchema = z.object({ note: textSchema.min(1) });

export type NoteFormState = ReturnType<typeof useNoteForm>;

export function useNoteForm(recordId: string, { isRequired }: { isRequired: boolean }) {
  return useInlineForm({
    draftKey: `note:${recordId}`,
    draftSchema: noteDraftSchema,
    schema: isRequired ? requiredNoteSchema : optionalNoteSchema,
    initialValues: { note: '' },
  });
}
