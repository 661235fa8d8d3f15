import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { type PressHandler, Touchable } from '@/components/Touchable';
import {
  type Palette,
  SIZE,
  SPACING,
  type Tone,
  TONES,
  useHasLargeText,
  useStyles,
} from '@/constants/theme';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Colours the icon. The default is `neutral`. */
  tone?: Tone;
  /** Sets the icon on a tile in the colour of `tone`. */
  hasIconTile?: boolean;
  /** An avatar or a thumbnail in place of `icon`. */
  leading?: ReactNode;
  /** A chip or a short text at the right. Large text moves it under the subtitle. */
  trailingLabel?: ReactNode;
  /** An icon or an icon button, which stays at the right. */
  trailing?: ReactNode;
  onPress?: PressHandler;
  /** Shows that the row opens another screen. */
  hasChevron?: boolean;
  /** Highlights an unread or chosen row. */
  isTinted?: boolean;
  /** Tells screen readers that the row is the current choice. */
  isSelected?: boolean;
  /** Pass false inside a container that has its own horizontal padding. */
  isPadded?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'neutral',
  hasIconTile,
  leading,
  trailingLabel,
  trailing,
  onPress,
  hasChevron,
  isTinted,
  isSelected,
  isPadded = true,
}: ListRowProps) {
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const rowStyle = [styles.row, isPadded && styles.padded, isTinted && styles.tinted];

  const content = (
    <>
      {leading}
      {icon &&
        !hasLargeText &&
        (hasIconTile ? (
          <IconTile icon={icon} tone={tone} size={40} />
        ) : (
          <Icon name={icon} color={TONES[tone].foreground} />
        ))}
      <View style={styles.texts}>
        <Text weight="medium">{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {hasLargeText && trailingLabel ? (
          <View style={styles.stackedLabel}>{trailingLabel}</View>
        ) : null}
      </View>
      {!hasLargeText && trailingLabel}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );

  return onPress ? (
    <Touchable aria-selected={isSelected} onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      minHeight: SIZE.field,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingVertical: 10,
    },
    padded: { paddingHorizontal: SPACING.lg },
    tinted: { backgroundColor: palette.primaryContainer },
    texts: { flex: 1 },
    stackedLabel: { alignItems: 'flex-start' },
  });
