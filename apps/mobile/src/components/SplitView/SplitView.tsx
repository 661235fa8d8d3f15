import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Palette, useIsTablet, useStyles } from '@/constants/theme';

import { type DetailPane, DetailPaneContext } from './useDetailPane';

export const DETAIL_PANE_WIDTH = 400;
const NARROW_LIST_WIDTH = 360;

interface SplitViewProps extends PropsWithChildren {
  pane: DetailPane;
  /** The selected item's screen. */
  detail: ReactNode;
  /**
   * Fills the pane while nothing is selected. With it the pane takes the spare width, and without it
   * the list does.
   */
  placeholder?: ReactNode;
}

/**
 * Sets `detail` beside the list screen in `children`. If the window becomes too narrow for both, as
 * on rotation, an open detail replaces the list and so keeps its input.
 */
export function SplitView({ pane, detail, placeholder, children }: SplitViewProps) {
  const styles = useStyles(createStyles);
  const isTablet = useIsTablet();
  const hasNarrowList = isTablet && Boolean(placeholder);
  const hasNarrowPane = isTablet && !placeholder;
  const isListHidden = !isTablet && Boolean(detail);

  return (
    <View style={styles.row}>
      <View
        style={[hasNarrowList ? styles.narrowList : styles.fill, isListHidden && styles.hidden]}
      >
        {children}
      </View>
      {(Boolean(detail) || hasNarrowList) && (
        <View style={[hasNarrowPane ? styles.narrowPane : styles.fill, isTablet && styles.divided]}>
          {detail ? <DetailPaneContext value={pane}>{detail}</DetailPaneContext> : placeholder}
        </View>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', backgroundColor: palette.background },
    fill: { flex: 1 },
    hidden: { display: 'none' },
    narrowList: { width: NARROW_LIST_WIDTH },
    narrowPane: { width: DETAIL_PANE_WIDTH },
    divided: { borderLeftWidth: 1, borderLeftColor: palette.border },
  });
