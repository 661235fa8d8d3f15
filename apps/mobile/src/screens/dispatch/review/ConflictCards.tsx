import { listConflictAuthorIds, type Move } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeading } from '@/components/CardHeading';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useMemberName } from '@/hooks/useMemberName';

import { useDecision } from '../shared/useDecision';
import { useDriverOptions } from '../shared/useDriverOptions';
import { ConflictRecords } from './ConflictRecords';

function ConflictCard({ move, authorId }: { move: Move; authorId: string }) {
  const { t } = useTranslation('review');
  const getMemberName = useMemberName();
  const saveDecision = useDecision();
  const isAssignable = useDriverOptions(move).some(({ value }) => value === authorId);
  const [isConfirming, setIsConfirming] = useState(false);
  const [returnToAuthor, setReturnToAuthor] = useState(false);
  const name = getMemberName(authorId);

  function requestConfirmation(shouldReturn: boolean) {
    setReturnToAuthor(shouldReturn);
    setIsConfirming(true);
  }

  function acceptRecords() {
    const payload = { moveId: move.id, authorId, returnToAuthor };
    return saveDecision({ entity: 'conflict', op: 'update', payload }, t('conflict.done'));
  }

  return (
    <Card tone="danger">
      <CardHeading
        icon="call-merge"
        tone="danger"
        title={t('conflict.title', { name })}
        detail={t('conflict.message', { name })}
      />
      <ConflictRecords move={move} authorId={authorId} />
      {isAssignable && (
        <Button
          label={t('conflict.acceptAndReturn', { name })}
          onPress={() => requestConfirmation(true)}
        />
      )}
      <Button
        variant="outline"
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
    </Card>
  );
}

/** One card for each driver who worked offline on a move that was no longer theirs. */
export function ConflictCards({ move }: { move: Move }) {
  return listConflictAuthorIds(move).map((authorId) => (
    <ConflictCard key={authorId} move={move} authorId={authorId} />
  ));
}
