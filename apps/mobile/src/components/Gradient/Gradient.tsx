import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/constants/theme';

interface GradientProps {
  /** The parent's corner radius. */
  radius: number;
}

/** Fills its parent with the brand gradient. Text on it uses `onGradient`. */
export function Gradient({ radius }: GradientProps) {
  const palette = usePalette();

  return (
    <LinearGradient
      colors={[palette.gradientStart, palette.gradientEnd]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
