import { StyleSheet, View } from 'react-native';

import { FilterChips } from '@/components/FilterChips';
import { SPACING } from '@/constants/theme';
import type { Pagination } from '@/hooks/usePagination';

interface PageChipsProps extends Pagination {
  /** The list's name for screen readers. */
  label: string;
}

/** Chooses among ranges such as "11–20". A list with one page has none. */
export function PageChips({ label, ranges, pageIndex, showPage }: PageChipsProps) {
  if (ranges.length < 2) return null;

  const options = ranges.map(({ firstIndex, lastIndex }, index) => ({
    value: index,
    label: firstIndex === lastIndex ? `${firstIndex + 1}` : `${firstIndex + 1}–${lastIndex + 1}`,
  }));

  return (
    <View style={styles.row}>
      <FilterChips
        label={label}
        options={options}
        value={pageIndex}
        onChange={showPage}
        isWrapping
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -SPACING.xs },
});
