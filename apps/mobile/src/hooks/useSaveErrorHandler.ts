import { RejectionError } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useServices } from '@/context/ServicesContext';
import { StorageFullError } from '@/database/StorageFullError';

/** Returns a function that tells the user why a write failed, and reports an unexpected cause. */
export function useSaveErrorHandler(): (error: unknown) => void {
  const { t } = useTranslation();
  const { reportError } = useServices();

  return (error) => {
    if (error instanceof RejectionError) {
      showToast(t(`rejection.${error.code}`), 'error');
    } else if (error instanceof StorageFullError) {
      showToast(t('storageFull'), 'error');
    } else {
      reportError(error);
      showToast(t('saveFailed'), 'error');
    }
  };
}
