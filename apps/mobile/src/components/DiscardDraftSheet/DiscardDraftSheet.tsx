import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { PressHandler } from '@/components/Touchable';

interface DiscardDraftSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: PressHandler;
}

export function DiscardDraftSheet(props: DiscardDraftSheetProps) {
  const { t } = useTranslation('capture');

  return (
    <ConfirmSheet
      {...props}
      title={t('draft.discardTitle')}
      message={t('draft.discardMessage')}
      confirmLabel={t('draft.discard')}
      cancelLabel={t('draft.keep')}
      isDestructive
    />
  );
}
