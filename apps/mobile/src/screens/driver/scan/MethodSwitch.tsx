import type { InputMethod } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type Palette, RADIUS, SIZE, SPACING, useStyles } from '@/constants/theme';

const METHODS = [
  { method: 'camera', icon: 'camera-outline' },
  { method: 'manual', icon: 'keyboard-outline' },
  { method: 'scanner', icon: 'bluetooth' },
] as const;

export interface MethodSwitchProps {
  isCameraDenied: boolean;
  onSwitch: (method: InputMethod) => void;
}

/** Offers the available input methods other than `current`. */
export function MethodSwitch({
  current,
  isCameraDenied,
  onSwitch,
}: MethodSwitchProps & { current: InputMethod }) {
  const { t } = useTranslation('driver');
  const styles = useStyles(createStyles);
  const alternatives = METHODS.filter(
    ({ method }) => method !== current && !(method === 'camera' && isCameraDenied),
  );

  return (
    <View style={styles.row}>
      {alternatives.map(({ method, icon }) => (
        <Touchable
          key={method}
          aria-label={t(`scan.modes.${method}`)}
          onPress={() => onSwitch(method)}
          style={styles.pill}
        >
          <Icon name={icon} size={18} color="onSolid" />
          <Text variant="label" color="onSolid">
            {t(`scan.modes.${method}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
    pill: {
      minHeight: SIZE.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.textPrimary,
    },
  });
