import { useMemo } from 'react';
import type { z } from 'zod';

import { useRuntime } from './useRuntime';

/**
 * Keeps a form's values, and the images whose ids they hold, through navigation and a killed
 * process. Passing `key` to `submit` as `draftKey` deletes the draft together with the save.
 *
 * @param schema A module-level schema that accepts a half-filled form.
 */
export function useDraft<Value>(key: string, schema: z.ZodType<Value>) {
  const { drafts } = useRuntime();

  return useMemo(
    () => ({
      /** The draft as it was when the form opened. Saving does not change it or re-render. */
      draft: drafts.findDraft(key, schema),
      saveDraft: (value: Value) => drafts.saveDraft(key, value),
      deleteDraft: () => drafts.deleteDraft(key),
    }),
    [drafts, key, schema],
  );
}
