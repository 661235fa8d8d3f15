import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonList } from '@/components/Skeleton';
import { SPACING } from '@/constants/theme';

import { ConnectionBanner } from '../shared/ConnectionBanner';
import { HistoryRow } from './HistoryRow';
import type { HistorySearch } from './useHistorySearch';

export function HistoryResults({ history }: { history: HistorySearch }) {
  const { t } = useTranslation('history');
  const { query, moves, isSearching, isEmpty } = history;

  return (
    <>
      {!isEmpty && (
        <View style={styles.section}>
          <SectionHeader title={t('search.title')} />
          {isSearching && <SkeletonList rowCount={1} />}
        </View>
      )}
      {moves.map((move) => (
        <HistoryRow key={move.id} move={move} />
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
