import { useNavigation } from '@react-navigation/native';
import {
  areConditionReportsLocked,
  findConditionReport,
  listDueVehicles,
  type Move,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/Banner';
import { formatVehicleLabel } from '@/formatting';
import { useDataState } from '@/hooks/useDataState';

import { getConditionDraftKey } from './conditionForm';

interface UnsavedConditionBannersProps {
  move: Move;
  stopId: string;
}

/** Warns of unsaved changes to saved reports, which a signature or a departure would lock out. */
export function UnsavedConditionBanners({ move, stopId }: UnsavedConditionBannersProps) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();

  const inspectedVehicles = listDueVehicles(move, stopId).filter(({ id }) =>
    findConditionReport(move, id, stopId),
  );
  const changedVehicles = useDataState(
    useShallow(({ replica }) =>
      inspectedVehicles.filter(({ id }) =>
        replica.drafts.has(getConditionDraftKey(move.id, stopId, id)),
      ),
    ),
  );
  if (areConditionReportsLocked(move, stopId)) return null;

  return changedVehicles.map((vehicle) => (
    <Banner
      key={vehicle.id}
      isInline
      tone="warning"
      message={t('condition.unsaved', { vehicle: formatVehicleLabel(vehicle) })}
      onPress={() =>
        navigation.navigate('Condition', { moveId: move.id, stopId, vehicleId: vehicle.id })
      }
    />
  ));
}
