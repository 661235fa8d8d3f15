import { useState } from 'react';
import { z } from 'zod';

import { useDraft } from '@/hooks/useDraft';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';

const noteDraftSchema = z.object({ note: z.string() });

export type NoteDraft = ReturnType<typeof useNoteDraft>;

/** The state of a record's note form. A form that unmounts with a typed note opens again with it. */
export function useNoteDraft(recordId: string) {
  const { draft, saveDraft, deleteDraft } = useDraft(`note:${recordId}`, noteDraftSchema);
  const handleSaveError = useSaveErrorHandler();
  const [initialNote, setInitialNote] = useState(draft?.note ?? null);

  return {
    isOpen: initialNote !== null,
    initialNote: initialNote ?? '',
    openForm: () => setInitialNote(''),
    saveNote: (note: string) => void saveDraft({ note }).catch(handleSaveError),
    closeForm: () => {
      setInitialNote(null);
      deleteDraft().catch(handleSaveError);
    },
  };
}
