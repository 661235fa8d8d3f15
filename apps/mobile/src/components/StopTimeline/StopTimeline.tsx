import { findNextStop, isMoveOpen, listActiveStops, type Move, type Stop } from '@tiedown/domain';
import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';

import { MARKER_SIZE } from './StopMarker';
import { TimelineRow } from './TimelineRow';

interface StopTimelineProps {
  move: Move;
  /** `town` is the compact form for cards. `name` adds each stop's window. The default is `name`. */
  titleKind?: 'town' | 'name';
  /** The ETA of the next stop, as an ISO timestamp. */
  eta?: string | null;
  /** Shows only this many stops around the next one, and counts those that follow. */
  maxStopCount?: number;
  onStopPress?: (stop: Stop) => void;
}

/** A move's stops in order, with the work and the progress at each. */
export function StopTimeline({
  move,
  titleKind = 'name',
  eta,
  maxStopCount = Infinity,
  onStopPress,
}: StopTimelineProps) {
  const { t } = useTranslation();
  const stops = listActiveStops(move);
  const nextStop = isMoveOpen(move) ? findNextStop(move) : undefined;

  const previousIndex = (nextStop ? stops.indexOf(nextStop) : stops.length) - 1;
  const startIndex = clamp(previousIndex, 0, Math.max(0, stops.length - maxStopCount));
  const visibleStops = stops.slice(startIndex, startIndex + maxStopCount);
  const laterStopCount = stops.length - startIndex - visibleStops.length;

  return (
    <View>
      {visibleStops.map((stop, index) => (
        <TimelineRow
          key={stop.id}
          move={move}
          stop={stop}
          position={startIndex + index + 1}
          titleKind={titleKind}
          isNext={stop === nextStop}
          isLast={stop === stops.at(-1)}
          eta={stop === nextStop ? eta : null}
          onPress={onStopPress && (() => onStopPress(stop))}
        />
      ))}
      {laterStopCount > 0 && (
        <Text variant="detail" color="textSecondary" style={styles.laterStops}>
          {t('laterStopCount', { count: laterStopCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  laterStops: { marginLeft: MARKER_SIZE + SPACING.md },
});
