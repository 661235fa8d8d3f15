import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AttentionChips } from './AttentionChips';
import type { BoardRow } from './boardRows';
import { getProgressTexts } from './describeProgress';
import { type ColumnProps, RowLayout } from './RowLayout';

interface MoveRowProps extends ColumnProps {
  row: BoardRow;
  isSelected: boolean;
  onOpenMove: (moveId: string) => void;
}

// Rows are rebuilt on every change. The comparison is cheap, since an unchanged move keeps its identity.
export const MoveRow = memo(function MoveRow({ row, onOpenMove, ...layoutProps }: MoveRowProps) {
  // Subscribes to the language, on which the progress texts depend.
  useTranslation();

  return (
    <RowLayout
      {...layoutProps}
      {...getProgressTexts(row)}
      move={row.move}
      driverName={row.driverName}
      attentionChips={row.attentionItems.length > 0 && <AttentionChips row={row} />}
      onPress={() => onOpenMove(row.move.id)}
    />
  );
}, isEqual);
