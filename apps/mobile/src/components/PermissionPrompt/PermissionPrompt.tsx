import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import type { PressHandler } from '@/components/Touchable';
import { SPACING, useHasLargeText } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';

interface PermissionPromptProps {
  icon: IconName;
  title: string;
  /** Why the app asks, and what still works after a denial. */
  message: string;
  /** True when the system will not ask again, so that the button opens Settings. */
  isBlocked: boolean;
  /** The default is "Continue". */
  requestLabel?: string;
  onRequest: PressHandler;
  /** The way to go on without the permission. */
  alternative?: { label: string; onPress: PressHandler };
}

/** The explanation that precedes a system permission prompt, or follows a denial. */
export function PermissionPrompt({
  icon,
  title,
  message,
  isBlocked,
  requestLabel,
  onRequest,
  alternative,
}: PermissionPromptProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.container}>
      {!hasLargeText && <IconTile icon={icon} tone="primary" size={72} />}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      <View style={styles.buttons}>
        {isBlocked ? (
          <Button label={t('actions.openSettings')} onPress={() => links.openSettings()} />
        ) : (
          <Button label={requestLabel ?? t('actions.continue')} onPress={onRequest} />
        )}
        {alternative && <Button variant="outline" {...alternative} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  buttons: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.md },
});
