import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useServices } from '@/context/ServicesContext';

/** Returns a function that opens the dialler, or shows the number on a device that has none. */
export function useDialPhone(): (phone: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useServices();

  return (phone) =>
    links.dialPhone(phone).catch(() => showToast(t('cannotCall', { phone }), 'error'));
}
