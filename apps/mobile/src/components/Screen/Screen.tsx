import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useContext, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_ACTION_CLEARANCE } from '@/components/FloatingActionButton';
import { LimitedFontScale } from '@/components/Text';
import { type Palette, SIZE, SPACING, useIsDarkTheme, useStyles } from '@/constants/theme';
import { WEB_VIEW_SCROLL_PROPS } from '@/device/webView/scrollViewProps';

import { ScrollToViewContext, useScrollToView } from './scrollToView';
import { usePullToRefresh } from './usePullToRefresh';

/** The space under a focused field that keeps its error message above the footer. */
const FIELD_MESSAGE_CLEARANCE = 48;

interface ScreenLayoutProps {
  children?: ReactNode;
  header?: ReactNode;
  /** Pinned under the header. */
  banner?: ReactNode;
  /** Pinned above the safe area, or above the keyboard while that is open. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** Pass false when the content scrolls itself or fills the screen. */
  isScrollable?: boolean;
  /** Adds the screen margin and a gap between children. The default is `isScrollable`. */
  isPadded?: boolean;
  /** Lifts the width limit that keeps content readable on a tablet. */
  isFullWidth?: boolean;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?: () => Promise<unknown>;
}

/** The layout of every screen: safe areas, scrolling, and keeping clear of the keyboard. */
export function Screen({
  children,
  header,
  banner,
  footer,
  floatingAction,
  isScrollable = true,
  isPadded = isScrollable,
  isFullWidth,
  onRefresh,
}: ScreenLayoutProps) {
  const styles = useStyles(createStyles);
  const isDarkTheme = useIsDarkTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(TabBarLayoutContext)?.height;
  const refreshProps = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollViewRef, contentRef, scrollToView } = useScrollToView();

  // A tab bar covers the bottom inset itself.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const contentStyle = [!isFullWidth && styles.readableColumn, isPadded && styles.padded];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isScrollable}
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <StatusBar style={isDarkTheme ? 'light' : 'dark'} />
      <View style={[styles.fill, safeArea]}>
        {header}
        <LimitedFontScale>{banner}</LimitedFontScale>
        <View style={styles.fill}>
          {isScrollable ? (
            <KeyboardAwareScrollView
              ref={scrollViewRef}
              {...WEB_VIEW_SCROLL_PROPS}
              bottomOffset={footerHeight + FIELD_MESSAGE_CLEARANCE}
              keyboardShouldPersistTaps="handled"
              refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
              contentContainerStyle={styles.grow}
            >
              <View
                ref={contentRef}
                collapsable={false}
                style={[
                  styles.grow,
                  contentStyle,
                  Boolean(floatingAction) && styles.aboveFloatingAction,
                ]}
              >
                <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
              </View>
            </KeyboardAwareScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          {floatingAction ? (
            <View style={[styles.overlay, !isFullWidth && styles.readableColumn]}>
              {floatingAction}
            </View>
          ) : null}
        </View>
        {footer ? (
          <KeyboardStickyView
            enabled={isScrollable}
            offset={{ opened: tabBarHeight ?? bottomInset }}
          >
            <View
              style={styles.footer}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              <View style={[styles.footerContent, styles.readableColumn]}>
                <LimitedFontScale>{footer}</LimitedFontScale>
              </View>
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    fill: { flex: 1 },
    grow: { flexGrow: 1 },
    readableColumn: { width: '100%', maxWidth: SIZE.readableWidth, alignSelf: 'center' },
    padded: { padding: SPACING.lg, gap: SPACING.md },
    overlay: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'box-none' },
    aboveFloatingAction: { paddingBottom: FLOATING_ACTION_CLEARANCE },
    footer: {
      borderTopWidth: 1,
      borderTopColor: palette.border,
      backgroundColor: palette.background,
    },
    footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  });
