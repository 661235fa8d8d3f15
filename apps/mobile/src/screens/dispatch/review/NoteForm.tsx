import { textSchema } from '@tiedown/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FormTextField, useZodForm } from '@/components/Form';

import type { NoteDraft } from './useNoteDraft';

const optionalNoteSchema = z.object({ note: textSchema });
const requiredNoteSchema = z.object({ note: textSchema.min(1) });

interface NoteFormProps {
  draft: NoteDraft;
  label: string;
  confirmLabel: string;
  /** Requires the note, and colours the button as destructive. */
  isRejection?: boolean;
  /** Resolves to true if the decision was saved, which closes the form. */
  onConfirm: (note: string | null) => Promise<boolean>;
}

/** The note that goes with a decision, typed under the record that it is about. */
export function NoteForm({ draft, label, confirmLabel, isRejection, onConfirm }: NoteFormProps) {
  const { t } = useTranslation();
  const { initialNote, saveNote, closeForm } = draft;
  const { control, formState, handleSubmit, subscribe } = useZodForm(
    isRejection ? requiredNoteSchema : optionalNoteSchema,
    { defaultValues: { note: initialNote } },
  );

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values }) {
          if (type === 'change') saveNote(values.note);
        },
      }),
    [subscribe, saveNote],
  );

  async function confirmDecision({ note }: { note: string }) {
    if (await onConfirm(note || null)) closeForm();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="note"
        label={label}
        multiline
        autoFocus={initialNote === ''}
      />
      <ButtonRow>
        <Button variant="outline" isCompact label={t('actions.cancel')} onPress={closeForm} />
        <Button
          variant={isRejection ? 'destructive' : 'primary'}
          isCompact
          label={confirmLabel}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(confirmDecision)}
        />
      </ButtonRow>
    </>
  );
}
