import type { CapturedPhoto } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { formatDateTime, formatPosition } from '@/formatting';

interface GalleryFooterProps {
  photo: CapturedPhoto;
  timeZone?: string | null;
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
}

export function GalleryFooter({
  photo,
  timeZone,
  index,
  photoCount,
  onIndexChange,
}: GalleryFooterProps) {
  const { t } = useTranslation('capture');

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('photos.previous')}
        isDisabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <View style={styles.stamp}>
        <Text variant="label" align="center" isTabular>
          {formatDateTime(photo.takenAt, timeZone)}
        </Text>
        <Text variant="detail" color="textSecondary" align="center" isTabular selectable>
          {formatPosition(photo)}
        </Text>
      </View>
      <IconButton
        icon="chevron-right"
        label={t('photos.next')}
        isDisabled={index === photoCount - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.md },
  stamp: { flex: 1 },
});
