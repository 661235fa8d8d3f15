import type { DocumentVersion } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACING, useHasLargeText } from '@/constants/theme';
import { formatEmailAddress } from '@/formatting';

const APPEARANCES = {
  none: { icon: 'email-off-outline', color: 'textSecondary' },
  dismissed: { icon: 'email-off-outline', color: 'textSecondary' },
  queued: { icon: 'email-fast-outline', color: 'textSecondary' },
  sent: { icon: 'email-check-outline', color: 'success' },
  rejected: { icon: 'email-alert-outline', color: 'danger' },
  unavailable: { icon: 'email-alert-outline', color: 'danger' },
} as const;

function getEmailState({ recipient, emailStatus, emailFailureReason }: DocumentVersion) {
  if (emailStatus === null) return recipient === null ? 'none' : 'dismissed';
  if (emailStatus !== 'failed') return emailStatus;

  return emailFailureReason === 'email_rejected' ? 'rejected' : 'unavailable';
}

export function EmailStatus({ version }: { version: DocumentVersion }) {
  const { t } = useTranslation('documents');
  const hasLargeText = useHasLargeText();
  const state = getEmailState(version);
  const { icon, color } = APPEARANCES[state];

  return (
    <View style={styles.row}>
      {!hasLargeText && <Icon name={icon} size={20} color={color} />}
      <Text variant="detail" color={color} style={styles.text}>
        {t(`email.${state}`, { recipient: formatEmailAddress(version.recipient ?? '') })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1, minWidth: 0 },
});
