import { isMoveOpen, type Move } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';

import { useVinList } from '../vinList/useVinList';
import { useMoveFormContext } from './moveFormValues';

interface SaveButtonProps {
  move: Move | undefined;
  isSaving: boolean;
  onSave: () => Promise<void>;
}

/** A save deletes the draft, so it asks first if the VIN list has entries that were not added. */
export function SaveButton({ move, isSaving, onSave }: SaveButtonProps) {
  const { t } = useTranslation(['moveForm', 'vinList', 'common']);
  const { trigger: validateForm } = useMoveFormContext();
  const { pendingCount } = useVinList();
  const [isConfirming, setIsConfirming] = useState(false);

  async function requestSave() {
    // `onSave` shows the errors of an invalid form, and discards nothing.
    if (pendingCount > 0 && (await validateForm())) setIsConfirming(true);
    else await onSave();
  }

  return (
    <>
      <Button
        label={t('save')}
        onPress={requestSave}
        isLoading={isSaving}
        disabledReason={move && !isMoveOpen(move) ? t('common:rejection.move_closed') : undefined}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('vinList:omission.title', { count: pendingCount })}
        message={t('vinList:omission.message')}
        confirmLabel={t('vinList:omission.confirm')}
        cancelLabel={t('common:discardGuard.keepEditing')}
        onConfirm={onSave}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
