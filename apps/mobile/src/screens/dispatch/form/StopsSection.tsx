import {
  findFirstScan,
  findStop,
  isStopOfVehicle,
  MAX_STOP_COUNT,
  type Move,
  renumberStops,
  STOP_KINDS,
  type StopKind,
  type StopPlan,
} from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { PageChips } from '@/components/PageChips';
import { SectionHeader } from '@/components/SectionHeader';
import { usePagination } from '@/hooks/usePagination';
import { useSubmit } from '@/hooks/useSubmit';

import { ScrollTarget } from './ScrollTarget';
import { StopEditor } from './StopEditor';
import { appendReturnTrip, buildBlankStop, hasAddress, insertStop, moveStop } from './stopPlans';
import { useFormScroll } from './useFormScroll';
import { useItinerary } from './useItinerary';

export function StopsSection({ move }: { move: Move | undefined }) {
  const { t } = useTranslation('moveForm');
  const { createId } = useSubmit();
  const { stops, vehicles, errors, visitedStopIds, setStops } = useItinerary(move);
  const { targetId, requestScroll } = useFormScroll();
  // A form that opens for a redirect starts at its new stop.
  const [newStopId, setNewStopId] = useState(targetId);
  if (newStopId !== null && newStopId !== targetId) setNewStopId(null);

  const { pagination, pageEntries } = usePagination(
    stops,
    stops.findIndex(({ id }) => id === targetId),
  );

  function canMoveTo(index: number): boolean {
    const displacedStop = stops[index];
    return displacedStop !== undefined && !visitedStopIds.includes(displacedStop.id);
  }

  function addStop(kind: StopKind) {
    const stop = buildBlankStop(createId(), kind);
    setNewStopId(stop.id);
    requestScroll(stop.id);
    setStops(insertStop(stops, stop, visitedStopIds));
  }

  function reorderStop(stop: StopPlan, toIndex: number) {
    requestScroll(stop.id);
    setStops(moveStop(stops, stops.indexOf(stop), toIndex));
  }

  function replaceStop(stop: StopPlan) {
    setStops(stops.map((current) => (current.id === stop.id ? stop : current)));
  }

  return (
    <>
      <SectionHeader title={t('sections.stops')} />
      <PageChips {...pagination} label={t('sections.stops')} />
      {pageEntries.map(([index, stop]) => (
        <ScrollTarget key={stop.id} id={stop.id}>
          <StopEditor
            stop={stop}
            index={index}
            status={(move && findStop(move, stop.id)?.status) ?? 'pending'}
            errors={errors.stops?.[index]}
            isUnused={
              vehicles.length > 0 && !vehicles.some((vehicle) => isStopOfVehicle(vehicle, stop.id))
            }
            isRemovable={stops.some(({ id, kind }) => kind === stop.kind && id !== stop.id)}
            isAddressLocked={Boolean(move && findFirstScan(move, stop.id))}
            isNew={stop.id === newStopId}
            canMoveTo={canMoveTo}
            onMoveTo={(toIndex) => reorderStop(stop, toIndex)}
            onChange={replaceStop}
            onRemove={() => setStops(renumberStops(stops.filter(({ id }) => id !== stop.id)))}
          />
        </ScrollTarget>
      ))}
      {stops.length < MAX_STOP_COUNT ? (
        <ButtonRow>
          {STOP_KINDS.map((kind) => (
            <Button
              key={kind}
              variant="outline"
              isCompact
              label={t(`stops.add.${kind}`)}
              onPress={() => addStop(kind)}
            />
          ))}
        </ButtonRow>
      ) : (
        <Banner isInline tone="neutral" message={t('stops.limit', { limit: MAX_STOP_COUNT })} />
      )}
      {stops.length === 2 && stops.every(hasAddress) && (
        <Button
          variant="text"
          isCompact
          icon="swap-horizontal"
          label={t('stops.addReturnTrip')}
          onPress={() => setStops(appendReturnTrip(stops, createId))}
        />
      )}
    </>
  );
}
