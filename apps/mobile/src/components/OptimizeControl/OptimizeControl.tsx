import { MIN_OPTIMIZABLE_STOP_COUNT, type PlannedItinerary, type StopPlan } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { type Palette, RADIUS, SIZE, SPACING, useStyles } from '@/constants/theme';
import { formatDistance, formatDuration } from '@/formatting';
import { useDistanceUnit } from '@/hooks/useDistanceUnit';

import { type OptimizeResult, useStopOptimizer } from './useStopOptimizer';

interface OptimizeControlProps extends PlannedItinerary {
  /** Receives the stops in their new order, with `seq` renumbered. Undo calls it too. */
  onReorder: (stops: StopPlan[]) => void;
}

/** The Optimize button, which gives way to its saving and Undo until the stops change again. */
export function OptimizeControl({ onReorder, ...itinerary }: OptimizeControlProps) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const distanceUnit = useDistanceUnit();
  const { result, isOptimizing, isInfeasible, optimizeOrder, restoreOrder } = useStopOptimizer(
    itinerary,
    onReorder,
  );

  function describeResult({ isReordered, isCostDuration, savedCost }: OptimizeResult): string {
    if (!isReordered) return t('optimize.unchanged');
    if (savedCost <= 0) return t('optimize.repaired');
    if (isCostDuration && savedCost < 60) return t('optimize.savedSeconds');

    return isCostDuration
      ? t('optimize.savedTime', { amount: formatDuration(savedCost) })
      : t('optimize.savedDistance', { amount: formatDistance(savedCost, distanceUnit) });
  }

  if (itinerary.stops.length < MIN_OPTIMIZABLE_STOP_COUNT) return null;
  if (isInfeasible) return <Banner isInline tone="warning" message={t('optimize.impossible')} />;

  if (!result) {
    return (
      <Button
        isCompact
        variant="outline"
        icon="swap-vertical-variant"
        label={t('optimize.action')}
        isLoading={isOptimizing}
        disabledReason={itinerary.vehicles.length === 0 ? t('optimize.vehiclesRequired') : null}
        onPress={optimizeOrder}
      />
    );
  }

  return (
    <View style={styles.result}>
      <Icon name="check-circle-outline" size={20} color="success" />
      <View style={styles.message}>
        <Text role="alert" variant="label" color="success">
          {describeResult(result)}
        </Text>
        <Text variant="caption" color="success">
          {t('optimize.fixedEnds')}
        </Text>
      </View>
      {result.isReordered && (
        <Button isCompact variant="text" label={t('optimize.undo')} onPress={restoreOrder} />
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    result: {
      minHeight: SIZE.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.md,
      borderRadius: RADIUS.card,
      backgroundColor: palette.successContainer,
    },
    message: { flex: 1, padding: SPACING.sm },
  });
