import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  onPress,
}: InboxRowProps) {
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const maxLineCount = useIsNarrow() ? 3 : 2;
  const time = formatRelativeTime(timestamp, useNow().getTime());
  const isUnread = unreadLabel !== null;

  return (
    <Touchable
      aria-label={[title, unreadLabel, preview, time].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, isUnread && styles.unreadRow]}
    >
      {!hasLargeText && leading}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text
            weight={isUnread ? 'semibold' : 'medium'}
            numberOfLines={maxLineCount}
            style={styles.title}
          >
            {title}
          </Text>
          <Text variant="caption" color={isUnread ? 'primary' : 'textSecondary'}>
            {time}
          </Text>
        </View>
        <View style={styles.previewLine}>
          <Text
            variant="detail"
            color={isUnread ? 'textPrimary' : 'textSecondary'}
            numberOfLines={maxLineCount}
            style={styles.preview}
          >
            {preview}
          </Text>
          {trailing}
        </View>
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
    texts: { flex: 1, gap: 2 },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: SPACING.sm,
    },
    title: { flexGrow: 1, flexShrink: 1 },
    previewLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    preview: { flex: 1, minWidth: 0 },
  });
