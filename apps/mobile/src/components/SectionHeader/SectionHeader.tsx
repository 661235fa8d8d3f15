import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { PressHandler } from '@/components/Touchable';
import { SIZE, SPACING } from '@/constants/theme';

interface SectionHeaderProps {
  title: string;
  /** A count or a summary on the right, such as "1 of 3 ready". */
  detail?: string;
  /** A text button on the right. */
  action?: { label: string; onPress: PressHandler; icon?: IconName };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View style={[styles.row, !action && styles.spaced]}>
      <Text role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="detail" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      {action && <Button variant="text" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  spaced: { paddingTop: SPACING.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { minWidth: SIZE.touchTarget, paddingHorizontal: 0 },
});
