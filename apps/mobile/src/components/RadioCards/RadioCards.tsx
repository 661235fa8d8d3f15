import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { Option } from '@/components/OptionSheet';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';

interface RadioCardsProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  /** The `description` of a disabled option says why it is unavailable. */
  options: readonly (Option<Value> & { isDisabled?: boolean })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A choice among a few options that each need a description. */
export function RadioCards<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioCardsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'primary' : 'neutral';
        const radioIcon = isSelected ? 'radiobox-marked' : 'radiobox-blank';

        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            accessibilityHint={option.description}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
          >
            <Card tone={tone} isPadded={false}>
              <ListRow
                title={option.label}
                subtitle={option.description}
                icon={option.icon}
                tone={tone}
                isTinted={isSelected}
                trailing={
                  <Icon
                    name={option.isDisabled ? 'lock-outline' : radioIcon}
                    color={isSelected ? 'primary' : 'textSecondary'}
                  />
                }
              />
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
