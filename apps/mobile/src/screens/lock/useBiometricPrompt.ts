import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';

/** Returns a function that shows the system prompt, and resolves to whether it recognised the user. */
export function useBiometricPrompt(): () => Promise<boolean> {
  const { t } = useTranslation(['auth', 'common']);
  const { biometrics } = useServices();

  return () =>
    biometrics.authenticate({
      promptMessage: t('biometrics.prompt'),
      cancelLabel: t('common:actions.cancel'),
    });
}
