import { useTranslation } from 'react-i18next';

import { useDialPhone } from './useDialPhone';
import { useOrganisation } from './useOrganisation';

/** Returns the props of a "Call support" control, or null when the organisation has no number. */
export function useSupportCall() {
  const { t } = useTranslation();
  const dialPhone = useDialPhone();
  const supportPhone = useOrganisation()?.supportPhone;
  if (!supportPhone) return null;

  return {
    icon: 'phone-outline' as const,
    label: t('actions.callSupport'),
    onPress: () => dialPhone(supportPhone),
  };
}
