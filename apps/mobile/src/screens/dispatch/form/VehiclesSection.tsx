import { findVehicle, MAX_VEHICLE_COUNT, type Move, type VehiclePlan } from '@tiedown/domain';
import union from 'lodash/union';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FieldMessage } from '@/components/FieldMessage';
import { PageChips } from '@/components/PageChips';
import { SectionHeader } from '@/components/SectionHeader';
import { VehicleCard } from '@/components/VehicleCard';
import { formatVehicleCount } from '@/formatting';
import { usePagination } from '@/hooks/usePagination';
import { useSubmit } from '@/hooks/useSubmit';

import { useOtherOpenMoves } from '../vinList/useOtherOpenMoves';
import { VehicleWarnings } from '../vinList/VehicleWarnings';
import { VinListButton } from '../vinList/VinListButton';
import { formatVehicleRoute } from './formatVehicleRoute';
import { LockedVehicle } from './LockedVehicle';
import { ScrollTarget } from './ScrollTarget';
import { useFormScroll } from './useFormScroll';
import { useItinerary } from './useItinerary';
import { VehicleEditor } from './VehicleEditor';
import { buildBlankVehicle } from './vehiclePlans';

export function VehiclesSection({ move }: { move: Move | undefined }) {
  const { t } = useTranslation('moveForm');
  const { createId } = useSubmit();
  const { stops, openStops, vehicles, errors, setVehicles } = useItinerary(move);
  const otherMoves = useOtherOpenMoves();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const { targetId, requestScroll } = useFormScroll();
  const { pagination, pageEntries } = usePagination(
    vehicles,
    vehicles.findIndex(({ id }) => id === targetId),
  );

  // A vehicle that an error expanded stays expanded while the error is corrected.
  const invalidIds = vehicles.filter((_, index) => errors.vehicles?.[index]).map(({ id }) => id);
  if (invalidIds.some((id) => !expandedIds.includes(id)))
    setExpandedIds(union(expandedIds, invalidIds));

  function expandVehicle({ id }: VehiclePlan) {
    setExpandedIds([id]);
    requestScroll(id);
  }

  function addVehicle() {
    const vehicle = buildBlankVehicle(createId(), { stops: openStops, vehicles });
    setVehicles([...vehicles, vehicle]);
    expandVehicle(vehicle);
  }

  function addVehicles(newVehicles: Partial<VehiclePlan>[]) {
    const itinerary = { stops: openStops, vehicles };
    const addedVehicles = newVehicles.map((fields) => ({
      ...buildBlankVehicle(createId(), itinerary),
      ...fields,
    }));

    setVehicles([...vehicles, ...addedVehicles]);
    if (addedVehicles[0]) requestScroll(addedVehicles[0].id);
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

    const routeText = stops.length > 2 ? formatVehicleRoute(vehicle, stops) : '';

    return (
      <VehicleCard vehicle={vehicle} onPress={() => expandVehicle(vehicle)}>
        {routeText !== '' && <Chip label={routeText} />}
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
      <PageChips {...pagination} label={t('sections.vehicles')} />
      {pageEntries.map(([index, vehicle]) => (
        // Field names contain the index, so a row whose index changes mounts its fields again.
        <ScrollTarget key={`${index}:${vehicle.id}`} id={vehicle.id}>
          {renderVehicle(vehicle, index)}
        </ScrollTarget>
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
          <VinListButton vehicles={vehicles} openStops={openStops} onAdd={addVehicles} />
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
