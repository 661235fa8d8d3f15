import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type Palette, RADIUS, SPACING, useStyles } from '@/constants/theme';

interface AddFirstPhotoPanelProps {
  /** What to photograph. */
  hint: string;
  onPress: () => void;
}

export function AddFirstPhotoPanel({ hint, onPress }: AddFirstPhotoPanelProps) {
  const { t } = useTranslation('capture');
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={t('photos.add')}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.panel}
    >
      <IconTile icon="camera-plus-outline" tone="primary" size={80} />
      <Text variant="heading" color="primary" style={styles.title}>
        {t('photos.add')}
      </Text>
      <Text variant="detail" color="textSecondary" align="center" style={styles.hint}>
        {hint}
      </Text>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    panel: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: palette.borderStrong,
      borderRadius: RADIUS.card,
    },
    title: { marginTop: SPACING.md },
    hint: { maxWidth: 240 },
  });
