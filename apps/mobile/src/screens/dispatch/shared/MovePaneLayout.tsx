import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Palette, useStyles } from '@/constants/theme';

import { MoveReview } from '../review/MoveReview';
import { type MovePane, ShowMoveContext } from './useMovePane';

export const MOVE_PANE_WIDTH = 400;

/** Sets the move of `pane`, if it has one, beside the screen in `children`. */
export function MovePaneLayout({ pane, children }: PropsWithChildren<{ pane: MovePane }>) {
  const styles = useStyles(createStyles);
  const { move, showMove, closePane } = pane;

  return (
    <View style={styles.row}>
      <ShowMoveContext value={showMove}>{children}</ShowMoveContext>
      {move && (
        <View style={styles.pane}>
          <MoveReview key={move.id} move={move} onClosePane={closePane} />
        </View>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flex: 1, flexDirection: 'row' },
    pane: { width: MOVE_PANE_WIDTH, borderLeftWidth: 1, borderLeftColor: palette.border },
  });
