import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { LimitedFontScale, Text } from '@/components/Text';
import { VehicleDiagram, type VehicleDiagramProps } from '@/components/VehicleDiagram';
import { type Palette, RADIUS, SPACING, useStyles } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';

/** A finger that travels further is scrolling the page. */
const MAX_TAP_DISTANCE = 12;

interface DiagramPanelProps extends VehicleDiagramProps {
  hint: string;
  /** A button beside the hint. */
  action?: ReactNode;
  /** Receives the position as fractions of the diagram's width and height. */
  onTap: (tap: { x: number; y: number }) => void;
}

export function DiagramPanel({ hint, action, onTap, ...diagramProps }: DiagramPanelProps) {
  const styles = useStyles(createStyles);
  const { width, height, onLayout } = useLayoutSize();

  const tap = Gesture.Tap()
    .withTestId('diagram')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      void selectionAsync();
      onTap({ x: x / width, y: y / height });
    });

  return (
    <View style={styles.panel}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false} onLayout={onLayout} style={styles.diagram}>
          <VehicleDiagram {...diagramProps} />
        </View>
      </GestureDetector>
      <View style={styles.caption}>
        <LimitedFontScale>
          <Text
            variant="detail"
            color="textSecondary"
            align={action ? 'left' : 'center'}
            style={styles.hint}
          >
            {hint}
          </Text>
          {action}
        </LimitedFontScale>
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    panel: {
      paddingHorizontal: SPACING.sm,
      paddingTop: SPACING.md,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.card,
      backgroundColor: palette.surface,
    },
    diagram: { width: '100%', maxWidth: 460, alignSelf: 'center' },
    caption: { flexDirection: 'row', alignItems: 'center' },
    hint: { flex: 1, paddingLeft: SPACING.xs, paddingVertical: SPACING.sm },
  });
