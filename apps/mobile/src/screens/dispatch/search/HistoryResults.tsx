import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import { SPACING } from '@/constants/theme';

import { SkeletonRows } from '../board/BoardSkeleton';
import type { ColumnProps } from '../board/RowLayout';
import { ConnectionBanner } from '../shared/ConnectionBanner';
import { HistoryRow } from './HistoryRow';
import type { HistorySearch } from './useHistorySearch';

export function HistoryResults({
  history,
  ...columnProps
}: ColumnProps & { history: HistorySearch }) {
  const { t } = useTranslation('history');
  const { query, moves, isSearching, isEmpty } = history;

  return (
    <>
      {!isEmpty && (
        <View style={styles.section}>
          <SectionHeader title={t('search.title')} />
        </View>
      )}
      {isSearching && <SkeletonRows rowCount={1} />}
      {moves.map((move) => (
        <HistoryRow key={move.id} move={move} {...columnProps} />
      ))}
      {query.hasNextPage && (
        <View style={styles.section}>
          <Button
            isCompact
            variant="outline"
            label={t('search.more')}
            isLoading={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        </View>
      )}
      {query.isError && (
        <ConnectionBanner
          query={query}
          offlineMessage={t('search.offline')}
          errorMessage={t('search.failed')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
