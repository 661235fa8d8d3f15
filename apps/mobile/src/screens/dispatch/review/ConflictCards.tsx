import { listConflictAuthorIds, listConflicts, type Move } from '@tiedown/domain';
import difference from 'lodash/difference';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Accordion } from '@/components/Accordion';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeading } from '@/components/CardHeading';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconTile } from '@/components/IconTile';
import { useHasLargeText } from '@/constants/theme';
import { useMemberName } from '@/hooks/useMemberName';

import { useDecision } from '../shared/useDecision';
import { AcceptConflictButtons } from './AcceptConflictButtons';
import { ConflictRecords } from './ConflictRecords';

interface ConflictCardProps {
  move: Move;
  authorId: string;
}

function OpenConflictCard({ move, authorId }: ConflictCardProps) {
  const { t } = useTranslation('review');
  const getMemberName = useMemberName();
  const saveDecision = useDecision();
  const [isDismissing, setIsDismissing] = useState(false);
  const name = getMemberName(authorId);

  function dismissRecords() {
    const recordIds = listConflicts(move, 'open')
      .filter((record) => record.authorId === authorId)
      .map((record) => record.id);
    const payload = { moveId: move.id, recordIds };

    return saveDecision({ entity: 'conflict', op: 'delete', payload }, t('conflict.dismissDone'));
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
      <AcceptConflictButtons move={move} authorId={authorId} />
      <Button variant="text" label={t('conflict.dismiss')} onPress={() => setIsDismissing(true)} />
      <ConfirmSheet
        isOpen={isDismissing}
        onClose={() => setIsDismissing(false)}
        title={t('conflict.dismissTitle')}
        message={t('conflict.dismissMessage')}
        confirmLabel={t('conflict.dismissConfirm')}
        onConfirm={dismissRecords}
      />
    </Card>
  );
}

function DismissedConflictCard({ move, authorId }: ConflictCardProps) {
  const { t } = useTranslation('review');
  const getMemberName = useMemberName();
  const hasLargeText = useHasLargeText();

  return (
    <Accordion
      leading={!hasLargeText && <IconTile icon="call-merge" tone="neutral" size={40} />}
      title={t('conflict.title', { name: getMemberName(authorId) })}
      subtitle={t('conflict.dismissed')}
    >
      <ConflictRecords move={move} authorId={authorId} />
      <AcceptConflictButtons move={move} authorId={authorId} />
    </Accordion>
  );
}

/** One card for each driver who worked offline on a move that was no longer theirs. */
export function ConflictCards({ move }: { move: Move }) {
  const openAuthorIds = listConflictAuthorIds(move, 'open');
  const dismissedAuthorIds = difference(listConflictAuthorIds(move, 'dismissed'), openAuthorIds);

  return (
    <>
      {openAuthorIds.map((authorId) => (
        <OpenConflictCard key={authorId} move={move} authorId={authorId} />
      ))}
      {dismissedAuthorIds.map((authorId) => (
        <DismissedConflictCard key={authorId} move={move} authorId={authorId} />
      ))}
    </>
  );
}
