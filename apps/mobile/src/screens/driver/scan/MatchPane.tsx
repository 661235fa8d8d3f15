import type { Vehicle } from '@tiedown/domain';
import { StyleSheet, View } from 'react-native';

import { Identifier } from '@/components/Identifier';
import { SuccessMark } from '@/components/SuccessMark';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { formatVehicleTitle } from '@/formatting';

export function MatchPane({ vehicles }: { vehicles: Vehicle[] }) {
  return (
    <View aria-live="polite" style={styles.pane}>
      <SuccessMark key={vehicles.length} />
      {vehicles.map((vehicle) => (
        <View key={vehicle.id} style={styles.vehicle}>
          <Text variant="title" align="center">
            {formatVehicleTitle(vehicle)}
          </Text>
          <Identifier value={vehicle.identifier} variant="body" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  vehicle: { alignItems: 'center' },
});
