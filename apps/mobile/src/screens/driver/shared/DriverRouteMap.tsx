import type { Move } from '@tiedown/domain';

import { RouteMap } from '@/components/RouteMap';
import { useOwnFix } from '@/hooks/useOwnFix';

/** The route of `move`, with the phone's own position once it has one on that move. */
export function DriverRouteMap({ move, height }: { move: Move; height: number | 'fill' }) {
  const ownFix = useOwnFix();

  return (
    <RouteMap move={move} position={ownFix?.moveId === move.id ? ownFix : null} height={height} />
  );
}
