import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';

interface RemoveButtonProps {
  label: string;
  /** Names the row in the confirmation. A row with no name yet is removed without one. */
  name: string;
  onRemove: () => void;
}

export function RemoveButton({ label, name, onRemove }: RemoveButtonProps) {
  const { t } = useTranslation(['moveForm', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="textSecondary"
        label={label}
        onPress={name === '' ? onRemove : () => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('removal.title', { name })}
        confirmLabel={t('common:actions.remove')}
        cancelLabel={t('removal.keep')}
        isDestructive
        onConfirm={onRemove}
      />
    </>
  );
}
