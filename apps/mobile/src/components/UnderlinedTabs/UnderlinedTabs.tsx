import { ScrollView, StyleSheet, View } from 'react-native';

import type { Option } from '@/components/OptionSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FIXED_LAYOUT_FONT_SCALE, type Palette, SIZE, SPACING, useStyles } from '@/constants/theme';

interface UnderlinedTabsProps<Value> {
  /** The group's name for screen readers. */
  label?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the sections of one screen. The row scrolls when the labels do not fit. */
export function UnderlinedTabs<Value>({
  label,
  options,
  value,
  onChange,
}: UnderlinedTabsProps<Value>) {
  const styles = useStyles(createStyles);

  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        style={styles.scrollView}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value;

          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text
                maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: { borderBottomWidth: 1, borderBottomColor: palette.border },
    scrollView: { width: '100%', maxWidth: SIZE.readableWidth, alignSelf: 'center' },
    tabs: { flexGrow: 1 },
    tab: {
      flexGrow: 1,
      minHeight: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.md,
      borderBottomWidth: 3,
      borderBottomColor: 'transparent',
    },
    selectedTab: { borderBottomColor: palette.accent },
  });
