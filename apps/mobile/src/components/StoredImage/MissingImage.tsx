import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { FIXED_LAYOUT_FONT_SCALE, type Palette, useStyles } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** While the server answers, a file that it lacks is still on the phone that captured it. */
export function MissingImage() {
  const { t } = useTranslation('capture');
  const styles = useStyles(createStyles);
  const { isOnline } = useSyncStatus();

  return (
    <View style={styles.notice}>
      <Icon
        name={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'}
        size={20}
        color="textSecondary"
      />
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {t(isOnline ? 'photos.uploading' : 'photos.offline')}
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
