import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { SPACING, useHasLargeText } from '@/constants/theme';

interface RecordSummaryProps {
  icon: IconName;
  title: string;
  subject: string | undefined;
  details: string;
}

export function RecordSummary({ icon, title, subject, details }: RecordSummaryProps) {
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.summary}>
      {!hasLargeText && <IconTile icon={icon} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {subject ? (
          <Text variant="detail" numberOfLines={hasLargeText ? 5 : 3}>
            {subject}
          </Text>
        ) : null}
        <Text variant="detail" color="textSecondary">
          {details}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
