import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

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
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorState message={message} onRetry={onRetry} />
      </ScrollView>
    </SafeAreaView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    content: { flexGrow: 1, justifyContent: 'center' },
  });
