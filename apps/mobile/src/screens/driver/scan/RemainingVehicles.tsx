import type { Vehicle } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { SIZE, SPACING, useIsNarrow } from '@/constants/theme';
import { formatVehicleTitle, getIdentifierSuffix, joinDetails } from '@/formatting';

/** As many rows of two lines as fit above the camera's frame. */
const MAX_ROW_COUNT = { narrow: 2, regular: 3 };

/** Names the vehicles to look for. */
export function RemainingVehicles({ vehicles }: { vehicles: Vehicle[] }) {
  const { t } = useTranslation(['driver', 'common']);
  const shownVehicles = vehicles.slice(0, MAX_ROW_COUNT[useIsNarrow() ? 'narrow' : 'regular']);
  const otherCount = vehicles.length - shownVehicles.length;
  if (vehicles.length === 0) return null;

  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {joinDetails([t('scan.remaining'), otherCount > 0 && t('scan.otherCount', { otherCount })])}
      </Text>
      {shownVehicles.map((vehicle) => (
        <View key={vehicle.id} accessible style={styles.row}>
          <Text variant="detail" numberOfLines={2} style={styles.title}>
            {joinDetails([vehicle.stockNumber, formatVehicleTitle(vehicle), vehicle.colour])}
          </Text>
          <Text variant="label" isTabular>
            {getIdentifierSuffix(vehicle.identifier)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: SIZE.readableWidth, alignSelf: 'center', gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
});
