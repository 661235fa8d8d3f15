import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { type Palette, RADIUS, SPACING, useStyles } from '@/constants/theme';

/** A dashed square button in the position of a photo that is not taken yet. */
export function EmptyPhotoFrame(props: Omit<ComponentProps<typeof Touchable>, 'style'>) {
  const styles = useStyles(createStyles);

  return <Touchable {...props} style={styles.frame} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: {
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
