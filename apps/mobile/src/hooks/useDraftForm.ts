import { useNavigation } from '@react-navigation/native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import type { DefaultValues, FieldErrors, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { z } from 'zod';

import { useZodForm } from '@/components/Form';
import { showToast } from '@/components/Toast';
import { useDraft } from '@/hooks/useDraft';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';

interface DraftFormOptions<Values extends FieldValues, Output> {
  draftKey: string;
  /** Accepts a half-filled form. */
  draftSchema: z.ZodType<Values>;
  /** Accepts a form that is ready to save. */
  schema: z.ZodType<Output>;
  initialValues: NoInfer<Values>;
  /** Replaces the default, which focuses the first invalid text field. */
  scrollToError?: (errors: FieldErrors<NoInfer<Values>>, values: NoInfer<Values>) => void;
  /** Submits the record, and passes `draftKey` on so that the draft is deleted with the save. */
  saveRecord: (values: Output, options: { draftKey: string }) => Promise<void>;
}

/** What `DraftBanner` shows about a form's draft. */
export interface DraftStatus {
  isRestored: boolean;
  /** The last write failed, so the latest changes exist in memory only. */
  isAtRisk: boolean;
  /** Why the last save failed, in the user's words. The next change resets it to null. */
  saveFailureCause: string | null;
  discardDraft: () => Promise<void>;
}

/** A form that stores every change as a draft. A save closes its screen, and a failed save keeps it. */
export function useDraftForm<Values extends FieldValues, Output>({
  draftKey,
  draftSchema,
  schema,
  initialValues,
  scrollToError,
  saveRecord,
}: DraftFormOptions<Values, Output>) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const { draft, saveDraft, deleteDraft } = useDraft(draftKey, draftSchema);
  // The fields hold a draft's values, which `schema` does not accept until they are complete.
  const form = useZodForm(schema as z.ZodType<Output, Values>, {
    defaultValues: (draft ?? initialValues) as DefaultValues<Values>,
    shouldFocusError: !scrollToError,
  });
  const [isRestored, setIsRestored] = useState(draft !== undefined);
  const [isAtRisk, setIsAtRisk] = useState(false);
  const [saveFailureCause, setSaveFailureCause] = useState<string | null>(null);

  const handleDiscardError = useSaveErrorHandler();
  const handleSaveError = useSaveErrorHandler((cause) => {
    setSaveFailureCause(cause);
    AccessibilityInfo.announceForAccessibility(cause);
    void notificationAsync(NotificationFeedbackType.Error);
  });

  // Stays true after a successful save, when a second tap or a late change would save a copy.
  const hasSaveStartedRef = useRef(false);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          if (hasSaveStartedRef.current) return;

          setSaveFailureCause(null);
          saveDraft(values).then(
            () => setIsAtRisk(false),
            () => setIsAtRisk(true),
          );
        },
      }),
    [form, saveDraft],
  );

  async function saveValues(values: Output) {
    if (hasSaveStartedRef.current) return;
    hasSaveStartedRef.current = true;

    try {
      await saveRecord(values, { draftKey });
      void notificationAsync(NotificationFeedbackType.Success);
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      hasSaveStartedRef.current = false;
      handleSaveError(error);
    }
  }

  async function discardDraft() {
    form.reset(initialValues);
    setIsRestored(false);
    await deleteDraft().catch(handleDiscardError);
  }

  const draftStatus: DraftStatus = { isRestored, isAtRisk, saveFailureCause, discardDraft };

  const saveForm = form.handleSubmit(saveValues, (errors) => {
    showToast(t('invalidForm'), 'error');
    scrollToError?.(errors, form.getValues());
  });

  return { form, draftStatus, saveForm };
}
