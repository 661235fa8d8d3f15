import { useEffect, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useZodForm } from '@/components/Form';

import { useDraft } from './useDraft';
import { useSaveErrorHandler } from './useSaveErrorHandler';

interface InlineFormOptions<Values extends FieldValues, Output> {
  draftKey: string;
  /** Accepts a half-filled form. */
  draftSchema: z.ZodType<Values>;
  schema: z.ZodType<Output, Values>;
  initialValues: NoInfer<Values>;
}

/** A form that opens inside a card. If it unmounts with typed text, it opens again with that text. */
export function useInlineForm<Values extends FieldValues, Output>({
  draftKey,
  draftSchema,
  schema,
  initialValues,
}: InlineFormOptions<Values, Output>) {
  const { draft, saveDraft, deleteDraft } = useDraft(draftKey, draftSchema);
  const handleSaveError = useSaveErrorHandler();
  const [status, setStatus] = useState<'closed' | 'opened' | 'restored'>(
    draft ? 'restored' : 'closed',
  );
  const form = useZodForm(schema, {
    defaultValues: (draft ?? initialValues) as DefaultValues<Values>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ type, values }) {
          if (type === 'change') saveDraft(values).catch(handleSaveError);
        },
      }),
    [form, saveDraft, handleSaveError],
  );

  function openForm() {
    form.reset(initialValues);
    setStatus('opened');
  }

  function closeForm() {
    setStatus('closed');
    deleteDraft().catch(handleSaveError);
  }

  return {
    form,
    isOpen: status !== 'closed',
    isRestored: status === 'restored',
    openForm,
    closeForm,
  };
}
