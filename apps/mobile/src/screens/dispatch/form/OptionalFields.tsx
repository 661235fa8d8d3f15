import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SIZE, SPACING } from '@/constants/theme';

interface OptionalFieldsProps {
  label: string;
  /** The values of the fields, shown while they are collapsed. */
  summary: string;
  hasError: boolean;
  children: ReactNode;
}

/** Keeps the fields that most moves leave empty out of the way. An error expands them. */
export function OptionalFields({ label, summary, hasError, children }: OptionalFieldsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <>
      {!isExpanded && summary !== '' && (
        <Text variant="detail" color="textSecondary" numberOfLines={3}>
          {summary}
        </Text>
      )}
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="label" color="primary" style={styles.label}>
          {label}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.touchTarget,
    marginVertical: -SPACING.sm,
  },
  label: { flex: 1 },
});
