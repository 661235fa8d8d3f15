import type { PhotoAngle } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
  FIXED_LAYOUT_FONT_SCALE,
  type Palette,
  RADIUS,
  SPACING,
  useStyles,
} from '@/constants/theme';

interface AddPhotoTileProps {
  angle: PhotoAngle | null;
  onPress: () => void;
}

export function AddPhotoTile({ angle, onPress }: AddPhotoTileProps) {
  const { t } = useTranslation(['capture', 'common']);
  const styles = useStyles(createStyles);
  const angleName = angle && t(`common:photoAngle.${angle}`);

  return (
    <Touchable
      aria-label={angleName ? t('photos.addAngle', { angle: angleName }) : t('photos.add')}
      onPress={onPress}
      style={styles.tile}
    >
      <Icon name={angle ? 'camera-outline' : 'camera-plus-outline'} color="primary" />
      <Text
        variant="caption"
        weight="semibold"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {angleName ?? t('common:actions.add')}
      </Text>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tile: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: palette.borderStrong,
      borderRadius: RADIUS.input,
    },
  });
