import {
  findFollowUpMove,
  listActiveStops,
  listNewDamage,
  type Move,
  type Vehicle,
} from '@tiedown/domain';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Accordion } from '@/components/Accordion';
import { IconTile } from '@/components/IconTile';
import { Identifier } from '@/components/Identifier';
import { PageChips } from '@/components/PageChips';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { VEHICLE_ICONS } from '@/components/VehicleCard';
import { useHasLargeText } from '@/constants/theme';
import { formatMoveReference, formatVehicleLabel, joinDetails } from '@/formatting';
import { useMoves } from '@/hooks/useMoves';
import { usePagination } from '@/hooks/usePagination';

import { formatVehicleRoute } from '../form/formatVehicleRoute';
import { VehicleComparison } from './VehicleComparison';

/** On a larger load only the vehicles with new damage start expanded. */
const MAX_EXPANDED_COUNT = 3;

function hasRecords(move: Move, vehicle: Vehicle): boolean {
  return [...move.scans, ...move.conditionReports, ...move.serviceRecords].some(
    ({ vehicleId, isConflict }) => vehicleId === vehicle.id && !isConflict,
  );
}

function VehicleReview({ move, vehicle }: { move: Move; vehicle: Vehicle }) {
  const { t } = useTranslation(['review', 'common']);
  const moves = useMoves();
  const hasLargeText = useHasLargeText();
  const { colour, stockNumber, isInoperable, removalReason } = vehicle;
  const newMarkCount = listNewDamage(move, vehicle, vehicle.dropoffStopId).length;
  const isExpanded =
    newMarkCount > 0 || (move.vehicles.length <= MAX_EXPANDED_COUNT && hasRecords(move, vehicle));
  const route = listActiveStops(move).length > 2 && formatVehicleRoute(vehicle, move.stops);
  const details = joinDetails([
    colour,
    stockNumber && t('common:format.stockNumber', { stockNumber }),
    isInoperable && t('common:inoperable'),
  ]);

  function describeState(): string {
    if (removalReason) {
      const followUp = findFollowUpMove(move, vehicle, moves);
      return joinDetails([
        t(`common:removalReason.${removalReason}`),
        followUp && t('followUp.booked', { reference: formatMoveReference(followUp) }),
      ]);
    }

    const newDamage = newMarkCount > 0 ? t('vehicles.newDamage', { count: newMarkCount }) : null;
    if (vehicle.deliveredAt)
      return joinDetails([t('vehicles.delivered'), newDamage ?? t('vehicles.noNewDamage')]);

    return joinDetails([
      t(vehicle.pickedUpAt ? 'vehicles.onTruck' : 'vehicles.awaitingPickup'),
      newDamage,
    ]);
  }

  return (
    <Accordion
      // The key expands the vehicle when its first record arrives during the review.
      key={String(isExpanded)}
      isInitiallyExpanded={isExpanded}
      title={formatVehicleLabel(vehicle)}
      subtitle={compact([route, describeState()]).join('\n')}
      leading={
        !hasLargeText && (
          <IconTile
            icon={VEHICLE_ICONS[vehicle.class]}
            tone={newMarkCount > 0 ? 'danger' : 'neutral'}
            size={40}
          />
        )
      }
    >
      <View>
        <Identifier value={vehicle.identifier} />
        {details !== '' && (
          <Text variant="detail" color="textSecondary">
            {details}
          </Text>
        )}
      </View>
      <VehicleComparison move={move} vehicle={vehicle} />
    </Accordion>
  );
}

/** The vehicles with new damage come first. */
export function VehiclesSection({ move }: { move: Move }) {
  const { t } = useTranslation('review');
  const vehicles = move.vehicles.filter(
    (vehicle) => vehicle.removalReason !== 'edited' || hasRecords(move, vehicle),
  );
  const { pagination, pageEntries } = usePagination(
    sortBy(vehicles, (vehicle) => listNewDamage(move, vehicle, vehicle.dropoffStopId).length === 0),
  );
  if (vehicles.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('vehicles.title')} />
      <PageChips {...pagination} label={t('vehicles.title')} />
      {pageEntries.map(([, vehicle]) => (
        <VehicleReview key={vehicle.id} move={move} vehicle={vehicle} />
      ))}
    </>
  );
}
