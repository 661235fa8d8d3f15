import { StyleSheet } from 'react-native';

import { getSelectedRowStyle } from '@/components/SplitView';
import { type PressHandler, Touchable } from '@/components/Touchable';
import { type Palette, SPACING, useStyles } from '@/constants/theme';

import type { RowContent } from './rowContent';
import { StackedCells } from './StackedCells';
import { TableCells } from './TableCells';

export interface ColumnProps {
  hasColumns: boolean;
  hasCustomerColumn: boolean;
}

interface RowLayoutProps extends RowContent, ColumnProps {
  isSelected?: boolean;
  onPress: PressHandler;
}

/** A pressable row of the Board, in columns or in three lines. */
export function RowLayout({
  hasColumns,
  hasCustomerColumn,
  isSelected,
  onPress,
  ...content
}: RowLayoutProps) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {hasColumns ? (
        <TableCells {...content} hasCustomerColumn={hasCustomerColumn} />
      ) : (
        <StackedCells {...content} />
      )}
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderBottomWidth: 1,
      borderBottomColor: palette.border,
    },
    selected: getSelectedRowStyle(palette),
  });
