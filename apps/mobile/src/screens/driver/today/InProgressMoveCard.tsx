import { useNavigation } from '@react-navigation/native';
import { findNextStop, listActiveVehicles, type Move } from '@tiedown/domain';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { useHasColumns } from '@/components/Columns';
import { StopTimeline } from '@/components/StopTimeline';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type Palette, SPACING, useIsNarrow, useStyles } from '@/constants/theme';
import { formatDistance, formatMoveReference, formatVehicleCount, joinDetails } from '@/formatting';
import { useDistanceUnit } from '@/hooks/useDistanceUnit';

import { ContinueButton } from '../shared/ContinueButton';
import { DriverRouteMap } from '../shared/DriverRouteMap';
import { DropoffNeededBanner } from '../shared/DropoffNeededBanner';
import { useNextStopEta } from '../shared/useNextStopEta';

/** Keeps the card's button on screen without scrolling. */
const MAX_VISIBLE_STOP_COUNT = { narrow: 2, regular: 4 };

export function InProgressMoveCard({ move }: { move: Move }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const hasColumns = useHasColumns();
  const distanceUnit = useDistanceUnit();
  const eta = useNextStopEta(move);
  const nextStop = findNextStop(move);

  const details = joinDetails([
    formatMoveReference(move),
    formatVehicleCount(listActiveVehicles(move)),
    formatDistance(move.routeDistanceM, distanceUnit),
  ]);

  return (
    <Card tone="primary" isPadded={false} style={styles.card}>
      <View style={styles.details}>
        <Touchable
          onPress={() => navigation.navigate('MoveDetail', { moveId: move.id })}
          style={styles.summary}
        >
          <View>
            <Text variant="heading">{move.customerName}</Text>
            <Text variant="detail" color="textSecondary">
              {details}
            </Text>
          </View>
          <StopTimeline
            move={move}
            titleKind="town"
            eta={eta}
            maxStopCount={MAX_VISIBLE_STOP_COUNT[isNarrow ? 'narrow' : 'regular']}
          />
        </Touchable>
        <DropoffNeededBanner move={move} />
        {nextStop && <ContinueButton move={move} stop={nextStop} />}
      </View>
      {hasColumns && <DriverRouteMap move={move} height="fill" />}
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { flexDirection: 'row', boxShadow: `0 4px 12px -4px ${palette.shadow}` },
    details: { flex: 1, gap: SPACING.lg, margin: SPACING.lg },
    summary: { gap: SPACING.md },
  });
