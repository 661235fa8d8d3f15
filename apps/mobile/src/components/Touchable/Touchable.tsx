import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY } from '@/constants/theme';

/** A press handler may be async. It handles its own errors. */
export type PressHandler = () => unknown;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has the button role and dims while pressed. */
export function Touchable({
  onPress,
  style,
  role,
  accessibilityRole,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      accessibilityRole={accessibilityRole ?? (role ? undefined : 'button')}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
