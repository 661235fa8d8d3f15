import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { type Palette, useStyles } from '@/constants/theme';
import { useSplashScreen } from '@/hooks/useSplashScreen';

interface ErrorScreenProps {
  /** Defaults to the general message of `ErrorState`. */
  message?: string;
  onRetry: () => void;
}

/** Fills the window and needs no navigator. */
export function ErrorScreen({ message, onRetry }: ErrorScreenProps) {
  const styles = useStyles(createStyles);
  useSplashScreen({ isVisible: false });

  return (
    <View style={styles.screen}>
      <ErrorState message={message} onRetry={onRetry} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, justifyContent: 'center', backgroundColor: palette.background },
  });
