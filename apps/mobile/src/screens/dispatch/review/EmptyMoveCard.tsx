import type { Stop } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeading } from '@/components/CardHeading';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { formatStopTitle } from '@/formatting';
import { useSubmit } from '@/hooks/useSubmit';

import { useDecision } from '../shared/useDecision';

/** Closes a move that has no vehicle left, for a driver who cannot record the departure from `stop`. */
export function EmptyMoveCard({ stop }: { stop: Stop }) {
  const { t } = useTranslation('review');
  const { createId, getTimestamp } = useSubmit();
  const saveDecision = useDecision();
  const [isConfirming, setIsConfirming] = useState(false);

  async function recordDeparture() {
    const payload = {
      id: createId(),
      moveId: stop.moveId,
      stopId: stop.id,
      type: 'departure' as const,
      at: getTimestamp(),
    };

    await saveDecision({ entity: 'stop_event', op: 'create', payload }, t('emptyMove.done'));
  }

  return (
    <Card tone="warning">
      <CardHeading
        icon="truck-remove-outline"
        tone="warning"
        title={t('emptyMove.title')}
        detail={t('emptyMove.message')}
      />
      <Button
        variant="outline"
        isCompact
        label={t('emptyMove.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('emptyMove.question')}
        message={t('emptyMove.consequence', { stop: formatStopTitle(stop) })}
        confirmLabel={t('emptyMove.confirm')}
        cancelLabel={t('emptyMove.keep')}
        onConfirm={recordDeparture}
      />
    </Card>
  );
}
