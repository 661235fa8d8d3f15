import type { Coordinates } from '@tiedown/domain';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MapView, type MapViewHandle } from '@/components/MapView';

import { listMarkers, type LiveDriver } from './liveDrivers';
import { useDriverOverlay } from './useDriverOverlay';

interface FleetMapProps {
  ref: Ref<MapViewHandle>;
  drivers: LiveDriver[];
  selectedDriver: LiveDriver | undefined;
  /** The height that the sheet covers. */
  bottomPadding: number;
  onSelectDriver: (driverId: string | null) => void;
}

/** Returns `points` as they were when `key` last changed, so that a ping does not move the view. */
function usePointsSnapshot(key: string, points: Coordinates[]): Coordinates[] {
  const [snapshot, setSnapshot] = useState({ key, points });
  if (snapshot.key !== key) setSnapshot({ key, points });

  return snapshot.points;
}

export function FleetMap({
  ref,
  drivers,
  selectedDriver,
  bottomPadding,
  onSelectDriver,
}: FleetMapProps) {
  const { t } = useTranslation('tracking');
  const overlay = useDriverOverlay(selectedDriver);
  const markers = listMarkers(drivers);

  const selectedMarkers = markers.filter((marker) => marker.id === selectedDriver?.id);
  const fittedPoints = usePointsSnapshot(
    selectedDriver?.move.id ?? (markers.length > 0 ? 'fleet' : 'empty'),
    overlay ? [...overlay.route.points, ...selectedMarkers] : markers,
  );

  return (
    <MapView
      {...overlay}
      ref={ref}
      accessibilityLabel={t('map.label')}
      padding={{ top: 0, right: 0, bottom: bottomPadding, left: 0 }}
      fittedPoints={fittedPoints}
      drivers={markers}
      selectedDriverId={selectedDriver?.id}
      onDriverPress={onSelectDriver}
    />
  );
}
