import { useNavigation } from '@react-navigation/native';
import type { Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ServiceRecordCard } from '@/components/ServiceRecordCard';
import { SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';

interface VehicleServicesProps {
  move: Move;
  vehicleId: string;
}

/** A vehicle's service records for its driver, who can add one and edit their own. */
export function VehicleServices({ move, vehicleId }: VehicleServicesProps) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const records = move.serviceRecords.filter((record) => record.vehicleId === vehicleId);

  function openRecord(recordId?: string) {
    navigation.navigate('ServiceRecord', { moveId: move.id, vehicleId, recordId });
  }

  return (
    <View style={styles.list}>
      {records.map((record) => (
        <ServiceRecordCard
          key={record.id}
          move={move}
          record={record}
          onEdit={record.authorId === user.id ? () => openRecord(record.id) : undefined}
        />
      ))}
      <Button
        variant="text"
        isCompact
        icon="wrench-outline"
        label={t('service.add')}
        onPress={() => openRecord()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
});
