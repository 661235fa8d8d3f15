import type { VehicleClass, VehiclePlan } from '@tiedown/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Identifier } from '@/components/Identifier';
import { Text } from '@/components/Text';
import { type PressHandler, Touchable } from '@/components/Touchable';
import { SPACING, useHasLargeText, useIsNarrow } from '@/constants/theme';
import { formatVehicleTitle, joinDetails } from '@/formatting';

export const VEHICLE_ICONS: Record<VehicleClass, IconName> = {
  car: 'car-side',
  truck: 'car-pickup',
  boat: 'sail-boat',
  aircraft: 'airplane',
  other: 'package-variant-closed',
};

interface VehicleCardProps {
  vehicle: Omit<VehiclePlan, 'id' | 'idKind' | 'pickupStopId' | 'dropoffStopId'>;
  onPress?: PressHandler;
  /** A control of its own in place of the chevron. */
  trailing?: ReactNode;
  /** Chips with the vehicle's state. */
  children?: ReactNode;
}

export function VehicleCard({ vehicle, onPress, trailing, children }: VehicleCardProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  // With large text a VIN needs the card's whole width.
  const hasChevron = !useHasLargeText() && !trailing;
  const { colour, stockNumber, isInoperable } = vehicle;
  const details = joinDetails([colour, stockNumber && t('format.stockNumber', { stockNumber })]);

  const summary = (
    <>
      {!isNarrow && <IconTile icon={VEHICLE_ICONS[vehicle.class]} />}
      <View style={styles.content}>
        <View>
          <Text variant="bodyStrong">{formatVehicleTitle(vehicle)}</Text>
          <Identifier value={vehicle.identifier} />
          {details !== '' && (
            <Text variant="detail" color="textSecondary">
              {details}
            </Text>
          )}
        </View>
        {(Boolean(children) || isInoperable) && (
          <ChipRow>
            {children}
            {isInoperable && (
              <Chip label={t('inoperable')} tone="warning" icon="engine-off-outline" />
            )}
          </ChipRow>
        )}
      </View>
    </>
  );

  return (
    <Card isPadded={false} style={styles.card}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.summary}>
          {summary}
          {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
  },
  content: { flex: 1, gap: 6 },
});
