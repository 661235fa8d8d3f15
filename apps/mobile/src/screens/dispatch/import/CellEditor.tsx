import {
  type ImportChoices,
  type ImportField,
  type ImportProblem,
  textSchema,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormTextField, FormToggle, useZodForm } from '@/components/Form';
import { FullScreenModal } from '@/components/FullScreenModal';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { IDENTIFIER_INPUT_PROPS } from '@/constants/inputProps';

import { describeProblem } from './describeProblem';

const cellFormSchema = z.object({ value: textSchema, isOtherIdKind: z.boolean() });

interface CellEditorProps {
  problem: ImportProblem;
  field: ImportField;
  isOpen: boolean;
  onApply: (corrections: ImportChoices['corrections']) => void;
  onClose: () => void;
}

/** Corrects one cell, and keeps an unapplied value while it is closed. The next preview checks it. */
export function CellEditor({ problem, field, isOpen, onApply, onClose }: CellEditorProps) {
  const { t } = useTranslation('imports');
  const { line, code } = problem;
  const { control, formState, handleSubmit } = useZodForm(cellFormSchema, {
    defaultValues: { value: problem.value, isOtherIdKind: false },
  });

  const applyCorrection = handleSubmit(({ value, isOtherIdKind }) => {
    const correction = { line, field, value };

    onClose();
    onApply(isOtherIdKind ? [correction, { line, field: 'idKind', value: 'other' }] : [correction]);
  });

  return (
    <FullScreenModal isOpen={isOpen} onClose={onClose}>
      <Screen
        header={<Header title={t('line', { line })} backIcon="close" onBack={onClose} />}
        footer={<Button label={t('actions.apply')} onPress={applyCorrection} />}
      >
        <FormTextField
          control={control}
          name="value"
          label={t(`fields.${field}`)}
          warning={formState.isDirty ? null : describeProblem(problem)}
          hint={describeProblem(problem)}
          multiline={code === 'text_too_long'}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          {...(field === 'identifier' && IDENTIFIER_INPUT_PROPS)}
        />
        {code.startsWith('vin_') && (
          <FormToggle
            control={control}
            name="isOtherIdKind"
            label={t('actions.notVin')}
            description={t('actions.notVinHint')}
          />
        )}
      </Screen>
    </FullScreenModal>
  );
}
