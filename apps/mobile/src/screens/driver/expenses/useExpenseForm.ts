import { useNavigation } from '@react-navigation/native';
import {
  DEFAULT_ORGANISATION_SETTINGS,
  type Expense,
  formatDecimalAmount,
  listRecordPhotos,
  type Move,
} from '@tiedown/domain';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { toIsoDate } from '@/formatting';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useOrganisation } from '@/hooks/useOrganisation';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useSubmit } from '@/hooks/useSubmit';

import { expenseDraftSchema, expenseFormSchema } from './expenseForm';

/** @param expense The expense to edit, or undefined for a new one. */
export function useExpenseForm(move: Move, expense: Expense | undefined, draftKey: string) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const handleSaveError = useSaveErrorHandler();
  const { submit, createId, getTimestamp } = useSubmit();
  const { expenseCategories, defaultCurrency } = useOrganisation() ?? DEFAULT_ORGANISATION_SETTINGS;

  const captureForm = useDraftForm({
    draftKey,
    draftSchema: expenseDraftSchema,
    schema: expenseFormSchema,
    initialValues: {
      moveId: move.id,
      money: {
        amount: expense ? formatDecimalAmount(expense.amountMinor, expense.currency) : '',
        currency: expense?.currency ?? defaultCurrency,
      },
      category: expense?.category ?? null,
      date: expense?.date ?? toIsoDate(new Date(getTimestamp())),
      photos: expense ? listRecordPhotos(move, expense.id) : [],
      note: expense?.note ?? '',
    },
    async saveRecord({ money, ...values }, options) {
      const payload = {
        ...values,
        ...money,
        id: expense?.id ?? createId(),
        receiptPhotoId: values.photos[0]?.id,
      };

      await submit('expense', expense ? 'update' : 'create', payload, options);
      showToast(t('expense.saved'), 'success');
    },
  });

  async function deleteExpense({ id, moveId }: Expense) {
    navigation.goBack();

    try {
      await submit('expense', 'delete', { id, moveId }, { draftKey });
      showToast(t('expense.deleted'), 'success');
    } catch (error) {
      handleSaveError(error);
    }
  }

  // An expense or a draft keeps a category that the organisation has since removed.
  const categories = uniq(
    compact([...expenseCategories, captureForm.form.formState.defaultValues?.category]),
  );

  return { ...captureForm, categories, deleteExpense };
}
