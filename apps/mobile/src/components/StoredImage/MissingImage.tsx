import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { FIXED_LAYOUT_FONT_SCALE, type Palette, useStyles } from '@/constants/theme';

import { useLoadFailureCause } from './useLoadFailureCause';

const CAUSE_ICONS = {
  uploading: 'cloud-upload-outline',
  offline: 'cloud-off-outline',
  notLoaded: 'image-broken-variant',
} as const;

export function MissingImage({ fileId, failureCount }: { fileId: string; failureCount: number }) {
  const { t } = useTranslation('capture');
  const styles = useStyles(createStyles);
  const cause = useLoadFailureCause(fileId, failureCount);
  if (!cause) return <View style={styles.notice} />;

  return (
    <View style={styles.notice}>
      <Icon name={CAUSE_ICONS[cause]} size={20} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {t(`photos.${cause}`)}
      </Text>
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
  });
