import type { CapturedPhoto } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnnotatedImage } from '@/components/AnnotatedImage';
import { Icon } from '@/components/Icon';
import type { StoredImageProps } from '@/components/StoredImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
  FIXED_LAYOUT_FONT_SCALE,
  type Palette,
  RADIUS,
  SPACING,
  useStyles,
} from '@/constants/theme';
import { formatPosition, formatTime } from '@/formatting';

interface PhotoThumbnailProps {
  photo: CapturedPhoto;
  /** The time zone of the stop at which the photo was taken. */
  timeZone?: string | null;
  /** The default is `thumbnail`, which crops the photo to its frame. */
  size?: StoredImageProps['size'];
  /** The frame's width divided by its height. The default is 1. */
  aspectRatio?: number;
  onPress: () => void;
}

/** A photo with its angle, its time, and a pin if it has a position. */
export function PhotoThumbnail({
  photo,
  timeZone,
  size = 'thumbnail',
  aspectRatio = 1,
  onPress,
}: PhotoThumbnailProps) {
  const { t } = useTranslation(['capture', 'common']);
  const styles = useStyles(createStyles);
  const angle = photo.angle && t(`common:photoAngle.${photo.angle}`);
  const time = formatTime(photo.takenAt, timeZone);

  return (
    <Touchable
      aria-label={
        angle ? t('photos.angleThumbnail', { angle, time }) : t('photos.thumbnail', { time })
      }
      accessibilityHint={formatPosition(photo)}
      onPress={onPress}
    >
      <View style={[styles.image, { aspectRatio }]}>
        <AnnotatedImage photo={photo} size={size} />
        {angle ? (
          <Text
            variant="caption"
            weight="semibold"
            color="onGradient"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            style={styles.angle}
          >
            {angle}
          </Text>
        ) : null}
      </View>
      <View style={styles.stamp}>
        {photo.lat !== null && <Icon name="map-marker" size={12} color="textSecondary" />}
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          style={styles.time}
        >
          {time}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    image: {
      justifyContent: 'flex-end',
      overflow: 'hidden',
      borderRadius: RADIUS.input,
      backgroundColor: palette.neutralContainer,
    },
    angle: { paddingVertical: 1, backgroundColor: palette.scrim },
    stamp: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      paddingTop: SPACING.xs,
    },
    time: { flexShrink: 1 },
  });
