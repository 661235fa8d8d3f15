import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { Illustration, type IllustrationName } from '@/components/Illustration';
import { Text } from '@/components/Text';
import type { PressHandler } from '@/components/Touchable';
import { SPACING, useHasLargeText } from '@/constants/theme';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  /** One sentence on what happens next. */
  message?: string;
  action?: { label: string; onPress: PressHandler; icon?: IconName };
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.container, hasLargeText && styles.largeTextContainer]}>
      {!hasLargeText && <Illustration name={illustration} />}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && (
        <Button {...action} style={[styles.action, hasLargeText && styles.largeTextAction]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  largeTextAction: { alignSelf: 'stretch', paddingHorizontal: SPACING.sm },
  largeTextContainer: { padding: SPACING.lg },
  message: { width: '100%', maxWidth: 320 },
  action: { minWidth: 200, marginTop: SPACING.lg, paddingHorizontal: SPACING.xl },
});
