import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FLOATING_ACTION_CLEARANCE } from '@/components/FloatingActionButton';
import { usePullToRefresh } from '@/components/Screen';
import { LimitedFontScale } from '@/components/Text';
import { SPACING } from '@/constants/theme';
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
  onCreateMove: () => void;
  /** Must keep its identity, or every row re-renders. */
  onOpenMove: (moveId: string) => void;
}

export function BoardList({
  board,
  hasColumns,
  selectedMoveId,
  onCreateMove,
  onOpenMove,
}: BoardListProps) {
  const { t } = useTranslation('board');
  const refreshProps = usePullToRefresh(useSyncStatus().syncNow);
  const history = useHistorySearch(board.filters);
  const hasCustomerColumn = selectedMoveId === undefined;
  const hasResults = board.rows.length > 0 || !history.isEmpty;

  return (
    <FlashList
      {...refreshProps}
      data={board.rows}
      keyExtractor={({ move }) => move.id}
      renderItem={({ item }) => (
        <MoveRow
          row={item}
          hasColumns={hasColumns}
          hasCustomerColumn={hasCustomerColumn}
          isSelected={item.move.id === selectedMoveId}
          onOpenMove={onOpenMove}
        />
      )}
      ListHeaderComponent={
        <>
          <LimitedFontScale>
            <BoardToolbar board={board}>
              {/* A floating button would cover the status column. */}
              {hasColumns && (
                <Button
                  isCompact
                  icon="plus"
                  label={t('createMove')}
                  onPress={onCreateMove}
                  style={styles.createButton}
                />
              )}
            </BoardToolbar>
          </LimitedFontScale>
          {hasColumns && hasResults && <TableHeader hasCustomerColumn={hasCustomerColumn} />}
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
      ListFooterComponent={
        <HistoryResults
          history={history}
          hasColumns={hasColumns}
          hasCustomerColumn={hasCustomerColumn}
        />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  createButton: { marginRight: SPACING.md },
  content: { paddingBottom: FLOATING_ACTION_CLEARANCE },
});
