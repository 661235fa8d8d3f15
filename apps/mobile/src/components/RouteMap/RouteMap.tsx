import type { Coordinates } from '@tiedown/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FullScreenModal } from '@/components/FullScreenModal';
import { Icon } from '@/components/Icon';
import { MapView } from '@/components/MapView';
import { Touchable } from '@/components/Touchable';
import { type Palette, RADIUS, SPACING, useStyles } from '@/constants/theme';
import type { MapDriver } from '@/map/protocol';
import { buildRouteOverlay, type RoutedStops } from '@/map/routeOverlay';

import { ExpandedRouteMap } from './ExpandedRouteMap';
import { RouteSourceChip } from './RouteSourceChip';

/** Keeps the stops below the chip and the expand icon. */
const MAP_PADDING = { top: SPACING.sm, right: 0, bottom: 0, left: 0 };

interface RouteMapProps {
  move: RoutedStops;
  /** The driver's latest position, up to which the route is drawn as travelled. */
  position?: Coordinates | null;
  drivers?: MapDriver[];
  /** `fill` takes the height that its parent has left. */
  height?: number | 'fill';
}

/** A move's route and stops. It scrolls with its screen, and a tap opens it full screen. */
export function RouteMap({ move, position, drivers, height = 220 }: RouteMapProps) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const overlay = useMemo(() => buildRouteOverlay(move, position), [move, position]);

  const closeMap = () => setIsExpanded(false);
  const description = t('route.description', {
    origin: overlay.stops[0]?.title,
    destination: overlay.stops.at(-1)?.title,
  });

  return (
    <View style={height === 'fill' ? styles.fill : { height }}>
      <MapView
        accessibilityLabel={description}
        isInteractive={false}
        padding={MAP_PADDING}
        drivers={drivers}
        {...overlay}
      >
        <Touchable
          aria-label={t('route.expand')}
          onPress={() => setIsExpanded(true)}
          style={styles.cover}
        >
          <View style={styles.expandIcon}>
            <Icon name="arrow-expand" size={18} color="textPrimary" />
          </View>
        </Touchable>
      </MapView>
      {overlay.stops.length > 1 && <RouteSourceChip source={move.routeSource} />}
      <FullScreenModal isOpen={isExpanded} onClose={closeMap}>
        <ExpandedRouteMap
          move={move}
          overlay={overlay}
          drivers={drivers}
          description={description}
          onClose={closeMap}
        />
      </FullScreenModal>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    fill: { flex: 1 },
    cover: { position: 'absolute', inset: 0, alignItems: 'flex-end', padding: SPACING.sm },
    expandIcon: {
      padding: 6,
      borderRadius: RADIUS.input,
      backgroundColor: palette.card,
      boxShadow: `0 1px 4px ${palette.shadow}`,
    },
  });
