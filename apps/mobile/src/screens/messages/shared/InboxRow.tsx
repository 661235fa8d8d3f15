import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSelectedRowStyle } from '@/components/SplitView';
import { Text } from '@/components/Text';
import { type PressHandler, Touchable } from '@/components/Touchable';
import { type Palette, SPACING, useHasLargeText, useIsNarrow, useStyles } from '@/constants/theme';
import { formatRelativeTime } from '@/formatting';
import { useNow } from '@/hooks/useNow';

interface InboxRowProps {
  leading: ReactNode;
  title: string;
  preview: string;
  timestamp: string;
  /** Tints the row, and tells screen readers why. Null for a row that has been read. */
  unreadLabel: string | null;
  trailing?: ReactNode;
  isSelected?: boolean;
  onPress: PressHandler;
}

/** A row of the conversation list or of the notification list. */
export function InboxRow({
  leading,
  title,
  preview,
  timestamp,
  unreadLabel,
  trailing,
  isSelected,
  onPress,
}: InboxRowProps) {
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const isStacked = useIsNarrow() || hasLargeText;
  const time = formatRelativeTime(timestamp, useNow().getTime());
  const isUnread = unreadLabel !== null;

  const timeLabel = (
    <Text variant="caption" color={isUnread ? 'primary' : 'textSecondary'}>
      {time}
    </Text>
  );

  return (
    <Touchable
      aria-label={[title, unreadLabel, preview, time].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isUnread && styles.unreadRow, isSelected && styles.selectedRow]}
    >
      {!hasLargeText && leading}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text weight={isUnread ? 'semibold' : 'medium'} style={styles.fill}>
            {title}
          </Text>
          {!isStacked && timeLabel}
        </View>
        <View style={styles.line}>
          <Text
            variant="detail"
            color={isUnread ? 'textPrimary' : 'textSecondary'}
            numberOfLines={isStacked ? 3 : 2}
            style={styles.fill}
          >
            {preview}
          </Text>
          {!isStacked && trailing}
        </View>
        {isStacked && (
          <View style={styles.line}>
            <View style={styles.fill}>{timeLabel}</View>
            {trailing}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderBottomWidth: 1,
      borderBottomColor: palette.border,
    },
    unreadRow: { backgroundColor: palette.primaryContainer },
    selectedRow: getSelectedRowStyle(palette),
    texts: { flex: 1, gap: 2 },
    heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
    line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    fill: { flex: 1, minWidth: 0 },
  });
