import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { SPACING, type Tone, useHasLargeText } from '@/constants/theme';

interface CardHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

export function CardHeading({ icon, tone, title, detail }: CardHeadingProps) {
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.row}>
      {!hasLargeText && <IconTile icon={icon} tone={tone} size={40} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="textSecondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1 },
});
