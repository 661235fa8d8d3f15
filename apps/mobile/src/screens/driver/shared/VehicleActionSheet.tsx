import { useNavigation } from '@react-navigation/native';
import type { Move, Vehicle } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { formatVehicleLabel } from '@/formatting';

interface VehicleActionSheetProps {
  move: Move;
  vehicle: Vehicle;
  /** The stop that a damage exception is reported at. */
  stopId?: string;
  /** Listed before the actions that apply anywhere on the move. */
  leadingActions: SheetAction[];
  isOpen: boolean;
  onClose: () => void;
}

export function VehicleActionSheet({
  move,
  vehicle,
  stopId,
  leadingActions,
  ...sheetProps
}: VehicleActionSheetProps) {
  const { t } = useTranslation(['driver', 'common']);
  const navigation = useNavigation();
  const params = { moveId: move.id, vehicleId: vehicle.id };

  const serviceRecordActions = move.serviceRecords
    .filter((record) => record.vehicleId === vehicle.id && record.authorId === move.driverId)
    .map((record): SheetAction => ({
      icon: record.confirmed ? 'wrench-check-outline' : 'wrench-clock-outline',
      label: t(`common:serviceType.${record.type}`),
      description: record.description,
      onPress: () => navigation.navigate('ServiceRecord', { ...params, recordId: record.id }),
    }));

  return (
    <ActionSheet
      {...sheetProps}
      title={formatVehicleLabel(vehicle)}
      actions={[
        ...leadingActions,
        {
          icon: 'alert-outline',
          label: t('vehicle.reportDamage'),
          onPress: () => navigation.navigate('Exception', { ...params, stopId, type: 'damage' }),
        },
        {
          icon: 'wrench-outline',
          label: t('vehicle.addServiceRecord'),
          onPress: () => navigation.navigate('ServiceRecord', params),
        },
        ...serviceRecordActions,
      ]}
    />
  );
}
