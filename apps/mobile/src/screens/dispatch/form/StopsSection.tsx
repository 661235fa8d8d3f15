import {
  findStop,
  isStopOfVehicle,
  MAX_STOP_COUNT,
  type Move,
  renumberStops,
  STOP_KINDS,
  type StopKind,
  type StopPlan,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { OptimizeControl } from '@/components/OptimizeControl';
import { SectionHeader } from '@/components/SectionHeader';
import { useSubmit } from '@/hooks/useSubmit';

import { buildBlankStop, hasAddress, insertStop, moveStop } from './planRows';
import { StopEditor } from './StopEditor';
import { useItinerary } from './useItinerary';

export function StopsSection({ move }: { move: Move | undefined }) {
  const { t } = useTranslation('moveForm');
  const { createId } = useSubmit();
  const { stops, vehicles, errors, visitedStopIds, setStops } = useItinerary(move);

  function canMoveTo(index: number): boolean {
    const displacedStop = stops[index];
    return displacedStop !== undefined && !visitedStopIds.includes(displacedStop.id);
  }

  function addStop(kind: StopKind) {
    setStops(insertStop(stops, buildBlankStop(createId(), kind), visitedStopIds));
  }

  function replaceStop(stop: StopPlan) {
    setStops(stops.map((current) => (current.id === stop.id ? stop : current)));
  }

  return (
    <>
      <SectionHeader title={t('sections.stops')} />
      {stops.map((stop, index) => (
        <StopEditor
          key={stop.id}
          stop={stop}
          index={index}
          status={(move && findStop(move, stop.id)?.status) ?? 'pending'}
          errors={errors.stops?.[index]}
          isUnused={
            vehicles.length > 0 && !vehicles.some((vehicle) => isStopOfVehicle(vehicle, stop.id))
          }
          isRemovable={stops.some(({ id, kind }) => kind === stop.kind && id !== stop.id)}
          canMoveTo={canMoveTo}
          onMoveTo={(toIndex) => setStops(moveStop(stops, index, toIndex))}
          onChange={replaceStop}
          onRemove={() => setStops(renumberStops(stops.filter(({ id }) => id !== stop.id)))}
        />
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
      {/* Without vehicles nothing keeps a pick-up before its drop-off. */}
      {vehicles.length > 0 && stops.every(hasAddress) && (
        <OptimizeControl
          stops={stops}
          vehicles={vehicles}
          visitedStopIds={visitedStopIds}
          onReorder={setStops}
        />
      )}
    </>
  );
}
