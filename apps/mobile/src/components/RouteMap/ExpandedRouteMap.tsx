import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { MapView, type MapViewHandle } from '@/components/MapView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { formatDistance, formatDuration, joinDetails } from '@/formatting';
import { useDistanceUnit } from '@/hooks/useDistanceUnit';
import type { MapDriver } from '@/map/protocol';
import type { RoutedStops, RouteOverlay } from '@/map/routeOverlay';

import { RouteSourceChip } from './RouteSourceChip';

interface ExpandedRouteMapProps {
  move: RoutedStops;
  overlay: RouteOverlay;
  drivers: MapDriver[] | undefined;
  description: string;
  onClose: () => void;
}

export function ExpandedRouteMap({
  move,
  overlay,
  drivers,
  description,
  onClose,
}: ExpandedRouteMapProps) {
  const { t } = useTranslation(['map', 'common']);
  const distanceUnit = useDistanceUnit();
  const mapRef = useRef<MapViewHandle>(null);

  const fitRoute = () => mapRef.current?.fitTo([...overlay.stops, ...overlay.route.points]);
  const summary = joinDetails([
    formatDistance(move.routeDistanceM, distanceUnit),
    move.routeDurationS !== null && formatDuration(move.routeDurationS),
    t('common:stopCount', { count: overlay.stops.length }),
  ]);

  return (
    <Screen
      isScrollable={false}
      isFullWidth
      header={
        <Header
          title={t('route.title')}
          backIcon="close"
          onBack={onClose}
          actions={[{ icon: 'fit-to-screen-outline', label: t('route.fit'), onPress: fitRoute }]}
        />
      }
      footer={
        <>
          <Text variant="heading">{summary}</Text>
          <Text variant="detail" color="textSecondary">
            {t(`sourceNote.${move.routeSource}`)}
          </Text>
        </>
      }
    >
      <MapView ref={mapRef} accessibilityLabel={description} drivers={drivers} {...overlay} />
      {overlay.stops.length > 1 && <RouteSourceChip source={move.routeSource} />}
    </Screen>
  );
}
