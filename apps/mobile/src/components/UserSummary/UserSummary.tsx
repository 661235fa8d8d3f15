import type { Member } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Chip, ChipRow } from '@/components/Chip';
import { Text } from '@/components/Text';
import { SPACING, useHasLargeText } from '@/constants/theme';
import { formatEmailAddress } from '@/formatting';

export function UserSummary({ user }: { user: Member }) {
  const { t } = useTranslation(['admin', 'common']);
  const hasLargeText = useHasLargeText();
  const tone = user.active ? 'primary' : 'neutral';

  return (
    <View style={styles.row}>
      {!hasLargeText && <Avatar name={user.displayName} tone={tone} size={64} />}
      <View style={styles.texts}>
        <View>
          <Text variant="title">{user.displayName}</Text>
          <Text variant="detail" color="textSecondary">
            {user.email && formatEmailAddress(user.email)}
          </Text>
        </View>
        <ChipRow>
          <Chip label={t(`common:role.${user.role}`)} tone={tone} />
          {!user.active && <Chip label={t('user.deactivated')} tone="danger" />}
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.xs },
  texts: { flex: 1, gap: SPACING.sm },
});
