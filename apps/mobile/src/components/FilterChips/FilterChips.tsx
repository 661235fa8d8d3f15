import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { Option } from '@/components/OptionSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type Palette, RADIUS, SIZE, SPACING, useStyles } from '@/constants/theme';
import { formatNumber } from '@/formatting';

interface FilterChipsProps<Value> {
  /** The group's name for screen readers. */
  label?: string;
  options: readonly (Option<Value> & { count?: number })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Wraps within a form. By default the row scrolls, and brings its own screen margin. */
  isWrapping?: boolean;
}

export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
  isWrapping,
}: FilterChipsProps<Value>) {
  const styles = useStyles(createStyles);

  const chips = options.map((option) => {
    const isSelected = option.value === value;
    const color = isSelected ? 'onSolid' : 'textSecondary';
    const text =
      option.count === undefined ? option.label : `${option.label} ${formatNumber(option.count)}`;

    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-label={text}
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={[styles.touchTarget, isWrapping && styles.wrappingChip]}
      >
        <View style={[styles.chip, isSelected && styles.selectedChip]}>
          {option.icon && <Icon name={option.icon} size={18} color={color} />}
          <Text variant="label" color={color} style={styles.label}>
            {text}
          </Text>
        </View>
      </Touchable>
    );
  });

  return (
    <View role="radiogroup" aria-label={label} style={isWrapping && styles.wrappingRow}>
      {isWrapping ? (
        chips
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollingRow}
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    wrappingChip: { maxWidth: '100%' },
    label: { flexShrink: 1 },
    scrollingRow: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
    touchTarget: {
      minHeight: SIZE.touchTarget,
      justifyContent: 'center',
      paddingVertical: SPACING.xs,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.sheet,
      backgroundColor: palette.neutralContainer,
    },
    selectedChip: { backgroundColor: palette.textPrimary },
  });
