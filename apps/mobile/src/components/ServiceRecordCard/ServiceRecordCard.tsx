import type { Move, ServiceRecord } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { PhotoGrid } from '@/components/PhotoGrid';
import { Text } from '@/components/Text';
import { SPACING, useHasLargeText } from '@/constants/theme';
import { formatDateTime } from '@/formatting';

interface ServiceRecordCardProps {
  move: Move;
  record: ServiceRecord;
  onEdit?: () => void;
}

export function ServiceRecordCard({ move, record, onEdit }: ServiceRecordCardProps) {
  const { t } = useTranslation(['capture', 'common']);
  const hasLargeText = useHasLargeText();

  return (
    <Card>
      <View style={styles.row}>
        {!hasLargeText && <IconTile icon="wrench-outline" tone="primary" size={40} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{t(`common:serviceType.${record.type}`)}</Text>
          <Text variant="detail" color="textSecondary">
            {record.description}
          </Text>
        </View>
        {onEdit && (
          <IconButton
            icon="pencil-outline"
            color="primary"
            label={t('service.edit')}
            onPress={onEdit}
          />
        )}
      </View>
      {record.confirmedAt ? (
        <Chip
          tone="success"
          icon="check"
          label={t('service.confirmedAt', { time: formatDateTime(record.confirmedAt) })}
        />
      ) : (
        <Chip tone="warning" label={t('service.unconfirmed')} />
      )}
      <PhotoGrid move={move} recordId={record.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1 },
});
