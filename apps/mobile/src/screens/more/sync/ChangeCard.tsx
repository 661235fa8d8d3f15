import type { OutboxItem } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { joinDetails } from '@/formatting';
import type { Change } from '@/sync/changes';

import { RecordSummary } from './RecordSummary';
import { useChangeDescription } from './useChangeDescription';
import { useFailureCause } from './useFailureCause';
import { useRecoveryAction } from './useRecoveryAction';

const ENTITY_ICONS: Record<OutboxItem['entity'], IconName> = {
  move: 'truck-outline',
  stop_event: 'map-marker-check-outline',
  scan: 'barcode-scan',
  condition_report: 'clipboard-check-outline',
  service_record: 'wrench-outline',
  exception: 'alert-outline',
  signature: 'draw',
  expense: 'receipt-text-outline',
  conflict: 'call-merge',
  follow_up: 'car-off',
  message: 'message-text-outline',
  organisation: 'office-building-cog-outline',
};

interface ChangeCardProps {
  change: Change;
  onDiscard: () => void;
}

function FailureDetails({ change, onDiscard }: ChangeCardProps) {
  const { t } = useTranslation(['sync', 'common']);
  const cause = useFailureCause(change);
  const recoveryAction = useRecoveryAction(change);

  return (
    <>
      <Banner isInline tone="danger" message={cause} />
      <ButtonRow>
        <Button
          variant="outline"
          isCompact
          label={t('common:actions.discard')}
          onPress={onDiscard}
        />
        <Button isCompact {...recoveryAction} />
      </ButtonRow>
    </>
  );
}

export function ChangeCard({ change, onDiscard }: ChangeCardProps) {
  const { t } = useTranslation('sync');
  const { title, subject, origin } = useChangeDescription(change);
  const { pendingFileCount } = change;

  return (
    <Card>
      <RecordSummary
        icon={ENTITY_ICONS[change.item.entity]}
        title={title}
        subject={subject}
        details={joinDetails([
          origin,
          pendingFileCount > 0 && t('pendingFiles', { count: pendingFileCount }),
        ])}
      />
      {change.status === 'failed' && <FailureDetails change={change} onDiscard={onDiscard} />}
    </Card>
  );
}
