import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
  FIXED_LAYOUT_FONT_SCALE,
  type Palette,
  RADIUS,
  SIZE,
  SPACING,
  useIsNarrow,
  useStyles,
} from '@/constants/theme';

interface TabButtonProps {
  label: string;
  icon: ReactNode;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ label, icon, badgeCount, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const styles = useStyles(createStyles);

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('labelWithUnread', { label, unreadCount: badgeCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isNarrow && styles.narrowTab, isSelected && styles.selectedTab]}
    >
      {icon}
      <Text
        variant="caption"
        weight="semibold"
        color={isSelected ? 'primary' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        style={isNarrow && styles.narrowLabel}
      >
        {label}
      </Text>
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 0,
      minHeight: SIZE.field,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingHorizontal: 1,
      borderWidth: 1,
      borderColor: 'transparent',
      borderRadius: RADIUS.card,
    },
    // Equal widths would leave the longest label no margin inside its outline.
    narrowTab: { flexBasis: 'auto', minWidth: SIZE.touchTarget, paddingHorizontal: SPACING.xs },
    selectedTab: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
    narrowLabel: { fontSize: 11, letterSpacing: -0.2 },
    badge: { position: 'absolute', top: 2, left: '50%', marginLeft: SPACING.xs },
  });
