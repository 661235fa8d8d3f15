import { useNavigation } from '@react-navigation/native';
import {
  isFollowUpDeclined,
  listUnavailableReports,
  listVehiclesNeedingDropoff,
  listVehiclesWithoutFollowUp,
  type Move,
  type Vehicle,
} from '@tiedown/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeading } from '@/components/CardHeading';
import { Chip } from '@/components/Chip';
import { VehicleCard } from '@/components/VehicleCard';
import { useMoves } from '@/hooks/useMoves';

import { useDecision } from '../shared/useDecision';
import { buildResolution } from './buildResolution';
import { RedirectSheet } from './RedirectSheet';

const TASK_STYLES = {
  dropoff: { icon: 'truck-alert-outline', tone: 'danger' },
  followUp: { icon: 'car-off', tone: 'warning' },
  declinedFollowUp: { icon: 'car-off', tone: 'neutral' },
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
      <Button
        variant={task === 'declinedFollowUp' ? 'outline' : 'primary'}
        label={t(`${task}.action`)}
        onPress={onPress}
      />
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
  const [isRedirecting, setIsRedirecting] = useState(false);
  const followUpVehicles = listVehiclesWithoutFollowUp(move, moves);
  const isUndecided = followUpVehicles.some((vehicle) => !isFollowUpDeclined(move, vehicle));

  function declineFollowUp() {
    const payload = { moveId: move.id, vehicleIds: followUpVehicles.map(({ id }) => id) };
    const resolutions = followUpVehicles
      .flatMap((vehicle) => listUnavailableReports(move, vehicle))
      .filter(({ status, isConflict }) => status === 'open' && !isConflict)
      .map((report) => buildResolution(report, t('followUp.decline')));

    return saveDecision(
      [{ entity: 'follow_up', op: 'delete', payload }, ...resolutions],
      t('followUp.declined'),
    );
  }

  return (
    <>
      <VehicleTaskCard
        task="dropoff"
        vehicles={listVehiclesNeedingDropoff(move)}
        onPress={() => setIsRedirecting(true)}
      />
      <RedirectSheet move={move} isOpen={isRedirecting} onClose={() => setIsRedirecting(false)} />
      <VehicleTaskCard
        task={isUndecided ? 'followUp' : 'declinedFollowUp'}
        vehicles={followUpVehicles}
        onPress={() => navigation.navigate('MoveForm', { followUpOfMoveId: move.id })}
      >
        {isUndecided && (
          <Button variant="text" label={t('followUp.decline')} onPress={declineFollowUp} />
        )}
      </VehicleTaskCard>
    </>
  );
}
