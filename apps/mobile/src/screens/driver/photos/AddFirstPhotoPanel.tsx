import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';

import { EmptyPhotoFrame } from './EmptyPhotoFrame';

interface AddFirstPhotoPanelProps {
  /** What to photograph. */
  hint: string;
  onPress: () => void;
}

export function AddFirstPhotoPanel({ hint, onPress }: AddFirstPhotoPanelProps) {
  const { t } = useTranslation('capture');

  return (
    <EmptyPhotoFrame aria-label={t('photos.add')} accessibilityHint={hint} onPress={onPress}>
      <IconTile icon="camera-plus-outline" tone="primary" size={80} />
      <Text variant="heading" color="primary" style={styles.title}>
        {t('photos.add')}
      </Text>
      <Text variant="detail" color="textSecondary" align="center" style={styles.hint}>
        {hint}
      </Text>
    </EmptyPhotoFrame>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.md },
  hint: { maxWidth: 240 },
});
