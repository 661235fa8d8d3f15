import type { Coordinates, GeoBounds } from '@tiedown/domain';
import L from 'leaflet';

import type { MapPadding } from '../protocol';
import { toLatLng, toLatLngBounds } from './projection';

const CONTIGUOUS_US_BOUNDS = L.latLngBounds([27, -120], [48, -72]);

/** Room for a marker, its title and the credits under them. */
const MARGIN = L.point(40, 46);

/** Without streets, a closer view would show nothing but land. */
const MAX_FIT_ZOOM = 10;
const MAX_STREET_FIT_ZOOM = 15;

interface ViewportState {
  points: Coordinates[];
  padding: MapPadding;
  streetBounds: GeoBounds | null;
}

/** Keeps the fitted points in view through resizes, until the user moves the map. */
export function createViewport(map: L.Map) {
  let state: ViewportState = {
    points: [],
    padding: { top: 0, right: 0, bottom: 0, left: 0 },
    streetBounds: null,
  };
  let hasUserMoved = false;

  function applyFit(): void {
    if (hasUserMoved) return;

    const { points, padding, streetBounds } = state;
    const bounds = points.length > 0 ? L.latLngBounds(points.map(toLatLng)) : CONTIGUOUS_US_BOUNDS;
    const hasStreets = streetBounds !== null && toLatLngBounds(streetBounds).contains(bounds);
    const paddingTopLeft = MARGIN.add([padding.left, padding.top]);
    const paddingBottomRight = MARGIN.add([padding.right, padding.bottom]);

    // Leaflet computes a zoom of NaN when the padding leaves no room, as in a hidden view.
    const room = map.getSize().subtract(paddingTopLeft).subtract(paddingBottomRight);
    if (room.x <= 0 || room.y <= 0) return;

    const maxZoom = hasStreets ? MAX_STREET_FIT_ZOOM : MAX_FIT_ZOOM;
    map.fitBounds(bounds, { paddingTopLeft, paddingBottomRight, maxZoom, animate: false });
  }

  function applyChanges(changes: Partial<ViewportState>): void {
    state = { ...state, ...changes };
    if (changes.points) hasUserMoved = false;
    applyFit();
  }

  map.setView(CONTIGUOUS_US_BOUNDS.getCenter(), map.getMinZoom());
  map.on('resize', applyFit);
  L.DomEvent.on(map.getContainer(), 'pointerdown wheel', () => {
    hasUserMoved = true;
  });

  return { applyChanges };
}
