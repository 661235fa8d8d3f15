import { listDueVehicles } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';

import type { MoveStop } from '../shared/useDriverMove';
import { StopVehicleCard } from './StopVehicleCard';
import { listVehicleStates } from './vehicleStates';

export function StopVehicles({ move, stop }: MoveStop) {
  const { t } = useTranslation('driver');
  const vehicleStates = listVehicleStates(move, stop.id);
  const total = listDueVehicles(move, stop.id).length;
  const readyCount = vehicleStates.filter(({ state }) => state === 'ready').length;
  const progress = total > 0 ? t('stop.readyCount', { readyCount, total }) : undefined;

  return (
    <View style={styles.section}>
      <SectionHeader title={t('move.vehicles')} detail={progress} />
      {progress ? (
        <ProgressBar fraction={readyCount / total} label={progress} />
      ) : (
        <Text variant="detail" color="textSecondary">
          {t('stop.noVehicles')}
        </Text>
      )}
      {vehicleStates.map(({ vehicle, state }) => (
        <StopVehicleCard key={vehicle.id} move={move} stop={stop} vehicle={vehicle} state={state} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
