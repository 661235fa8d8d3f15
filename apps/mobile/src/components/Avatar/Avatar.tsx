import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { type Tone, TONES, usePalette } from '@/constants/theme';
import { formatInitials } from '@/formatting';

interface AvatarProps {
  /** The display name whose initials are shown. */
  name: string;
  /** The default is `primary`. */
  tone?: Tone;
  /** The diameter. The default is 44. */
  size?: number;
}

export function Avatar({ name, tone = 'primary', size = 44 }: AvatarProps) {
  const backgroundColor = usePalette()[TONES[tone].foreground];

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Text
        weight="semibold"
        color="onSolid"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {formatInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
