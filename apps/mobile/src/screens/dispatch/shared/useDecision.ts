import castArray from 'lodash/castArray';

import { showToast } from '@/components/Toast';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useSubmit } from '@/hooks/useSubmit';
import type { Submission } from '@/sync/createOutbox';

/** Returns a function that saves a dispatcher's decision, shows the outcome and resolves to its success. */
export function useDecision() {
  const { submitAll } = useSubmit();
  const handleSaveError = useSaveErrorHandler();

  return async (
    submissions: Submission | Submission[],
    successMessage: string,
  ): Promise<boolean> => {
    try {
      await submitAll(castArray(submissions));
      showToast(successMessage, 'success');
      return true;
    } catch (error) {
      handleSaveError(error);
      return false;
    }
  };
}
