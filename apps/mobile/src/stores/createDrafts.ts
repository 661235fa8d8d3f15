import type { z } from 'zod';

import type { DataStore } from './openDataStore';

/** The unsaved values of forms. A draft keeps every image whose file id appears in it. */
export interface Drafts {
  /** Returns undefined if there is no draft, or if it does not match `schema`. */
  findDraft: <Value>(key: string, schema: z.ZodType<Value>) => Value | undefined;
  /** @throws {StorageFullError} If the phone has no space. The previous draft stays. */
  saveDraft: (key: string, value: unknown) => Promise<void>;
  deleteDraft: (key: string) => Promise<void>;
}

export function createDrafts(store: DataStore): Drafts {
  return {
    findDraft(key, schema) {
      const draft = store.getState().replica.drafts.get(key);

      return draft && schema.safeParse(draft.value).data;
    },

    saveDraft(key, value) {
      // react-hook-form mutates its values. The copy is also exactly what a restart will read.
      const storedValue: unknown = JSON.parse(JSON.stringify(value));

      return store.commitPatch(() => ({ drafts: { upserts: [{ id: key, value: storedValue }] } }));
    },

    deleteDraft: (key) => store.commitPatch(() => ({ drafts: { deletedIds: [key] } })),
  };
}
