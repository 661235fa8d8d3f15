import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';

import type { Option } from '@/components/OptionSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type Palette, RADIUS, SIZE, SPACING, useStyles } from '@/constants/theme';

export interface SegmentedControlProps<Value> {
  /** The group's name for screen readers. */
  label?: string;
  options: readonly (Option<Value> & { isDisabled?: boolean })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A choice among two to five short options that are all visible. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);

  function selectValue(nextValue: Value) {
    void selectionAsync();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;

        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => selectValue(option.value)}
            style={[
              styles.segment,
              isSelected && styles.selectedSegment,
              option.isDisabled && styles.disabledSegment,
            ]}
          >
            <Text
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'onSolid' : 'textPrimary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: SPACING.xs,
      borderRadius: RADIUS.card,
      backgroundColor: palette.neutralContainer,
    },
    segment: {
      flexGrow: 1,
      minWidth: SIZE.touchTarget,
      minHeight: SIZE.touchTarget - 2 * SPACING.xs,
      justifyContent: 'center',
      padding: SPACING.xs,
      borderRadius: RADIUS.input,
    },
    selectedSegment: { backgroundColor: palette.primary },
    disabledSegment: { opacity: 0.4 },
  });
