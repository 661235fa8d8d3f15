import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useDialPhone } from '@/hooks/useDialPhone';

interface ContactRowProps {
  name: string;
  /** Who this is to the driver, such as "Customer". */
  description: string;
  /** Adds a call button. */
  phone: string | null;
}

export function ContactRow({ name, description, phone }: ContactRowProps) {
  const { t } = useTranslation('driver');
  const dialPhone = useDialPhone();

  return (
    <ListRow
      icon="account-outline"
      title={name}
      subtitle={description}
      trailing={
        phone ? (
          <IconButton
            icon="phone-outline"
            color="primary"
            label={t('move.call', { name })}
            onPress={() => dialPhone(phone)}
          />
        ) : null
      }
    />
  );
}
