import { MOVE_STATUSES } from '@tiedown/domain';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChips } from '@/components/FilterChips';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { SectionHeader } from '@/components/SectionHeader';
import { SPACING } from '@/constants/theme';
import { joinDetails } from '@/formatting';
import { useMemberName } from '@/hooks/useMemberName';

import { AttentionBanner } from './AttentionBanner';
import { OptionsSheet } from './OptionsSheet';
import type { Board } from './useBoard';

/** The search field, the filters and the attention banner. `children` end the search row. */
export function BoardToolbar({ board, children }: PropsWithChildren<{ board: Board }>) {
  const { t } = useTranslation(['board', 'common']);
  const getMemberName = useMemberName();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { filters, updateFilters } = board;

  const statusOptions = MOVE_STATUSES.map((status) => ({
    value: status,
    label: t(`common:moveStatus.${status}`),
    count: board.countsByStatus[status] ?? 0,
  }));
  const filterSummary = joinDetails([
    filters.isAttentionOnly && t('filtered.attention'),
    filters.driverId && getMemberName(filters.driverId),
  ]);

  return (
    <View style={styles.toolbar}>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField
            placeholder={t('search')}
            value={filters.searchText}
            onChangeText={(searchText) => updateFilters({ searchText })}
          />
        </View>
        <IconButton
          icon="tune-variant"
          label={t('options.title')}
          onPress={() => setIsSheetOpen(true)}
        />
        {children}
      </View>
      <FilterChips
        label={t('status')}
        options={[{ value: null, label: t('all'), count: board.matchCount }, ...statusOptions]}
        value={filters.status}
        onChange={(status) => updateFilters({ status })}
      />
      {filterSummary !== '' && (
        <View style={styles.filterSummary}>
          <SectionHeader
            title={filterSummary}
            action={{
              label: t('filtered.showAll'),
              onPress: () => updateFilters({ isAttentionOnly: false, driverId: null }),
            }}
          />
        </View>
      )}
      {!filters.isAttentionOnly && (
        <AttentionBanner
          rows={board.rows}
          onPress={() => updateFilters({ isAttentionOnly: true })}
        />
      )}
      <OptionsSheet board={board} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.xs, paddingTop: SPACING.md },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  searchField: { flex: 1 },
  filterSummary: { paddingHorizontal: SPACING.lg },
});
