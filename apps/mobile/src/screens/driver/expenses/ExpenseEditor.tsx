import { type Expense, MAX_NAME_LENGTH, type Move } from '@tiedown/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Column, Columns, useHasColumns } from '@/components/Columns';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormDateField, FormPickerField, FormSelectField, FormTextField } from '@/components/Form';
import { Header } from '@/components/Header';
import { CURRENCY_OPTIONS } from '@/constants/currencyOptions';
import { formatExpenseCategory, formatMoney, formatMoveLabel, joinDetails } from '@/formatting';

import { CaptureScreen } from '../capture/CaptureScreen';
import { FormChips } from '../capture/FormChips';
import { QuantityRow } from '../capture/QuantityRow';
import { PhotoField } from '../photos/PhotoField';
import { usePhotoCapture } from '../photos/usePhotoCapture';
import { OtherExpenses } from './OtherExpenses';
import { useExpenseForm } from './useExpenseForm';

interface ExpenseEditorProps {
  move: Move;
  /** The moves to choose from, of which `move` is the default. */
  moves: Move[];
  expense?: Expense;
  draftKey: string;
}

export function ExpenseEditor({ move, moves, expense, draftKey }: ExpenseEditorProps) {
  const { t } = useTranslation(['capture', 'common']);
  const { form, draftStatus, saveForm, categories, deleteExpense } = useExpenseForm(
    move,
    expense,
    draftKey,
  );
  const photoCapture = usePhotoCapture(form, { maxCount: 1 });
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const hasColumns = useHasColumns();
  const { control } = form;
  const chosenMoveId = useWatch({ control, name: 'moveId' });
  const chosenMove = moves.find(({ id }) => id === chosenMoveId);

  // A draft may be for a move that is no longer among `moves`.
  const hasMoveChoice = moves.length > 1 || form.formState.defaultValues?.moveId !== move.id;
  const noteField = (
    <FormTextField control={control} name="note" label={t('expense.note')} multiline />
  );

  return (
    <CaptureScreen
      draftStatus={draftStatus}
      overlay={photoCapture.overlay}
      header={
        <Header
          title={t(expense ? 'expense.edit' : 'expense.new')}
          subtitle={hasMoveChoice ? undefined : formatMoveLabel(move)}
          actions={
            expense && [
              {
                icon: 'trash-can-outline',
                label: t('expense.delete'),
                onPress: () => setIsConfirmingDeletion(true),
              },
            ]
          }
        />
      }
      footer={
        <Button
          label={t('expense.save')}
          isLoading={form.formState.isSubmitting}
          onPress={saveForm}
        />
      }
    >
      <Columns>
        <Column>
          {hasMoveChoice && (
            <FormSelectField
              control={control}
              name="moveId"
              label={t('expense.move')}
              options={moves.map((option) => ({
                value: option.id,
                label: formatMoveLabel(option),
                description: option.customerName,
              }))}
            />
          )}
          <QuantityRow
            unitField={
              <FormPickerField
                control={control}
                name="money.currency"
                label={t('expense.currency')}
                options={CURRENCY_OPTIONS}
              />
            }
          >
            <FormTextField
              control={control}
              name="money.amount"
              label={t('expense.amount')}
              inputMode="decimal"
              autoFocus={!expense && !draftStatus.isRestored}
              maxLength={MAX_NAME_LENGTH}
            />
          </QuantityRow>
          <FormChips
            control={control}
            name="category"
            label={t('expense.category')}
            options={categories.map((value) => ({ value, label: formatExpenseCategory(value) }))}
          />
          <FormDateField control={control} name="date" label={t('expense.date')} />
          {hasColumns && noteField}
          {hasColumns && chosenMove && <OtherExpenses move={chosenMove} excludedId={expense?.id} />}
        </Column>
        <Column>
          <PhotoField
            title={t('expense.receipt')}
            columnHint={t('expense.receiptHint')}
            {...photoCapture.fieldProps}
          />
          {!hasColumns && noteField}
        </Column>
      </Columns>
      {expense && (
        <ConfirmSheet
          isOpen={isConfirmingDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
          title={t('expense.deleteTitle')}
          message={joinDetails([
            formatExpenseCategory(expense.category),
            formatMoney(expense.amountMinor, expense.currency),
          ])}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          onConfirm={() => deleteExpense(expense)}
        />
      )}
    </CaptureScreen>
  );
}
