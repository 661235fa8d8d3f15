import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { FIXED_LAYOUT_FONT_SCALE, type Palette, SPACING, useStyles } from '@/constants/theme';

import { useLoadFailureCause } from './useLoadFailureCause';

const CAUSE_ICONS = {
  uploading: 'cloud-upload-outline',
  offline: 'cloud-off-outline',
  notLoaded: 'image-broken-variant',
} as const;

interface MissingImageProps {
  fileId: string;
  failureCount: number;
  /** Adds what happens next, for which a thumbnail has no room. */
  isFullSize: boolean;
}

export function MissingImage({ fileId, failureCount, isFullSize }: MissingImageProps) {
  const { t } = useTranslation('capture');
  const styles = useStyles(createStyles);
  const cause = useLoadFailureCause(fileId, failureCount);
  if (!cause) return <View style={styles.notice} />;

  return (
    <View style={[styles.notice, !isFullSize && styles.aboveAngleLabel]}>
      <Icon name={CAUSE_ICONS[cause]} size={isFullSize ? 36 : 20} color="textSecondary" />
      <Text
        variant={isFullSize ? 'bodyStrong' : 'caption'}
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {t(`photos.${cause}`)}
      </Text>
      {isFullSize && (
        <Text
          variant="detail"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          style={styles.hint}
        >
          {t(`photos.missingHint.${cause}`)}
        </Text>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    notice: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.neutralContainer,
    },
    aboveAngleLabel: { paddingBottom: '18%' },
    hint: { paddingHorizontal: SPACING.lg },
  });
