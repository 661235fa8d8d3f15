import { type PreviewMove, STOP_KINDS } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Identifier } from '@/components/Identifier';
import { Text } from '@/components/Text';
import { VEHICLE_ICONS } from '@/components/VehicleCard';
import { SPACING } from '@/constants/theme';
import { formatDate, formatVehicleCount, formatVehicleTitle, joinDetails } from '@/formatting';

const STOP_ICONS = {
  pickup: 'arrow-up-circle-outline',
  dropoff: 'arrow-down-circle-outline',
} as const;

export function PreviewMoveCard({ move }: { move: PreviewMove }) {
  const { t } = useTranslation(['imports', 'common']);
  const { externalReference, customerName, plannedDate, vehicles } = move;

  const stops = STOP_KINDS.flatMap((kind) => {
    const knownStops = move.stops.filter((stop) => stop.kind === kind);
    return knownStops.length > 0 ? knownStops : { kind, name: null, address: t('notChosen') };
  });

  return (
    <Card>
      <View>
        <Text variant="bodyStrong">
          {joinDetails([externalReference, customerName]) || t('newMove')}
        </Text>
        <Text variant="detail" color="textSecondary">
          {joinDetails([plannedDate && formatDate(plannedDate), formatVehicleCount(vehicles)])}
        </Text>
      </View>
      {stops.map(({ kind, name, address }, index) => (
        <View key={index} style={styles.row}>
          <Icon name={STOP_ICONS[kind]} color="primary" />
          <View style={styles.texts}>
            <Text variant="caption" color="textSecondary">
              {joinDetails([t(`common:stopKind.${kind}`), name])}
            </Text>
            <Text variant="detail">{address}</Text>
          </View>
        </View>
      ))}
      <Divider />
      {vehicles.map((vehicle, index) => (
        <View key={index} style={styles.row}>
          <Icon name={VEHICLE_ICONS[vehicle.class]} color="textSecondary" />
          <View style={styles.texts}>
            <Text variant="label">{formatVehicleTitle(vehicle)}</Text>
            <Identifier value={vehicle.identifier} />
            {vehicle.isInoperable && (
              <Chip label={t('common:inoperable')} tone="warning" icon="engine-off-outline" />
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, alignItems: 'flex-start' },
});
