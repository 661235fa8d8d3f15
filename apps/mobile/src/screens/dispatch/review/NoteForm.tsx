import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FormTextField } from '@/components/Form';

import type { NoteFormState } from './useNoteForm';

interface NoteFormProps {
  state: NoteFormState;
  label: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Resolves to true if the decision was saved, which closes the form. */
  onConfirm: (note: string | null) => Promise<boolean>;
}

/** The note that goes with a decision, typed under the record that it is about. */
export function NoteForm({ state, label, confirmLabel, isDestructive, onConfirm }: NoteFormProps) {
  const { t } = useTranslation();
  const { form, isRestored, closeForm } = state;

  async function confirmDecision({ note }: { note: string }) {
    if (await onConfirm(note || null)) closeForm();
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="note"
        label={label}
        multiline
        autoFocus={!isRestored}
      />
      <ButtonRow>
        <Button variant="outline" isCompact label={t('actions.cancel')} onPress={closeForm} />
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          isCompact
          label={confirmLabel}
          isLoading={form.formState.isSubmitting}
          onPress={form.handleSubmit(confirmDecision)}
        />
      </ButtonRow>
    </>
  );
}
