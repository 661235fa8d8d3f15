import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, type IconButtonProps } from '@/components/IconButton';
import { DetailPaneContext } from '@/components/SplitView';
import { Text } from '@/components/Text';
import {
  FIXED_LAYOUT_FONT_SCALE,
  type Palette,
  SIZE,
  SPACING,
  useHasLargeText,
  useStyles,
} from '@/constants/theme';

/** Holds a name of 40 characters on the smallest phone, at the largest text size. */
const MAX_LINE_COUNT = 3;

export type HeaderAction = IconButtonProps;

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shown on the left of a screen that has no back button. */
  leftAction?: HeaderAction;
  /** Shown on the right. At most two fit. */
  actions?: HeaderAction[];
  /** The default is `chevron-left`, or `close` in a pane. */
  backIcon?: 'chevron-left' | 'close';
  /** Replaces going back, and shows the back button on any screen. */
  onBack?: () => void;
}

function useIsPushedScreen(): boolean {
  const { key } = useRoute();

  return useNavigationState((state) => state.type === 'stack' && state.routes[0]?.key !== key);
}

/** A centred title. A screen that was pushed on a stack gets a back button, and a pane a close button. */
export function Header({ title, subtitle, leftAction, actions = [], ...backProps }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const pane = useContext(DetailPaneContext);
  const { backIcon = pane ? 'close' : 'chevron-left', onBack = pane?.closePane } = backProps;
  const hasBackButton = useIsPushedScreen() || onBack !== undefined;

  // Equal widths on both sides keep the title centred, unless large text needs the room.
  const sideWidth = SIZE.touchTarget * Math.max(1, actions.length);
  const leftWidth = hasLargeText ? SIZE.touchTarget : sideWidth;
  const canLeftShrink = hasLargeText && !hasBackButton && !leftAction;
  const canRightShrink = hasLargeText && actions.length === 0;

  return (
    <View style={styles.header}>
      <View style={canLeftShrink ? styles.emptySide : { width: leftWidth }}>
        {hasBackButton ? (
          <IconButton
            icon={backIcon}
            iconSize={backIcon === 'close' ? 24 : 30}
            label={t(backIcon === 'close' ? 'actions.close' : 'actions.back')}
            color={backIcon === 'close' ? 'textPrimary' : 'primary'}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        ) : (
          leftAction && <IconButton {...leftAction} />
        )}
      </View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={MAX_LINE_COUNT}
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={MAX_LINE_COUNT}
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={[styles.actions, canRightShrink ? styles.emptySide : { width: sideWidth }]}>
        {actions.map((action) => (
          <IconButton key={action.icon} {...action} />
        ))}
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    header: {
      minHeight: SIZE.field,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACING.xs,
      borderBottomWidth: 1,
      borderBottomColor: palette.border,
    },
    // Takes the width that the titles leave before they grow, up to that of a button.
    emptySide: { flexBasis: SPACING.md, flexGrow: 100, maxWidth: SIZE.touchTarget },
    titles: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs },
    actions: { flexDirection: 'row' },
  });
