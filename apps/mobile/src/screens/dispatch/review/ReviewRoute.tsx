import { listActiveStops, type Move } from '@tiedown/domain';
import omit from 'lodash/omit';

import { MoveStats } from '@/components/MoveStats';
import { RouteMap } from '@/components/RouteMap';

import { listMarkers } from '../liveMap/liveDrivers';
import { useLiveDrivers } from '../liveMap/useLiveDrivers';

export const REVIEW_MAP_HEIGHT = 180;

/** The route with the driver's live position, and its figures unless a dry run left it no leg. */
export function ReviewRoute({ move }: { move: Move }) {
  const drivers = useLiveDrivers().filter(
    (driver) => driver.move.id === move.id && driver.fix?.moveId === move.id,
  );

  // On this small map a caption covers the stops' titles, so only a problem gets one.
  const markers = listMarkers(drivers).map((marker) =>
    marker.tone === 'active' ? omit(marker, 'caption') : marker,
  );

  return (
    <>
      <RouteMap
        move={move}
        position={drivers[0]?.fix}
        drivers={markers}
        height={REVIEW_MAP_HEIGHT}
      />
      {listActiveStops(move).length > 1 && <MoveStats move={move} />}
    </>
  );
}
