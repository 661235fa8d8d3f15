import { type Move, validateIdentifier } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { MoveStats } from '@/components/MoveStats';
import { OptimizeControl } from '@/components/OptimizeControl';
import { RouteMap } from '@/components/RouteMap';
import { SectionHeader } from '@/components/SectionHeader';
import { useRoutePreview } from '@/hooks/useRoutePreview';

import { hasAddress } from './stopPlans';
import { useItinerary } from './useItinerary';

const MAP_HEIGHT = 180;

/** Follows the vehicles in the form, because Optimize needs to know the stops of each. */
export function RoutePreview({ move }: { move: Move | undefined }) {
  const { t } = useTranslation('moveForm');
  const { stops, vehicles, visitedStopIds, setStops } = useItinerary(move);

  // A new row is a car by default, and may yet become an aircraft that needs no road route.
  const { preview } = useRoutePreview({
    stops: stops.filter(hasAddress),
    vehicles: vehicles.filter(
      ({ identifier, idKind }) => validateIdentifier(identifier, idKind).status !== 'format_error',
    ),
  });
  if (preview.stops.length < 2) return null;

  return (
    <>
      <SectionHeader title={t('sections.route')} />
      <Card isPadded={false}>
        <RouteMap move={preview} height={MAP_HEIGHT} />
        <MoveStats move={preview} />
      </Card>
      {stops.every(hasAddress) && (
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
