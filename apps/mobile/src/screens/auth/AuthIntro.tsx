import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING, useHasLargeText, useIsNarrow } from '@/constants/theme';

export const ARTWORK_SIZE = 64;

interface AuthIntroProps {
  /** Centred above the title, at `ARTWORK_SIZE`. Large text takes its room. */
  artwork: ReactNode;
  title: string;
  message: string;
  /** The default is `center`, in line with the artwork. */
  align?: 'left' | 'center';
}

/** The top of every signed-out screen. */
export function AuthIntro({ artwork, title, message, align = 'center' }: AuthIntroProps) {
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.container}>
      {!hasLargeText && (
        <View style={[styles.artwork, isNarrow && styles.narrowArtwork]}>{artwork}</View>
      )}
      <Text role="heading" variant="display" align={align}>
        {title}
      </Text>
      <Text variant="detail" color="textSecondary" align={align}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  artwork: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  narrowArtwork: { paddingTop: 0, paddingBottom: SPACING.sm },
});
