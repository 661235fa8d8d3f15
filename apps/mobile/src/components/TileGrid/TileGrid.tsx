import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

export interface TileGridProps {
  /** The default is 4. */
  columnCount?: number;
  children: ReactNode;
}

/** Sets its children in rows of equally wide cells. */
export function TileGrid({ columnCount = 4, children }: TileGridProps) {
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <View
            key={tile.key}
            style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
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
