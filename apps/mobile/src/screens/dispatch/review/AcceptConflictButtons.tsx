import { isMoveWithDriver, type Move } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useDrivers } from '@/hooks/useDrivers';
import { useMemberName } from '@/hooks/useMemberName';

import { useDecision } from '../shared/useDecision';

export function AcceptConflictButtons({ move, authorId }: { move: Move; authorId: string }) {
  const { t } = useTranslation('review');
  const getMemberName = useMemberName();
  const saveDecision = useDecision();
  const isAssignable = useDrivers().some(({ id }) => id === authorId);
  const [isConfirming, setIsConfirming] = useState(false);
  const [returnToAuthor, setReturnToAuthor] = useState(false);
  const name = getMemberName(authorId);
  const canReturn = isAssignable && !isMoveWithDriver(move, authorId);

  function requestConfirmation(shouldReturn: boolean) {
    setReturnToAuthor(shouldReturn);
    setIsConfirming(true);
  }

  function acceptRecords() {
    const payload = { moveId: move.id, authorId, returnToAuthor };
    return saveDecision({ entity: 'conflict', op: 'update', payload }, t('conflict.done'));
  }

  return (
    <>
      {canReturn && (
        <Button
          label={t('conflict.acceptAndReturn', { name })}
          onPress={() => requestConfirmation(true)}
        />
      )}
      <Button
        variant={canReturn ? 'outline' : 'primary'}
        label={t('conflict.accept')}
        onPress={() => requestConfirmation(false)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('conflict.confirmTitle')}
        message={
          returnToAuthor ? t('conflict.returnMessage', { name }) : t('conflict.acceptMessage')
        }
        confirmLabel={t('conflict.confirm')}
        onConfirm={acceptRecords}
      />
    </>
  );
}
