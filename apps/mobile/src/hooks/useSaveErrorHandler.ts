import { RejectionError } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useServices } from '@/context/ServicesContext';
import { StorageFullError } from '@/database/StorageFullError';

function showErrorToast(message: string) {
  showToast(message, 'error');
}

/** Returns a function that tells the user why a write failed, and reports an unexpected cause. */
export function useSaveErrorHandler(showCause = showErrorToast): (error: unknown) => void {
  const { t } = useTranslation();
  const { reportError } = useServices();

  return (error) => {
    if (error instanceof RejectionError) {
      showCause(t(`rejection.${error.code}`));
    } else if (error instanceof StorageFullError) {
      showCause(t('storageFull'));
    } else {
      reportError(error);
      showCause(t('saveFailed'));
    }
  };
}
