import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { FLOATING_ACTION_CLEARANCE } from '@/components/FloatingActionButton';
import { usePullToRefresh } from '@/components/Screen';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { HistoryResults } from '../search/HistoryResults';
import { useHistorySearch } from '../search/useHistorySearch';
import { CLEARED_FILTERS } from './boardRows';
import { BoardToolbar } from './BoardToolbar';
import { MoveRow } from './MoveRow';
import { TableHeader } from './TableCells';
import type { Board } from './useBoard';

interface BoardListProps {
  board: Board;
  hasColumns: boolean;
  selectedMoveId: string | undefined;
  /** Must keep its identity, or every row re-renders. */
  onOpenMove: (moveId: string) => void;
}

export function BoardList({ board, hasColumns, selectedMoveId, onOpenMove }: BoardListProps) {
  const { t } = useTranslation('board');
  const refreshProps = usePullToRefresh(useSyncStatus().syncNow);
  const history = useHistorySearch(board.filters);

  return (
    <FlashList
      {...refreshProps}
      data={board.rows}
      keyExtractor={({ move }) => move.id}
      renderItem={({ item }) => (
        <MoveRow
          row={item}
          hasColumns={hasColumns}
          isSelected={item.move.id === selectedMoveId}
          onOpenMove={onOpenMove}
        />
      )}
      ListHeaderComponent={
        <>
          <BoardToolbar board={board} />
          {hasColumns && <TableHeader />}
        </>
      }
      ListEmptyComponent={
        history.isEmpty ? (
          <EmptyState
            illustration="search"
            title={t('noMatches.title')}
            message={t('noMatches.message')}
            action={{
              label: t('noMatches.action'),
              onPress: () => board.updateFilters(CLEARED_FILTERS),
            }}
          />
        ) : null
      }
      ListFooterComponent={<HistoryResults history={history} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_ACTION_CLEARANCE },
});
