import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACING, TEXT_VARIANTS, useFontScale, useHasLargeText } from '@/constants/theme';

export interface FieldMessageProps {
  /** Blocks saving. It takes precedence over `warning` and `hint`. */
  error?: string | null;
  /** Does not block saving. */
  warning?: string | null;
  hint?: string | null;
}

/** The line under a field. */
export function FieldMessage({ error, warning, hint }: FieldMessageProps) {
  const lineHeight = TEXT_VARIANTS.detail.lineHeight * useFontScale();
  const hasLargeText = useHasLargeText();
  const problem = error ?? warning;

  if (problem) {
    const color = error ? 'danger' : 'warning';

    return (
      <View aria-live="polite" collapsable={false} style={styles.row}>
        {!hasLargeText && (
          <View style={[styles.icon, { height: lineHeight }]}>
            <Icon name={error ? 'alert-circle' : 'alert'} size={18} color={color} />
          </View>
        )}
        <Text role="alert" variant="detail" color={color} style={styles.text}>
          {problem}
        </Text>
      </View>
    );
  }

  return hint ? (
    <Text
      variant="caption"
      color="textSecondary"
      style={[styles.hint, !hasLargeText && styles.underFloatingLabel]}
    >
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.xs },
  icon: { justifyContent: 'center' },
  text: { flex: 1, minWidth: 0 },
  hint: { marginTop: SPACING.xs },
  underFloatingLabel: { marginHorizontal: SPACING.md },
});
