import { useNavigation } from '@react-navigation/native';
import {
  isFollowUpDeclined,
  listVehiclesNeedingDropoff,
  listVehiclesWithoutFollowUp,
  type Move,
  type Vehicle,
} from '@tiedown/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeading } from '@/components/CardHeading';
import { Chip } from '@/components/Chip';
import { VehicleCard } from '@/components/VehicleCard';
import { useMoves } from '@/hooks/useMoves';

import { useDecision } from '../shared/useDecision';

const TASK_STYLES = {
  dropoff: { icon: 'truck-alert-outline', tone: 'danger' },
  followUp: { icon: 'car-off', tone: 'warning' },
} as const;

interface VehicleTaskCardProps {
  task: keyof typeof TASK_STYLES;
  vehicles: Vehicle[];
  onPress: () => void;
  children?: ReactNode;
}

function VehicleTaskCard({ task, vehicles, onPress, children }: VehicleTaskCardProps) {
  const { t } = useTranslation(['review', 'common']);
  if (vehicles.length === 0) return null;

  return (
    <Card tone={TASK_STYLES[task].tone}>
      <CardHeading
        {...TASK_STYLES[task]}
        title={t(`${task}.title`)}
        detail={t(`${task}.message`)}
      />
      {vehicles.map((vehicle) => (
        <VehicleCard key={vehicle.id} vehicle={vehicle}>
          {vehicle.removalReason && (
            <Chip tone="warning" label={t(`common:removalReason.${vehicle.removalReason}`)} />
          )}
        </VehicleCard>
      ))}
      <Button label={t(`${task}.action`)} onPress={onPress} />
      {children}
    </Card>
  );
}

/** The vehicles that cannot reach their customer until the dispatcher plans for them. */
export function UndeliveredVehicles({ move }: { move: Move }) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const moves = useMoves();
  const saveDecision = useDecision();
  const followUpVehicles = listVehiclesWithoutFollowUp(move, moves);

  function declineFollowUp() {
    const payload = { moveId: move.id, vehicleIds: followUpVehicles.map(({ id }) => id) };

    return saveDecision({ entity: 'follow_up', op: 'delete', payload }, t('followUp.declined'));
  }

  return (
    <>
      <VehicleTaskCard
        task="dropoff"
        vehicles={listVehiclesNeedingDropoff(move)}
        onPress={() => navigation.navigate('MoveForm', { moveId: move.id, isRedirect: true })}
      />
      <VehicleTaskCard
        task="followUp"
        vehicles={followUpVehicles}
        onPress={() => navigation.navigate('MoveForm', { followUpOfMoveId: move.id })}
      >
        {followUpVehicles.some((vehicle) => !isFollowUpDeclined(move, vehicle)) && (
          <Button variant="text" label={t('followUp.decline')} onPress={declineFollowUp} />
        )}
      </VehicleTaskCard>
    </>
  );
}
