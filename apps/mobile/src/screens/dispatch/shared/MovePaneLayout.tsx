import type { PropsWithChildren } from 'react';

import { SplitView } from '@/components/SplitView';

import { MoveReview } from '../review/MoveReview';
import { type MovePane, ShowMoveContext } from './useMovePane';

/** Sets the move of `pane`, if it has one, beside the screen in `children`. */
export function MovePaneLayout({ pane, children }: PropsWithChildren<{ pane: MovePane }>) {
  const { move, showDetail, closePane } = pane;

  return (
    <SplitView
      pane={pane}
      detail={move && <MoveReview key={move.id} move={move} onClosePane={closePane} />}
    >
      <ShowMoveContext value={showDetail}>{children}</ShowMoveContext>
    </SplitView>
  );
}
