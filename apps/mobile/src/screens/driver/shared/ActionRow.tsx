import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

interface ActionRowProps {
  /** Takes the width that `children` leave. */
  mainButton: ReactNode;
  /** The secondary buttons. */
  children: ReactNode;
}

export function ActionRow({ mainButton, children }: ActionRowProps) {
  return (
    <View style={styles.row}>
      {children}
      <View style={styles.mainButton}>{mainButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1 },
});
