import {
  findVehicle,
  isStopOfVehicle,
  MAX_VEHICLE_COUNT,
  type Move,
  type VehiclePlan,
} from '@tiedown/domain';
import union from 'lodash/union';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FieldMessage } from '@/components/FieldMessage';
import { SectionHeader } from '@/components/SectionHeader';
import { VehicleCard } from '@/components/VehicleCard';
import { formatTown, formatVehicleCount } from '@/formatting';
import { useSubmit } from '@/hooks/useSubmit';

import { useOtherOpenMoves } from '../vinList/useOtherOpenMoves';
import { VehicleWarnings } from '../vinList/VehicleWarnings';
import { VinListButton } from '../vinList/VinListButton';
import { LockedVehicle } from './LockedVehicle';
import { buildBlankVehicle, hasAddress } from './planRows';
import { useItinerary } from './useItinerary';
import { VehicleEditor } from './VehicleEditor';

export function VehiclesSection({ move }: { move: Move | undefined }) {
  const { t } = useTranslation('moveForm');
  const { createId } = useSubmit();
  const { stops, openStops, vehicles, errors, setVehicles } = useItinerary(move);
  const otherMoves = useOtherOpenMoves();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);

  // A vehicle that an error expanded stays expanded while the error is corrected.
  const invalidIds = vehicles.filter((_, index) => errors.vehicles?.[index]).map(({ id }) => id);
  if (invalidIds.some((id) => !expandedIds.includes(id)))
    setExpandedIds(union(expandedIds, invalidIds));

  function addVehicle() {
    const vehicle = buildBlankVehicle(createId(), { stops: openStops, vehicles });
    setVehicles([...vehicles, vehicle]);
    setExpandedIds([vehicle.id]);
  }

  function addVehicles(newVehicles: Partial<VehiclePlan>[]) {
    const itinerary = { stops: openStops, vehicles };
    setVehicles([
      ...vehicles,
      ...newVehicles.map((fields) => ({ ...buildBlankVehicle(createId(), itinerary), ...fields })),
    ]);
  }

  function renderVehicle(vehicle: VehiclePlan, index: number) {
    const savedVehicle = move && findVehicle(move, vehicle.id);
    const fieldProps = { index, stops, openStops };
    if (savedVehicle?.pickedUpAt) return <LockedVehicle {...fieldProps} vehicle={savedVehicle} />;

    if (expandedIds.includes(vehicle.id)) {
      return (
        <VehicleEditor
          {...fieldProps}
          vehicle={vehicle}
          onChange={(changes) =>
            setVehicles(
              vehicles.map((row) => (row.id === vehicle.id ? { ...row, ...changes } : row)),
            )
          }
          onCollapse={() => setExpandedIds(expandedIds.filter((id) => id !== vehicle.id))}
          onRemove={() => setVehicles(vehicles.filter(({ id }) => id !== vehicle.id))}
        />
      );
    }

    const towns = stops
      .filter((stop) => hasAddress(stop) && isStopOfVehicle(vehicle, stop.id))
      .map(({ address }) => formatTown(address));

    return (
      <VehicleCard vehicle={vehicle} onPress={() => setExpandedIds([vehicle.id])}>
        {stops.length > 2 && towns.length > 0 && <Chip label={towns.join(' → ')} />}
        <VehicleWarnings vehicle={vehicle} otherMove={otherMoves.get(vehicle.identifier)} />
      </VehicleCard>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('sections.vehicles')}
        detail={vehicles.length > 0 ? formatVehicleCount(vehicles) : undefined}
      />
      {vehicles.map((vehicle, index) => (
        // Field names contain the index, so a row whose index changes mounts its fields again.
        <Fragment key={`${index}:${vehicle.id}`}>{renderVehicle(vehicle, index)}</Fragment>
      ))}
      {vehicles.length < MAX_VEHICLE_COUNT ? (
        <>
          <Button
            variant="outline"
            isCompact
            icon="plus"
            label={t('vehicles.add')}
            onPress={addVehicle}
          />
          <VinListButton vehicles={vehicles} onAdd={addVehicles} />
        </>
      ) : (
        <Banner
          isInline
          tone="neutral"
          message={t('vehicles.limit', { limit: MAX_VEHICLE_COUNT })}
        />
      )}
      {vehicles.length === 0 && errors.vehicles && <FieldMessage error={t('vehicles.required')} />}
    </>
  );
}
