import type { Vehicle } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { VehicleCard } from '@/components/VehicleCard';
import { SPACING } from '@/constants/theme';

import { type StopChoices, VehicleStopField } from './VehicleStopField';

interface LockedVehicleProps extends StopChoices {
  vehicle: Vehicle;
  index: number;
}

/** A scanned vehicle can only be redirected, and only until it is delivered. */
export function LockedVehicle({ vehicle, ...fieldProps }: LockedVehicleProps) {
  const { t } = useTranslation('moveForm');
  const isDelivered = vehicle.deliveredAt !== null;

  return (
    <View style={styles.group}>
      <VehicleCard vehicle={vehicle}>
        <Chip
          icon="lock-outline"
          label={t(isDelivered ? 'vehicles.delivered' : 'vehicles.scanned')}
        />
      </VehicleCard>
      {!isDelivered && <VehicleStopField {...fieldProps} kind="dropoff" />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs, marginBottom: SPACING.sm },
});
