import { textSchema } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormTextField, useZodForm } from '@/components/Form';

const optionalNoteSchema = z.object({ note: textSchema });
const requiredNoteSchema = z.object({ note: textSchema.min(1) });

interface NoteFormProps {
  label: string;
  confirmLabel: string;
  /** Requires the note, and colours the button as destructive. */
  isRejection?: boolean;
  onConfirm: (note: string | null) => Promise<unknown>;
  onCancel: () => void;
}

/** The note that goes with a decision, typed under the record that it is about. */
export function NoteForm({ label, confirmLabel, isRejection, onConfirm, onCancel }: NoteFormProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useZodForm(
    isRejection ? requiredNoteSchema : optionalNoteSchema,
    { defaultValues: { note: '' } },
  );

  return (
    <>
      <FormTextField control={control} name="note" label={label} multiline autoFocus />
      <ButtonRow>
        <Button variant="outline" isCompact label={t('actions.cancel')} onPress={onCancel} />
        <Button
          variant={isRejection ? 'destructive' : 'primary'}
          isCompact
          label={confirmLabel}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(({ note }) => onConfirm(note || null))}
        />
      </ButtonRow>
      <DiscardGuard hasChanges={formState.isDirty} />
    </>
  );
}
