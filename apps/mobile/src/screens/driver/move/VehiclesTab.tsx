import { useNavigation } from '@react-navigation/native';
import {
  findConditionReport,
  findStop,
  listActiveVehicles,
  listFollowUpVehicles,
  listVehiclesNeedingDropoff,
  type Move,
  type Vehicle,
} from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ActionSheet';
import { Chip } from '@/components/Chip';
import { VehicleCard } from '@/components/VehicleCard';
import { formatTown } from '@/formatting';

import { VehicleActionSheet } from '../shared/VehicleActionSheet';

interface MoveVehicleProps {
  move: Move;
  vehicle: Vehicle;
}

function ProgressChip({ move, vehicle }: MoveVehicleProps) {
  const { t } = useTranslation(['driver', 'common']);
  const getTown = (stopId: string) => formatTown(findStop(move, stopId)?.address ?? '');

  if (vehicle.removalReason)
    return <Chip tone="danger" label={t(`common:removalReason.${vehicle.removalReason}`)} />;
  if (vehicle.deliveredAt)
    return <Chip tone="success" icon="check" label={t('vehicle.delivered')} />;
  if (listVehiclesNeedingDropoff(move).includes(vehicle))
    return <Chip tone="warning" label={t('vehicle.needsDropoff')} />;

  return vehicle.pickedUpAt ? (
    <Chip tone="primary" label={t('vehicle.onTruck', { town: getTown(vehicle.dropoffStopId) })} />
  ) : (
    <Chip label={t('vehicle.awaitingPickup', { town: getTown(vehicle.pickupStopId) })} />
  );
}

function MoveVehicleCard({ move, vehicle }: MoveVehicleProps) {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const reportActions = move.stops
    .filter((stop) => findConditionReport(move, vehicle.id, stop.id))
    .map((stop): SheetAction => ({
      icon: 'clipboard-check-outline',
      label: t(`vehicle.conditionAt.${stop.kind}`),
      description: formatTown(stop.address),
      onPress: () =>
        navigation.navigate('Condition', {
          moveId: move.id,
          stopId: stop.id,
          vehicleId: vehicle.id,
        }),
    }));

  return (
    <>
      <VehicleCard vehicle={vehicle} onPress={() => setIsSheetOpen(true)}>
        <ProgressChip move={move} vehicle={vehicle} />
      </VehicleCard>
      <VehicleActionSheet
        move={move}
        vehicle={vehicle}
        leadingActions={reportActions}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function VehiclesTab({ move }: { move: Move }) {
  return [...listActiveVehicles(move), ...listFollowUpVehicles(move)].map((vehicle) => (
    <MoveVehicleCard key={vehicle.id} move={move} vehicle={vehicle} />
  ));
}
