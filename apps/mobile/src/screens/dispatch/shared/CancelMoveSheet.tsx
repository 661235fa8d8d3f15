import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';

import { useDecision } from './useDecision';

interface CancelMoveSheetProps {
  moveId: string;
  isOpen: boolean;
  onClose: () => void;
  onCancelled?: () => void;
}

export function CancelMoveSheet({ moveId, onCancelled, ...sheetProps }: CancelMoveSheetProps) {
  const { t } = useTranslation('review');
  const saveDecision = useDecision();

  async function cancelMove() {
    const payload = { id: moveId };
    const isSaved = await saveDecision({ entity: 'move', op: 'delete', payload }, t('cancel.done'));
    if (isSaved) onCancelled?.();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('cancel.title')}
      message={t('cancel.message')}
      confirmLabel={t('cancel.action')}
      cancelLabel={t('cancel.keep')}
      isDestructive
      onConfirm={cancelMove}
    />
  );
}
