import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';

const LOGO_SIZE = 76;

/** A shorter window needs its height for the form. */
const MIN_SPACIOUS_WINDOW_HEIGHT = 720;

export function Wordmark() {
  const { t } = useTranslation();
  const isSpacious = useWindowDimensions().height >= MIN_SPACIOUS_WINDOW_HEIGHT;

  return (
    <View style={[styles.container, isSpacious ? styles.spacious : styles.compact]}>
      <Logo size={isSpacious ? LOGO_SIZE : LOGO_SIZE / 2} />
      <Text variant="title" weight="bold">
        {t('appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md },
  spacious: { paddingVertical: SPACING.xl },
  compact: { flexDirection: 'row', paddingBottom: SPACING.xs },
});
