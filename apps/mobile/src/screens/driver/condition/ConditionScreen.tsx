import { areConditionReportsLocked } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { MissingMoveScreen } from '@/components/MissingMoveScreen';
import { formatVehicleLabel } from '@/formatting';
import { useMove } from '@/hooks/useMove';
import type { ScreenProps } from '@/navigation/routes';

import { ConditionEditor } from './ConditionEditor';
import { findInspection } from './inspection';
import { LockedCondition } from './LockedCondition';

export function ConditionScreen({ route }: ScreenProps<'Condition'>) {
  const { t } = useTranslation('capture');
  const { moveId, stopId, vehicleId } = route.params;
  const move = useMove(moveId);

  const inspection = move && findInspection(move, stopId, vehicleId);
  if (!inspection) return <MissingMoveScreen />;

  const { stop, vehicle } = inspection;
  const header = (
    <Header title={t(`condition.title.${stop.kind}`)} subtitle={formatVehicleLabel(vehicle)} />
  );

  return areConditionReportsLocked(move, stopId) ? (
    <LockedCondition inspection={inspection} header={header} />
  ) : (
    <ConditionEditor key={`${stopId}:${vehicleId}`} inspection={inspection} header={header} />
  );
}
