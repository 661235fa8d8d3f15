import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useDialPhone } from '@/hooks/useDialPhone';

/** Renders nothing without a `phone`. */
export function CallButton({ name, phone }: { name: string; phone: string | null | undefined }) {
  const { t } = useTranslation('driver');
  const dialPhone = useDialPhone();
  if (!phone) return null;

  return (
    <IconButton
      icon="phone-outline"
      color="primary"
      label={t('move.call', { name })}
      onPress={() => dialPhone(phone)}
    />
  );
}
