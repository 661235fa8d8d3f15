import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { type Tone, TONES, usePalette } from '@/constants/theme';

interface IconTileProps {
  icon: IconName;
  /** The default is `neutral`. */
  tone?: Tone;
  /** The tile's width and height. The default is 44. */
  size?: number;
}

/** An icon on a tinted, rounded square. */
export function IconTile({ icon, tone = 'neutral', size = 44 }: IconTileProps) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = usePalette()[background];

  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.55)}
        color={tone === 'neutral' ? 'textPrimary' : foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
