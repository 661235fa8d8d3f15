import { useNavigation } from '@react-navigation/native';
import { type DepartureBlocker, listDepartureBlockers } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { SwipeButton } from '@/components/SwipeButton';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';

import type { MoveStop } from '../shared/useDriverMove';
import { describeBlockers } from './describeBlockers';
import { useStopEvents } from './useStopEvents';

/** Opens the screen that clears the next blocker: scans, then condition reports, then the signature. */
function NextTaskButton({ move, stop, blockers }: MoveStop & { blockers: DepartureBlocker[] }) {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const params = { moveId: move.id, stopId: stop.id };
  const blocker = blockers.find(({ type }) => type === 'scan_missing') ?? blockers[0];

  switch (blocker?.type) {
    case 'scan_missing':
      return (
        <Button
          icon="barcode-scan"
          label={t('stop.scanNext')}
          onPress={() => navigation.navigate('Scan', params)}
        />
      );
    case 'condition_report_missing':
      return (
        <Button
          icon="clipboard-edit-outline"
          label={t('stop.inspectNext')}
          onPress={() =>
            navigation.navigate('Condition', { ...params, vehicleId: blocker.vehicleId })
          }
        />
      );
    case 'signature_missing':
      return (
        <Button
          icon="draw"
          label={t('stop.getSignature')}
          onPress={() => navigation.navigate('Signature', params)}
        />
      );
    default:
      return null;
  }
}

interface DepartureFooterProps extends MoveStop {
  /** Called when the driver confirms, before the departure is saved. */
  onDepart: () => void;
}

export function DepartureFooter({ move, stop, onDepart }: DepartureFooterProps) {
  const { t } = useTranslation('driver');
  const { recordDeparture } = useStopEvents({ move, stop });
  const handleSaveError = useSaveErrorHandler();
  const blockers = listDepartureBlockers(move, stop.id);

  async function confirmDeparture() {
    onDepart();
    await recordDeparture().catch(handleSaveError);
  }

  return (
    <>
      <NextTaskButton move={move} stop={stop} blockers={blockers} />
      <SwipeButton
        label={t('depart.label')}
        instruction={t('depart.instruction')}
        lockedReason={describeBlockers(blockers)}
        onConfirm={confirmDeparture}
      />
    </>
  );
}
