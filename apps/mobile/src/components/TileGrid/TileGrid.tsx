import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useIsNarrow } from '@/constants/theme';

export interface TileGridProps {
  /** The default is 4, or 3 in a narrow window. */
  columnCount?: number;
  children: ReactNode;
}

/** Sets its children in rows of equally wide cells. */
export function TileGrid({ columnCount, children }: TileGridProps) {
  const defaultColumnCount = useIsNarrow() ? 3 : 4;
  const widthPercentage = Math.floor(1000 / (columnCount ?? defaultColumnCount)) / 10;

  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <View key={tile.key} style={[styles.cell, { width: `${widthPercentage}%` }]}>
            {tile}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
