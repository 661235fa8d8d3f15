import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { type Palette, SPACING, useStyles } from '@/constants/theme';

import type { BoardRow } from './boardRows';
import { StackedCells } from './StackedCells';
import { TableCells } from './TableCells';

interface MoveRowProps {
  row: BoardRow;
  hasColumns: boolean;
  hasCustomerColumn: boolean;
  isSelected: boolean;
  onOpenMove: (moveId: string) => void;
}

// Rows are rebuilt on every change. The comparison is cheap, since an unchanged move keeps its identity.
export const MoveRow = memo(function MoveRow({
  row,
  hasColumns,
  hasCustomerColumn,
  isSelected,
  onOpenMove,
}: MoveRowProps) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onOpenMove(row.move.id)}
      style={[styles.row, isSelected && styles.selected]}
    >
      {hasColumns ? (
        <TableCells row={row} hasCustomerColumn={hasCustomerColumn} />
      ) : (
        <StackedCells row={row} />
      )}
    </Touchable>
  );
}, isEqual);

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderBottomWidth: 1,
      borderBottomColor: palette.border,
    },
    selected: { backgroundColor: palette.surface, boxShadow: `inset 4px 0 0 ${palette.accent}` },
  });
